import { limits } from '#core/limits';
import { retryRaces } from '../../database/retry.js';
import { claimId, repeatHeaders } from '../../http/create-once.js';
import * as is from '../../http/schemas.js';

const guestList = (item) => is.listOf(item, { minItems: 1, maxItems: limits.guestsAtOnce });
const guest = is.object({ name: is.name, quantity: is.between(1, limits.generatedAtOnce) });

async function addOnce(query, request) {
  const { ticketTypeId, guests } = request.body;
  const { isNew } = await claimId(query, request);
  if (isNew) {
    await query('select app.add_guests($1, $2, $3)', [
      request.params.id,
      ticketTypeId,
      JSON.stringify(guests),
    ]);
  }
  return isNew;
}

export default async function guestRoutes(app) {
  app.post('/events/:id/guests', {
    schema: {
      summary: 'Make an order of invitations for each guest: all of them or none',
      params: is.idParams,
      headers: repeatHeaders,
      body: is.object({ ticketTypeId: is.uuid, guests: guestList(guest) }),
      response: is.createdOrRepeated(is.object({ invitations: is.integer })),
    },
    async handler(request, reply) {
      const isNew = await retryRaces(() =>
        request.asMember(({ query }) => addOnce(query, request)),
      );
      const invitations = request.body.guests.reduce((sum, { quantity }) => sum + quantity, 0);
      return reply.code(isNew ? 201 : 200).send({ invitations });
    },
  });

  app.post('/events/:id/guests/preview', {
    schema: {
      summary:
        "Which of these names hold a ticket already. A seller's are matched with their own sales",
      params: is.idParams,
      body: is.object({ names: guestList(is.name) }),
      response: { 200: is.object({ listed: is.listOf(is.boolean) }) },
    },
    async handler(request) {
      const { params, body } = request;
      const { rows } = await request.sql('select app.names_on_list($1, $2) as listed', [
        params.id,
        body.names,
      ]);
      return rows[0];
    },
  });
}
