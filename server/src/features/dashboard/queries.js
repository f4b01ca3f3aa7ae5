// These read rollups only, each within bounds that do not depend on the number of sales.
import { byChannel } from '#core/figures';
import { DAY, HOUR, localDate } from '#core/time';
import { STEPS, TREND_POINTS, addToTrend } from '#core/trend';
import { findEvent } from '../events/event.js';

export const SUMS = `coalesce(sum(sold), 0) as sold, coalesce(sum(revenue_cents), 0) as "revenueCents"`;
export const FORMER_MEMBER = 'Former member';

/** Runs `read(query, scope)`, the scope being the route's event, in one snapshot: figures and `seq` agree. */
export const withScope = (request, read) =>
  request.asMember(async ({ query }) => read(query, await findEvent(query, request.params.id)), {
    snapshot: true,
  });

export async function readChannels(query, { id, audience }) {
  const { rows } = await query({
    name: 'figures-channels',
    text: `select channel, ${SUMS} from app.sales_totals
           where event_id = $1 and audience = $2 group by channel`,
    values: [id, audience],
  });
  return byChannel(rows);
}

export async function readTicketTypes(query, { id, audience }, channels) {
  const { rows } = await query({
    name: 'figures-ticket-types',
    text: `select t.id, t.name, t.capacity, t.active, ${SUMS}
           from app.ticket_types t
           left join app.sales_totals s on s.event_id = $1 and s.audience = $2
             and s.ticket_type_id = t.id and s.channel::text = any($3)
           where t.event_id = $1 group by t.id order by t.sort, t.id`,
    values: [id, audience, channels],
  });
  return rows;
}

/** `{at, sold, revenueCents}` for each minute, hour or day with sales, earliest first. */
export async function readBuckets(query, { id, audience }, { grain, channels, from, before }) {
  const { rows } = await query({
    name: 'figures-buckets',
    text: `select starts_at as at, ${SUMS} from app.sales_buckets
           where event_id = $1 and audience = $2 and grain = $3
             and starts_at >= $4 and starts_at < $5 and channel::text = any($6)
           group by starts_at order by starts_at`,
    values: [id, audience, grain, from ?? '-infinity', before ?? 'infinity', channels],
  });
  return rows;
}

// From days to hours to minutes, for as long as the finer grain could still fit in a trend.
const ZOOMS = [
  { grain: 'hour', margin: DAY + HOUR, fits: TREND_POINTS * STEPS.hour },
  { grain: 'minute', margin: HOUR, fits: TREND_POINTS * STEPS.fiveMinutes },
];

export async function readTrend(query, scope, channels) {
  let buckets = await readBuckets(query, scope, { grain: 'day', channels });
  if (buckets.length === 0) return { cumulativeStep: 'minute', cumulative: [] };

  let cumulativeStep = 'day';
  for (const { grain, margin, fits } of ZOOMS) {
    const [first, last] = [buckets[0].at.getTime(), buckets.at(-1).at.getTime()];
    if (last - first > fits + margin) break;
    const range = { from: new Date(first - HOUR), before: new Date(last + margin) };
    buckets = await readBuckets(query, scope, { grain, channels, ...range });
    cumulativeStep = grain;
  }
  return addToTrend(
    { cumulative: [], cumulativeStep, timezone: scope.timezone },
    buckets.map((bucket) => [bucket.at.getTime(), bucket]),
  );
}

/** The last hour by minute, and today, for each channel. */
export async function readRecent(query, { id, audience, timezone, updatedAt }) {
  const { rows } = await query({
    name: 'figures-recent',
    text: `select grain, starts_at as at, channel, sold, revenue_cents as "revenueCents"
           from app.sales_buckets
           where event_id = $1 and audience = $2 and grain = 'minute' and starts_at > $3
           union all
           select grain, starts_at, channel, sold, revenue_cents from app.sales_buckets
           where event_id = $1 and audience = $2 and grain = 'day' and starts_at > $4`,
    values: [id, audience, new Date(updatedAt - HOUR), new Date(updatedAt - 2 * DAY)],
  });
  const today = localDate(updatedAt, timezone);
  return {
    minutes: rows.filter(({ grain }) => grain === 'minute'),
    days: rows
      .filter(({ grain }) => grain === 'day')
      .map((row) => ({ ...row, date: localDate(row.at, timezone) }))
      .filter(({ date }) => date >= today),
  };
}

/** Everyone who sold in the channel, and the event's active sellers who did not. */
export async function readSellers(query, { id, organizationId }, channel) {
  const { rows } = await query(
    `select m.id, coalesce(m.display_name, $4) as name, ${SUMS}
     from app.members m
     left join app.sales_totals s on s.event_id = $1 and s.audience = m.id and s.channel = $3
     where m.organization_id = $2 and (s.audience is not null or (m.active and m.role = 'seller'
       and m.id in (select membership_id from app.event_assignments where event_id = $1)))
     group by m.id, m.display_name`,
    [id, organizationId, channel, FORMER_MEMBER],
  );
  return rows;
}
