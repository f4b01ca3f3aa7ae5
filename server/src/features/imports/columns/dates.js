import moment from 'moment-timezone';
import { DAY, MINUTE } from '#core/time';
import { once, wordsOf } from './words.js';

const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt'];
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const ISO = /^(\d{4})-(\d\d)-(\d\d)$/;
const CLOCK =
  /(?<![\d:])(\d{1,2})(?:[:h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?|(?= ?[ap]\.? ?m\b))(?: ?([ap])\.? ?m\b\.?| ?h\b)?/i;
const OFFSET =
  /^ ?(?:(?:utc|gmt)? ?([+−-])(\d{1,2}):?(\d\d)?|z|utc|gmt)(?![\p{L}\d])(?: \(.*\))?/iu;
const ABBREVIATION = /^ \(?([A-Z]{1,4}T)\b\)?/;
// Those that mean one thing only. Others are understood when they are the event's own.
const HOURS_AHEAD = { WET: 0, WEST: 1, CET: 1, CEST: 2, EST: -5, EDT: -4, PST: -8, PDT: -7 };
const FILLER = /^(de|del|of|at|a|la|las|le|um|t|st|nd|rd|th|er|o)$/;

const namesOf = once((part) =>
  LANGUAGES.flatMap((language) => {
    const { format } = new Intl.DateTimeFormat(language, { [part]: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, month) => wordsOf(format(Date.UTC(2001, month))));
  }),
);
const begins = (word) => (name) => word.length > 2 && name.startsWith(word);
const monthNamed = once((word) => (namesOf('month').findIndex(begins(word)) % 12) + 1);
const isWeekday = (word) => namesOf('weekday').some(begins(word));

function dayOf(yearText, month, day) {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  const date = new Date(Date.UTC(Number(yearText.padStart(4, '20')), month - 1, Number(day)));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists ? date.getTime() : null;
}

const either = (day) => ({ dmy: day, mdy: day });

function readDay(text) {
  const parts = ISO.exec(text)?.slice(1) ?? wordsOf(text).match(/\d+|[^\d ]+/g) ?? [];
  const words = parts.filter((part) => !/^\d/.test(part) && !FILLER.test(part));
  let numbers = parts.filter((part) => /^\d/.test(part));
  if (numbers.length === 1) numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(numbers[0])?.slice(1) ?? [];
  const [a, b, c] = numbers;
  if (numbers.length === 3 && words.every(isWeekday)) {
    return a.length === 4 ? either(dayOf(a, b, c)) : { dmy: dayOf(c, b, a), mdy: dayOf(c, a, b) };
  }
  // The weekday comes first: "mar" is a Tuesday as well as March.
  const month = numbers.length === 2 && words.length > 0 && monthNamed(words.pop());
  if (!month || !words.every(isWeekday)) return either(null);
  return either(a.length === 4 ? dayOf(a, month, b) : dayOf(b, month, a));
}

/** Takes the time of day and its zone out of a text: `{clock, offset, abbreviation, rest}`. */
function takeClock(text) {
  const match = CLOCK.exec(text);
  if (!match) return { rest: text };
  const [written, hours, minutes = 0, seconds = 0, fraction = 0, half] = match;
  if (hours > (half ? 12 : 23) || minutes > 59 || seconds > 59) return null;
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  const clock = Date.UTC(1970, 0, 1, hour, minutes, seconds, Math.round(`0.${fraction}` * 1000));

  const after = text.slice(match.index + written.length);
  const [zone, sign, zoneHours = 0, zoneMinutes = 0] = OFFSET.exec(after) ?? [];
  if (zoneHours > 14 || zoneMinutes > 59) return null;
  const [named, abbreviation] = (!zone && ABBREVIATION.exec(after)) || [];
  return {
    clock,
    offset: zone && (sign === '+' ? 1 : -1) * (zoneHours * 60 + Number(zoneMinutes)),
    abbreviation,
    rest: `${text.slice(0, match.index).replace(/(?<=\d)T$/, '')} ${after.slice((zone ?? named)?.length)}`.trim(),
  };
}

const toSecond = (milliseconds) => Math.round(milliseconds / 1000) * 1000;

// A spreadsheet's count of days, or Unix time in seconds or milliseconds.
function readCount(text) {
  if (/^[3-7]\d{4}([.,]\d+)?$/.test(text)) {
    const days = Number(text.replace(',', '.'));
    const day = SPREADSHEET_EPOCH + Math.floor(days) * DAY;
    return { ...either(day), clock: toSecond((days % 1) * DAY) };
  }
  if (/^[12]\d{9}(\d{3})?$/.test(text)) {
    const instant = Number(text.padEnd(13, '0'));
    return { ...either(instant - (instant % DAY)), clock: instant % DAY, offset: 0 };
  }
}

/**
 * A written date: its midnight read day-first (`dmy`) and month-first (`mdy`), each null if no
 * such day exists, with the `clock` and zone that it gives. Null if it is no date.
 */
export function readDate(text) {
  if (text.length > 80) return null;
  const counted = readCount(text);
  if (counted) return counted;
  const time = takeClock(text);
  const day = time && readDay(time.rest);
  return day && (day.dmy ?? day.mdy) !== null ? Object.assign(time, day) : null;
}

/** A time of day in a column of its own, or null. */
export function readTime(text) {
  if (/^0([.,]\d{3,})?$/.test(text)) return { clock: toSecond(text.replace(',', '.') * DAY) };
  const time = text.length <= 80 && takeClock(text.replace(/^(\d\d?)\.(\d\d)\b/, '$1:$2'));
  return time?.clock === undefined ? null : time;
}

export const looksLikeDate = (cell) =>
  typeof cell === 'string' && /\d\D+\d+\D+\d|\p{L}/u.test(cell) && readDate(cell.trim()) !== null;

/** The instant of a day and a time, in `zone` unless the time names its own. Null if unknown. */
export function instantOf(day, { clock = 0, offset, abbreviation }, zone) {
  const wall = day + clock;
  if (offset !== undefined) return wall - offset * MINUTE;
  const rules = moment.tz.zone(zone);
  const instant = wall + rules.parse(wall) * MINUTE;
  if (!abbreviation || rules.abbr(instant) === abbreviation) return instant;
  return abbreviation in HOURS_AHEAD ? wall - HOURS_AHEAD[abbreviation] * 60 * MINUTE : null;
}
