import { rangeStart } from '#core/timeline';
import { stepAfter, stepStart } from '#core/trend';

/** Where a range starts, and the first whole hour and whole day in it. */
export function rangeEdges(range, now, timezone) {
  const firstWhole = (step, time) =>
    stepStart(time, step, timezone) === time ? time : stepAfter(time, step, timezone);
  const since = rangeStart(range, +now, timezone);
  return [since, firstWhole('hour', since), firstWhole('day', since)].map((at) => new Date(at));
}

/**
 * SQL for the fewest buckets that cover a range, given expressions for `rangeEdges`. The grains are
 * cast in the list: under row security, a cast in the condition loses the index.
 */
export const bucketsOfRange = (event, audience, [since, hour, midnight]) => `
  select bucket.* from (values
    ('minute'::app.grain, ${since}::timestamptz, ${hour}::timestamptz),
    ('hour'::app.grain, ${hour}, ${midnight}::timestamptz),
    ('day'::app.grain, ${midnight}, 'infinity')
  ) span (grain, since, until), lateral (
    select channel, sold, revenue_cents from app.sales_buckets
    where event_id = ${event} and audience = ${audience} and grain = span.grain
      and starts_at >= span.since and starts_at < span.until offset 0
  ) bucket`;
