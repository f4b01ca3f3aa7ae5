import { ApiError, oneRow } from '../../http/errors.js';
import { wholeList } from '../../http/paging.js';
import * as is from '../../http/schemas.js';
import { findManagedType, price } from './ticket-types.js';

const change = { newPriceCents: price, effectiveAt: is.instant };

export default async function priceChangeRoutes(app) {
  app.get('/ticket-types/:id/price-changes', {
    schema: {
      summary: "A ticket type's scheduled price changes",
      params: is.idParams,
      response: { 200: is.page(is.object({ id: is.uuid, ...change, status: is.string })) },
    },
    handler: (request) =>
      request.asMember(async ({ query }) => {
        const { id } = await findManagedType(query, request.params.id);
        const { rows } = await query(
          `select id, new_price_cents as "newPriceCents", effective_at as "effectiveAt",
             case when status = 'pending' and effective_at <= now() then 'applied' else status end
               as status
           from app.scheduled_price_changes where ticket_type_id = $1 order by effective_at, id`,
          [id],
        );
        return wholeList(rows);
      }),
  });

  app.post('/ticket-types/:id/price-changes', {
    schema: {
      summary: 'Schedule a price change',
      params: is.idParams,
      body: is.object(change),
      response: { 201: is.created },
    },
    async handler(request, reply) {
      const { newPriceCents, effectiveAt } = request.body;
      const { rows } = await request.asMember(async ({ query }) => {
        const type = await findManagedType(query, request.params.id);
        return query(
          `insert into app.scheduled_price_changes
             (organization_id, event_id, ticket_type_id, new_price_cents, effective_at)
           values ($1, $2, $3, $4, $5) on conflict do nothing returning id`,
          [type.organizationId, type.eventId, type.id, newPriceCents, effectiveAt],
        );
      });
      if (rows.length) return reply.code(201).send(rows[0]);
      const message = 'A change is already scheduled for that time';
      throw new ApiError(409, 'already_scheduled', message, { effectiveAt: message });
    },
  });

  app.delete('/price-changes/:id', {
    schema: {
      summary: 'Cancel a price change that is still to come',
      params: is.idParams,
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      const cancel = `update app.scheduled_price_changes set status = 'cancelled' where id = $1 returning id`;
      oneRow(await request.sql(cancel, [request.params.id]), 'Price change');
      return reply.code(204).send();
    },
  });
}
