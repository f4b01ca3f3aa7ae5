import { byChannel } from '#core/figures';
import { comparedRanges } from '#core/periods';
import { changePercent } from '#core/shares';
import { CHANNEL_TOTALS, SUMS, readerOf } from '../dashboard/index.js';
import { SOLD_SPAN, readBars } from './bars.js';
import { FACETS, fromFacets } from './facets.js';

// An event that ends at midnight ends in the day before.
const untilTheEnd = ({ endsAt }, now) => new Date(Math.min(now, endsAt - 1));

// Whole days, then the last day's whole hours, then the last hour's minutes.
// The grains are cast in the list: under row security, a cast in the condition loses the index.
const sumsOfRange = (from, lastMidnight, lastHour, to) => `
  select ${SUMS} from (values
    ('day'::app.grain, ${from}::timestamptz, ${lastMidnight}::timestamptz),
    ('hour'::app.grain, ${lastMidnight}, ${lastHour}::timestamptz),
    ('minute'::app.grain, ${lastHour}, ${to}::timestamptz)
  ) span (grain, since, until), lateral (
    select sum(sold) as sold, sum(revenue_cents) as revenue_cents from app.sales_buckets
    where event_id = $1 and audience = $2 and grain = span.grain
      and starts_at >= span.since and starts_at < span.until
  ) sums`;

const readParts = readerOf('statistics', {
  span: SOLD_SPAN,
  totals: CHANNEL_TOTALS,
  facets: FACETS,
  current: sumsOfRange('$4', '$5', '$6', '$7'),
  previous: sumsOfRange('$8', '$9', '$10', '$11'),
});

export async function readStatistics(query, scope, { period, bars, until, at = scope.updatedAt }) {
  const ranges = comparedRanges(untilTheEnd(scope, new Date(at)), period, scope.timezone);
  const bounds = ({ from, lastMidnight, lastHour, to }) => [from, lastMidnight, lastHour, to];
  const { span, totals, facets, ...sums } = await readParts(query, scope, {
    values: [...bounds(ranges.current), ...bounds(ranges.previous)],
  });
  function compare(measure) {
    const [current, previous] = [sums.current[0][measure], sums.previous[0][measure]];
    return { current, previous, changePercent: changePercent(current, previous) };
  }
  const end = untilTheEnd(scope, scope.updatedAt);
  return {
    ...scope,
    ...fromFacets(facets),
    ...(await readBars(query, scope, { span, end, period, count: bars, until })),
    hasSold: scope.seq > 0,
    period,
    channels: byChannel(totals),
    comparison: { ranges, sold: compare('sold'), revenueCents: compare('revenueCents') },
  };
}
