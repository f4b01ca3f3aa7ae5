import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { isRefusal } from '../../api/errors';
import { itemsOf } from '../../api/paging';
import { useFollowed, useOffline } from '../../sync';
import { useLatest } from '../../utils/useLatest';
import { useEventSalesInfiniteQuery, useLazySaleQuery } from './dashboardApi';

const RELOAD_AFTER_MS = 1000;
const NO_NEWS = { sales: 0, isBehind: false };

/**
 * An event's sales, newest first. While `atTop`, its first page follows new sales. Further down they
 * are only counted and a refunded row is corrected in place, so that nothing moves under the reader.
 */
export const useSalesList = ({ eventId, channel, atTop }) => {
  const query = useEventSalesInfiniteQuery(
    { eventId, channel },
    { refetchOnFocus: atTop, refetchOnReconnect: atTop },
  );
  const offline = useOffline();
  const [readSale] = useLazySaleQuery();
  const [news, setNews] = useState(NO_NEWS);
  const [corrected, setCorrected] = useState({});

  const correct = async (saleId) => {
    const { data, error } = await readSale({ eventId, saleId });
    if (error && !isRefusal(error)) return;
    setCorrected((sales) => ({ ...sales, [saleId]: error ? null : data }));
  };
  useFollowed([eventId], ({ changes, staleIds }) => {
    const own = changes.filter((change) => !channel || change.channel === channel);
    if (own.length + staleIds.length === 0) return;
    const reversals = own.filter(({ type }) => type === 'reversal');
    setNews(({ sales }) => ({ sales: sales + own.length - reversals.length, isBehind: true }));
    if (atTop) return;
    const reversed = new Set(reversals.map(({ saleId }) => saleId));
    itemsOf(query.currentData).forEach(({ id }) => reversed.has(id) && correct(id));
  });

  const reloadedAt = useRef(0);
  const reload = useLatest(async () => {
    reloadedAt.current = Date.now();
    setNews(NO_NEWS);
    const { error } = await query.refetch();
    if (!error) setCorrected({});
  });
  const isDue = useIsFocused() && atTop && news.isBehind && !query.isFetching && !offline;
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(
      () => reload(),
      Math.max(0, reloadedAt.current + RELOAD_AFTER_MS - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [isDue, reload]);

  const itemsIn = useCallback(
    (data) =>
      itemsOf(data)
        .map((sale) => (sale.id in corrected ? corrected[sale.id] : sale))
        .filter(Boolean),
    [corrected],
  );
  return { query, itemsIn, newSales: atTop ? 0 : news.sales };
};
