import { minus } from '@event-sales/core/figures';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { useForeground } from '../../services/foreground';
import { useLiveStatus } from '../../sync';
import { readWithdrawnNews } from './alertsApi';
import { caughtUp, selectHeard } from './alertsSlice';

// A reply can overtake the message of a sale that it counts.
const SETTLE_MS = 1000;

/** Calls `onMissed(event, figures, wasAway)` with the news that the dashboard counts and no message told. */
export const useMissedSales = ({ currentData: event, isFetching, isError }, onMissed) => {
  const store = useStore();
  const foreground = useForeground();
  const listening = useLiveStatus() === 'live' && foreground;
  const wasAway = useRef(true);

  useEffect(() => {
    if (!listening) wasAway.current = true;
    if (!listening || !event?.news || isFetching || isError) return undefined;

    const readHeard = () => selectHeard(store.getState());
    const { id, ownSales, news } = readHeard() ?? {};
    if (id !== event.id || ownSales !== event.ownSales || !news) store.dispatch(caughtUp(event));
    const timer = setTimeout(async () => {
      const heard = readHeard();
      if (!heard || event.seq < heard.seq) return;
      const away = wasAway.current;
      wasAway.current = false;
      store.dispatch(caughtUp(event));
      const unheard = minus(event.news, heard.news);
      if (unheard.sold <= 0) return;

      const until = readHeard().unbroken.at;
      const span = { since: heard.unbroken?.at ?? until, until };
      const missed = minus(unheard, await store.dispatch(readWithdrawnNews(event.id, span)));
      if (missed.sold > 0 && readHeard()?.id === event.id) onMissed(event, missed, away);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [event, isError, isFetching, listening, onMissed, store]);
};
