import { column, inFileName } from '../../spreadsheets/index.js';
import { CHANNEL_NAMES, bookedSales, isFromShop } from './booked-sales.js';
import { createSummary } from './summary.js';

const amountColumns = ({ currency }) => [
  column.money('grossCents', `Gross (${currency})`),
  column.money('feeCents', `Fees (${currency})`),
  column.money('refundCents', `Refunds (${currency})`),
  column.money('netCents', `Net payout (${currency})`),
  column.money('teamCents', `Collected by your team (${currency})`),
];

const columnsOf = (statement) => [
  column.time('at', 'Date'),
  column.text('eventName', 'Event'),
  column.word('kind', 'Line'),
  column.text('order', 'Order'),
  column.text('ticketTypeName', 'Ticket type'),
  column.word('channelName', 'Channel'),
  column.text('sellerName', 'Seller'),
  column.count('tickets', 'Tickets'),
  ...amountColumns(statement),
  column.text('carriedMonth', 'Carried from'),
];

function saleLine(sale) {
  const { createdAt: at, firstSold: tickets, firstCents, feeCents, month, carriedFrom } = sale;
  const amounts = isFromShop(sale)
    ? { kind: 'Sale', grossCents: firstCents, feeCents }
    : { kind: 'Generated', teamCents: firstCents };
  return { at, tickets, month, carriedFrom, ...amounts };
}

function reversalLine(sale, { kind, quantity, cents, ...when }) {
  const line = { ...when, tickets: 0 - quantity };
  if (kind === 'refund') {
    return { ...line, kind: cents < 0 ? 'Refund withdrawn' : 'Refund', refundCents: cents };
  }
  return isFromShop(sale)
    ? { ...line, kind: 'Withdrawal', grossCents: 0 - cents, feeCents: 0 - sale.feeCents }
    : { ...line, kind: 'Void', teamCents: 0 - cents };
}

function linesIn(month, sale) {
  const reversals = sale.reversals ?? [];
  const all = [saleLine(sale), ...reversals.map((reversal) => reversalLine(sale, reversal))];
  const lines = all.filter((line) => line.month.startsWith(month));
  const cancelsOut = sale.withdrawn && lines.length === all.length;
  if (cancelsOut || sale.channel === 'guest') return [];

  const { order, ticketTypeName, sellerName } = sale;
  return lines.map(({ grossCents = 0, feeCents = 0, refundCents = 0, teamCents = 0, ...line }) => ({
    ...line,
    ...{ order, ticketTypeName, sellerName, grossCents, feeCents, refundCents, teamCents },
    netCents: grossCents - feeCents - refundCents,
    channelName: CHANNEL_NAMES[sale.channel],
    carriedMonth: line.carriedFrom?.slice(0, month.length),
  }));
}

export function statementBook(request, statement) {
  const summary = createSummary([column.text('eventName', 'Event'), ...amountColumns(statement)]);

  async function* rows() {
    for (const event of statement.events) {
      for await (const sale of bookedSales(request, event.id, statement.asOf)) {
        for (const line of linesIn(statement.month, sale)) {
          line.eventName = event.name;
          summary.add(event.id, line);
          yield line;
        }
      }
    }
  }

  return {
    ...statement,
    fileName: `${inFileName(statement.organizationName)} ${statement.month} statement`,
    sheets: [{ name: 'Lines', columns: columnsOf(statement), rows: rows() }, summary.sheet],
  };
}
