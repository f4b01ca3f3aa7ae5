import { column, eventInFileName } from '../../spreadsheets/index.js';
import { CHANNEL_NAMES, bookedSales, isFromShop } from './booked-sales.js';
import { createSummary } from './summary.js';

// An import knows these headers and statuses, in every language.
const COLUMNS = [
  column.text('order', 'Order'),
  column.text('id', 'Line id'),
  column.time('createdAt', 'Date'),
  column.text('eventName', 'Event'),
  column.text('ticketTypeName', 'Ticket type'),
  column.word('channelName', 'Channel'),
  column.word('status', 'Status'),
  column.count('quantity', 'Quantity'),
  column.money('grossCents', 'Line total'),
  column.money('feeCents', 'Fee'),
  column.count('refundedTickets', 'Refunded tickets'),
  column.money('refundCents', 'Refunded amount'),
  column.text('currency', 'Currency'),
  column.text('sellerName', 'Seller'),
  column.text('sellerCode', 'Seller code'),
  column.text('source', 'Source'),
  column.text('province', 'Province'),
  column.text('device', 'Device'),
  column.text('holderName', 'Holder name'),
  column.text('holderEmail', 'Holder email'),
];

export const reportColumns = ({ currency }) => [
  column.text('ticketTypeName', 'Ticket type'),
  column.count('sold', 'Sold'),
  column.money('grossCents', `Gross (${currency})`),
  column.money('feeCents', `Fees (${currency})`),
  column.money('refundCents', `Refunds (${currency})`),
  column.count('invitations', 'Invitations'),
  column.money('netCents', `Net (${currency})`),
];

function shopFigures({ sold, revenueCents, firstSold, firstCents, reversals }) {
  const refundStatus = sold || revenueCents ? 'Partially refunded' : 'Refunded';
  return {
    status: reversals ? refundStatus : 'Paid',
    quantity: firstSold,
    grossCents: firstCents,
    refundedTickets: firstSold - sold,
    refundCents: firstCents - revenueCents,
    invitations: 0,
  };
}

// A voided ticket is in no figure.
const appFigures = ({ channel, sold, revenueCents }) => ({
  status: channel === 'guest' ? 'Invitation' : 'Generated',
  quantity: sold,
  grossCents: revenueCents,
  refundedTickets: 0,
  refundCents: 0,
  invitations: channel === 'guest' ? sold : 0,
  device: null,
});

export function salesBook(request, event) {
  const summary = createSummary(reportColumns(event));

  async function* rows() {
    for await (const sale of bookedSales(request, event.id, event.asOf)) {
      const row = Object.assign(sale, isFromShop(sale) ? shopFigures(sale) : appFigures(sale), {
        eventName: event.name,
        currency: event.currency,
        channelName: CHANNEL_NAMES[sale.channel],
        netCents: sale.revenueCents - sale.feeCents,
      });
      if (row.withdrawn || row.quantity === 0) continue;
      summary.add(row.ticketTypeId, row);
      yield row;
    }
  }

  return {
    ...event,
    fileName: `${eventInFileName(event)} sales`,
    sheets: [{ name: 'Sales', columns: COLUMNS, rows: rows() }, summary.sheet],
  };
}
