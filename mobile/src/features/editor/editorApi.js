import { t } from '@event-sales/core/language';

import { api } from '../../api/api';
import { repeatable } from '../../sync';

const UPLOAD_TIMEOUT_MS = 120_000;

const invalidatesTags = (_result, error, { id }) =>
  error ? [] : ['Events', { type: 'Event', id }];

const editorApi = api.enhanceEndpoints({ addTagTypes: ['Events', 'Event'] }).injectEndpoints({
  endpoints: (build) => {
    const change = (query) => build.mutation({ query, invalidatesTags });
    return {
      // Dropped with the editor, so that a form never starts from an old copy.
      eventToEdit: build.query({ query: (id) => `/events/${id}`, keepUnusedDataFor: 0 }),
      editEvent: change(({ id, ...data }) => ({ method: 'PATCH', url: `/events/${id}`, data })),
      deleteDraft: build.mutation({
        query: (id) => ({ method: 'DELETE', url: `/events/${id}` }),
        invalidatesTags: ['Events'],
      }),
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
  useDeleteDraftMutation,
  useEditEventMutation,
  useEventToEditQuery,
  useLazyEventToEditQuery,
  useSetEventImagesMutation,
} = editorApi;

export const useCreateEvent = repeatable('createEvent', {
  query: (data) => ({ url: '/events', data }),
  amendable: true,
  identify: ({ organizationId, name, startsAt }) => [organizationId, name, startsAt],
  describe: ({ name }) => t('Create the draft {name}', { name }),
  invalidatesTags: ['Events'],
});
