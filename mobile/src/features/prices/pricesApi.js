import { api } from '../../api/api';
import { usePolling } from '../../sync';

const typesOf = (eventId) => [{ type: 'TicketTypes', id: eventId }];
const typesAndEvent = (_result, _error, { eventId }) => [
  ...typesOf(eventId),
  { type: 'Event', id: eventId },
];
const providesTags = ['PriceChanges'];

const pricesApi = api
  .enhanceEndpoints({ addTagTypes: ['TicketTypes', 'PriceChanges', 'Event'] })
  .injectEndpoints({
    endpoints: (build) => ({
      ticketTypes: build.query({
        query: (eventId) => `/events/${eventId}/ticket-types`,
        providesTags: (_result, _error, eventId) => typesOf(eventId),
      }),
      saveTicketType: build.mutation({
        query: ({ eventId, id, key, ...data }) =>
          id
            ? { method: 'PATCH', url: `/ticket-types/${id}`, data }
            : {
                method: 'POST',
                url: `/events/${eventId}/ticket-types`,
                headers: { 'Idempotency-Key': key },
                data,
              },
        invalidatesTags: typesAndEvent,
      }),
      deleteTicketType: build.mutation({
        query: ({ id }) => ({ method: 'DELETE', url: `/ticket-types/${id}` }),
        invalidatesTags: typesAndEvent,
      }),
      orderTicketTypes: build.mutation({
        query: ({ eventId, ...data }) => ({
          method: 'PUT',
          url: `/events/${eventId}/ticket-type-order`,
          data,
        }),
        invalidatesTags: typesAndEvent,
      }),
      priceChanges: build.query({
        query: (typeId) => `/ticket-types/${typeId}/price-changes`,
        providesTags,
      }),
      schedulePrice: build.mutation({
        query: ({ typeId, ...data }) => ({
          method: 'POST',
          url: `/ticket-types/${typeId}/price-changes`,
          data,
        }),
        invalidatesTags: providesTags,
      }),
      cancelPriceChange: build.mutation({
        query: (id) => ({ method: 'DELETE', url: `/price-changes/${id}` }),
        invalidatesTags: providesTags,
      }),
    }),
  });

// A scheduled price takes over by the clock, with no sale or edit to announce it.
export const useTicketTypes = (eventId) => pricesApi.useTicketTypesQuery(eventId, usePolling());

export const usePriceChanges = (typeId, { skip }) =>
  pricesApi.usePriceChangesQuery(typeId, { ...usePolling(), skip });

export const {
  useCancelPriceChangeMutation,
  useDeleteTicketTypeMutation,
  useLazyTicketTypesQuery,
  useOrderTicketTypesMutation,
  useSaveTicketTypeMutation,
  useSchedulePriceMutation,
} = pricesApi;
