import { withClockOffset } from '@event-sales/core/pace';
import { useMemo } from 'react';

import { addEndpoint, api } from '../api/api';
import { itemsOf, paged } from '../api/paging';
import { caughtUp } from './merging';
import { untilAnswered } from './refetching';
import { addSource, shapes } from './sources';
import { useKeptLive } from './useKeptLive';
import { useReadyDashboards } from './useReadyDashboards';

const withClocks = (page) => ({ ...page, items: page.items.map((row) => withClockOffset(row)) });

const orderOf = (page) => page && [page.next, ...page.items.map(({ id }) => id)].join();

/** Reads one page again. False if that failed, or if its events are no longer the same. */
const refetchPage =
  (source, arg, place, request) =>
  async (dispatch, getState, { client }) => {
    const { name, select } = source.endpoint;
    const askedAt = Date.now();
    const page = await client
      .request(request)
      .then(withClocks)
      .catch(() => null);
    // A further page on its way would be stored with the old ones, undoing this.
    await dispatch(untilAnswered(name, arg));
    const cached = select(arg)(getState()).data;
    if (!page || orderOf(page) !== orderOf(cached?.pages[place])) return false;

    const [current] = caughtUp(source, { pages: [page] }, cached, askedAt).pages;
    dispatch(
      api.util.updateQueryData(name, arg, (list) => {
        list.pages[place] = current;
      }),
    );
    return true;
  };

/** Declares a paged list of events, each row `{ id, seq, updatedAt, … }`, and gives its hook. */
export const liveList = (name, { merge, query: request }) => {
  const paging = paged(request);
  const endpoint = addEndpoint(name, (build) =>
    build.infiniteQuery({ ...paging, transformResponse: withClocks, providesTags: ['Events'] }),
  );

  // Reads only the pages that hold `eventIds`, and says whether that was enough. Each new page is
  // read again once it is followed, and reading all before it too would slow a long list ever more.
  const refetchPart = (arg, eventIds) => async (dispatch, getState) => {
    const { data, error } = endpoint.select(arg)(getState());
    if (error || !data) return false;
    const places = [...data.pages.keys()].filter((place) =>
      data.pages[place].items.some(({ id }) => eventIds.has(id)),
    );
    if (places.length === 0 || places.length === data.pages.length) return false;
    const requestOf = (place) => paging.query({ queryArg: arg, pageParam: data.pageParams[place] });
    const outcomes = await Promise.all(
      places.map((place) => dispatch(refetchPage(source, arg, place, requestOf(place)))),
    );
    return outcomes.every(Boolean);
  };
  const source = addSource({ endpoint, shape: shapes.rows, merge, refetchPart });

  return function useLiveList(arg) {
    const query = endpoint.useInfiniteQuery(arg);
    const rows = useMemo(() => itemsOf(query.currentData), [query.currentData]);
    const live = useKeptLive(
      source,
      arg,
      rows.map(({ id }) => id),
      query,
    );
    useReadyDashboards(live.isLive ? rows : []);
    return live;
  };
};
