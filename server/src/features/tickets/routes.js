import { limits } from '#core/limits';
import { retryRaces } from '../../database/retry.js';
import { repeatHeaders } from '../../http/create-once.js';
import * as is from '../../http/schemas.js';
import { price } from '../prices/index.js';
import { search } from './order-schemas.js';
import { listEventTickets, listMemberTickets } from './queries.js';

const issued = is.object({
  orderId: is.uuid,
  tickets: is.listOf(is.object({ id: is.uuid, code: is.string })),
});
const ticket = is.object({
  id: is.uuid,
  code: is.described(is.nullable(is.string), 'A seller reads only the codes that they made'),
  status: is.string,
  channel: is.nullable(is.string),
  holderName: is.nullable(is.string),
  ticketTypeName: is.string,
  eventId: is.uuid,
  eventName: is.string,
  eventStatus: is.string,
  timezone: is.string,
  createdAt: is.nullable(is.instant),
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
  return { repeated: rows[0].repeated, orderId: rows[0].sale_id, tickets: tickets.rows };
}

const listRoute = (summary, list, filters) => ({
  schema: {
    summary,
    params: is.idParams,
    querystring: is.object({}, { cursor: is.cursor, ...filters }),
    response: { 200: is.page(ticket) },
  },
  handler: (request) =>
    request.asMember(({ query }) => list(query, request.params.id, request.query)),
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
        },
        {
          holderEmail: is.email,
          expectedPriceCents: is.described(price, 'Refused with 409 if the price has moved'),
        },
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
    listRoute(
      "An event's tickets made in the app, newest first, or a search of every channel's",
      listEventTickets,
      { search },
    ),
  );
  app.get(
    '/memberships/:id/tickets',
    listRoute('The tickets that a member made in the app, newest first', listMemberTickets),
  );
}
