import { createAction, createNextState, isRejectedWithValue } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import { api } from '../api/api';
import { isRefusal } from '../api/errors';
import { stored } from '../store/stored';

const MAX_ENTRIES = 80;
const MAX_PAGES = 3;
// Android cannot read back a stored value of more than about 2 MB.
const MAX_CHARACTERS = 1_000_000;

/** Cache key → `{ endpointName, originalArgs, data, … }` */
export const selectEntries = (state) => state[api.reducerPath].queries;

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

const boundedQueries = (endpoints) =>
  createTransform(
    (queries) => {
      let room = MAX_CHARACTERS;
      const fitting = {};
      for (const [key, entry] of keptEntries(queries, endpoints)) {
        const storable = toStored(entry);
        const { length } = JSON.stringify(storable);
        if (length > room) continue;
        fitting[key] = storable;
        room -= length;
      }
      return fitting;
    },
    null,
    { whitelist: ['queries'] },
  );

/**
 * RTK Query drops an entry that no screen is showing as soon as it may be stale. Offline, stale
 * is all there is, so kept entries stay. A screen fetches again whenever it opens.
 */
const withKeptEntries = (before, after, endpoints) => {
  const isDropped = (key) => !(key in after.queries);
  if (before.queries === after.queries || !Object.keys(before.queries).some(isDropped))
    return after;
  const kept = keptEntries(before.queries, endpoints).filter(([key]) => isDropped(key));
  return { ...after, queries: { ...after.queries, ...Object.fromEntries(kept) } };
};

/** The replies to `requestIds`, with what has been merged into them, are as good as if read `at`. */
export const stillCurrent = createAction('cache/stillCurrent');

/** Cache key → its reply with the latest sales in it. One action, since every screen hears each. */
export const repliesMerged = createAction('cache/repliesMerged');

/** The reply under this cache key may no longer be shown or stored. */
export const withdrawn = createAction('cache/withdrawn');

const withoutReply = (state, key) =>
  createNextState(state, ({ queries }) => {
    delete queries[key]?.data;
    delete queries[key]?.fulfilledTimeStamp;
  });

const withReplies = (state, replies) => {
  const queries = { ...state.queries };
  for (const [key, data] of Object.entries(replies)) queries[key] = { ...queries[key], data };
  return { ...state, queries };
};

const restamped = (state, { requestIds, at }) =>
  createNextState(state, ({ queries }) => {
    for (const entry of Object.values(queries)) {
      if (requestIds.includes(entry.requestId)) entry.fulfilledTimeStamp = at;
    }
  });

const reducerKeeping = (endpoints) => (state, action) => {
  if (repliesMerged.match(action)) return withReplies(state, action.payload);
  if (stillCurrent.match(action)) return restamped(state, action.payload);
  if (withdrawn.match(action)) return withoutReply(state, action.payload);
  const next = api.reducer(state, action);
  if (!state?.queries || api.util.resetApiState.match(action)) return next;
  // RTK Query keeps the last reply through any failure, a refusal included.
  if (isRejectedWithValue(action) && isRefusal(action.payload)) {
    return withoutReply(next, action.meta.arg.queryCacheKey);
  }
  return withKeptEntries(state, next, endpoints);
};

/** The query cache, with the replies of these endpoints kept for offline use and across restarts. */
export const createCacheReducer = (endpoints) =>
  stored(api.reducerPath, reducerKeeping(endpoints), {
    whitelist: ['queries'],
    transforms: [boundedQueries(endpoints)],
    stateReconciler: false,
  });
