import { api } from '../../api/api';
import { usePolling } from '../../sync';

const typesOf = (eventId) => [{ type: 'TicketTypes', id: eventId }];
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
        invalidatesTags: (_result, _error, { eventId }) => [
          ...typesOf(eventId),
          { type: 'Event', id: eventId },
        ],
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

export const { useCancelPriceChangeMutation, useSaveTicketTypeMutation, useSchedulePriceMutation } =
  pricesApi;
