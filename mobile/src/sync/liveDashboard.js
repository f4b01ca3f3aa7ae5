import { mergeDashboard } from '@event-sales/core/merge';
import { serverNow, withClockOffset } from '@event-sales/core/pace';

import { liveQuery } from './liveQuery';

export const DASHBOARD = 'liveDashboard';

/** What a row of the Events list says about an event, which its dashboard must not contradict. */
export const SHARED_WITH_ROW = [
  'id',
  'name',
  'venue',
  'status',
  'startsAt',
  'endsAt',
  'timezone',
  'currency',
  'currencyDigits',
  'role',
  'ownSales',
  'capacity',
  'sold',
  'revenueCents',
  'soldOut',
  'quota',
  'quotaUsed',
];

/** The dashboard, which most screens of an event read for its name, state and figures. */
export const useLiveDashboard = liveQuery(DASHBOARD, {
  query: (eventId) => `/events/${eventId}/dashboard`,
  transformResponse: (reply) => withClockOffset(reply),
  // The widget shows `updatedAt`, and keeps whichever figures are newer.
  merge: (dashboard, changes) => ({
    ...mergeDashboard(dashboard, changes),
    updatedAt: new Date(serverNow(dashboard)).toISOString(),
  }),
  sharedWithRow: SHARED_WITH_ROW,
});
