import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectOffline } from '../store/connectionSlice';
import { figuresIn, selectLiveEntries, shapes } from './sources';

const selectNewestRow = (state, eventId) =>
  selectLiveEntries(state)
    .filter(({ source }) => source.shape === shapes.rows)
    .map(({ source, data, fulfilledTimeStamp }) => ({
      readAt: fulfilledTimeStamp,
      row: figuresIn(source, data).find(({ id }) => id === eventId),
    }))
    .filter(({ row }) => row)
    .sort((a, b) => b.readAt - a.readAt)[0];

/**
 * While a reply cannot be had, the fields that it shares with a list's row come from a newer row.
 * Gives what to lay over the query: `currentData` with those totals, and `totalsReadAt` if its
 * details no longer add up to them; or just `totals`, if nothing is cached.
 */
export const useBorrowed = ({ sharedWithRow }, eventId, query, isLive) => {
  const { currentData: own, fulfilledTimeStamp, isFetching, error } = query;
  const { row, readAt } = useSelector((state) => {
    const isWaiting = !isLive && (isFetching || error || selectOffline(state));
    return (sharedWithRow && isWaiting && selectNewestRow(state, eventId)) || {};
  }, shallowEqual);

  return useMemo(() => {
    if (!row) return null;
    const totals = Object.fromEntries(sharedWithRow.map((field) => [field, row[field]]));
    if (!own) return { totals, totalsReadAt: readAt };
    if (readAt < fulfilledTimeStamp || row.seq < own.seq || row.ownSales !== own.ownSales)
      return null;
    const addsUp = row.sold === own.sold && row.revenueCents === own.revenueCents;
    return { currentData: { ...own, ...totals }, totalsReadAt: addsUp ? undefined : readAt };
  }, [fulfilledTimeStamp, own, readAt, row, sharedWithRow]);
};
