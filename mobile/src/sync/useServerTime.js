import { serverNow } from '@event-sales/core/pace';
import { MINUTE } from '@event-sales/core/time';
import { startTransition, useEffect, useState } from 'react';

const TICK_MS = 5000;

/**
 * The clock of a live query whose reply has been through `withClockOffset`. `now` is the server's
 * time, ticking. `knownUntil` is how far the figures reach: `now` while they are live, and otherwise
 * when they last were. `isCurrent` turns false once over a minute of sales is unknown.
 */
export const useServerTime = ({ currentData, fulfilledTimeStamp, isLive }) => {
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => startTransition(() => setPhoneNow(Date.now())), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  if (!currentData) return {};
  const now = serverNow(currentData, phoneNow);
  const knownUntil = isLive ? now : Math.min(now, serverNow(currentData, fulfilledTimeStamp));
  return { now, knownUntil, isCurrent: now - knownUntil <= MINUTE };
};
