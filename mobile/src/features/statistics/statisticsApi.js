import { api } from '../../api/api';

export const { useStatisticsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    statistics: build.query({
      query: ({ eventId, period }) => ({
        url: `/events/${eventId}/statistics`,
        params: { period },
      }),
    }),
  }),
});
