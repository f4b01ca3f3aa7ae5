import { randomUUID } from 'node:crypto';
import { text } from './schemas.js';

export const repeatHeaders = { type: 'object', properties: { 'idempotency-key': text(200) } };

/**
 * `{id, isNew}` for the thing that a request stores. The same person repeating an Idempotency-Key
 * gets the first id again, or 409 with another request.
 */
export async function claimId(query, { routeOptions, params, body, headers }) {
  const newId = randomUUID();
  const { rows } = await query('select app.claim_request_key($1, $2, $3) as id', [
    headers['idempotency-key'],
    { route: routeOptions.url, params, body },
    newId,
  ]);
  return { id: rows[0].id, isNew: rows[0].id === newId };
}

/** The handler of a route that stores one new thing with `create(query, id, request)`. */
export const createOnce = (create) => async (request, reply) => {
  const { id, isNew } = await request.asMember(async ({ query }) => {
    const claim = await claimId(query, request);
    if (claim.isNew) await create(query, claim.id, request);
    return claim;
  });
  return reply.code(isNew ? 201 : 200).send({ id });
};
