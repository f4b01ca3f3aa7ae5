import { MINUTE } from '@event-sales/core/time';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { stillCurrent } from '../store/queryCache';

/**
 * Whether a query followed since `followedAt` has been read on this connection, and so holds every
 * sale. While it does, its time moves on by the minute, for the banner that shows once offline.
 */
export const useIsLive = ({ error, fulfilledTimeStamp, requestId }, followedAt) => {
  const connectedAt = useSelector((state) => state.live.connectedAt);
  const isLive = !!connectedAt && !error && fulfilledTimeStamp >= Math.max(connectedAt, followedAt);

  const dispatch = useDispatch();
  const minute = useSelector((state) => Math.floor(state.connection.syncedAt / MINUTE));
  const stamp = useEffectEvent(() => {
    if (isLive) dispatch(stillCurrent({ requestId, at: Date.now() }));
  });
  useEffect(() => stamp(), [minute]);
  return isLive;
};
