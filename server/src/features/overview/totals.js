import { sum } from '#core/figures';
import { SUMS, bucketsOfRange, rangeEdges } from '../dashboard/index.js';

export const TOTALLED = ['today', 'last24Hours', 'last7Days'];

// Each of the reader's organizations, with those of its events that sold in the last week.
const RECENTLY_SELLING = `
  select o.currency, o.currency_digits as "currencyDigits", reader.audience, e.id, e.timezone, now()
  from app.memberships m
  join app.organizations o on o.id = m.organization_id
  cross join lateral (
    select case when m.role = 'seller' then m.id else app.whole_event() end as audience offset 0
  ) reader
  left join lateral (
    select id, timezone from app.events where id = any(array(
      select distinct event_id from app.sales_buckets
      where organization_id = o.id and audience = reader.audience and grain = 'day'
        and starts_at > now() - interval '170 hours')) offset 0
  ) e on true
  where m.user_id = (select app.viewer_id()) and m.active
  order by o.currency`;

const SUMS_OF_RANGES = `
  select sums.* from unnest($1::uuid[], $2::uuid[], $3::timestamptz[], $4::timestamptz[],
    $5::timestamptz[]) with ordinality p (id, audience, since, hour, midnight, place),
  lateral (
    select ${SUMS}
    from (${bucketsOfRange('p.id', 'p.audience', ['p.since', 'p.hour', 'p.midnight'])}) buckets
  ) sums
  order by place`;

/** One line for each currency. Each event counts by its own clock, as on its dashboard. */
export async function readTotals(query) {
  const { rows: events } = await query({ name: 'recently-selling', text: RECENTLY_SELLING });
  const parts = events
    .filter(({ id }) => id)
    .flatMap((event) =>
      TOTALLED.map((range) => ({
        ...event,
        range,
        edges: rangeEdges(range, event.now, event.timezone),
      })),
    );
  const table = parts.map(({ id, audience, edges }) => [id, audience, ...edges]);
  const values = Array.from({ length: 5 }, (_, column) => table.map((row) => row[column]));
  const { rows: sums } = await query({ name: 'sums-of-ranges', text: SUMS_OF_RANGES, values });

  const moneyOf = ({ currency, currencyDigits }) => `${currency}${currencyDigits}`;
  const totalOf = (money, range) =>
    sum(sums.filter((_, at) => moneyOf(parts[at]) === money && parts[at].range === range));
  return [...new Map(events.map((event) => [moneyOf(event), event]))].map(([money, event]) => ({
    ...event,
    ...Object.fromEntries(TOTALLED.map((range) => [range, totalOf(money, range)])),
  }));
}
