import { api } from '../../api/api';
import { paged } from '../../api/paging';

export const { useStatementsInfiniteQuery, useStatementQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    statements: build.infiniteQuery(
      paged((organizationId) => ({ url: `/organizations/${organizationId}/statements` })),
    ),
    statement: build.query({ query: (statementId) => `/statements/${statementId}` }),
  }),
});
