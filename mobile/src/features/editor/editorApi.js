import { api } from '../../api/api';

const UPLOAD_TIMEOUT_MS = 120_000;

const invalidatesTags = (_result, error, { id }) =>
  error ? [] : ['Events', ...(id ? [{ type: 'Event', id }] : [])];

const editorApi = api.enhanceEndpoints({ addTagTypes: ['Events', 'Event'] }).injectEndpoints({
  endpoints: (build) => {
    // Dropped with the editor, so that a form never starts from an old copy.
    const fresh = (query) => build.query({ query, keepUnusedDataFor: 0 });
    const change = (query) => build.mutation({ query, invalidatesTags });
    return {
      eventToEdit: fresh((id) => `/events/${id}`),
      typesToCopy: fresh((id) => `/events/${id}/ticket-types`),
      createEvent: change((data) => ({ method: 'POST', url: '/events', data })),
      editEvent: change(({ id, ...data }) => ({ method: 'PATCH', url: `/events/${id}`, data })),
      setEventImages: change(({ id, ...data }) => ({
        method: 'PUT',
        url: `/events/${id}/images`,
        timeout: UPLOAD_TIMEOUT_MS,
        data,
      })),
    };
  },
});

export const {
  useCreateEventMutation,
  useEditEventMutation,
  useEventToEditQuery,
  useSetEventImagesMutation,
  useTypesToCopyQuery,
} = editorApi;
