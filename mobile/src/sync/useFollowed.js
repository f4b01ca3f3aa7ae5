import { useEffect } from 'react';

import { useLatest } from '../utils/useLatest';
import { feed } from './feed';

/** Follows events while mounted, and calls `onBatch({ changes, staleIds })` with their news. */
export const useFollowed = (eventIds, onBatch) => {
  const followed = eventIds.filter(Boolean).sort().join();
  const handleBatch = useLatest(onBatch);
  useEffect(
    () => (followed ? feed.follow(followed.split(','), handleBatch) : undefined),
    [followed, handleBatch],
  );
};
