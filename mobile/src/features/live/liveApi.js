import { mergeChannel, mergeDashboard } from '@event-sales/core/merge';
import { serverNow, withClockOffset } from '@event-sales/core/pace';

import { api } from '../../api/api';

const transformResponse = (reply) => withClockOffset(reply);

export const liveApi = api.enhanceEndpoints({ addTagTypes: ['Events', 'Event'] }).injectEndpoints({
  endpoints: (build) => ({
    liveDashboard: build.query({
      query: (eventId) => `/events/${eventId}/dashboard`,
      transformResponse,
      providesTags: (_result, _error, id) => [{ type: 'Event', id }],
    }),
    liveChannel: build.query({
      query: ({ eventId, channel }) => `/events/${eventId}/channels/${channel}`,
      transformResponse,
      providesTags: (_result, _error, { eventId }) => [{ type: 'Event', id: eventId }],
    }),
  }),
});

const { liveChannel, liveDashboard } = liveApi.endpoints;
const mapFigures = (data, update) => update(data);

// The widget shows `updatedAt`, and keeps whichever figures are newer.
const mergeAndStamp = (dashboard, changes) => ({
  ...mergeDashboard(dashboard, changes),
  updatedAt: new Date(serverNow(dashboard)).toISOString(),
});

export const DASHBOARD = { endpoint: liveDashboard, merge: mergeAndStamp, mapFigures };
export const CHANNEL = { endpoint: liveChannel, merge: mergeChannel, mapFigures };
