import { api } from '../../api/api';
import { itemsOf, paged } from '../../api/paging';
import { usePolling } from '../../sync';

// The largest file can take minutes to send, and many seconds to read.
const UPLOAD_MS = 5 * 60_000;
const READING_MS = 90_000;
const PROGRESS_MS = 1000;

const showReply = async (_argument, { dispatch, queryFulfilled }) => {
  const { data } = await queryFulfilled.catch(() => ({}));
  const entry = { endpointName: 'import', arg: data?.id, value: data };
  if (data) dispatch(api.util.upsertQueryEntries([entry]));
};

// Also after a failure, which may be a lost reply.
const changesSales = (action) => ({
  query: (id) => ({ method: 'POST', url: `/imports/${id}/${action}`, timeout: READING_MS }),
  onQueryStarted: showReply,
  invalidatesTags: ['Imports', 'Events'],
});

const importsApi = api.enhanceEndpoints({ addTagTypes: ['Imports'] }).injectEndpoints({
  endpoints: (build) => ({
    imports: build.infiniteQuery({
      ...paged((eventId) => ({ url: `/events/${eventId}/imports` })),
      providesTags: ['Imports'],
    }),
    import: build.query({ query: (id) => `/imports/${id}`, providesTags: ['Imports'] }),
    uploadSales: build.mutation({
      query: ({ eventId, name, body }) => ({
        method: 'POST',
        url: `/events/${eventId}/imports`,
        params: { name },
        headers: { 'Content-Type': 'application/octet-stream' },
        data: body,
        transformRequest: (data) => data,
        timeout: UPLOAD_MS,
      }),
      onQueryStarted: showReply,
    }),
    correctImport: build.mutation({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/imports/${id}`,
        data,
        timeout: READING_MS,
      }),
      onQueryStarted: showReply,
      invalidatesTags: (_result, error) => (error ? ['Imports'] : []),
    }),
    discardImport: build.mutation({ query: (id) => ({ method: 'DELETE', url: `/imports/${id}` }) }),
    confirmImport: build.mutation(changesSales('confirm')),
    undoImport: build.mutation(changesSales('undo')),
  }),
});

const useWithProgress = (endpoint, argument, importsIn) => {
  const { currentData } = endpoint.useQueryState(argument);
  const polling = usePolling();
  const isRunning = importsIn(currentData).some((one) => one?.status === 'running');
  const quickly = isRunning && polling.pollingInterval > 0 && { pollingInterval: PROGRESS_MS };
  return endpoint.useQuery(argument, { ...polling, ...quickly });
};

const { imports, import: single } = importsApi.endpoints;
const list = { useQuery: imports.useInfiniteQuery, useQueryState: imports.useInfiniteQueryState };

export const useImports = (eventId) => useWithProgress(list, eventId, itemsOf);
export const useImport = (id) => useWithProgress(single, id, (one) => [one]);

export const {
  useConfirmImportMutation,
  useCorrectImportMutation,
  useDiscardImportMutation,
  useUndoImportMutation,
  useUploadSalesMutation,
} = importsApi;
