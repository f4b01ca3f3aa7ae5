import { formatCount } from '@event-sales/core/money';

import { api } from '../../api/api';
import { paged } from '../../api/paging';
import { repeatable } from '../../sync';

const ticketsApi = api
  .enhanceEndpoints({ addTagTypes: ['Tickets', 'TicketTypes', 'Event', 'Events', 'Team'] })
  .injectEndpoints({
    endpoints: (build) => ({
      // Codes admit people, so this list is never kept in the phone's storage.
      eventTickets: build.infiniteQuery({
        ...paged((eventId) => ({ url: `/events/${eventId}/tickets` })),
        providesTags: ['Tickets'],
      }),
      voidTicket: build.mutation({
        query: (id) => ({ method: 'POST', url: `/tickets/${id}/void` }),
        invalidatesTags: ['Team', 'Tickets'],
      }),
    }),
  });

export const { useEventTicketsInfiniteQuery, useVoidTicketMutation } = ticketsApi;

export const useGenerateTickets = repeatable('generateTickets', {
  query: ({ eventId, order, expectedPriceCents }) => ({
    url: `/events/${eventId}/tickets`,
    data: { ...order, expectedPriceCents },
  }),
  // A repeat keeps its first price, so that the server answers with the same tickets.
  identify: ({ eventId, order }) => [eventId, order],
  describe: ({ order, typeName }) =>
    `Generate ${formatCount(order.quantity)} × ${typeName} for ${order.holderName}`,
  opens: ({ eventId }) => ['Events', 'GeneratedTickets', { eventId }],
  // Also after a refusal, which means that the price, the quota or the seats have moved.
  invalidatesTags: (_reply, _error, { eventId: id }) => [
    'Tickets',
    'Events',
    { type: 'Event', id },
    { type: 'TicketTypes', id },
  ],
});
