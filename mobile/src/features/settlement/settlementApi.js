import { mergeSettlement } from '@event-sales/core/settlement';

import { api } from '../../api/api';
import { paged } from '../../api/paging';
import { liveQuery, repeatable } from '../../sync';

// Also after a refusal, which can mean that a colleague came first.
const invalidatesTags = (_reply, _error, { eventId: id }) => ['Team', { type: 'Event', id }];

export const {
  useBalanceHistoryQuery,
  useOpenBalancesInfiniteQuery,
  useReadTermsMutation,
  useSetTermsMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Team'] }).injectEndpoints({
  endpoints: (build) => ({
    balanceHistory: build.query({
      query: ({ eventId, membershipId }) => `/events/${eventId}/settlement/${membershipId}`,
      providesTags: ['Team'],
    }),
    openBalances: build.infiniteQuery({
      ...paged(() => ({ url: '/balances' })),
      providesTags: ['Team'],
    }),
    readTerms: build.mutation({
      query: ({ eventId }) => `/events/${eventId}/settlement`,
      transformResponse: ({ items, terms }, _meta, { membershipId }) => {
        const held = items.find((balance) => balance.membershipId === membershipId) ?? terms;
        return { percent: held.percent, perTicketCents: held.perTicketCents };
      },
    }),
    setTerms: build.mutation({
      query: ({ eventId, membershipId, terms }) => {
        const url = `/events/${eventId}/commission`;
        return terms
          ? { method: 'PUT', url, data: { membershipId, ...terms } }
          : { method: 'DELETE', url: `${url}/${membershipId}` };
      },
      invalidatesTags,
    }),
  }),
});

export const useSettlement = liveQuery('settlement', {
  query: (eventId) => `/events/${eventId}/settlement`,
  merge: mergeSettlement,
});

export const useRecordPayment = repeatable('recordPayment', {
  query: ({ eventId, payment }) => ({ url: `/events/${eventId}/payments`, data: payment }),
  describe: ({ description }) => description,
  opens: ({ eventId, payment: { membershipId } }) => ['Team', 'Balance', { eventId, membershipId }],
  invalidatesTags,
});
