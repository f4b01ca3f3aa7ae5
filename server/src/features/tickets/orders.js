import { notFound } from '../../http/errors.js';
import { pageOf, readCursor } from '../../http/paging.js';

export const PAGE_SIZE = 50;

/** Those of the orders that the reader may see, with what they may see of each. */
export const readOrders = async (query, eventId, ids) =>
  (await query('select * from app.ticket_orders($1, $2)', [eventId, ids])).rows;

export async function readOrder(query, eventId, id) {
  const [order] = await readOrders(query, eventId, [id]);
  if (!order) throw notFound('Order');
  return order;
}

export async function searchOrders(query, eventId, search, cursor) {
  const [skipped] = readCursor(cursor, 1);
  const { rows } = await query(
    `select * from app.ticket_orders($1, app.search_orders($1, $2, greatest($3::int, 0), ${PAGE_SIZE + 1}))`,
    [eventId, search, skipped],
  );
  return pageOf(rows, PAGE_SIZE, () => [Number(skipped) + PAGE_SIZE]);
}

/** The newest first, or what a search finds by name. */
export async function listOrders(query, { id, audience }, { search, cursor }) {
  if (search) return searchOrders(query, id, search, cursor);
  const { rows } = await query(
    `select * from app.ticket_orders($1, array(
       select id from app.newest_sales($1, $2, '{online, link, generated, guest}', $3, $4, ${PAGE_SIZE + 2})
       where id is distinct from $4 order by created_at desc, id desc))`,
    [id, audience, ...readCursor(cursor, 2)],
  );
  return pageOf(rows, PAGE_SIZE, (order) => [order.createdAt, order.id]);
}

/** The ids of the tickets that have this code or barcode. */
export const ticketsWithCode = async (query, eventId, code) =>
  (await query('select app.tickets_with_code($1, $2) as ids', [eventId, code])).rows[0].ids;
