import { api } from '../../api/api';
import { paged } from '../../api/paging';

const ticketsApi = api
  .enhanceEndpoints({ addTagTypes: ['Tickets', 'TicketTypes', 'Event', 'Events', 'Team'] })
  .injectEndpoints({
    endpoints: (build) => ({
      // Codes admit people, so this list is never kept in the phone's storage.
      eventTickets: build.infiniteQuery({
        ...paged((eventId) => ({ url: `/events/${eventId}/tickets` })),
        providesTags: ['Tickets'],
      }),
      generateTickets: build.mutation({
        query: ({ eventId, key, data }) => ({
          method: 'POST',
          url: `/events/${eventId}/tickets`,
          headers: { 'Idempotency-Key': key },
          data,
        }),
        // Also after a refusal, which means that the price, the quota or the seats have moved.
        invalidatesTags: (_result, _error, { eventId: id }) => [
          'Tickets',
          'Events',
          { type: 'Event', id },
          { type: 'TicketTypes', id },
        ],
      }),
      voidTicket: build.mutation({
        query: (id) => ({ method: 'POST', url: `/tickets/${id}/void` }),
        invalidatesTags: ['Team', 'Tickets'],
      }),
    }),
  });

export const { useEventTicketsInfiniteQuery, useGenerateTicketsMutation, useVoidTicketMutation } =
  ticketsApi;
