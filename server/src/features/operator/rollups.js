// What each rollup must hold for event $1, worked out from its sales alone. This deliberately
// shares no code with the functions that keep the rollups. `expected` gives the keys and then the
// figures, in any number of rows that add up.

const SALES = `(select * from app.sales where event_id = $1) s`;
const REVERSALS = `${SALES} join app.sale_reversals r on r.sale_id = s.id`;
const AUDIENCES = `cross join lateral (
  select '00000000-0000-0000-0000-000000000000'::uuid as audience
  union all select s.seller_membership_id where s.seller_membership_id is not null) a`;
const ZONE = `(select timezone from app.events where id = $1)`;
const FROM_SHOP = `s.channel in ('online', 'link')`;
const when = (condition, value) => `case when ${condition} then ${value} else 0 end`;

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
      select audience, grain, date_trunc(grain::text, created_at, ${ZONE}), channel,
        quantity, amount_cents
      from ${SALES} ${AUDIENCES} cross join unnest('{minute,hour,day}'::app.grain[]) grain`,
  },
  {
    name: 'sales_facets',
    keys: ['audience', 'facet', 'value'],
    figures: ['sold'],
    expected: `
      select audience, facet::app.facet, value, quantity
      from ${SALES} ${AUDIENCES} cross join lateral (values
        ('hour_of_day', to_char(created_at at time zone ${ZONE}, 'FMHH24')),
        ('device', case when ${FROM_SHOP} then device::text end),
        ('province', case when ${FROM_SHOP} then buyer_province end)) f (facet, value)
      where value is not null`,
  },
  {
    name: 'ledger',
    keys: ['ticket_type_id', 'month'],
    figures: ['shop_gross_cents', 'fee_cents', 'refund_cents', 'team_cents'],
    expected: `
      select ticket_type_id, booked_month, ${when(FROM_SHOP, 'original_amount_cents')}, fee_cents,
        0, ${when(`not ${FROM_SHOP}`, 'original_amount_cents')}
      from ${SALES}
      union all select ticket_type_id, r.booked_month, 0, 0,
        ${when(`kind = 'refund'`, 'r.amount_cents')}, ${when(`kind = 'void'`, '-r.amount_cents')}
      from ${REVERSALS}`,
  },
  {
    name: 'sales',
    keys: ['id'],
    figures: ['quantity', 'amount_cents'],
    expected: `
      select id, original_quantity, original_amount_cents from ${SALES}
      union all select s.id, -r.quantity, -r.amount_cents from ${REVERSALS}`,
  },
  {
    name: 'tickets',
    keys: ['sale_id'],
    figures: ['issued', 'standing'],
    stored: `
      select sale_id, 1, ${when(`t.status <> 'void'`, 1)}
      from ${SALES} join app.tickets t on t.sale_id = s.id`,
    expected: `select id, original_quantity, quantity from ${SALES}`,
  },
];
