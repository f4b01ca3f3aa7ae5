import { localeOf } from '../../language/locales.js';
import { translate } from '../../language/translate.js';
import { readOrder, searchOrders, ticketsWithCode } from '../tickets/index.js';

async function refusedTickets(query, eventId, { code, orderId }) {
  if (orderId) {
    const order = await readOrder(query, eventId, orderId);
    return order.tickets.map(({ checkIn }) => ({ order, checkIn }));
  }
  const ids = await ticketsWithCode(query, eventId, code);
  const { items } = await searchOrders(query, eventId, code);
  return items.flatMap((order) =>
    order.tickets.filter(({ id }) => ids.includes(id)).map(({ checkIn }) => ({ order, checkIn })),
  );
}

const admittedAt = ({ checkIn }) => (checkIn ? Date.parse(checkIn.at) : 0);

/** For a used or void ticket, adds whose it is and its latest admission. Throws any other error. */
export async function explainRefusal(request, error) {
  if (!['ticket_used', 'ticket_void'].includes(error.hint)) throw error;
  const tickets = await request.asMember(({ query }) =>
    refusedTickets(query, request.params.id, request.body),
  );
  const [latest] = tickets.sort((a, b) => admittedAt(b) - admittedAt(a));
  return {
    code: error.hint,
    message: translate(localeOf(request), error.message),
    details: latest,
  };
}
