import { mergeEvent } from '@event-sales/core/merge';

import { api } from '../../api/api';
import { itemsOf } from '../../api/paging';
import { liveList } from '../../sync';

/** The paged query of `upcoming` or `past` events, with every loaded row kept current. */
export const useLiveEvents = liveList('eventList', {
  query: (when) => ({ url: '/events', params: { when } }),
  merge: mergeEvent,
});

export const useHasPastEvents = () =>
  itemsOf(api.endpoints.eventList.useInfiniteQuery('past').data).length > 0;
