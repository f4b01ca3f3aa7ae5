import { createContext, useContext, useEffect, useId, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { isWorthRetrying, RETRY_AFTER_MS } from '../api/errors';
import { useIsShown } from '../services/panes';
import { selectOffline } from '../store/connectionSlice';
import { selectSignedIn } from '../store/sessionSlice';
import { useLatest } from '../utils/useLatest';

const POLL_MS = 10_000;

/** Sets the screen's `{ [id]: { readAt, failed } }`, one entry for each query that it shows. */
export const SetShownQueries = createContext(null);

/**
 * For a query on screen: tells the screen's banner how old it is, tries again after a failure, and
 * fetches again when the person comes back, since a tab stays mounted while sales go on.
 */
export const useFreshness = (query) => {
  const { currentData, error, fulfilledTimeStamp, isFetching, isLive } = query;
  const isShown = currentData !== undefined;
  const failed = isShown && isWorthRetrying(error);
  const readAt = isShown ? fulfilledTimeStamp : undefined;

  const id = useId();
  const setShown = useContext(SetShownQueries);
  useEffect(() => {
    if (!readAt) return undefined;
    setShown((shown) => ({ ...shown, [id]: { readAt, failed } }));
    return () => setShown(({ [id]: _own, ...others }) => others);
  }, [setShown, id, readAt, failed]);

  const inView = useIsShown();
  const refetch = useLatest(() => !query.isUninitialized && !isLive && query.refetch());
  useEffect(() => {
    if (!failed || !inView || isFetching) return undefined;
    const retry = setTimeout(() => refetch(), RETRY_AFTER_MS);
    return () => clearTimeout(retry);
  }, [failed, inView, isFetching, refetch]);

  const wasAway = useRef(false);
  useEffect(() => {
    if (inView && wasAway.current) refetch();
    wasAway.current = !inView;
  }, [inView, refetch]);
};

const causeOf = (state, shown) => {
  if (selectOffline(state)) return 'offline';
  if (shown.some(({ failed }) => failed)) return 'failed';
  return state.connection.liveDown ? 'notLive' : null;
};

/** Null, or why a screen's `shown` queries may be out of date and when the oldest was read. */
export const useStaleness = (shown) =>
  useSelector((state) => {
    const queries = Object.values(shown);
    const cause = selectSignedIn(state) && causeOf(state, queries);
    if (!cause) return null;
    const times = queries.map(({ readAt }) => readAt);
    return { cause, readAt: times.length > 0 ? Math.min(...times) : state.connection.syncedAt };
  }, shallowEqual);

/** Query options for figures that no live message keeps current. */
export const usePolling = () => ({
  pollingInterval: useIsShown() ? POLL_MS : 0,
  skipPollingIfUnfocused: true,
});
