import { mergeEvent } from '@event-sales/core/merge';
import { useSelector } from 'react-redux';

import { api } from '../../api/api';
import { itemsOf } from '../../api/paging';
import { liveList, usePolling, useRefetchOnChange } from '../../sync';

const listOf = (paramsOf) => ({
  query: (arg) => ({ url: '/events', params: paramsOf(arg) }),
  merge: mergeEvent,
});

/** The paged query of `upcoming` or `past` events, with every loaded row kept current. */
export const useLiveEvents = liveList(
  'eventList',
  listOf((when) => ({ when })),
);

/** The same for `{ when, search }`. Searches are not stored on the phone. */
export const useFoundEvents = liveList(
  'eventSearch',
  listOf((params) => params),
);

const { useTotalsQuery } = api.injectEndpoints({
  endpoints: (build) => ({ totals: build.query({ query: () => '/totals' }) }),
});

export const useHasPastEvents = () =>
  itemsOf(api.endpoints.eventList.useInfiniteQuery('past').data).length > 0;

const selectUpcoming = api.endpoints.eventList.select('upcoming');
const selectUpcomingIds = (state) =>
  itemsOf(selectUpcoming(state).data)
    .map(({ id }) => id)
    .join();

/** The earlier event that an upcoming event's row is compared with, as the list last read it. */
export const useListedEarlier = (eventId) =>
  useSelector(
    (state) => itemsOf(selectUpcoming(state).data).find(({ id }) => id === eventId)?.earlier,
  );

/** Each sale of a listed upcoming event moves them; polling covers the clock and the other events. */
export const useLiveTotals = () =>
  useRefetchOnChange(
    useTotalsQuery(undefined, usePolling()),
    useSelector(selectUpcomingIds).split(','),
    {
      everyMs: 1000,
    },
  );
