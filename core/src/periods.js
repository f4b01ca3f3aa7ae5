import moment from 'moment-timezone';
import { NOTHING, plus } from './figures.js';

export const PERIODS = ['day', 'week', 'month'];

const DATE = 'YYYY-MM-DD';
const startOf = (local, period) => local.clone().startOf(period === 'week' ? 'isoWeek' : period);

/**
 * `{ start, sold, revenueCents }` for each period from the first of `days` (`{ date, … }`, in order)
 * to the date `until` or the last of them, whichever is later. Weeks start on Monday.
 */
export function barsOf(days, period, until) {
  if (days.length === 0) return [];
  const startOfDate = (date) => startOf(moment.utc(date), period);
  const last = moment.max(startOfDate(until), startOfDate(days.at(-1).date));
  const bars = [];
  for (const start = startOfDate(days[0].date); start <= last; start.add(1, period)) {
    bars.push({ start: start.toISOString().slice(0, DATE.length), ...NOTHING });
  }
  let index = 0;
  for (const day of days) {
    while (bars[index + 1]?.start <= day.date) index += 1;
    bars[index] = plus(bars[index], day);
  }
  return bars;
}

const rangeOf = (from, to) => ({
  from: from.toDate(),
  lastMidnight: startOf(to, 'day').toDate(),
  to: to.toDate(),
});

/** This period up to `now`, and the one before up to the same point on the local clock. */
export function comparedRanges(now, period, zone) {
  const end = moment.tz(now, zone);
  const start = startOf(end, period);
  const previousEnd = end.clone().subtract(1, period);
  const previousStart = startOf(previousEnd, period);

  if (period === 'month' && end.date() > previousStart.daysInMonth()) {
    const cut = startOf(start.clone().add(previousStart.daysInMonth(), 'days'), 'day');
    return { current: rangeOf(start, cut), previous: rangeOf(previousStart, start) };
  }
  // If the clocks skipped that point, the period had got as far as the jump.
  if (previousEnd.hour() !== end.hour()) previousEnd.startOf('hour');
  return { current: rangeOf(start, end), previous: rangeOf(previousStart, previousEnd) };
}

const LABELS = {
  day: { short: 'D MMM', long: 'ddd D MMM YYYY' },
  week: { short: 'D MMM', long: '[Week of] D MMM YYYY' },
  month: { short: 'MMM YYYY', long: 'MMMM YYYY' },
};

/** Names a bar by its `start`: "24 Oct" when `length` is 'short', "Sat 24 Oct 2026" when 'long'. */
export const periodLabel = (start, period, length) =>
  moment.utc(start).format(LABELS[period][length]);
