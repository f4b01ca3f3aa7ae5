import moment from 'moment-timezone';
import { MINUTE } from '#core/time';

/** A spreadsheet knows no zones, so it gets a Date whose UTC time is the local one, to the second. */
export function wallClockOf(instant, timezone) {
  const time = new Date(instant).setUTCMilliseconds(0);
  return new Date(time - moment.tz.zone(timezone).utcOffset(time) * MINUTE);
}
