import { t } from '@event-sales/core/language';

import { api } from '../../api/api';
import { repeatable, usePolling } from '../../sync';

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
        query: ({ eventId: _eventId, id, ...data }) => ({
          method: 'PATCH',
          url: `/ticket-types/${id}`,
          data,
        }),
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

export const useAddTicketType = repeatable('addTicketType', {
  query: ({ eventId, ...data }) => ({ url: `/events/${eventId}/ticket-types`, data }),
  amendable: true,
  identify: ({ eventId, name }) => [eventId, name],
  describe: ({ name }) => t('Add the ticket type {name}', { name }),
  opens: ({ eventId }) => ['Events', 'Prices', { eventId }],
  invalidatesTags: typesAndEvent,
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
