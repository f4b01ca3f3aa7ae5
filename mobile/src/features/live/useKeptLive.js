import { catchUp } from '@event-sales/core/sequence';
import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';

import { api } from '../../api/api';
import { isRefusal, isUnreachable } from '../../api/errors';
import { feed } from './feed';
import { useIsLive } from './useIsLive';

const BETWEEN_FETCHES_MS = 500;
const AFTER_FAILURE_MS = 3000;

const createKeeper = ({ dispatch, getState }, { endpoint, merge, mapFigures }, arg) => {
  let isWanted = false;
  let isFetching = false;
  let isActive = false;

  const fetchAgain = async () => {
    isWanted = true;
    if (isFetching) return;
    isFetching = true;
    while (isWanted) {
      // A request under way may have been read before the change, so it does not count.
      await dispatch(api.util.getRunningQueryThunk(endpoint.name, arg));
      isWanted = false;
      if (!isActive) break;
      const { error } = await dispatch(
        endpoint.initiate(arg, { subscribe: false, forceRefetch: true }),
      );
      // An unreachable server shows the banner, and its return fetches everything again.
      const failed = !!error && !isRefusal(error) && !isUnreachable(error);
      isWanted ||= failed;
      const pause = failed ? AFTER_FAILURE_MS : BETWEEN_FETCHES_MS;
      if (isWanted) await new Promise((resolve) => setTimeout(resolve, pause));
    }
    isFetching = false;
  };

  const mergeBacklog = () => {
    const { data } = endpoint.select(arg)(getState());
    if (!data) return;
    let changed = false;
    const merged = mapFigures(data, (current) => {
      const { figures, gap } = catchUp(current, feed.backlogOf(current.id), merge);
      if (gap) fetchAgain();
      changed ||= figures !== current;
      return figures;
    });
    if (changed) dispatch(api.util.updateQueryData(endpoint.name, arg, () => merged));
  };

  const follow = (eventIds) => {
    isActive = true;
    const stop = feed.follow(eventIds, ({ stale }) => {
      mergeBacklog();
      if (stale) fetchAgain();
    });
    return () => {
      isActive = false;
      stop();
    };
  };

  return { follow, mergeBacklog, createdAt: Date.now() };
};

/**
 * Keeps a cached reply equal to a fresh one while `eventIds` sell. `source` is a constant
 * `{ endpoint, merge, mapFigures(data, update) }`, and `arg` must keep its identity. Gives the query,
 * with `isLive` added.
 */
export const useKeptLive = (source, arg, eventIds, query) => {
  const store = useStore();
  const keeper = useMemo(() => createKeeper(store, source, arg), [store, source, arg]);
  const followed = [...eventIds].sort().join();
  useEffect(() => (followed ? keeper.follow(followed.split(',')) : undefined), [keeper, followed]);
  // A cached reply may be behind the backlog, and a new one may stop at a gap.
  useEffect(() => keeper.mergeBacklog(), [keeper, query.fulfilledTimeStamp]);
  const isLive = useIsLive(query, keeper.createdAt);
  return useMemo(() => ({ ...query, isLive }), [query, isLive]);
};
