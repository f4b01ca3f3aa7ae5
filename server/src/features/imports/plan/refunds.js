import { groupBy, sumOf } from './groups.js';

// A file can only take more off a sale than has been taken, so an older export undoes nothing.

const ticketsLeft = (one) => one.quantity - one.refundedTickets;
const centsLeft = (one) => one.amount - one.refund;
const isGone = (one) => ticketsLeft(one) === 0 && centsLeft(one) === 0;
const upTo = (most, wanted) => Math.max(Math.min(wanted, most), 0);

const refundOf = (sale, tickets, cents) => ({
  saleId: sale.id,
  tickets: upTo(ticketsLeft(sale), tickets),
  cents: upTo(centsLeft(sale), cents),
});

export const wholeRefund = (sale) => refundOf(sale, Infinity, Infinity);

/** What `rows` say has been refunded beyond what the same `sales` already show. */
function refundsSince(rows, sales) {
  if (rows.every(isGone)) return sales.map(wholeRefund);
  // Some exports give no refunded amount, and shrink the row to what is left instead.
  const hasShrunk = rows.some(({ state, refund }) => state === 'partlyRefunded' && refund === 0);
  const since = (refunded, left) =>
    hasShrunk
      ? sumOf(sales, left) - sumOf(rows, left)
      : sumOf(rows, refunded) - sumOf(sales, refunded);
  let tickets = since(({ refundedTickets }) => refundedTickets, ticketsLeft);
  let cents = since(({ refund }) => refund, centsLeft);

  const price = ({ amount, quantity }) => Math.round(amount / quantity);
  const refundedPrice = cents / Math.max(tickets, 1);
  const distance = (sale) => Math.abs(price(sale) - refundedPrice);
  return sales
    .toSorted((a, b) => distance(a) - distance(b) || (a.key < b.key ? -1 : 1))
    .map((sale) => {
      const refund = refundOf(sale, tickets, cents);
      tickets -= refund.tickets;
      cents -= refund.cents;
      return refund;
    });
}

/** The refunds, `{saleId, tickets, cents}`, that bring recognized rows' sales up to date. */
export function refundsOfKnown(rows) {
  // Where the file gives money by the order, or the order came from another kind of export, only
  // the order's totals can be compared.
  const groups = groupBy(rows, (row) => {
    if (row.orderSales) return row.orderSales;
    return row.sale?.layout && (row.isShare && row.order ? row.order : row);
  });
  return [...groups.values()]
    .filter((group) =>
      group.some((row) => row.state !== 'paid' || row.refund || row.refundedTickets),
    )
    .flatMap((group) => refundsSince(group, group[0].orderSales ?? group.map(({ sale }) => sale)))
    .filter(({ tickets, cents }) => tickets + cents > 0);
}

/** The sales from this kind of export that still stand, and that the file does not mention. */
export function missingSales(known, allRows, layout) {
  const mentioned = new Set(allRows.filter(({ sale }) => !sale).map(({ key }) => key));
  return known.filter(
    (sale) =>
      sale.layout === layout && !sale.row && ticketsLeft(sale) > 0 && !mentioned.has(sale.key),
  );
}
