import { setupListeners } from '@reduxjs/toolkit/query/react';

import { api } from '../api/api';
import { isWorthRetrying, RETRY_AFTER_MS } from '../api/errors';
import { selectEntries } from './cache';

/** Resolves once no request for this reply is under way. */
export const untilAnswered = api.util.getRunningQueryThunk;

/** Reads a reply anew. A request under way may have been read before the change, so it does not count. */
export const askAgain =
  (endpointName, arg, isStillWanted = () => true) =>
  async (dispatch) => {
    await dispatch(untilAnswered(endpointName, arg));
    if (!isStillWanted()) return {};
    const options = { subscribe: false, forceRefetch: true };
    return dispatch(api.endpoints[endpointName].initiate(arg, options));
  };

/** Reads every cached reply anew, shown or not. */
export const refetchCache = () => (dispatch, getState) =>
  Promise.allSettled(
    Object.values(selectEntries(getState())).map(({ endpointName, originalArgs }) =>
      dispatch(askAgain(endpointName, originalArgs)),
    ),
  );

export const selectIsFetching = (state) =>
  Object.values(selectEntries(state)).some(({ status }) => status === 'pending');

/** Has every open screen fetch again, as a return to the foreground does. */
export const refetchOpenScreens = () => (dispatch) =>
  setupListeners(dispatch, (_dispatch, { onFocus }) => dispatch(onFocus()));

/**
 * Gathers the events that `want(eventIds)` names, and calls `refetch(eventIds, isStillWanted)` for
 * them: one call at a time, `betweenMs` apart, again after a failure, until `stop()`.
 */
export const createRefetcher = (refetch, { betweenMs, waitMs = () => 0 }) => {
  const wanted = new Set();
  let timer = null;
  let isStopped = false;

  const run = async () => {
    const taken = new Set(wanted);
    wanted.clear();
    const { error } = await refetch(taken, () => !isStopped);
    if (isStopped) return;
    const failed = isWorthRetrying(error);
    const resume = () => {
      timer = null;
      want(failed ? taken : []);
    };
    timer = setTimeout(resume, failed ? RETRY_AFTER_MS : betweenMs);
  };

  function want(eventIds) {
    eventIds.forEach((eventId) => wanted.add(eventId));
    if (wanted.size > 0) timer ??= setTimeout(run, waitMs([...wanted]));
  }

  const stop = () => {
    isStopped = true;
    clearTimeout(timer);
  };
  return { want, stop };
};
