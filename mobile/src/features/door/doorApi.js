import { api } from '../../api/api';
import { useRefetchOnChange } from '../../sync';

const invalidatesTags = ['Tickets'];

const doorApi = api.enhanceEndpoints({ addTagTypes: invalidatesTags }).injectEndpoints({
  endpoints: (build) => ({
    arrivals: build.query({ query: (eventId) => `/events/${eventId}/arrivals` }),
    checkIn: build.mutation({
      query: ({ eventId, key, ...data }) => ({
        method: 'POST',
        url: `/events/${eventId}/check-ins`,
        headers: { 'Idempotency-Key': key },
        data,
      }),
      invalidatesTags,
    }),
    undoCheckIn: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/check-ins/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const { useCheckInMutation, useUndoCheckInMutation } = doorApi;

/** Nothing until the first person is in, and until then no sale fetches it again. */
export const useArrivals = (eventId) => {
  const query = doorApi.useArrivalsQuery(eventId);
  const haveBegun = query.currentData?.admitted > 0;
  useRefetchOnChange(query, eventId, { everyMs: 1000, arrivals: true, sales: haveBegun });
  return haveBegun ? query.currentData : null;
};
