import { limits } from '#core/limits';
import { createOnce, repeatHeaders } from '../../http/create-once.js';
import { changesTo, editOf } from '../../http/edits.js';
import { wholeList } from '../../http/paging.js';
import * as is from '../../http/schemas.js';
import { findEvent, lockManagedEvent, updateRow } from '../events/index.js';
import { findManagedType, lockManagedType, price, SELECT_TICKET_TYPES } from './ticket-types.js';

const MOST_TYPES_ORDERED = 1000;

const essentials = { name: is.name, priceCents: price };
const details = {
  capacity: is.nullable(is.between(0, limits.capacity)),
  active: is.boolean,
  forSellers: is.described(is.boolean, 'If false, sellers cannot generate it or give it away'),
};
const ticketType = is.object({ id: is.uuid, ...essentials, ...details });

async function addTicketType(query, id, { params, body }) {
  const { name, priceCents, capacity, active = true, forSellers = true } = body;
  const event = await lockManagedEvent(query, params.id);
  await query(
    `insert into app.ticket_types
       (id, organization_id, event_id, name, price_cents, capacity, active, for_sellers, sort)
     select $1, $2, $3, $4, $5, $6, $7, $8, coalesce(max(sort) + 1, 0)
     from app.ticket_types where event_id = $3`,
    [id, event.organizationId, event.id, name, priceCents, capacity, active, forSellers],
  );
}

async function orderTicketTypes(query, { params, body }) {
  const event = await lockManagedEvent(query, params.id);
  await query(
    `update app.ticket_types t set sort = placed.sort
     from (
       select id, row_number() over (order by array_position($2::uuid[], id), sort, id) as sort
       from app.ticket_types where event_id = $1
     ) placed
     where t.event_id = $1 and t.id = placed.id and t.sort <> placed.sort`,
    [event.id, body.ids],
  );
}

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
      headers: repeatHeaders,
      body: is.object(essentials, details),
      response: is.createdOrRepeated(is.created),
    },
    handler: createOnce(addTicketType),
  });

  app.patch('/ticket-types/:id', {
    schema: {
      summary: 'Edit a ticket type. Earlier sales keep their price',
      params: is.idParams,
      body: editOf({ ...essentials, ...details }),
      response: { 200: ticketType },
    },
    handler: (request) =>
      request.asMember(async ({ query }) => {
        const type = await lockManagedType(query, request.params.id);
        const changes = changesTo(type, request.body);
        await updateRow(query, 'app.ticket_types', type.id, changes);
        return { ...type, ...changes };
      }),
  });

  app.delete('/ticket-types/:id', {
    schema: {
      summary: 'Delete a ticket type that has never had a sale',
      params: is.idParams,
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      await request.asMember(async ({ query }) => {
        const { id, eventId } = await findManagedType(query, request.params.id);
        await query('select app.delete_ticket_type($1, $2)', [eventId, id]);
      });
      return reply.code(204).send();
    },
  });

  app.put('/events/:id/ticket-type-order', {
    schema: {
      summary: 'Put ticket types in order. Any that are not named follow, as they were',
      params: is.idParams,
      body: is.object({ ids: is.listOf(is.uuid, { maxItems: MOST_TYPES_ORDERED }) }),
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      await request.asMember(({ query }) => orderTicketTypes(query, request));
      return reply.code(204).send();
    },
  });
}
