import moment from 'moment-timezone';
import { NOTHING, plus } from './figures.js';
import { t } from './language.js';
import { formatDate, formatDay, formatMonth, formatShortMonth, HOUR, MINUTE } from './time.js';

export const PERIODS = ['day', 'week', 'month'];

// Below, a date is a local one: "2026-10-24".
const dateOf = (wallClock) => wallClock.toISOString().slice(0, 'YYYY-MM-DD'.length);

/** The first date of the period that holds `date`. Weeks start on Monday. */
export const periodStart = (date, period) =>
  dateOf(moment.utc(date).startOf(period === 'week' ? 'isoWeek' : period));

export const addPeriods = (date, count, period) => dateOf(moment.utc(date).add(count, period));

/** When a date begins. Where midnight comes twice, that is the first time. */
export const midnightOf = (date, zone) => moment.tz(date, zone).toDate();

/**
 * `{ start, sold, revenueCents }` for each period from the one that starts on `first` to the one that
 * starts on `last`. `days` are `{ date, sold, revenueCents }` within them, in order.
 */
export function barsOf(days, period, first, last) {
  const bars = [];
  for (const start = moment.utc(first); dateOf(start) <= last; start.add(1, period)) {
    bars.push({ start: dateOf(start), ...NOTHING });
  }
  let index = 0;
  for (const day of days) {
    while (bars[index + 1]?.start <= day.date) index += 1;
    bars[index] = plus(bars[index], day);
  }
  return bars;
}

const localDateOf = (local) => local.format('YYYY-MM-DD');
const hourStart = (local) => local - ((local + local.utcOffset() * MINUTE) % HOUR);

/**
 * This period up to `now`, and a range of the same length that ends at the same point of the period
 * before, on the local clock. Each is `{ from, lastMidnight, lastHour, to }`.
 */
export function comparedRanges(now, period, zone) {
  const end = moment.tz(now, zone);
  const today = localDateOf(end);
  const wholeDays = moment.utc(today).diff(moment.utc(periodStart(today, period)), 'days');
  const rangeUntil = (to) => ({
    from: midnightOf(addPeriods(localDateOf(to), -wholeDays, 'day'), zone),
    lastMidnight: midnightOf(localDateOf(to), zone),
    lastHour: new Date(hourStart(to)),
    to: to.toDate(),
  });

  const wallClock = end.clone().utc(true).subtract(1, period);
  const previousEnd = moment.tz(wallClock.toArray(), zone);
  // If the clocks skipped that point, the period had got as far as the jump.
  if (previousEnd.hour() !== end.hour()) previousEnd.startOf('hour');
  return { current: rangeUntil(end), previous: rangeUntil(previousEnd) };
}

const dayAndMonth = (date) => formatDate(date, 'UTC', date);

const LABELS = {
  day: { short: dayAndMonth, long: (date) => formatDay(date, 'UTC', null) },
  week: {
    short: dayAndMonth,
    long: (date) => t('Week of {date}', { date: formatDate(date, 'UTC', null) }),
  },
  month: { short: formatShortMonth, long: formatMonth },
};

/** Names a bar by its `start`: "24 Oct" when `length` is 'short', "Sat 24 Oct 2026" when 'long'. */
export const periodLabel = (start, period, length) => LABELS[period][length](start);
