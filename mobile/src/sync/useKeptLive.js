import { catchUp } from '@event-sales/core/sequence';
import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';

import { api } from '../api/api';
import { isWorthRetrying, RETRY_AFTER_MS } from '../api/errors';
import { feed } from './feed';
import { useIsLive } from './useIsLive';

const BETWEEN_FETCHES_MS = 500;

const createKeeper = ({ dispatch, getState }, source, arg) => {
  const { endpoint, merge, mapFigures, refetchPart } = source;
  /** The events whose figures must be fetched. */
  let wanted = new Set();
  let isFetching = false;
  let isActive = false;

  const refetch = async (eventIds) => {
    const isWhole = !endpoint.select(arg)(getState()).error;
    if (isWhole && refetchPart && (await dispatch(refetchPart(arg, eventIds)))) return {};
    return dispatch(endpoint.initiate(arg, { subscribe: false, forceRefetch: true }));
  };

  const fetchAgain = async (eventIds) => {
    eventIds.forEach((eventId) => wanted.add(eventId));
    if (isFetching) return;
    isFetching = true;
    while (wanted.size > 0) {
      // A request under way may have been read before the change, so it does not count.
      await dispatch(api.util.getRunningQueryThunk(endpoint.name, arg));
      const taken = wanted;
      wanted = new Set();
      if (!isActive) break;
      const { error } = await refetch(taken);
      const failed = isWorthRetrying(error);
      if (failed) wanted = new Set([...taken, ...wanted]);
      const pause = failed ? RETRY_AFTER_MS : BETWEEN_FETCHES_MS;
      if (wanted.size > 0) await new Promise((resolve) => setTimeout(resolve, pause));
    }
    isFetching = false;
  };

  const mergeBacklog = () => {
    const { data } = endpoint.select(arg)(getState());
    if (!data) return;
    let changed = false;
    const merged = mapFigures(data, (current) => {
      const { figures, gap } = catchUp(current, feed.backlogOf(current.id), merge);
      if (gap) fetchAgain([current.id]);
      changed ||= figures !== current;
      return figures;
    });
    if (changed) dispatch(api.util.updateQueryData(endpoint.name, arg, () => merged));
  };

  const follow = (eventIds) => {
    isActive = true;
    const stop = feed.follow(eventIds, ({ staleIds }) => {
      mergeBacklog();
      fetchAgain(staleIds);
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
 * `{ endpoint, merge, mapFigures(data, update), refetchPart? }`, and `arg` must keep its identity.
 * Gives the query, with `isLive` added.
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
