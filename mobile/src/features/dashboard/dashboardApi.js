import { mergeChannel } from '@event-sales/core/merge';
import { withClockOffset } from '@event-sales/core/pace';

import { api } from '../../api/api';
import { paged } from '../../api/paging';
import { liveQuery } from '../../sync';

const dashboardApi = api.enhanceEndpoints({ addTagTypes: ['Events', 'Event'] }).injectEndpoints({
  endpoints: (build) => ({
    eventSales: build.infiniteQuery(
      paged(({ eventId, channel }) => ({ url: `/events/${eventId}/sales`, params: { channel } })),
    ),
    changeEventStatus: build.mutation({
      query: ({ id, status }) => ({ method: 'PATCH', url: `/events/${id}`, data: { status } }),
      invalidatesTags: (result, error, { id }) => (error ? [] : ['Events', { type: 'Event', id }]),
    }),
  }),
});

export const { useEventSalesInfiniteQuery, useChangeEventStatusMutation } = dashboardApi;

export const useLiveChannel = liveQuery('liveChannel', {
  query: ({ eventId, channel }) => `/events/${eventId}/channels/${channel}`,
  transformResponse: (reply) => withClockOffset(reply),
  merge: mergeChannel,
});
