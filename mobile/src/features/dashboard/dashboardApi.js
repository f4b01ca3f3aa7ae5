import { mergeChannel } from '@event-sales/core/merge';
import { mergeRanking } from '@event-sales/core/ranking';
import { mergeTimeline } from '@event-sales/core/timeline';

import { api } from '../../api/api';
import { paged } from '../../api/paging';
import { liveQuery } from '../../sync';

export const useLiveTimeline = liveQuery('liveTimeline', {
  query: (eventId) => `/events/${eventId}/timeline`,
  merge: mergeTimeline,
});

export const useLiveRanking = liveQuery('liveRanking', {
  query: ({ eventId, range }) => ({ url: `/events/${eventId}/ranking`, params: { range } }),
  merge: mergeRanking,
});

const salesPages = paged(({ eventId, channel }) => ({
  url: `/events/${eventId}/sales`,
  params: { channel },
}));
const ofEvent = (id) => [{ type: 'Event', id }];

const dashboardApi = api.enhanceEndpoints({ addTagTypes: ['Events', 'Event'] }).injectEndpoints({
  endpoints: (build) => ({
    eventSales: build.infiniteQuery({
      ...salesPages,
      // New sales move every page's rows on, so reading again starts afresh from the first.
      infiniteQueryOptions: { ...salesPages.infiniteQueryOptions, refetchCachedPages: false },
    }),
    sale: build.query({ query: ({ eventId, saleId }) => `/events/${eventId}/sales/${saleId}` }),
    sources: build.query({ query: (eventId) => `/events/${eventId}/sources` }),
    comparison: build.query({
      query: ({ eventId }) => `/events/${eventId}/comparison`,
      providesTags: (_result, _error, { eventId }) => ofEvent(eventId),
    }),
    comparisonOptions: build.infiniteQuery(
      paged((eventId) => ({ url: `/events/${eventId}/comparison/options` })),
    ),
    compareWith: build.mutation({
      query: ({ eventId, otherId }) => ({
        method: 'PUT',
        url: `/events/${eventId}/comparison`,
        data: { with: otherId },
      }),
      invalidatesTags: (_result, error, { eventId }) =>
        error ? [] : ['Events', ...ofEvent(eventId)],
    }),
    setTarget: build.mutation({
      query: ({ eventId, target }) => ({
        url: `/events/${eventId}/target`,
        ...(target ? { method: 'PUT', data: target } : { method: 'DELETE' }),
      }),
      invalidatesTags: (_result, error, { eventId }) => (error ? [] : ofEvent(eventId)),
    }),
    changeEventStatus: build.mutation({
      query: ({ id, status }) => ({ method: 'PATCH', url: `/events/${id}`, data: { status } }),
      invalidatesTags: (result, error, { id }) => (error ? [] : ['Events', { type: 'Event', id }]),
    }),
  }),
});

export const {
  useChangeEventStatusMutation,
  useCompareWithMutation,
  useComparisonOptionsInfiniteQuery,
  useComparisonQuery,
  useEventSalesInfiniteQuery,
  useLazySaleQuery,
  useSaleQuery,
  useSetTargetMutation,
  useSourcesQuery,
} = dashboardApi;

export const useLiveChannel = liveQuery('liveChannel', {
  query: ({ eventId, channel }) => `/events/${eventId}/channels/${channel}`,
  merge: mergeChannel,
});
