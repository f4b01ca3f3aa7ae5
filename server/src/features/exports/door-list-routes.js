import { inChunks } from '../../spreadsheets/chunks.js';
import { addExport, column, eventInFileName } from '../../spreadsheets/index.js';
import { findEvent } from '../events/index.js';
import { readOrders } from '../tickets/index.js';
import { CHANNEL_NAMES } from './booked-sales.js';
import { ordersByName } from './orders-by-name.js';

// No email or money, since the printed list lies at the door.
const COLUMNS = [
  column.text('holderName', 'Name'),
  column.count('quantity', 'Tickets'),
  column.count('admitted', 'Admitted'),
  column.text('ticketTypeName', 'Ticket type'),
  column.word('channelName', 'Channel'),
  column.text('sellerName', 'Seller'),
  column.text('reference', 'Order'),
  column.text('codes', 'Codes'),
];

const rowOf = (order) => ({
  ...order,
  channelName: CHANNEL_NAMES[order.channel],
  codes: order.tickets
    .filter(({ status }) => status !== 'void')
    .map(({ code }) => code)
    .join(' '),
});

async function readDoorList(request) {
  const event = await request.asMember(async ({ query }) => {
    const found = await findEvent(query, request.params.id);
    await query('select app.require_whole_event($1)', [found.id]);
    return found;
  });
  const sorted = await ordersByName(request, event.id);

  async function* rows() {
    for await (const ids of inChunks(sorted)) {
      const read = ({ query }) => readOrders(query, event.id, ids);
      yield* (await request.asMember(read, { lane: 'bulk' })).map(rowOf);
    }
  }
  return {
    ...event,
    fileName: `${eventInFileName(event)} door list`,
    sheets: [{ name: 'Door list', columns: COLUMNS, rows: rows() }],
  };
}

export default async function doorListRoutes(app) {
  addExport(app, {
    url: '/events/:id/door-list',
    summary: 'Every order that has a ticket, by name, as a spreadsheet to print',
    read: readDoorList,
  });
}
