import { serverNow } from '@event-sales/core/pace';
import { startTransition, useEffect, useState } from 'react';

const TICK_MS = 5000;

/** The server's time, ticking, so that "last hour" and "2 min ago" age while nothing sells. */
export const useServerNow = (dashboard) => {
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => startTransition(() => setPhoneNow(Date.now())), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return dashboard && serverNow(dashboard, phoneNow);
};
