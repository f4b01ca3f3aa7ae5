import { samePoint } from '#core/comparison';
import { minus, sum } from '#core/figures';
import { changePercent } from '#core/shares';
import { DAY, HOUR, MINUTE } from '#core/time';
import { stepStart } from '#core/trend';
import { invalidField, oneRow } from '../../http/errors.js';
import { DAYS, bucketsWhere, readTrend, readerOf } from '../dashboard/index.js';
import { findEvent } from '../events/index.js';
import { findCounterparts, readStandings } from './earlier.js';

const readBuckets = readerOf('comparison-buckets', {
  days: DAYS,
  hours: bucketsWhere(`grain = 'hour' and starts_at >= $4 and starts_at < $6`),
  minutes: bucketsWhere(`grain = 'minute' and starts_at >= $5 and starts_at < $6`),
});

/** Like `findEvent`, but the transaction may go on to read the reader's other events. */
export async function findEventAmongOthers(query, id) {
  const event = await findEvent(query, id);
  await query(`select set_config('app.event_id', '', true)`);
  return event;
}

/** Another event of the same organization that the reader sees. */
export async function findOther(query, event, id) {
  if (id === event.id) throw invalidField('with', 'Choose another event to compare with');
  const found = await query(
    `select id, name, starts_at as "startsAt", ends_at as "endsAt", timezone
     from app.events where id = $1 and organization_id = $2`,
    [id, event.organizationId],
  );
  return oneRow(found, 'Event to compare with');
}

/** Running totals, from one at `since` that stands for everything before the buckets. */
function running(buckets, before, since) {
  const totals = [{ at: new Date(since).toISOString(), ...before }];
  for (const bucket of buckets) totals.push({ at: bucket.at, ...sum([totals.at(-1), bucket]) });
  return totals;
}

/** The earlier event's line for each of the chart's steps, and where it ended. */
async function readLines(query, earlier) {
  const { point, timezone, channels, coming } = earlier;
  const weekBefore = stepStart(point - 7 * DAY, 'day', timezone);
  const hourBefore = stepStart(point - HOUR, 'minute', timezone);
  const values = [weekBefore, hourBefore, point].map((time) => new Date(time));
  const { days, hours, minutes } = await readBuckets(query, earlier, { values });
  const { cumulative, cumulativeStep } = await readTrend(query, earlier, { days });
  const olderDays = days.filter(({ at }) => Date.parse(at) < weekBefore);
  const beforeMinutes = minus(sum(Object.values(channels)), sum(minutes));
  return {
    final: sum(days),
    lines: {
      whole: cumulative,
      wholeStep: cumulativeStep,
      hour: running(hours, sum(olderDays), weekBefore - DAY),
      minute: running([...minutes, ...coming], beforeMinutes, hourBefore - MINUTE),
    },
  };
}

export async function readComparison(query, id, { with: otherId, at }) {
  const event = await findEventAmongOthers(query, id);
  const other = otherId
    ? await findOther(query, event, otherId)
    : (await findCounterparts(query, [event])).get(event.id);
  const time = +new Date(at ?? event.updatedAt);
  const standingOf = async (point) => (await readStandings(query, [point]))[0];
  const totalOf = ({ channels }) => sum(Object.values(channels));
  // Now is the headline itself, which also counts a sale that a shop dated a minute ahead.
  const current = at ? totalOf(await standingOf({ ...event, point: time })) : event;

  const placed = other && {
    ...other,
    audience: event.audience,
    point: samePoint(time, event, other),
  };
  const earlier = placed ? { ...placed, ...(await standingOf(placed)) } : null;
  const { final, lines = null } = earlier ? await readLines(query, earlier) : {};
  function compare(measure) {
    const previous = earlier && totalOf(earlier)[measure];
    return {
      current: current[measure],
      previous,
      changePercent: earlier && changePercent(current[measure], previous),
      final: earlier && final[measure],
    };
  }
  return {
    eventId: earlier && earlier.id,
    at: new Date(time),
    sold: compare('sold'),
    revenueCents: compare('revenueCents'),
    earlier,
    lines,
  };
}
