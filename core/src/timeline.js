// An event's sales by channel over a range of time, from its dashboard and its timeline.
import { addToRows, bucketKey, byMinute } from './rows.js';
import { DAY, HOUR, MINUTE } from './time.js';
import { stepStart } from './trend.js';

export const RANGES = ['lastHour', 'today', 'last24Hours', 'last7Days', 'all'];

const iso = (time) => new Date(time).toISOString();

/** The first instant that counts in a range which ends `now`. */
export function rangeStart(range, now, timezone) {
  const nextMinute = stepStart(now, 'minute', timezone) + MINUTE;
  const midnight = stepStart(now, 'day', timezone);
  return {
    lastHour: nextMinute - HOUR,
    today: midnight,
    last24Hours: nextMinute - DAY,
    // Aiming at noon finds the day whatever the clocks did since.
    last7Days: stepStart(midnight - 5.5 * DAY, 'day', timezone),
    all: 0,
  }[range];
}

/** `GET /events/:id/timeline` */
export function mergeTimeline(timeline, changes) {
  const added = byMinute(changes);
  const addTo = (rows, step, additions = added) =>
    addToRows(
      rows,
      additions.map((row) => ({ ...row, at: iso(stepStart(row.at, step, timeline.timezone)) })),
      bucketKey,
    );
  const { from, until, minutes } = timeline.dayAgo;
  const aDayOld = added.filter(({ at }) => iso(at) >= from && iso(at) < until);
  return {
    ...timeline,
    days: addTo(timeline.days, 'day'),
    hours: addTo(timeline.hours, 'hour'),
    dayAgo: { from, until, minutes: addTo(minutes, 'minute', aDayOld) },
  };
}

/** The `{ at, channel, sold, revenueCents }` rows that make up a range; null if they are not known. */
export function bucketsIn({ minutes, timeline, timezone }, range, now) {
  const start = rangeStart(range, now, timezone);
  const since = iso(start);
  const inRange = ({ at }) => at >= since;
  if (range === 'lastHour') return minutes.filter(inRange);
  if (!timeline) return null;
  if (range === 'all') return timeline.days;

  const wholeHours = timeline.hours.filter(inRange);
  const firstHour = stepStart(start, 'hour', timezone);
  const [from, until] = [firstHour, firstHour + HOUR].map(iso);
  if (firstHour === start || !timeline.hours.some(({ at }) => at === from)) return wholeHours;
  const { dayAgo } = timeline;
  if (since < dayAgo.from || until > dayAgo.until) return null;
  return [...dayAgo.minutes.filter((row) => inRange(row) && row.at < until), ...wholeHours];
}
