import moment from 'moment-timezone';
import { t } from '#core/language';
import { EMAIL } from '#core/people';
import { canonicalZone } from '#core/time';

const INSTANT =
  /^2\d{3}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)$/;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const lowerCaseMatching = (pattern) => (text) => pattern.exec(text.toLowerCase())?.[0];

function instant(text) {
  const written = text.toUpperCase();
  return INSTANT.test(written) ? moment.utc(written, moment.ISO_8601, true).toISOString() : null;
}

function webAddress(text) {
  const url = URL.parse(text);
  return /^https?:$/.test(url?.protocol) ? url.href : null;
}

/**
 * The `format`s that input schemas may name. `clean` takes the trimmed text and gives its one
 * spelling, or nothing if it is not of that form.
 */
export const formats = {
  text: { clean: (text) => text },
  'lower-case': { clean: (text) => text.toLowerCase() },
  'upper-case': { clean: (text) => text.toUpperCase() },
  uuid: { clean: lowerCaseMatching(UUID), expected: () => t('an id') },
  email: { clean: lowerCaseMatching(EMAIL), expected: () => t('an email address') },
  uri: {
    clean: webAddress,
    expected: () => t('a web address, such as https://example.com/tickets'),
  },
  'time-zone': { clean: canonicalZone, expected: () => t('a time zone, such as Europe/Madrid') },
  clock: {
    clean: (text) => /^([01]?\d|2[0-3]):[0-5]\d$/.exec(text)?.[0].padStart(5, '0'),
    expected: () => t('a time of day, such as 23:30'),
  },
  date: {
    clean: (text) => instant(`${text}T00:00Z`) && text,
    expected: () => t('a date from the year 2000 on, such as 2027-01-16'),
  },
  'date-time': {
    clean: instant,
    expected: () =>
      t('a date and time from the year 2000 on, with its offset, such as 2027-01-16T23:30+01:00'),
  },
};
