import { byChannel, sum } from './figures.js';
import { HOUR, MINUTE, localDate } from './time.js';
import { bucketsIn } from './timeline.js';

/** Notes, as a reply arrives, how far this phone's clock is from the server's. */
export const withClockOffset = (reply, phoneNow = Date.now()) => ({
  ...reply,
  clockOffsetMs: Date.parse(reply.updatedAt) - phoneNow,
});

/** The server's time, which is the `now` for everything below. Never earlier than the reply. */
export const serverNow = ({ updatedAt, clockOffsetMs }, phoneNow = Date.now()) =>
  Math.max(phoneNow + clockOffsetMs, Date.parse(updatedAt));

/** The rows of a dashboard's `minutes` that start after `time`. Their `at` sorts as text. */
export function minutesAfter(minutes, time) {
  const start = new Date(time).toISOString();
  return minutes.filter(({ at }) => at > start);
}

function today({ days, timezone }, now) {
  const date = localDate(now, timezone);
  return days.filter((row) => row.date === date);
}

export const pace = (dashboard, now) => ({
  last15Minutes: sum(minutesAfter(dashboard.minutes, now - 15 * MINUTE)),
  lastHour: sum(minutesAfter(dashboard.minutes, now - HOUR)),
  today: sum(today(dashboard, now)),
});

/** The four channels over one of `RANGES`; null if that needs a `timeline` which is not there. */
export function channelsIn(dashboard, range, now) {
  if (range === 'all') return dashboard.channels;
  const rows = range === 'today' ? today(dashboard, now) : bucketsIn(dashboard, range, now);
  return rows && byChannel(rows);
}
