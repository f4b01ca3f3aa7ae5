import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectOffline } from '../store/connectionSlice';
import { figuresIn, selectLiveEntries } from './sources';

const selectNewest = (state, endpointNames, eventId) =>
  selectLiveEntries(state)
    .filter(({ endpointName }) => endpointNames.includes(endpointName))
    .map(({ endpointName, source, data, fulfilledTimeStamp }) => ({
      endpointName,
      readAt: fulfilledTimeStamp,
      figures: figuresIn(source, data).find(({ id }) => id === eventId),
    }))
    .filter(({ figures }) => figures)
    .sort((a, b) => b.readAt - a.readAt)[0];

/**
 * While a reply cannot be had, its totals come from a newer reply about the same event, as the
 * source's `borrows` say. Gives what to lay over the query: `currentData` with those totals, and
 * `totalsReadAt` if its details no longer add up to them; or just `totals`, if nothing is cached.
 */
export const useBorrowed = ({ borrows }, arg, eventId, query, isLive) => {
  const { currentData: own, fulfilledTimeStamp, isFetching, error } = query;
  const lender = useSelector((state) => {
    const isWaiting = !isLive && (isFetching || error || selectOffline(state));
    return borrows && isWaiting ? selectNewest(state, Object.keys(borrows), eventId) : undefined;
  }, shallowEqual);

  return useMemo(() => {
    const totals = lender && borrows[lender.endpointName](lender.figures, arg);
    if (!totals) return null;
    if (!own) return { totals, totalsReadAt: lender.readAt };
    const { seq, ownSales } = lender.figures;
    if (lender.readAt < fulfilledTimeStamp || seq < own.seq || ownSales !== own.ownSales)
      return null;
    const addsUp = totals.sold === own.sold && totals.revenueCents === own.revenueCents;
    return {
      currentData: { ...own, ...totals, seq: own.seq },
      totalsReadAt: addsUp ? undefined : lender.readAt,
    };
  }, [arg, borrows, fulfilledTimeStamp, lender, own]);
};
