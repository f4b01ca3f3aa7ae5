import { mergeEvent } from '@event-sales/core/merge';

import { itemsOf, paged } from '../../api/paging';
import { liveApi } from '../live/liveApi';
import { useKeptLive } from '../live/useKeptLive';

const eventsApi = liveApi.injectEndpoints({
  endpoints: (build) => ({
    eventList: build.infiniteQuery({
      ...paged((when) => ({ url: '/events', params: { when } })),
      providesTags: ['Events'],
    }),
  }),
});

export const useHasPastEvents = () =>
  itemsOf(eventsApi.useEventListInfiniteQuery('past').data).length > 0;

export const LIST = {
  endpoint: eventsApi.endpoints.eventList,
  merge: mergeEvent,
  mapFigures: (data, update) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })),
  }),
};

/** The paged query of `upcoming` or `past` events, with every loaded row kept current. */
export const useLiveEvents = (when) => {
  const query = eventsApi.useEventListInfiniteQuery(when);
  const eventIds = itemsOf(query.currentData).map(({ id }) => id);
  return useKeptLive(LIST, when, eventIds, query);
};
