import { FORMER_MEMBER } from './queries.js';

/** The newest `limit` sales in those channels, from `before` (a sale's `[createdAt, id]`) back. */
export async function readSales(
  query,
  { id, audience },
  { channels, limit, before = [null, null] },
) {
  const { rows } = await query({
    name: 'figures-sales',
    text: `select s.id, s.channel, t.name as "ticketTypeName", s.quantity,
             s.amount_cents as "amountCents", s.created_at as "createdAt",
             s.original_quantity - s.quantity as "reversedQuantity",
             (select coalesce(display_name, $7) from app.members where id = s.seller_membership_id)
               as "sellerName"
           from app.newest_sales($1, $2, $3, $4, $5, $6::int + 1) s
           join app.ticket_types t on t.event_id = $1 and t.id = s.ticket_type_id
           where s.id is distinct from $5 order by s.created_at desc, s.id desc limit $6`,
    values: [id, audience, channels, ...before, limit, FORMER_MEMBER],
  });
  return rows;
}
