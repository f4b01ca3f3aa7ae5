// An event beside an earlier one. `earlier` is as the comparison and the rows of Events give it.
import moment from 'moment-timezone';
import { CHANNELS } from './channels.js';
import { byChannel } from './figures.js';
import { changePercent } from './shares.js';
import { MINUTE } from './time.js';

const wallOf = (time, timezone) => time - moment.tz.zone(timezone).utcOffset(time) * MINUTE;
const wallStart = ({ startsAt, timezone }) => wallOf(+new Date(startsAt), timezone);

/**
 * When `other` was as far from its start as `event` is at `time`, by their local clocks. A time that
 * came twice is its first occurrence, and one that the clocks skipped is the moment they jumped.
 */
export function samePoint(time, event, other) {
  const wall = wallStart(other) + wallOf(time, event.timezone) - wallStart(event);
  const zone = moment.tz.zone(other.timezone);
  const point = wall + zone.parse(wall) * MINUTE;
  if (wallOf(point, other.timezone) === wall) return point;
  return zone.untils.findLast((jump) => jump <= point);
}

/** The earlier event's four channels at the point where `event` is `now`; null if not known. */
export function earlierChannels(earlier, event, now) {
  const point = samePoint(now, event, earlier);
  if (earlier.knownUntil && point > Date.parse(earlier.knownUntil)) return null;
  return byChannel([
    ...CHANNELS.map((channel) => ({ channel, ...earlier.channels[channel] })),
    ...earlier.coming.filter(({ at }) => Date.parse(at) < point),
  ]);
}

/** How far `current` is ahead of `previous`, or behind it if negative. */
export const leadOver = (current, previous) => ({
  difference: current - previous,
  changePercent: changePercent(current, previous),
});
