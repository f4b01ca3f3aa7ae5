import { limits } from '#core/limits';
import * as is from '../../http/schemas.js';

export const shopLimits = { saleTickets: 1000, batchSales: 1000, batchTickets: 50_000 };

const reference = is.text(200);
const quantity = is.between(1, shopLimits.saleTickets);
const amount = is.between(0, limits.priceCents * shopLimits.saleTickets);
export const code = { ...is.text(10, 10), format: 'upper-case' };

export const sale = is.object(
  {
    reference: is.described(reference, "The shop's own name for the sale. A repeat counts once"),
    eventId: is.uuid,
    ticketTypeId: is.uuid,
    quantity,
    amountCents: is.described(amount, 'The total paid, whatever the list price'),
  },
  {
    feeCents: { ...amount, default: 0 },
    sellerCode: is.nullable({ ...is.text(200, 0), format: 'upper-case' }),
    device: { ...is.oneOf(['ios', 'android', 'desktop', 'other']), default: 'other' },
    buyerProvince: is.nullable(is.text(limits.nameLength, 0)),
    createdAt: is.described(is.instant, 'Now if left out. At most a minute ahead'),
    alreadyPaid: { ...is.described(is.boolean, 'Record it even past capacity'), default: false },
  },
);

export const batch = is.object({ sales: is.listOf(sale, { maxItems: shopLimits.batchSales }) });

export const refund = is.object(
  { reference, saleReference: reference },
  {
    quantity,
    codes: is.listOf(code, { minItems: 1, maxItems: shopLimits.saleTickets, uniqueItems: true }),
    refundedAt: is.instant,
  },
);

const recorded = { id: is.uuid, tickets: is.listOf(is.object({ code: is.string })) };

export const saleReplies = is.createdOrRepeated(is.object(recorded));
export const batchReplies = is.createdOrRepeated(
  is.object({ sales: is.listOf(is.object({ ...recorded, repeated: is.boolean })) }),
);
export const refundReplies = is.createdOrRepeated(is.object({ codes: is.listOf(is.string) }));

export const catalogueEvent = is.object({
  id: is.uuid,
  name: is.string,
  venue: is.string,
  description: is.string,
  startsAt: is.instant,
  endsAt: is.instant,
  timezone: is.string,
  currency: is.string,
  currencyDigits: is.integer,
  seatsLeft: is.integer,
  ticketTypes: is.listOf(
    is.object({ id: is.uuid, name: is.string, priceCents: is.integer, seatsLeft: is.integer }),
  ),
});
