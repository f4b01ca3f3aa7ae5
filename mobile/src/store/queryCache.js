import { createAction, createNextState, isRejectedWithValue } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import { api } from '../api/api';
import { isRefusal } from '../api/errors';

const MAX_ENTRIES = 80;
const MAX_PAGES = 3;
// Android cannot read back a stored value of more than about 2 MB.
const MAX_CHARACTERS = 1_000_000;

const isProfile = ([, entry]) => Number(entry.endpointName === 'profile');

/** The entries worth keeping, most valuable first: the profile, then the latest fetched. */
const keptEntries = (queries, endpoints) =>
  Object.entries(queries)
    .filter(([, entry]) => endpoints.includes(entry.endpointName))
    .filter(([, entry]) => entry.data !== undefined)
    .sort(
      (a, b) => isProfile(b) - isProfile(a) || b[1].fulfilledTimeStamp - a[1].fulfilledTimeStamp,
    )
    .slice(0, MAX_ENTRIES);

const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, MAX_PAGES),
  pageParams: pageParams.slice(0, MAX_PAGES),
});

const toStored = ({ endpointName, originalArgs, requestId, fulfilledTimeStamp, data }) => ({
  status: 'fulfilled',
  endpointName,
  originalArgs,
  requestId,
  fulfilledTimeStamp,
  data: data?.pageParams ? firstPages(data) : data,
});

export const boundedQueries = (endpoints) =>
  createTransform(
    (queries) => {
      let room = MAX_CHARACTERS;
      const stored = {};
      for (const [key, entry] of keptEntries(queries, endpoints)) {
        const storable = toStored(entry);
        const { length } = JSON.stringify(storable);
        if (length > room) continue;
        stored[key] = storable;
        room -= length;
      }
      return stored;
    },
    null,
    { whitelist: ['queries'] },
  );

/**
 * RTK Query drops an entry that no screen is showing as soon as it may be stale. Offline, stale
 * is all there is, so kept entries stay. A screen fetches again whenever it opens.
 */
export const keepUnusedEntries = (endpoints) => (store) => (next) => (action) => {
  const isKept =
    api.internalActions.removeQueryResult.match(action) &&
    keptEntries(store.getState().api.queries, endpoints).some(
      ([key]) => key === action.payload.queryCacheKey,
    );
  return isKept ? action : next(action);
};

/** The reply to `requestId`, with what has been merged into it, is as good as one read `at`. */
export const stillCurrent = createAction('cache/stillCurrent');

/** The reply under this cache key may no longer be shown or stored. */
export const withdrawn = createAction('cache/withdrawn');

const withoutReply = (state, key) =>
  createNextState(state, ({ queries }) => {
    delete queries[key]?.data;
    delete queries[key]?.fulfilledTimeStamp;
  });

const restamped = (state, { requestId, at }) =>
  createNextState(state, ({ queries }) => {
    const entry = Object.values(queries).find((each) => each.requestId === requestId);
    if (entry) entry.fulfilledTimeStamp = at;
  });

export const cacheReducer = (state, action) => {
  if (stillCurrent.match(action)) return restamped(state, action.payload);
  if (withdrawn.match(action)) return withoutReply(state, action.payload);
  const next = api.reducer(state, action);
  // RTK Query keeps the last reply through any failure, a refusal included.
  const isRefused = isRejectedWithValue(action) && isRefusal(action.payload);
  return isRefused ? withoutReply(next, action.meta.arg.queryCacheKey) : next;
};
