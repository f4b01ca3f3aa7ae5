import { byChannel } from '#core/figures';
import { barsOf, comparedRanges } from '#core/periods';
import { changePercent } from '#core/shares';
import { localDate } from '#core/time';
import { readerOf } from '../dashboard/parts.js';
import { CHANNEL_TOTALS, DAYS, SUMS } from '../dashboard/queries.js';

export const DEVICES = ['ios', 'android', 'desktop', 'other'];
const TOP_PROVINCES = 10;

// An event that ends at midnight ends in the day before.
const untilTheEnd = ({ endsAt }, now) => new Date(Math.min(now, endsAt - 1));

// Whole days, then the last day's whole hours, then the last hour's minutes, in time zone $4.
// The grains are cast in the list: under row security, a cast in the condition loses the index.
const sumsOfRange = (from, lastMidnight, to) => `
  select ${SUMS} from (values
    ('day'::app.grain, ${from}::timestamptz, ${lastMidnight}::timestamptz),
    ('hour'::app.grain, ${lastMidnight}, date_trunc('hour', ${to}::timestamptz, $4)),
    ('minute'::app.grain, date_trunc('hour', ${to}, $4), ${to})
  ) span (grain, since, until), lateral (
    select sum(sold) as sold, sum(revenue_cents) as revenue_cents from app.sales_buckets
    where event_id = $1 and audience = $2 and grain = span.grain
      and starts_at >= span.since and starts_at < span.until
  ) sums`;

const readParts = readerOf('statistics', {
  days: DAYS,
  totals: CHANNEL_TOTALS,
  facets: `select facet, value, sold from app.sales_facets
           where event_id = $1 and audience = $2 and sold > 0 order by sold desc, value`,
  current: sumsOfRange('$5', '$6', '$7'),
  previous: sumsOfRange('$8', '$9', '$10'),
});

function toBars(buckets, scope, period) {
  const dateOf = (instant) => localDate(instant, scope.timezone);
  const days = buckets
    .filter(({ sold }) => sold)
    .map((day) => ({ ...day, date: dateOf(Date.parse(day.at)) }));
  return barsOf(days, period, dateOf(untilTheEnd(scope, scope.updatedAt)));
}

/** Spellings come best-selling first, and the first of a province names its row. */
function topProvinces(spellings) {
  const provinces = new Map();
  for (const { value, sold } of spellings) {
    const key = value
      .normalize('NFKD')
      .replace(/[\p{M}\s]/gu, '')
      .toLowerCase();
    if (!provinces.has(key)) provinces.set(key, { name: value.replace(/\s+/g, ' '), sold: 0 });
    provinces.get(key).sold += sold;
  }
  return [...provinces.values()]
    .sort((a, b) => b.sold - a.sold || a.name.localeCompare(b.name, 'en'))
    .slice(0, TOP_PROVINCES);
}

function fromFacets(rows) {
  const soldFor = (facet, value) =>
    rows.find((row) => row.facet === facet && row.value === value)?.sold ?? 0;
  const hours = Array.from({ length: 24 }, (_, hour) => soldFor('hour_of_day', String(hour)));
  const most = Math.max(...hours);
  return {
    hours,
    peakHour: most > 0 ? hours.indexOf(most) : null,
    devices: Object.fromEntries(DEVICES.map((device) => [device, soldFor('device', device)])),
    provinces: topProvinces(rows.filter(({ facet }) => facet === 'province')),
  };
}

export async function readStatistics(query, scope, { period, at = scope.updatedAt }) {
  const ranges = comparedRanges(untilTheEnd(scope, new Date(at)), period, scope.timezone);
  const bounds = ({ from, lastMidnight, to }) => [from, lastMidnight, to];
  const { days, totals, facets, ...sums } = await readParts(query, scope, {
    values: [scope.timezone, ...bounds(ranges.current), ...bounds(ranges.previous)],
  });
  function compare(measure) {
    const [current, previous] = [sums.current[0][measure], sums.previous[0][measure]];
    return { current, previous, changePercent: changePercent(current, previous) };
  }
  return {
    ...scope,
    ...fromFacets(facets),
    period,
    bars: toBars(days, scope, period),
    channels: byChannel(totals),
    comparison: { ranges, sold: compare('sold'), revenueCents: compare('revenueCents') },
  };
}
