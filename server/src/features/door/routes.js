import { limits } from '#core/limits';
import { retryRaces } from '../../database/retry.js';
import { claimId, repeatHeaders } from '../../http/create-once.js';
import { invalidField } from '../../http/errors.js';
import * as is from '../../http/schemas.js';
import { checkIn, order, readOrder } from '../tickets/index.js';
import { explainRefusal } from './refusals.js';

const admission = is.object({
  id: is.uuid,
  holderName: is.nullable(is.string),
  ticketTypeName: is.string,
  order,
});
const refusal = is.object(
  {
    code: is.described(is.string, 'ticket_used, ticket_void, wrong_event or event_cancelled'),
    message: is.string,
  },
  { details: is.object({ order, checkIn: is.nullable(checkIn) }) },
);

async function admit(query, request) {
  const { code, orderId, quantity = 1 } = request.body;
  const eventId = request.params.id;
  const claim = await claimId(query, request);
  const { rows } = await query('select app.check_in($1, $2, $3, $4, $5) as id', [
    claim.id,
    eventId,
    code,
    orderId,
    quantity,
  ]);
  const admitted = await readOrder(query, eventId, rows[0].id);
  return { ...admitted, ...claim, order: admitted };
}

export default async function doorRoutes(app) {
  app.post('/events/:id/check-ins', {
    schema: {
      summary: 'Admit the holder of a code, or some of the people of an order',
      params: is.idParams,
      headers: repeatHeaders,
      body: is.object(
        {},
        {
          code: is.described(
            is.text(limits.codeLength),
            "Ours, typed in any way, or the shop's own",
          ),
          orderId: is.described(is.uuid, 'In place of a code'),
          quantity: is.described(
            is.between(1, limits.capacity),
            'How many of the order. Unset: one',
          ),
        },
      ),
      response: { ...is.createdOrRepeated(admission), 409: refusal },
    },
    async handler(request, reply) {
      const { code, orderId, quantity } = request.body;
      if (code ? orderId || quantity : !orderId) {
        throw invalidField('code', 'Give either a code, or an orderId with its quantity');
      }
      try {
        const made = await retryRaces(() => request.asMember(({ query }) => admit(query, request)));
        return reply.code(made.isNew ? 201 : 200).send(made);
      } catch (error) {
        const explained = await explainRefusal(request, error);
        return reply.code(409).send(explained);
      }
    },
  });

  app.delete('/check-ins/:id', {
    schema: {
      summary: 'Undo an admission, so that its tickets admit again. Safe to repeat',
      params: is.idParams,
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      await retryRaces(() => request.sql('select app.undo_check_in($1)', [request.params.id]));
      return reply.code(204).send();
    },
  });
}
