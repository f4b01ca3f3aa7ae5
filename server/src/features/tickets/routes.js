import { limits } from '#core/limits';
import { retryRaces } from '../../database/retry.js';
import { repeatHeaders } from '../../http/create-once.js';
import { oneRow } from '../../http/errors.js';
import { pageOf, readCursor } from '../../http/paging.js';
import * as is from '../../http/schemas.js';
import { price } from '../prices/ticket-types.js';

const PAGE_SIZE = 50;

const issued = is.object({ tickets: is.listOf(is.object({ id: is.uuid, code: is.string })) });
const ticket = is.object({
  id: is.uuid,
  code: is.string,
  status: is.string,
  channel: is.string,
  holderName: is.nullable(is.string),
  ticketTypeName: is.string,
  eventId: is.uuid,
  eventName: is.string,
  timezone: is.string,
  createdAt: is.instant,
});

async function generate(query, { params, body, headers }) {
  const { rows } = await query(
    'select * from app.generate_tickets($1, $2, $3, $4, $5, $6, $7, $8)',
    [
      ...[params.id, body.ticketTypeId, body.kind === 'invitation', body.quantity],
      ...[body.holderName, body.holderEmail, body.expectedPriceCents, headers['idempotency-key']],
    ],
  );
  const tickets = await query(
    'select id, code from app.tickets where sale_id = $1 order by position',
    [rows[0].sale_id],
  );
  return { repeated: rows[0].repeated, tickets: tickets.rows };
}

const listRoute = ({ summary, thing, table, column }) => ({
  schema: {
    summary,
    params: is.idParams,
    querystring: is.object({}, { cursor: is.cursor }),
    response: { 200: is.page(ticket) },
  },
  handler: (request) =>
    request.asMember(async ({ query }) => {
      oneRow(await query(`select from ${table} where id = $1`, [request.params.id]), thing);
      const { rows } = await query(
        `select t.id, t.code, t.status, s.channel, t.holder_name as "holderName",
           y.name as "ticketTypeName", e.id as "eventId", e.name as "eventName", e.timezone,
           s.created_at as "createdAt", s.id as "saleId", t.position
         from (
           select id, event_id, ticket_type_id, channel, created_at from app.sales
           where ${column} = $1 and channel in ('generated', 'guest')
             and ($2::timestamptz is null or (created_at, id) <= ($2, $3::uuid))
           order by created_at desc, id desc limit ${PAGE_SIZE + 2}
         ) s
         join app.tickets t on t.sale_id = s.id and (s.id is distinct from $3 or t.position > $4)
         join app.ticket_types y on y.id = s.ticket_type_id
         join app.events e on e.id = s.event_id
         order by s.created_at desc, s.id desc, t.position limit ${PAGE_SIZE + 1}`,
        [request.params.id, ...readCursor(request.query.cursor, 3)],
      );
      return pageOf(rows, PAGE_SIZE, (row) => [row.createdAt, row.saleId, row.position]);
    }),
});

export default async function ticketRoutes(app) {
  app.post('/events/:id/tickets', {
    schema: {
      summary: 'Generate tickets or invitations',
      params: is.idParams,
      headers: repeatHeaders,
      body: is.object(
        {
          kind: is.oneOf(['ticket', 'invitation']),
          ticketTypeId: is.uuid,
          quantity: is.between(1, limits.generatedAtOnce),
          holderName: is.name,
          holderEmail: is.email,
        },
        { expectedPriceCents: is.described(price, 'Refused with 409 if the price has moved') },
      ),
      response: is.createdOrRepeated(issued),
    },
    async handler(request, reply) {
      const made = await retryRaces(() =>
        request.asMember(({ query }) => generate(query, request)),
      );
      return reply.code(made.repeated ? 200 : 201).send(made);
    },
  });

  app.post('/tickets/:id/void', {
    schema: {
      summary: 'Void a valid ticket made in the app, which frees its seat and quota',
      params: is.idParams,
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      await request.sql('select app.void_ticket($1)', [request.params.id]);
      return reply.code(204).send();
    },
  });

  app.get(
    '/events/:id/tickets',
    listRoute({
      summary: "An event's tickets made in the app, newest first. A seller gets their own",
      thing: 'Event',
      table: 'app.events',
      column: 'event_id',
    }),
  );
  app.get(
    '/memberships/:id/tickets',
    listRoute({
      summary: 'The tickets that a member made in the app, newest first',
      thing: 'Member',
      table: 'app.memberships',
      column: 'seller_membership_id',
    }),
  );
}
