import { randomUUID } from 'node:crypto';
import { limits } from '#core/limits';
import { tidy } from '../columns/words.js';

// A step is one short transaction, so that checkouts get their turn between two of them. A sale
// costs about three times what a ticket does.
const STEP_WEIGHT = 600;
const weightOf = (tickets) => 3 + tickets;

const DEVICES = { ios: 'ios', iphone: 'ios', ipad: 'ios', android: 'android', desktop: 'desktop' };

// A row of several tickets lists a barcode for each, or has one that admits them all.
function barcodesOf({ barcode, quantity }) {
  const listed = barcode.split(/[,;| ]+/);
  return listed.length === quantity ? listed : Array(quantity).fill(barcode);
}

function* entriesOf({ added, refunds, types }) {
  // In order of time, each step touches few rollups.
  for (const row of added.toSorted((a, b) => a.at - b.at)) {
    const sale = {
      id: randomUUID(),
      key: row.key,
      orderKey: row.order || undefined,
      orderName: row.orderName || undefined,
      trait: row.trait,
      ticketTypeId: types.get(row.typeKey).id,
      quantity: row.quantity,
      cents: row.amount,
      feeCents: row.fee,
      refundedTickets: row.refundedTickets,
      refundedCents: row.refund,
      soldAt: new Date(row.at).toISOString(),
      sellerId: row.seller?.id,
      sellerIsChosen: row.seller?.isChosen,
      source: row.source || undefined,
      province: row.province || undefined,
      device: Object.hasOwn(DEVICES, row.device) ? DEVICES[row.device] : 'other',
      holderName: row.holderName ? tidy(row.holderName, limits.nameLength) : undefined,
      holderEmail: /^[^\s@]{1,64}@[^\s@]{1,189}$/.test(row.holderEmail)
        ? row.holderEmail
        : undefined,
      barcodes: row.barcode ? barcodesOf(row) : undefined,
    };
    const isRefunded = row.refundedTickets + row.refund > 0;
    yield ['sales', sale, weightOf(row.quantity) * (isRefunded ? 3 : 1)];
  }
  // Refunds cannot be taken back, so they wait until every sale is in.
  for (const refund of refunds) yield ['refunds', refund, 2 * weightOf(refund.tickets)];
}

/** A plan's changes as the JSON of each step: `{sales, refunds}`. */
export function stepsOf(changes) {
  const steps = [];
  let weight = Infinity;
  for (const [kind, entry, added] of entriesOf(changes)) {
    if (weight + added > STEP_WEIGHT) {
      steps.push({ sales: [], refunds: [] });
      weight = 0;
    }
    steps.at(-1)[kind].push(entry);
    weight += added;
  }
  return steps.map((step) => JSON.stringify(step));
}
