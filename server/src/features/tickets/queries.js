import { oneRow } from '../../http/errors.js';
import { pageOf, readCursor, wholeList } from '../../http/paging.js';
import { findEvent } from '../events/index.js';
import { listOrders, PAGE_SIZE, ticketsWithCode } from './orders.js';

// One more than a page, and the cursor's own sale, which may have no ticket left to list.
const SALES_A_PAGE = PAGE_SIZE + 2;

// `sales` selects the newest sales from the cursor's ($1, $2) back. Its tickets go on after
// position $3. `offset 0` keeps each sale's event and tickets a look-up by key in every plan.
async function listTickets(query, cursor, sales, values) {
  const { rows } = await query(
    `select t.*, s.channel, s.created_at as "createdAt", s.id as "saleId",
       (select name from app.ticket_types where id = s.ticket_type_id) as "ticketTypeName", e.*
     from (${sales}) s, lateral (
       select id as "eventId", name as "eventName", timezone,
         app.status_now(status, ends_at) as "eventStatus"
       from app.events where id = s.event_id offset 0
     ) e, lateral (
       select id, code, status, holder_name as "holderName", position from app.tickets
       where sale_id = s.id and (s.id is distinct from $2 or position > $3) offset 0
     ) t
     order by s.created_at desc, s.id desc, t.position limit ${PAGE_SIZE + 1}`,
    [...readCursor(cursor, 3), ...values],
  );
  return pageOf(rows, PAGE_SIZE, (row) => [row.createdAt, row.saleId, row.position]);
}

async function searchTickets(query, event, wanted) {
  const { items, next } = await listOrders(query, event, wanted);
  const { id: eventId, name: eventName, status: eventStatus, timezone } = event;
  const ticketsOf = (order) =>
    order.tickets.map((ticket) => ({
      ...order,
      ...ticket,
      eventId,
      eventName,
      eventStatus,
      timezone,
    }));
  const tickets = items.flatMap(ticketsOf);
  const ids = await ticketsWithCode(query, eventId, wanted.search);
  return ids.length > 0
    ? wholeList(tickets.filter(({ id }) => ids.includes(id)))
    : { items: tickets, next };
}

export async function listEventTickets(query, eventId, { cursor, search }) {
  const event = await findEvent(query, eventId);
  if (search) return searchTickets(query, event, { cursor, search });
  const { id, audience } = event;
  const sales = `
    select id, $4::uuid as event_id, ticket_type_id, channel, created_at
    from app.newest_sales($4, $5, '{generated, guest}', $1, $2, ${SALES_A_PAGE})`;
  return listTickets(query, cursor, sales, [id, audience]);
}

export async function listMemberTickets(query, id, { cursor }) {
  oneRow(await query('select from app.members where id = $1', [id]), 'Member');
  const sales = `
    select id, event_id, ticket_type_id, channel, created_at from app.sales
    where seller_membership_id = $4 and channel in ('generated', 'guest')
      and ($1::timestamptz is null or (created_at, id) <= ($1, $2::uuid))
    order by created_at desc, id desc limit ${SALES_A_PAGE}`;
  return listTickets(query, cursor, sales, [id]);
}
