import { addPeriods, barsOf, midnightOf, periodStart } from '#core/periods';
import { localDate } from '#core/time';
import { bucketsWhere, isoText, readerOf } from '../dashboard/index.js';

/** The first day with sales, in this order of time. */
const soldDay = (direction, condition = 'true') => `
  select ${isoText('starts_at')} as at from app.sales_buckets
  where event_id = $1 and audience = $2 and grain = 'day' and ${condition}
    and (sold > 0 or revenue_cents > 0)
  order by starts_at ${direction} limit 1`;

export const SOLD_SPAN = `(${soldDay('asc')}) union all (${soldDay('desc')}) order by at`;

const readWindow = readerOf('statistics-bars', {
  days: bucketsWhere(`grain = 'day' and starts_at >= $4 and starts_at < $5`),
  before: soldDay('desc', 'starts_at < $4'),
  after: soldDay('asc', 'starts_at >= $5'),
});

const earliest = (...dates) => dates.sort()[0];
const latest = (...dates) => dates.sort().at(-1);

/**
 * The whole run of bars goes from the first sale to `end`, or to a later sale. This reads `count` of
 * them, or all, and says where the stretches with sales on either side are.
 */
export async function readBars(query, scope, { span, end, period, count, until }) {
  if (span.length === 0) return { bars: [], earlier: null, later: null };
  const { timezone } = scope;
  const barOf = (instant) => periodStart(localDate(instant, timezone), period);
  const midnight = (date) => midnightOf(date, timezone);
  const [firstSold, lastSold] = span.map(({ at }) => barOf(at));
  const final = latest(barOf(end), lastSold);
  const startFor = (last) =>
    count ? latest(firstSold, addPeriods(last, 1 - count, period)) : firstSold;
  const endFor = (first) => (count ? earliest(final, addPeriods(first, count - 1, period)) : final);

  const latestWithSales = startFor(final) <= lastSold ? final : lastSold;
  const last = until ? latest(firstSold, earliest(barOf(until), final)) : latestWithSales;
  const first = startFor(last);
  const { days, before, after } = await readWindow(query, scope, {
    values: [midnight(first), midnight(addPeriods(last, 1, period))],
  });
  const dated = days.map((day) => ({ ...day, date: localDate(day.at, timezone) }));
  return {
    bars: barsOf(dated, period, first, last),
    earlier: before[0]?.at ?? null,
    later: last === final ? null : midnight(after[0] ? endFor(barOf(after[0].at)) : final),
  };
}
