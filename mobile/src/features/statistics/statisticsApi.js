import { api } from '../../api/api';

export const BARS_SHOWN = 31;

export const { useStatisticsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    statistics: build.query({
      query: ({ eventId, period, until }) => ({
        url: `/events/${eventId}/statistics`,
        params: { period, until, bars: BARS_SHOWN },
      }),
    }),
  }),
});
