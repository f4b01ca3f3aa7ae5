import { CHANNELS } from '#core/channels';
import { barsOf, comparedRanges } from '#core/periods';
import { changePercent } from '#core/shares';
import { localDate } from '#core/time';
import { SUMS, readBuckets } from '../dashboard/queries.js';

export const DEVICES = ['ios', 'android', 'desktop', 'other'];
const TOP_PROVINCES = 10;

// An event that ends at midnight ends in the day before.
const untilTheEnd = ({ endsAt }, now) => new Date(Math.min(now, endsAt - 1));

export async function readBars(query, scope, period) {
  const dateOf = (instant) => localDate(instant, scope.timezone);
  const buckets = await readBuckets(query, scope, { grain: 'day', channels: CHANNELS });
  const days = buckets.filter(({ sold }) => sold).map((day) => ({ ...day, date: dateOf(day.at) }));
  return barsOf(days, period, dateOf(untilTheEnd(scope, scope.updatedAt)));
}

// Whole days, then the last day's whole hours, then the last hour's minutes.
// The grains are cast in the list: under row security, a cast in the condition loses the index.
async function readRange(query, { id, audience, timezone }, { from, lastMidnight, to }) {
  const { rows } = await query({
    name: 'statistics-range',
    text: `select ${SUMS} from (values
             ('day'::app.grain, $3::timestamptz, $4::timestamptz),
             ('hour'::app.grain, $4, date_trunc('hour', $5::timestamptz, $6)),
             ('minute'::app.grain, date_trunc('hour', $5, $6), $5)
           ) part (grain, since, until), lateral (
             select sum(sold) as sold, sum(revenue_cents) as revenue_cents from app.sales_buckets
             where event_id = $1 and audience = $2 and grain = part.grain
               and starts_at >= part.since and starts_at < part.until
           ) sums`,
    values: [id, audience, from, lastMidnight, to, timezone],
  });
  return rows[0];
}

export async function readComparison(query, scope, period, now) {
  const ranges = comparedRanges(untilTheEnd(scope, now), period, scope.timezone);
  const current = await readRange(query, scope, ranges.current);
  const previous = await readRange(query, scope, ranges.previous);
  const compare = (measure) => ({
    current: current[measure],
    previous: previous[measure],
    changePercent: changePercent(current[measure], previous[measure]),
  });
  return { ranges, sold: compare('sold'), revenueCents: compare('revenueCents') };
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

export async function readFacets(query, { id, audience }) {
  const { rows } = await query({
    name: 'statistics-facets',
    text: `select facet, value, sold from app.sales_facets
           where event_id = $1 and audience = $2 and sold > 0 order by sold desc, value`,
    values: [id, audience],
  });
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
