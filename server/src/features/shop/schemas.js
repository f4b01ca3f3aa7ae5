import { limits } from '#core/limits';
import * as is from '../../http/schemas.js';

export const shopLimits = {
  saleTickets: 1000,
  batchSales: 1000,
  batchTickets: 50_000,
  nameLength: 200,
};

// Shops often number their orders. Past the safe integers, JSON has already rounded the number.
const textOrNumber = (minLength) => ({
  ...is.between(0, Number.MAX_SAFE_INTEGER),
  ...is.text(shopLimits.nameLength, minLength),
  type: ['string', 'integer'],
});
const reference = textOrNumber(1);
const quantity = is.between(1, shopLimits.saleTickets);
const amount = is.between(0, limits.priceCents * shopLimits.saleTickets);
const code = { ...is.text(10, 10), format: 'upper-case' };
const label = is.text(limits.nameLength, 0);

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
    sellerCode: { ...textOrNumber(0), format: 'upper-case' },
    device: { ...is.oneOf(['ios', 'android', 'desktop', 'other']), default: 'other' },
    buyerProvince: label,
    source: is.described(label, 'Where the buyer came from, such as newsletter'),
    holderName: label,
    // A buyer's typing mistake must not cost the shop a sale, so any text passes.
    holderEmail: { ...is.text(limits.emailLength, 0), format: 'lower-case' },
    barcodes: is.described(
      is.listOf(reference, { maxItems: shopLimits.saleTickets }),
      "The shop's own, one for each ticket",
    ),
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
    amountCents: is.described(amount, 'Alone, it returns money and keeps the tickets'),
    refundedAt: is.instant,
  },
);

export const withdrawal = is.object({ saleReference: reference });

const recorded = { id: is.uuid, tickets: is.listOf(is.object({ code: is.string })) };
const ifWithdrawn = { withdrawn: is.described(is.boolean, 'Given if the tickets are withdrawn') };

export const saleReplies = is.createdOrRepeated(is.object(recorded, ifWithdrawn));
export const batchReplies = is.createdOrRepeated(
  is.object({ sales: is.listOf(is.object({ ...recorded, repeated: is.boolean }, ifWithdrawn)) }),
);
export const reversalReplies = is.createdOrRepeated(is.object({ codes: is.listOf(is.string) }));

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
