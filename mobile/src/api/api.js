import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

const baseQuery = (query, { extra, signal }) =>
  extra.client.request({ signal, ...(typeof query === 'string' ? { url: query } : query) }).then(
    (data) => ({ data }),
    (error) => ({ error }),
  );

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

/** Adds the one endpoint that `define(build)` gives, and returns it. */
export const addEndpoint = (name, define) =>
  api.injectEndpoints({ endpoints: (build) => ({ [name]: define(build) }) }).endpoints[name];
