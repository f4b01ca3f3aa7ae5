import { api } from '../../api/api';
import { paged } from '../../api/paging';

export const { useStatisticsQuery, useEventChoicesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    eventChoices: build.infiniteQuery(paged(() => ({ url: '/events' }))),
    statistics: build.query({
      query: ({ eventId, period }) => ({
        url: `/events/${eventId}/statistics`,
        params: { period },
      }),
    }),
  }),
});
