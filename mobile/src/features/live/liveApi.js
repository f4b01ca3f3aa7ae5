import { mergeChannel, mergeDashboard } from '@event-sales/core/merge';
import { withClockOffset } from '@event-sales/core/pace';
import { catchUp } from '@event-sales/core/sequence';

import { api } from '../../api/api';
import { feed } from './feed';

/** A reply is caught up before it is shown, or figures would step back during a rush. */
const caughtUp = (merge) => (reply) =>
  catchUp(withClockOffset(reply), feed.backlogOf(reply.id), merge).figures;

export const liveApi = api.enhanceEndpoints({ addTagTypes: ['Events', 'Event'] }).injectEndpoints({
  endpoints: (build) => ({
    liveDashboard: build.query({
      query: (eventId) => `/events/${eventId}/dashboard`,
      transformResponse: caughtUp(mergeDashboard),
      providesTags: (_result, _error, id) => [{ type: 'Event', id }],
    }),
    liveChannel: build.query({
      query: ({ eventId, channel }) => `/events/${eventId}/channels/${channel}`,
      transformResponse: caughtUp(mergeChannel),
      providesTags: (_result, _error, { eventId }) => [{ type: 'Event', id: eventId }],
    }),
  }),
});
