import { hash } from 'node:crypto';
import { groupBy } from './groups.js';
import { idOf } from './tickets.js';

/** Rows that share a key are alike, and are told apart by count. */
function keyOf(row) {
  if (idOf(row)) return idOf(row);
  if (row.order) return `order ${row.order} ${row.typeKey}`;
  // The minute as written: neither a spreadsheet that drops seconds nor a change of zone moves it.
  return `time ${row.writtenMinute} ${row.typeKey} ${row.amount}`;
}

/** Gives each row its `key`, and a `trait` that tells it from its like. */
export function identify(rows) {
  for (const row of rows) {
    row.key = keyOf(row);
    row.trait = hash('md5', `${row.at} ${row.holderName} ${row.holderEmail}`);
  }
}

const size = ({ quantity, amount }) => `${quantity} ${amount}`;
const fate = ({ refundedTickets, refund }) => ` ${refundedTickets} ${refund}`;
const LIKENESSES = [
  (one) => one.trait + size(one) + fate(one),
  (one) => one.trait + size(one),
  (one) => size(one) + fate(one),
  size,
  () => 'any',
];
const mostRefundedFirst = (a, b) =>
  b.refund - a.refund ||
  b.refundedTickets - a.refundedTickets ||
  b.amount - a.amount ||
  b.quantity - a.quantity ||
  (a.trait < b.trait ? -1 : 1);

/** Sets `row.sale` and `sale.row` where both are free and give the same `likeness`. */
function pair(rows, sales, likeness) {
  const free = groupBy(sales, (sale) => !sale.row && likeness(sale));
  if (free.size === 0) return;
  for (const [key, alike] of groupBy(rows, (row) => !row.sale && likeness(row))) {
    free.get(key)?.forEach((sale, at) => {
      if (alike[at]) [alike[at].sale, sale.row] = [sale, alike[at]];
    });
  }
}

// The closest likes pair first, so the order of a file's rows never decides anything.
function pairByKey(rows, sales) {
  const known = groupBy(sales, ({ key }) => key);
  for (const [key, alike] of groupBy(rows, (row) => known.has(row.key) && row.key)) {
    const stored = known.get(key).sort(mostRefundedFirst);
    if (alike.length === 1 && stored.length === 1) {
      [alike[0].sale, stored[0].row] = [stored[0], alike[0]];
    } else {
      alike.sort(mostRefundedFirst);
      for (const likeness of LIKENESSES) pair(alike, stored, likeness);
    }
  }
}

/**
 * Finds each row among the event's `known` sales. A row then has its `sale`, or the `orderSales`
 * that another kind of export reported for its order, or is marked `isReported` by the shop API or
 * by our own export. Any other row is new.
 */
export function recognize(rows, known, layout) {
  const imported = known.filter((sale) => sale.layout);
  const isOtherKind = (sale) => sale.layout !== layout;
  pairByKey(
    rows,
    imported.filter((sale) => !isOtherKind(sale) || !sale.key.startsWith('order ')),
  );

  const ofOrder = groupBy(imported, (sale) => isOtherKind(sale) && !sale.row && sale.order);
  const reported = new Set(known.flatMap(({ reportedOrders }) => reportedOrders));
  const ids = new Set(known.map(({ id }) => id));
  const byBarcode = new Map(known.flatMap((sale) => sale.barcodes.map((code) => [code, sale])));
  const unmatched = [];
  for (const row of rows.filter(({ sale }) => !sale)) {
    const holder = byBarcode.get(row.barcode);
    row.isReported = ids.has(row.line) || (row.order !== '' && reported.has(row.order));
    if (row.isReported) continue;
    if (ofOrder.has(row.order)) row.orderSales = ofOrder.get(row.order);
    else if (!holder) unmatched.push(row);
    else if (!holder.layout || holder.row || holder.quantity !== row.quantity)
      row.isReported = true;
    else [row.sale, holder.row] = [holder, row];
  }

  // A ticket type that the shop has renamed since.
  const inOrder = (one) => one.key.startsWith('order ') && `${one.order} ${size(one)}`;
  pair(unmatched, imported, inOrder);

  // Where one side has no id of any kind, time and size are all there is to go by.
  const hasNoId = ({ key }) => key?.startsWith('time ');
  const moment = (one) => `${one.at} ${size(one)}`;
  const others = known.filter(isOtherKind);
  pair(unmatched.filter(hasNoId), others, moment);
  pair(unmatched, others.filter(hasNoId), moment);
}

export const isNew = (row) => !row.sale && !row.orderSales && !row.isReported;
