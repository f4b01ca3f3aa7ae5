import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useIsShown } from '../services/panes';
import { useLatest } from '../utils/useLatest';
import { feed } from './feed';
import { askAgain, createRefetcher } from './refetching';
import { useFollowed } from './useFollowed';

/**
 * For a reply that has no merge: fetches `query` again when one of the events (an id or a list of
 * ids) sells or is edited, at most every `everyMs` and only while its screen is in view. Gives `query`.
 * With `arrivals` it also does when someone is admitted, and with `sales: false` not for a sale.
 */
export const useRefetchOnChange = (
  query,
  events,
  { everyMs = 3000, sales = true, arrivals = false } = {},
) => {
  const dispatch = useDispatch();
  const eventIds = useIsShown() && !query.isUninitialized ? [events].flat() : [];

  const refetch = useLatest((isStillWanted) =>
    query.endpointName
      ? dispatch(askAgain(query.endpointName, query.originalArgs, isStillWanted))
      : {},
  );
  const refetcher = useRef(null);
  useEffect(() => {
    refetcher.current = createRefetcher((_eventIds, isStillWanted) => refetch(isStillWanted), {
      betweenMs: everyMs,
      waitMs: feed.drawTurn,
    });
    return refetcher.current.stop;
  }, [everyMs, refetch]);

  useFollowed(eventIds, ({ staleIds }) => {
    if (sales || staleIds.length > 0) refetcher.current.want(eventIds);
  });
  const hearArrivals = useLatest((eventId) => {
    if (arrivals && eventIds.includes(eventId)) refetcher.current.want(eventIds);
  });
  useEffect(() => feed.onArrivals(hearArrivals), [hearArrivals]);
  return query;
};
