import { limits } from '#core/limits';
import { formatCount } from '#core/money';
import { TARGET_MEASURES } from '#core/target';
import { invalidField } from '../../http/errors.js';
import * as is from '../../http/schemas.js';
import { findManagedEvent } from '../events/index.js';

async function setTarget(query, event, { measure, amount }) {
  if (measure === 'sold' && amount > event.capacity) {
    const capacity = formatCount(event.capacity);
    throw invalidField('amount', `The target cannot be above the capacity of ${capacity}`);
  }
  await query(
    `insert into app.event_targets (organization_id, event_id, measure, amount)
     values ($1, $2, $3, $4)
     on conflict (event_id) do update set measure = excluded.measure, amount = excluded.amount`,
    [event.organizationId, event.id, measure, amount],
  );
}

const removeTarget = (query, { id }) =>
  query('delete from app.event_targets where event_id = $1', [id]);

const changing = (change) => async (request, reply) => {
  await request.asMember(async ({ query }) =>
    change(query, await findManagedEvent(query, request.params.id), request.body),
  );
  return reply.code(204).send();
};

export default async function targetRoutes(app) {
  app.put('/events/:id/target', {
    schema: {
      summary: "Set the event's target, in tickets or in revenue",
      params: is.idParams,
      body: is.object({
        measure: { type: 'string', enum: TARGET_MEASURES },
        amount: is.between(1, limits.targetCents),
      }),
      response: { 204: is.noContent },
    },
    handler: changing(setTarget),
  });

  app.delete('/events/:id/target', {
    schema: {
      summary: "Remove the event's target",
      params: is.idParams,
      response: { 204: is.noContent },
    },
    handler: changing(removeTarget),
  });
}
