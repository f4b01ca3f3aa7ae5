import { randomUUID } from 'node:crypto';
import { text } from './schemas.js';

export const repeatHeaders = { type: 'object', properties: { 'idempotency-key': text(200) } };

/**
 * The handler of a route that stores one new thing with `create(query, id, request)`. The same
 * person repeating an Idempotency-Key gets the first id again, or 409 with another request.
 */
export const createOnce = (create) => async (request, reply) => {
  const newId = randomUUID();
  const { routeOptions, params, body, headers } = request;
  const id = await request.asMember(async ({ query }) => {
    const { rows } = await query('select app.claim_request_key($1, $2, $3) as id', [
      headers['idempotency-key'],
      { route: routeOptions.url, params, body },
      newId,
    ]);
    if (rows[0].id === newId) await create(query, newId, request);
    return rows[0].id;
  });
  return reply.code(id === newId ? 201 : 200).send({ id });
};
