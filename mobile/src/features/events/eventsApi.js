import { mergeEvent } from '@event-sales/core/merge';

import { itemsOf, paged } from '../../api/paging';
import { caughtUp } from '../live/catchUpReplies';
import { liveApi } from '../live/liveApi';
import { useKeptLive } from '../live/useKeptLive';

const eventPages = paged((when) => ({ url: '/events', params: { when } }));

const eventsApi = liveApi.injectEndpoints({
  endpoints: (build) => ({
    eventList: build.infiniteQuery({ ...eventPages, providesTags: ['Events'] }),
  }),
});
const { eventList } = eventsApi.endpoints;

export const useHasPastEvents = () =>
  itemsOf(eventsApi.useEventListInfiniteQuery('past').data).length > 0;

const orderOf = (page) => page && [page.next, ...page.items.map(({ id }) => id)].join();

const cachedList = (state, when) => eventList.select(when)(state).data;

/** Reads one page again. False if that failed, or if its events are no longer the same. */
const refetchPage =
  (when, place) =>
  async (dispatch, getState, { client }) => {
    const askedAt = Date.now();
    const pageParam = cachedList(getState(), when).pageParams[place];
    const request = eventPages.query({ queryArg: when, pageParam });
    const page = await client.request(request).catch(() => null);
    // A further page on its way would be stored with the old ones, undoing this.
    await dispatch(eventsApi.util.getRunningQueryThunk(eventList.name, when));
    const cached = cachedList(getState(), when);
    if (!page || orderOf(page) !== orderOf(cached?.pages[place])) return false;

    const [current] = caughtUp(LIST, { pages: [page] }, cached, askedAt).pages;
    dispatch(
      eventsApi.util.updateQueryData(eventList.name, when, (list) => {
        list.pages[place] = current;
      }),
    );
    return true;
  };

/**
 * Reads only the pages that hold `eventIds`, and says whether that was enough. Each new page is
 * read again once it is followed, and reading all before it too would slow a long list ever more.
 */
const refetchPart = (when, eventIds) => async (dispatch, getState) => {
  const pages = cachedList(getState(), when)?.pages ?? [];
  const places = [...pages.keys()].filter((place) =>
    pages[place].items.some(({ id }) => eventIds.has(id)),
  );
  if (places.length === 0 || places.length === pages.length) return false;
  const outcomes = await Promise.all(places.map((place) => dispatch(refetchPage(when, place))));
  return outcomes.every(Boolean);
};

export const LIST = {
  endpoint: eventList,
  merge: mergeEvent,
  mapFigures: (data, update) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })),
  }),
  refetchPart,
};

/** The paged query of `upcoming` or `past` events, with every loaded row kept current. */
export const useLiveEvents = (when) => {
  const query = eventsApi.useEventListInfiniteQuery(when);
  const eventIds = itemsOf(query.currentData).map(({ id }) => id);
  return useKeptLive(LIST, when, eventIds, query);
};
