import { useSelector } from 'react-redux';

import { selectOffline } from '../store/connectionSlice';
import { useFollowed } from './useFollowed';

export const useOffline = () => useSelector(selectOffline);

const selectStatus = (state) => {
  if (selectOffline(state) || state.connection.liveDown) return 'down';
  return state.connection.connectedAt ? 'live' : 'connecting';
};

export const useLiveStatus = () => useSelector(selectStatus);

/** Follows an event, and calls `onChanges` with each batch of `sale` and `reversal` messages. */
export const useLiveChanges = (eventId, onChanges) =>
  useFollowed([eventId], ({ changes }) => changes.length > 0 && onChanges(changes));
