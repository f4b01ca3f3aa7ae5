import { mergeDashboard } from '@event-sales/core/merge';
import { serverNow, withClockOffset } from '@event-sales/core/pace';

import { liveQuery } from './liveQuery';

/** The dashboard, which most screens of an event read for its name, state and figures. */
export const useLiveDashboard = liveQuery('liveDashboard', {
  query: (eventId) => `/events/${eventId}/dashboard`,
  transformResponse: (reply) => withClockOffset(reply),
  // The widget shows `updatedAt`, and keeps whichever figures are newer.
  merge: (dashboard, changes) => ({
    ...mergeDashboard(dashboard, changes),
    updatedAt: new Date(serverNow(dashboard)).toISOString(),
  }),
});
