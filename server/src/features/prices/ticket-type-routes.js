import { limits } from '#core/limits';
import { wholeList } from '../../http/paging.js';
import * as is from '../../http/schemas.js';
import { findEvent, findManagedEvent, updateRow } from '../events/event.js';
import { findManagedType, price, SELECT_TICKET_TYPES } from './ticket-types.js';

const essentials = { name: is.name, priceCents: price };
const details = { capacity: is.nullable(is.between(0, limits.capacity)), active: is.boolean };
const ticketType = is.object({ id: is.uuid, ...essentials, ...details });

export default async function ticketTypeRoutes(app) {
  app.get('/events/:id/ticket-types', {
    schema: {
      summary: "An event's ticket types, at their current prices",
      params: is.idParams,
      response: { 200: is.page(ticketType) },
    },
    handler: (request) =>
      request.asMember(async ({ query }) => {
        const { id } = await findEvent(query, request.params.id);
        const types = await query(`${SELECT_TICKET_TYPES} where event_id = $1 order by sort, id`, [
          id,
        ]);
        return wholeList(types.rows);
      }),
  });

  app.post('/events/:id/ticket-types', {
    schema: {
      summary: 'Add a ticket type',
      params: is.idParams,
      body: is.object(essentials, details),
      response: { 201: is.created },
    },
    async handler(request, reply) {
      const { name, priceCents, capacity, active = true } = request.body;
      const { rows } = await request.asMember(async ({ query }) => {
        const event = await findManagedEvent(query, request.params.id);
        return query(
          `insert into app.ticket_types (organization_id, event_id, name, price_cents, capacity, active, sort)
           select $1, $2, $3, $4, $5, $6, count(*) from app.ticket_types where event_id = $2
           returning id`,
          [event.organizationId, event.id, name, priceCents, capacity, active],
        );
      });
      return reply.code(201).send(rows[0]);
    },
  });

  app.patch('/ticket-types/:id', {
    schema: {
      summary: 'Edit a ticket type. Earlier sales keep their price',
      params: is.idParams,
      body: is.object({}, { ...essentials, ...details }),
      response: { 200: ticketType },
    },
    handler: (request) =>
      request.asMember(async ({ query }) => {
        const type = await findManagedType(query, request.params.id);
        await updateRow(query, 'app.ticket_types', type.id, request.body);
        return { ...type, ...request.body };
      }),
  });
}
