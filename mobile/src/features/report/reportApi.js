import { api } from '../../api/api';

const BYTE_ORDER_MARK = '\ufeff';

export const { useReportQuery, useReportCsvMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.query({ query: (eventId) => `/events/${eventId}/report` }),
    // A mutation, so that each export fetches anew and no copy is cached.
    reportCsv: build.mutation({
      query: (eventId) => `/events/${eventId}/report.csv`,
      // Reading a reply as text drops the mark, which Excel needs to read accents.
      transformResponse: (text) => text.replace(/^\ufeff?/, BYTE_ORDER_MARK),
    }),
  }),
});
