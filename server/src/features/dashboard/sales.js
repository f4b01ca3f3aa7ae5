import { FORMER_MEMBER } from './queries.js';

// Each channel's newest sales come straight off an index, and only those few are sorted.
const newestSales = (whose) => `
  select s.id, s.channel, t.name as "ticketTypeName", s.quantity, s.amount_cents as "amountCents",
    s.original_quantity - s.quantity as "reversedQuantity", s.created_at as "createdAt",
    (select coalesce(display_name, $6) from app.members where id = s.seller_membership_id)
      as "sellerName"
  from (
    select newest.* from unnest($2::app.channel[]) wanted (channel), lateral (
      select id, channel, ticket_type_id, seller_membership_id, quantity, original_quantity,
        amount_cents, created_at
      from app.sales
      where event_id = $1 and channel = wanted.channel ${whose}
        and (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
      order by created_at desc, id desc limit $5
    ) newest
    order by created_at desc, id desc limit $5
  ) s join app.ticket_types t on t.event_id = $1 and t.id = s.ticket_type_id
  order by s.created_at desc, s.id desc`;

const EVERYONES = { name: 'sales-of-event', text: newestSales('') };
const OWN = { name: 'sales-of-seller', text: newestSales('and seller_membership_id = $7') };

/** The newest `limit` sales in those channels, from `before` (a sale's `[createdAt, id]`) back. */
export async function readSales(query, scope, { channels, limit, before = [null, null] }) {
  const values = [scope.id, channels, ...before, limit, FORMER_MEMBER];
  const { rows } = await query(
    scope.ownSales ? { ...OWN, values: [...values, scope.audience] } : { ...EVERYONES, values },
  );
  return rows;
}
