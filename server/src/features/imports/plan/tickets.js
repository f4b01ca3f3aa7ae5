import { importLimits } from '#core/imports';
import { formatCount } from '#core/money';
import { MOST_CENTS } from '../columns/amounts.js';
import { strongerState } from '../columns/statuses.js';
import { nameKey, once } from '../columns/words.js';
import { groupBy, sumOf } from './groups.js';
import { optionsOf } from './interview.js';
import { spread, weightsOf } from './money.js';
import { fault } from './readers.js';
import { columnQuestion } from './sheet.js';

// The steps that turn rows, whatever they stood for, into sales of one ticket type each.

/** What names this row alone, if anything does. Some shops number lines within their order. */
export const idOf = ({ order, line, barcode }) =>
  line ? `line ${order} ${line.toLowerCase()}` : barcode && `code ${barcode}`;

// Of two copies of a row, the one that more has happened to.
function later(a, b) {
  if (a.state === 'unpaid' || b.state === 'unpaid') return a.state === 'unpaid' ? b : a;
  if (a.state === b.state) return a.refund < b.refund ? b : a;
  return strongerState(a.state, b.state) === a.state ? a : b;
}

// A barcode may be a group's, on a row for each of its tickets.
function barcodeCountsOnce({ barcode }, interview) {
  const answer = interview.ask({
    id: 'repeatedBarcodes',
    label: 'Rows with one barcode',
    message: `Several rows have the barcode “${barcode}”. What are they?`,
    options: optionsOf({ once: 'One ticket, listed again', each: 'A ticket each' }),
    remember: false,
  });
  return answer === 'once';
}

/** Rows with one id are one sale, as when two exports have been pasted together. */
export function withoutRepeats(rows, { sheet, interview }) {
  const repeats = new Set();
  const content = (row) => [row.typeKey, row.quantity, row.amount, row.unitPrice, row.at].join();
  let barcodesOnce;
  for (const copies of groupBy(rows, (row) => !row.problem && idOf(row)).values()) {
    if (copies.length === 1) continue;
    const kept = copies.reduce(later);
    if (copies.every((row) => content(row) === content(kept))) {
      const isOne = kept.line || (barcodesOnce ??= barcodeCountsOnce(kept, interview));
      for (const row of copies) if (isOne && row !== kept) repeats.add(row);
    } else if (kept.line) {
      const problem = `Another sale also has “${kept.line}” under “${sheet.mapping.line}”`;
      for (const row of copies) fault(row, problem);
    }
  }
  return rows.filter((row) => !repeats.has(row));
}

/** Works out `refund` and `refundedTickets` from each other and from the row's state. */
export function settleRefund(row, sheet) {
  const { amount, quantity, state } = row;
  if (amount === null)
    return fault(row, `“${sheet.mapping.amount ?? sheet.mapping.unitPrice}” is empty`);
  if (amount < 0) return fault(row, 'Its amount is negative');
  if (amount > MOST_CENTS) return fault(row, 'Its amount is too large');

  const isBack = state === 'refunded' || state === 'cancelled';
  // Some exports empty a row that has been refunded, so all it says is that the sale is gone.
  if (quantity === 0 || (amount === 0 && row.refund > 0)) {
    if (!isBack && row.refund < amount) return fault(row, 'It has an amount but no tickets');
    const tickets = quantity || 1;
    const gone = { quantity: tickets, refundedTickets: tickets, refund: amount };
    return Object.assign(row, gone, { state: 'cancelled' });
  }
  if (row.refund > amount && !isBack) return fault(row, 'More was refunded than was paid');
  if (row.refundedTickets > quantity) return fault(row, 'More tickets were refunded than sold');

  const isSpeltOut = sheet.mapping.refund && row.refundedTickets > 0;
  if (isBack) row.refundedTickets ||= quantity;
  row.refundedTickets ??= row.refund === amount && amount > 0 ? quantity : 0;
  const share = Math.floor((amount * row.refundedTickets) / quantity);
  row.wasPaid = state !== 'cancelled' || row.refund > 0;
  row.refund = Math.min(isSpeltOut ? row.refund : row.refund || share, amount);
}

/** A drink or a locker is money, but no seat: it joins the ticket that it was bought with. */
export function withoutAddOns(rows) {
  if (!rows.some(({ addOnTo }) => addOnTo)) return rows;
  const byId = groupBy(rows, (row) => !row.addOnTo && idOf(row));
  return rows.filter((row) => {
    const [ticket] = (row.addOnTo && byId.get(idOf({ ...row, line: row.addOnTo }))) || [];
    if (ticket) for (const field of ['amount', 'fee', 'refund']) ticket[field] += row[field];
    return !ticket;
  });
}

function readItems(text) {
  const items = text
    .split(/[,;|] ?(?=\d+ ?[×x] )/)
    .map((item) => /^(\d+) ?[×x] (\D.*)$/.exec(item));
  if (!items.every((item) => item?.[1] > 0 && item[1] <= importLimits.rowTickets)) return null;
  return items.map(([, count, type]) => ({
    type,
    typeKey: nameKey(type),
    quantity: Number(count),
  }));
}

/** An order written as "2× General, 1× VIP" becomes a row for each type. */
export function itemized(rows, { sheet, pricesOf }) {
  const itemsOf = once(readItems);
  return rows.flatMap((row) => {
    const items = itemsOf(row.type);
    const counts = items?.map(({ quantity }) => quantity);
    if (
      !items ||
      (sheet.mapping.quantity && sumOf(counts, Number) !== row.quantity && row.wasPaid)
    ) {
      return row;
    }
    const weights = weightsOf(items, pricesOf);
    const amounts = spread(row.amount, weights);
    const [fees, refunds] = [spread(row.fee, weights), spread(row.refund, amounts)];
    const gone =
      row.refundedTickets === row.quantity ? counts : spread(row.refundedTickets, counts);
    return items.map((item, at) => ({
      ...row,
      ...item,
      line: row.line && `${row.line} ${item.typeKey}`,
      barcode: '',
      amount: amounts[at],
      fee: fees[at],
      refund: Math.min(refunds[at], amounts[at]),
      refundedTickets: gone[at],
      isShare: true,
    }));
  });
}

/** With no quantity a row is one ticket, unless an unknown column times the price is its amount. */
export function askForQuantity(rows, { sheet, pricesOf, interview, corrections }) {
  if (sheet.mapping.quantity || 'quantity' in corrections) return;
  const mapped = Object.values(sheet.mapping);
  const counts = sheet.columns.filter(
    ({ header, values }) => !mapped.includes(header) && values.every((one) => /^\d\d?$/.test(one)),
  );
  const column = counts.find(({ index }) => {
    const several = rows.filter(({ cells, amount }) => cells[index] > 1 && amount > 0);
    const explained = several.filter(({ cells, amount, typeKey }) =>
      pricesOf(typeKey).includes(amount / cells[index]),
    );
    return explained.length * 2 > several.length;
  });
  if (!column) return;
  const message = `“${column.header}” looks like a number of tickets. Which column counts them?`;
  interview.ask(columnQuestion(sheet, 'quantity', message, 'None: each row is one ticket'));
}

/** A list of payments says neither what was bought nor how many. */
export function countTickets(rows, price, { sheet, interview }) {
  const { quantity, ticketType, line, barcode, amount } = sheet.mapping;
  if (quantity || ticketType || line || barcode || !amount) return;
  const byPrice = (row) =>
    Math.min(Math.max(Math.round(row.amount / price), 1), importLimits.rowTickets);
  if (!(price > 0) || rows.every((row) => byPrice(row) === 1)) return;

  const answer = interview.ask({
    id: 'tickets',
    label: 'Tickets in a row',
    message:
      'This file does not say how many tickets each row is. Export your shop’s report of tickets or purchases instead, or choose how to count them.',
    options: optionsOf({
      byPrice: `By the price, ${formatCount(sumOf(rows, byPrice))} in all`,
      one: `One a row, ${formatCount(rows.length)} in all`,
    }),
  });
  for (const row of answer === 'byPrice' ? rows : []) {
    row.quantity = byPrice(row);
    row.refundedTickets &&= row.quantity;
  }
}
