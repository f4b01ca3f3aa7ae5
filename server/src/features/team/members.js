import { addPeriods, midnightOf } from '#core/periods';
import { invalidField, oneRow } from '../../http/errors.js';
import { pageOf, readCursor } from '../../http/paging.js';
import { PAGE_SIZE } from './schemas.js';

// Row security limits the rollups, so a promoter's sums cover only the promoter's own events.
const TALLIES = 'select audience, sold, revenue_cents, generated from app.tallies';
const OF_ALL_EVENTS = `${TALLIES} where audience = any(array(select id from chosen))`;
const OF_ONE_EVENT = `${TALLIES} where event_id = $2`;

// $3 holds the two instants between which the dates lie, for each zone that an event is in.
const dayBuckets = (audience) => `
  select * from app.sales_buckets
  where event_id = e.id and audience = ${audience} and grain = 'day'
    and starts_at >= span.since and starts_at < span.until`;
const BETWEEN_DATES = `
  select b.audience, b.sold, b.revenue_cents,
    case when b.channel = 'link' then 0 else b.sold end as generated
  from app.events e
  join jsonb_to_recordset($3) span (timezone text, since timestamptz, until timestamptz)
    using (timezone)
  cross join lateral (${dayBuckets('app.whole_event()')} limit 1) sold_then
  cross join lateral (
    select audience from app.tallies
    where event_id = sold_then.event_id and audience <> app.whole_event() offset 0
  ) seller
  cross join lateral (${dayBuckets('seller.audience')} offset 0) b
  where e.organization_id = $1 and ($2 is null or e.id = $2)`;

const summed = (rows) => `
  select chosen.*, coalesce(sold, 0) as sold, coalesce(revenue_cents, 0) as revenue_cents,
    coalesce(generated, 0) as generated, coalesce(balance_cents, 0) as balance_cents,
    coalesce(open_balances, 0) as open_balances
  from chosen left join (
    select audience as id, sum(sold) as sold, sum(revenue_cents) as revenue_cents,
      sum(generated) as generated
    from (${rows}) figures group by audience offset 0
  ) figures using (id) left join (
    select membership_id as id, sum(balance_cents) as balance_cents, count(*) as open_balances
    from app.balances
    where is_open and organization_id = $1 and membership_id = any(array(select id from chosen))
      and ($2 is null or event_id = $2)
    group by membership_id offset 0
  ) owed using (id)`;

/** In each part, $1 is the organization, $2 an event or null, and $3 the dates. */
const membersQuery = ({ chosen, figures = OF_ALL_EVENTS, rank = '0', paging = '' }) => `
  with types as (select $1::uuid, $2::uuid, $3::jsonb), chosen as materialized (${chosen}),
    ranked as materialized (select *, ${rank} as rank from (${summed(figures)}) sums)
  select m.id, m.organization_id as "organizationId", m.display_name as "displayName", m.email,
    m.photo_path as "photoPath",
    m.role, m.active, m.left_at is not null as "left", m.generation_quota as "generationQuota",
    m.seller_code as "sellerCode", m.created_at as "joinedAt", o.currency,
    o.currency_digits as "currencyDigits", sold, revenue_cents as "revenueCents", generated,
    balance_cents as "balanceCents", open_balances as "openBalances", rank, sort_name as "sortName"
  from (select * from ranked ${paging}) page
  cross join lateral (select * from app.members where id = page.id offset 0) m
  join app.organizations o on o.id = m.organization_id
  order by rank, inactive, sort_name, page.id`;

const CANDIDATES = `
  select id, not active as inactive, app.plain_name(coalesce(display_name, '')) as sort_name
  from app.members where organization_id = $1`;

export async function readMember({ query }, id) {
  const found = await query('select organization_id from app.members where id = $1', [id]);
  const values = [oneRow(found, 'Team member').organization_id, null, null, id];
  return oneRow(
    await query(membersQuery({ chosen: `${CANDIDATES} and id = $4` }), values),
    'Team member',
  );
}

const MATCHING = `${CANDIDATES} and user_id is distinct from (select app.viewer_id())
  and ($2 is null or id in (
    select membership_id from app.event_assignments where event_id = $2
    union all select audience from app.tallies where event_id = $2))
  and ($4::text is null
    or strpos(app.plain_name(concat(display_name, ' ', email)), app.plain_name($4)) > 0)`;

const pageAfterCursor = (rank) => `
  where $5::numeric is null
    or (${rank}, inactive, sort_name, id) > ($5, $6::boolean, $7::jsonb #>> '{}', $8::uuid)
  order by ${rank}, inactive, sort_name, id limit ${PAGE_SIZE + 1}`;

export const RANKS = {
  name: '0',
  sold: '-sold',
  revenue: '-revenue_cents',
  balance: '-abs(balance_cents)',
};

async function spansOf(query, organizationId, { from = '2000-01-01', to = '2999-12-31' }) {
  if (to < from) throw invalidField('to', 'The last day cannot be before the first');
  const zones = 'select distinct timezone from app.events where organization_id = $1';
  return (await query(zones, [organizationId])).rows.map(({ timezone }) => ({
    timezone,
    since: midnightOf(from, timezone),
    until: midnightOf(addPeriods(to, 1, 'day'), timezone),
  }));
}

/** Everyone but the reader. Among equals, active members come first, by name. */
export async function listMembers({ query }, organizationId, wanted) {
  const { cursor, search, sort = 'name', eventId, from, to } = wanted;
  const spans = from || to ? await spansOf(query, organizationId, wanted) : null;
  const allTime = eventId ? OF_ONE_EVENT : OF_ALL_EVENTS;
  // By name the page is known beforehand, so only its members' figures are summed.
  const order =
    sort === 'name'
      ? { chosen: `select * from (${MATCHING}) matching ${pageAfterCursor('0::numeric')}` }
      : { chosen: MATCHING, rank: RANKS[sort], paging: pageAfterCursor('rank') };
  const { rows } = await query(
    membersQuery({ ...order, figures: spans ? BETWEEN_DATES : allTime }),
    [...[organizationId, eventId, JSON.stringify(spans), search || null], ...readCursor(cursor, 4)],
  );
  // As JSON, a name cannot hold the cursor's separator.
  return pageOf(rows, PAGE_SIZE, (m) => [m.rank, !m.active, JSON.stringify(m.sortName), m.id]);
}
