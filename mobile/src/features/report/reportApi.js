import { api } from '../../api/api';

export const { useReportQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.query({ query: (eventId) => `/events/${eventId}/report` }),
  }),
});
