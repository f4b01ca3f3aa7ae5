import { api } from './api';
import { paged } from './paging';

export const { useEventChoicesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    eventChoices: build.infiniteQuery(paged(() => ({ url: '/events' }))),
  }),
});
