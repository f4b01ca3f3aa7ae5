import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLatest } from '../utils/useLatest';
import { useOffline } from './hooks';

/** For a reply that the clock outdates: fetches it again at each tick of `now` while it `isDue`. */
export const useRefetchWhen = (query, isDue, now) => {
  const [isFocused, offline] = [useIsFocused(), useOffline()];
  const refetch = useLatest(() => query.isFetching || query.refetch());
  useEffect(() => {
    if (isDue && isFocused && !offline) refetch();
  }, [isDue, isFocused, offline, now, refetch]);
};
