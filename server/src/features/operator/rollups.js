import { balances } from './balances.js';

// What each rollup must hold for event $1, worked out from its sales alone. This deliberately
// shares nothing but local time with the functions that keep the rollups. `expected` gives the keys
// and then the figures, in any number of rows that add up. `records` are checked but never rebuilt.

const SALES = `(select * from app.sales where event_id = $1) s`;
const REVERSALS = `${SALES} join app.sale_reversals r on r.sale_id = s.id`;
const AUDIENCES = `cross join lateral (
  select '00000000-0000-0000-0000-000000000000'::uuid as audience
  union all select s.seller_membership_id where s.seller_membership_id is not null) a`;
const LOCAL_TIME = `cross join private.local_time(
  created_at, (select timezone from app.events where id = $1))`;
const FROM_SHOP = `s.channel in ('online', 'link')`;
const when = (condition, value) => `case when ${condition} then ${value} else 0 end`;

const NAMES = `select facet::text, value from app.sales_facets
  where event_id = $1 and audience = app.whole_event()`;
const PAST_THE_NAMES = `(f.facet, '') in (${NAMES}) and (f.facet, f.value) not in (${NAMES})`;
const WITHDRAWAL = `kind = 'void' and ${FROM_SHOP}`;

export const rollups = [
  {
    name: 'tallies',
    keys: ['audience'],
    figures: ['seq', 'sold', 'revenue_cents', 'generated'],
    expected: `
      select audience, 1, quantity, amount_cents, ${when(`not ${FROM_SHOP}`, 'quantity')}
      from ${SALES} ${AUDIENCES}
      union all select audience, 1, 0, 0, 0 from ${REVERSALS} ${AUDIENCES}`,
  },
  {
    name: 'sales_totals',
    keys: ['audience', 'ticket_type_id', 'channel'],
    figures: ['sold', 'revenue_cents'],
    expected: `
      select audience, ticket_type_id, channel, quantity, amount_cents from ${SALES} ${AUDIENCES}`,
  },
  {
    name: 'sales_buckets',
    keys: ['audience', 'grain', 'starts_at', 'channel'],
    figures: ['sold', 'revenue_cents'],
    expected: `
      select audience, grain::app.grain, starts_at, channel, quantity, amount_cents
      from ${SALES} ${AUDIENCES} ${LOCAL_TIME} cross join lateral (values
        ('minute', date_trunc('minute', created_at)), ('hour', hour_start), ('day', day_start)
      ) b (grain, starts_at)`,
  },
  {
    name: 'sales_facets',
    keys: ['audience', 'facet', 'value'],
    figures: ['sold', 'revenue_cents'],
    expected: `
      select audience, facet::app.facet, case when ${PAST_THE_NAMES} then '' else value end,
        quantity, amount_cents
      from ${SALES} ${AUDIENCES} ${LOCAL_TIME} cross join lateral (values
        ('hour_of_day', hour_of_day),
        ('device', case when ${FROM_SHOP} then device::text end),
        ('province', case when ${FROM_SHOP} then buyer_province end),
        ('source', case when channel = 'online' then source end)) f (facet, value)
      where value is not null`,
  },
  {
    name: 'ledger',
    keys: ['ticket_type_id', 'month', 'dated_month'],
    figures: ['shop_gross_cents', 'fee_cents', 'refund_cents', 'team_cents'],
    expected: `
      select ticket_type_id, booked_month, coalesce(carried_from, booked_month),
        ${when(FROM_SHOP, 'original_amount_cents')}, fee_cents,
        0, ${when(`not ${FROM_SHOP}`, 'original_amount_cents')}
      from ${SALES}
      union all select ticket_type_id, r.booked_month, coalesce(r.carried_from, r.booked_month),
        ${when(WITHDRAWAL, '-original_amount_cents')}, ${when(WITHDRAWAL, '-fee_cents')},
        ${when(`kind = 'refund'`, 'r.amount_cents')}, ${when(`not ${FROM_SHOP}`, '-r.amount_cents')}
      from ${REVERSALS}`,
  },
  balances,
  {
    name: 'arrivals',
    keys: ['audience', 'channel'],
    figures: ['admitted'],
    expected: `
      select audience, channel, 1
      from ${SALES} ${AUDIENCES} join app.tickets t on t.sale_id = s.id where t.status = 'used'`,
  },
  {
    name: 'sales',
    records: true,
    keys: ['id'],
    figures: ['quantity', 'amount_cents'],
    expected: `
      select id, original_quantity, original_amount_cents from ${SALES}
      union all select s.id, -r.quantity, -r.amount_cents from ${REVERSALS}`,
  },
  {
    name: 'tickets',
    records: true,
    keys: ['sale_id'],
    figures: ['issued', 'standing'],
    stored: `
      select sale_id, 1, ${when(`t.status <> 'void'`, 1)}
      from ${SALES} join app.tickets t on t.sale_id = s.id
      union all select sale_id, quantity, quantity from private.owed_tickets where event_id = $1`,
    expected: `select id, original_quantity, quantity from ${SALES}`,
  },
];
