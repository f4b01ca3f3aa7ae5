import { oneRow } from '../../http/errors.js';
import { isoText } from './parts.js';
import { MEMBER_NAME, SALE_COLUMNS } from './queries.js';

export async function readSale(query, scope, saleId) {
  const found = await query(
    `select ${SALE_COLUMNS}, s.original_amount_cents as "originalAmountCents",
       receipt.reference, receipt.tickets,
       (select m.email from app.members m
        where m.id = s.seller_membership_id and exists (
          select from app.members other
          where other.organization_id = m.organization_id and other.id <> m.id
            and app.plain_name(other.display_name) = app.plain_name(m.display_name)
       )) as "sellerEmail",
       (select coalesce(json_agg(reversal), '[]') from (
         select kind, quantity, amount_cents as "amountCents", ${isoText('reversed_at')} as at,
           (select ${MEMBER_NAME} from app.members where id = voided_by_membership_id) as "byName"
         from app.sale_reversals where sale_id = s.id order by reversed_at, id
       ) reversal) as reversals
     from app.sales s join app.sale_receipts receipt on receipt.id = $2
     where s.id = $2 and s.event_id = $1 and s.withdrawn_at is null`,
    [scope.id, saleId],
  );
  return { ...scope, ...oneRow(found, 'Sale') };
}
