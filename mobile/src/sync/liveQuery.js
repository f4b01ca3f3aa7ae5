import { useMemo } from 'react';

import { api } from '../api/api';
import { itemsOf, paged } from '../api/paging';
import { catchUpReplies, caughtUp } from './catchUpReplies';
import { useKeptLive } from './useKeptLive';

const sources = new Map();

export const catchUpLiveReplies = (store) => (next) => (action) => {
  const source = sources.get(action.meta?.arg?.endpointName);
  return source ? catchUpReplies(source)(store)(next)(action) : next(action);
};

const inject = (name, define) =>
  api.injectEndpoints({ endpoints: (build) => ({ [name]: define(build) }) }).endpoints[name];

const useStable = (arg) => {
  const json = JSON.stringify(arg);
  return useMemo(() => json && JSON.parse(json), [json]);
};

const eventIdOf = (arg) => (typeof arg === 'object' ? arg?.eventId : arg);

/**
 * Declares an endpoint whose reply is one event's `{ id, seq, ownSales, … }`, and gives its hook.
 * The hook takes the event's id, or an object with an `eventId`, and is skipped without one.
 */
export const liveQuery = (name, { merge, ...definition }) => {
  const providesTags = (_reply, _error, arg) => [{ type: 'Event', id: eventIdOf(arg) }];
  const endpoint = inject(name, (build) => build.query({ providesTags, ...definition }));
  const source = { endpoint, merge, mapFigures: (data, update) => update(data) };
  sources.set(name, source);
  return function useLiveQuery(arg) {
    const query = endpoint.useQuery(arg, { skip: !eventIdOf(arg) });
    return useKeptLive(source, useStable(arg), [eventIdOf(arg)], query);
  };
};

/** The same for a paged list of events. */
export const liveList = (name, { merge, query: request }) => {
  const eventPages = paged(request);
  const eventList = inject(name, (build) =>
    build.infiniteQuery({ ...eventPages, providesTags: ['Events'] }),
  );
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
      await dispatch(api.util.getRunningQueryThunk(eventList.name, when));
      const cached = cachedList(getState(), when);
      if (!page || orderOf(page) !== orderOf(cached?.pages[place])) return false;

      const [current] = caughtUp(LIST, { pages: [page] }, cached, askedAt).pages;
      dispatch(
        api.util.updateQueryData(eventList.name, when, (list) => {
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

  const LIST = {
    endpoint: eventList,
    merge,
    mapFigures: (data, update) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })),
    }),
    refetchPart,
  };

  sources.set(name, LIST);

  return function useLiveList(arg) {
    const query = eventList.useInfiniteQuery(arg);
    const eventIds = itemsOf(query.currentData).map(({ id }) => id);
    return useKeptLive(LIST, useStable(arg), eventIds, query);
  };
};
