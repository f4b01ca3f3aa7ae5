import moment from 'moment-timezone';
import { t, worded } from './language.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const WALL_CLOCK = 'YYYY-MM-DDTHH:mm';

// PostgreSQL reads these names as abbreviations, with no summer time.
const AMBIGUOUS_ZONES = ['CET', 'EET', 'MET', 'WET'];

/** The IANA zone names that an event or organization may have. */
export const zoneNames = () => moment.tz.names().filter((name) => !AMBIGUOUS_ZONES.includes(name));

/** " europe/madrid " → "Europe/Madrid"; null if there is no such zone. */
export function canonicalZone(text) {
  const wanted = text.trim().replace(/\s+/g, '_').toLowerCase();
  return zoneNames().find((name) => name.toLowerCase() === wanted) ?? null;
}

/** The zone that this device is set to. moment ignores a three-letter name, and guesses Abidjan. */
export const deviceZone = () =>
  /^(UTC|GMT)$/.test(Intl.DateTimeFormat().resolvedOptions().timeZone)
    ? 'UTC'
    : moment.tz.guess(true);

// Below, an instant is an ISO string, a Date or milliseconds.

// Date reads an ISO string many times faster than moment does.
const inZone = (instant, zone) => moment.tz(new Date(instant), zone);

/** "23:30" */
export const formatClock = (instant, zone) => inZone(instant, zone).format('HH:mm');

const NAMES = worded({
  shortMonths: () => t('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
  months: () =>
    t('January February March April May June July August September October November December'),
  shortDays: () => t('Sun Mon Tue Wed Thu Fri Sat'),
  days: () => t('Sunday Monday Tuesday Wednesday Thursday Friday Saturday'),
});
const nameIn = (names, index) => names.split(' ')[index];

/** "16 Jan", with the year if it is not that of `now`. With `now` null, always with the year. */
export function formatDate(instant, zone, now = Date.now()) {
  const local = inZone(instant, zone);
  const date = `${local.date()} ${nameIn(NAMES.shortMonths, local.month())}`;
  return now !== null && local.year() === inZone(now, zone).year()
    ? date
    : `${date} ${local.year()}`;
}

/** "Sat" */
export const formatWeekday = (instant, zone) =>
  nameIn(NAMES.shortDays, inZone(instant, zone).day());

/** "Sat 16 Jan" */
export const formatDay = (instant, zone, now) =>
  `${formatWeekday(instant, zone)} ${formatDate(instant, zone, now)}`;

/** "Saturday 16 Jan" */
export const formatLongDay = (instant, zone, now) =>
  `${nameIn(NAMES.days, inZone(instant, zone).day())} ${formatDate(instant, zone, now)}`;

/** "Sat 16 Jan, 23:30" */
export const formatDateTime = (instant, zone, now) =>
  `${formatDay(instant, zone, now)}, ${formatClock(instant, zone)}`;

/** "2026-09" → "September 2026" */
export function formatMonth(text) {
  const [year, month] = text.split('-');
  return t('{month} {year}', { month: nameIn(NAMES.months, month - 1), year });
}

/** "2026-09" → "Sep 2026" */
export function formatShortMonth(text) {
  const [year, month] = text.split('-');
  return `${nameIn(NAMES.shortMonths, month - 1)} ${year}`;
}

/** "2026-10-24" */
export function localDate(instant, zone) {
  const time = new Date(instant).getTime();
  const offset = moment.tz.zone(zone)?.utcOffset(time) ?? 0;
  return new Date(time - offset * MINUTE).toISOString().slice(0, 10);
}

/** "23:30" today, "15 Jan, 23:30" on any other day. */
export function formatRecent(instant, zone, now = Date.now()) {
  const clock = formatClock(instant, zone);
  const isToday = localDate(instant, zone) === localDate(now, zone);
  return isToday ? clock : `${formatDate(instant, zone, now)}, ${clock}`;
}

/** "just now", "12 min ago", and after an hour the time itself. */
export function formatAgo(instant, zone, now = Date.now()) {
  const age = new Date(now) - new Date(instant);
  if (age < MINUTE) return t('just now');
  return age < HOUR
    ? t('{minutes} min ago', { minutes: Math.floor(age / MINUTE) })
    : formatRecent(instant, zone, now);
}

/** What a clock in the zone shows at that instant: "2026-10-24T23:30". */
export const toWallClock = (instant, zone) => inZone(instant, zone).format(WALL_CLOCK);

/**
 * The reverse: gives `{ instant }`, or `{ error }` to show beside the field. A time that occurs
 * twice is its first occurrence, unless `saved` shows that same time: then `saved` stands, so that
 * saving a form unchanged moves nothing.
 */
export function fromWallClock(wallClock, zone, saved) {
  if (saved && toWallClock(saved, zone) === wallClock) {
    return { instant: new Date(saved).toISOString() };
  }
  const written = moment.utc(wallClock, WALL_CLOCK, true);
  if (!written.isValid()) return { error: t('Enter a date and time') };

  const local = moment.tz(wallClock, WALL_CLOCK, zone);
  if (local.format(WALL_CLOCK) !== wallClock) {
    const [clock, date] = [formatClock(written, 'UTC'), formatDate(written, 'UTC', null)];
    return {
      error: t('{clock} on {date} does not exist in {zone}: the clocks go forward', {
        clock,
        date,
        zone,
      }),
    };
  }
  return { instant: local.toISOString() };
}
