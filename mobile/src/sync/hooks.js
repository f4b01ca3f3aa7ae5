import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectOffline, selectStale } from '../store/connectionSlice';
import { feed } from './feed';

export const useOffline = () => useSelector(selectOffline);

const selectStatus = (state) => {
  if (selectStale(state)) return 'down';
  return state.live.connectedAt ? 'live' : 'connecting';
};

export const useLiveStatus = () => useSelector(selectStatus);

/**
 * Follows an event, and calls `onChanges` with each batch of `sale` and `reversal` messages.
 * `onStale` is called when some may have been missed.
 */
export const useLiveChanges = (eventId, onChanges, onStale) => {
  const handleBatch = useEffectEvent(({ changes, staleIds }) => {
    if (changes.length > 0) onChanges(changes);
    if (staleIds.length > 0) onStale?.();
  });
  useEffect(
    () => (eventId ? feed.follow([eventId], (batch) => handleBatch(batch)) : undefined),
    [eventId],
  );
};
