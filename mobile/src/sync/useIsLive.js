import { MINUTE } from '@event-sales/core/time';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useLatest } from '../utils/useLatest';
import { stillCurrent } from './cache';
import { figuresIn, selectLiveEntries, shapes } from './sources';

/** A live reply is current, and so is any other of the same event that holds the same sales. */
const vouchFor =
  (source, { currentData, requestId }) =>
  (dispatch, getState) => {
    const seqs = new Map(figuresIn(source, currentData).map(({ id, seq }) => [id, seq]));
    const others = selectLiveEntries(getState())
      .filter((entry) => entry.source.shape === shapes.whole)
      .filter(({ data }) => seqs.has(data.id) && seqs.get(data.id) === data.seq);
    const requestIds = [requestId, ...others.map((entry) => entry.requestId)];
    dispatch(stillCurrent({ requestIds, at: Date.now() }));
  };

/**
 * Whether a query has been read since its screen opened and on this connection, and so holds every
 * sale. While it does, its time moves on by the minute, for the banner that shows once offline.
 */
export const useIsLive = (source, arg, eventIds, query) => {
  const opened = useMemo(() => ({ arg, at: Date.now() }), [arg]);
  const isLive = useSelector(({ connection: { connectedAt, outdatedAt } }) => {
    const isAfter = (time = 0) => query.fulfilledTimeStamp >= time;
    if (!connectedAt || query.error || !isAfter(connectedAt) || !isAfter(opened.at)) return false;
    return eventIds.every((eventId) => isAfter(outdatedAt[eventId]));
  });

  const dispatch = useDispatch();
  const minute = useSelector((state) => Math.floor(state.connection.syncedAt / MINUTE));
  const stamp = useLatest(() => {
    if (isLive) dispatch(vouchFor(source, query));
  });
  useEffect(() => stamp(), [minute, stamp]);
  return isLive;
};
