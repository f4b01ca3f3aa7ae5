import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { isUnreachable } from './errors';
import { serverAnswered, serverUnreachable, synced } from './reachability';

const baseQuery = async (query, { dispatch, extra, signal, type }) => {
  const config = typeof query === 'string' ? { url: query } : query;
  try {
    const data = await extra.client.request({ signal, ...config });
    if (!config.anonymous) dispatch(type === 'query' ? synced() : serverAnswered());
    return { data };
  } catch (error) {
    if (isUnreachable(error) && !config.anonymous && !signal.aborted) dispatch(serverUnreachable());
    return { error };
  }
};

/** Features add their own endpoints and tags to this. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Events', 'Event'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE && action.key === reducerPath && action.payload?.queries
      ? { provided: {}, ...action.payload, mutations: {} }
      : undefined,
  endpoints: () => ({}),
});
