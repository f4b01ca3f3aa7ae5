import { useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectStale } from '../../store/connectionSlice';
import { feed } from './feed';
import { CHANNEL, DASHBOARD } from './liveApi';
import { useKeptLive } from './useKeptLive';

/** The query of an event's dashboard, kept current. With no `eventId` it is skipped. */
export const useLiveDashboard = (eventId) => {
  const query = DASHBOARD.endpoint.useQuery(eventId, { skip: !eventId });
  return useKeptLive(DASHBOARD, eventId, [eventId], query);
};

export const useLiveChannel = (eventId, channel) => {
  const arg = useMemo(() => ({ eventId, channel }), [eventId, channel]);
  return useKeptLive(CHANNEL, arg, [eventId], CHANNEL.endpoint.useQuery(arg));
};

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
