import { startTransition, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useIsShown } from '../services/panes';
import { feed } from './feed';

const rowCount = ({ pages = [] }) => pages.reduce((count, { items }) => count + items.length, 0);

// FlashList takes in its data while rendering, so after an interrupted render of a longer list
// it would ask for rows that are not there. A change of length is therefore drawn at once.
const isUpdate = (before, after) =>
  before.currentData &&
  after.currentData &&
  shallowEqual(before.originalArgs, after.originalArgs) &&
  rowCount(before.currentData) === rowCount(after.currentData);

/**
 * A live query as its screen should draw it, to be handed to a `memo` component. React then draws
 * each update in short slices and shows it whole, so touches get through and all figures agree.
 * A slow phone gets fewer batches, and a covered screen draws nothing until it returns.
 */
export const usePaced = (query) => {
  const inView = useIsShown();
  const [drawn, setDrawn] = useState(query);
  const paced = isUpdate(drawn, query) ? drawn : query;

  useEffect(() => {
    if (drawn === query || (!inView && paced === drawn)) return undefined;
    startTransition(() => setDrawn(query));
    return feed.hold();
  }, [drawn, inView, paced, query]);

  const drawNow = useEffectEvent(() => setDrawn(query));
  useLayoutEffect(() => {
    if (inView) drawNow();
  }, [inView]);

  return paced;
};
