import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';

import { useLatest } from '../utils/useLatest';
import { feed } from './feed';
import { hasGap } from './merging';
import { askAgain, createRefetcher } from './refetching';
import { figuresIn } from './sources';
import { useBorrowed } from './useBorrowed';
import { useFollowed } from './useFollowed';
import { useIsLive } from './useIsLive';

const BETWEEN_FETCHES_MS = 500;

const useStable = (arg) => {
  const json = JSON.stringify(arg);
  return useMemo(() => json && JSON.parse(json), [json]);
};

/**
 * Keeps a shown reply equal to a fresh one while `eventIds` sell: it follows them, and fetches what
 * merging cannot supply. Gives the query, with `isLive` and what it borrows added.
 */
export const useKeptLive = (source, givenArg, eventIds, query) => {
  const { dispatch, getState } = useStore();
  const arg = useStable(givenArg);

  const refetcher = useRef(null);
  useEffect(() => {
    const refetch = async (staleIds, isStillWanted) =>
      source.refetchPart && (await dispatch(source.refetchPart(arg, staleIds)))
        ? {}
        : dispatch(askAgain(source.endpoint.name, arg, isStillWanted));
    refetcher.current = createRefetcher(refetch, { betweenMs: BETWEEN_FETCHES_MS });
    return refetcher.current.stop;
  }, [dispatch, source, arg]);

  const stuckIds = () =>
    figuresIn(source, source.endpoint.select(arg)(getState()).data)
      .filter((figures) => hasGap(figures) && !feed.awaitsTurn(figures.id))
      .map(({ id }) => id);
  useFollowed(eventIds, ({ staleIds }) => refetcher.current.want([...staleIds, ...stuckIds()]));
  const checkReply = useLatest(() => refetcher.current.want(stuckIds()));
  useEffect(() => checkReply(), [checkReply, query.fulfilledTimeStamp]);

  const isLive = useIsLive(source, arg, eventIds, query);
  const borrowed = useBorrowed(source, eventIds[0], query, isLive);
  return useMemo(() => ({ ...query, ...borrowed, isLive }), [query, borrowed, isLive]);
};
