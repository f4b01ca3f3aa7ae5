import { t } from '@event-sales/core/language';
import { useDispatch } from 'react-redux';

import { api } from '../../api/api';
import { itemsOf, paged } from '../../api/paging';
import { repeatable, useRefetchOnChange } from '../../sync';

const orderUrl = ({ eventId, orderId }) => `/events/${eventId}/orders/${orderId}`;

const change = (method, urlOf) => ({
  query: (arg) => ({ method, url: urlOf(arg) }),
  invalidatesTags: ['Team', 'Tickets'],
});

const ticketsApi = api
  .enhanceEndpoints({ addTagTypes: ['Tickets', 'TicketTypes', 'Event', 'Events', 'Team'] })
  .injectEndpoints({
    endpoints: (build) => ({
      // Codes admit people, so no order is ever kept in the phone's storage.
      orders: build.infiniteQuery({
        ...paged(({ eventId, search }) => ({
          url: `/events/${eventId}/orders`,
          params: { search },
        })),
        providesTags: ['Tickets'],
      }),
      order: build.query({ query: orderUrl, providesTags: ['Tickets'] }),
      mailOption: build.query({ query: () => '/auth/options' }),
      mailOrder: build.mutation({
        query: (ids) => ({ method: 'POST', url: `${orderUrl(ids)}/mail` }),
      }),
      previewGuests: build.mutation({
        query: ({ eventId, guests }) => ({
          method: 'POST',
          url: `/events/${eventId}/guests/preview`,
          data: { names: guests.map(({ name }) => name) },
        }),
      }),
      voidTicket: build.mutation(change('POST', (id) => `/tickets/${id}/void`)),
      voidOrder: build.mutation(change('POST', (ids) => `${orderUrl(ids)}/void`)),
      eraseHolder: build.mutation(change('DELETE', (ids) => `${orderUrl(ids)}/holder`)),
      eraseHolders: build.mutation(change('DELETE', (eventId) => `/events/${eventId}/holders`)),
    }),
  });

export const {
  useEraseHolderMutation,
  useEraseHoldersMutation,
  useMailOptionQuery,
  useMailOrderMutation,
  usePreviewGuestsMutation,
  useVoidOrderMutation,
  useVoidTicketMutation,
} = ticketsApi;

const KEPT_FRESH = { everyMs: 2000, arrivals: true };

export const useOrders = (eventId, search) =>
  useRefetchOnChange(ticketsApi.useOrdersInfiniteQuery({ eventId, search }), eventId, KEPT_FRESH);

export const useOrder = (eventId, orderId, options) =>
  useRefetchOnChange(ticketsApi.useOrderQuery({ eventId, orderId }, options), eventId, KEPT_FRESH);

/** Gives `hasOrders(search)`, which resolves to whether the search finds any. */
export const useHasOrders = (eventId) => {
  const dispatch = useDispatch();
  return async (search) => {
    const once = { subscribe: false, forceRefetch: true };
    const { data } = await dispatch(
      ticketsApi.endpoints.orders.initiate({ eventId, search }, once),
    );
    return itemsOf(data).length > 0;
  };
};

// Also after a refusal, which means that the price, the quota or the seats have moved.
const handingOut = {
  opens: ({ eventId }) => ['Events', 'Tickets', { eventId }],
  invalidatesTags: (_reply, _error, { eventId: id }) => [
    'Tickets',
    'Events',
    { type: 'Event', id },
    { type: 'TicketTypes', id },
  ],
};

export const headcountOf = (guests) => guests.reduce((sum, { quantity }) => sum + quantity, 0);

export const useAddGuests = repeatable('addGuests', {
  query: ({ eventId, ...data }) => ({ url: `/events/${eventId}/guests`, data }),
  describe: ({ guests }) =>
    t('Add a guest list of {count, number}', { count: headcountOf(guests) }),
  ...handingOut,
});

export const useGenerateTickets = repeatable('generateTickets', {
  query: ({ eventId, order, expectedPriceCents }) => ({
    url: `/events/${eventId}/tickets`,
    data: { ...order, expectedPriceCents },
  }),
  // A repeat keeps its first price, so that the server answers with the same tickets.
  identify: ({ eventId, order }) => [eventId, order],
  describe: ({ order, typeName }) =>
    t('Generate {count, number} × {type} for {name}', {
      count: order.quantity,
      type: typeName,
      name: order.holderName,
    }),
  ...handingOut,
});
