import { DAY, HOUR } from '#core/time';
import { STEPS, TREND_POINTS, addToTrend } from '#core/trend';
import { readerOf } from './parts.js';
import { bucketsWhere } from './queries.js';

// From days to hours to minutes, for as long as the finer grain could still fit in a trend.
const ZOOMS = [
  { grain: 'hour', margin: DAY + HOUR, fits: TREND_POINTS * STEPS.hour },
  { grain: 'minute', margin: HOUR, fits: TREND_POINTS * STEPS.fiveMinutes },
];

const readZoom = readerOf('figures-zoom', {
  buckets: bucketsWhere('grain = $4 and starts_at >= $5 and starts_at < $6'),
});

/** The cumulative line, from the `days` already read for those `channels`. */
export async function readTrend(query, scope, { days, channels }) {
  if (days.length === 0) return { cumulativeStep: 'minute', cumulative: [] };

  let buckets = days;
  let cumulativeStep = 'day';
  for (const { grain, margin, fits } of ZOOMS) {
    const [first, last] = [Date.parse(buckets[0].at), Date.parse(buckets.at(-1).at)];
    if (last - first > fits + margin) break;
    const values = [grain, new Date(first - HOUR), new Date(last + margin)];
    ({ buckets } = await readZoom(query, scope, { channels, values }));
    cumulativeStep = grain;
  }
  return addToTrend(
    { cumulative: [], cumulativeStep, timezone: scope.timezone },
    buckets.map((bucket) => [Date.parse(bucket.at), bucket]),
  );
}
