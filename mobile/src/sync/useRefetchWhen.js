import { useEffect } from 'react';

import { useIsShown } from '../services/panes';
import { useLatest } from '../utils/useLatest';
import { useOffline } from './hooks';

/** For a reply that the clock outdates: fetches it again at each tick of `now` while it `isDue`. */
export const useRefetchWhen = (query, isDue, now) => {
  const [inView, offline] = [useIsShown(), useOffline()];
  const refetch = useLatest(() => query.isFetching || query.refetch());
  useEffect(() => {
    if (isDue && inView && !offline) refetch();
  }, [isDue, inView, offline, now, refetch]);
};
