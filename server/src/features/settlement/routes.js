import { createOnce, repeatHeaders } from '../../http/create-once.js';
import { changesTo, expectedValues } from '../../http/edits.js';
import * as is from '../../http/schemas.js';
import { withScope } from '../dashboard/index.js';
import { lockManagedEvent } from '../events/index.js';
import { listOpenBalances, readHistory, readSettlement } from './queries.js';
import { history, newPayment, openBalances, settlement, terms } from './schemas.js';

const memberParams = is.object({ id: is.uuid, membershipId: is.uuid });

async function lockTerms(query, eventId, membershipId) {
  const held = await readSettlement(query, await lockManagedEvent(query, eventId));
  return held.items.find((balance) => balance.membershipId === membershipId) ?? held.terms;
}

async function setCommission(request, reply) {
  const { membershipId, percent, perTicketCents } = request.body;
  const values = [request.params.id, membershipId, percent, perTicketCents];
  await request.asMember(async ({ query }) => {
    if (request.body.expected) {
      changesTo(await lockTerms(query, request.params.id, membershipId), request.body);
    }
    await query('select app.set_commission($1, $2, $3, $4)', values);
  });
  return reply.code(204).send();
}

const recordPayment = (query, id, { params, body }) =>
  query('select app.record_payment($1, $2, $3, $4, $5, $6, $7)', [
    ...[id, params.id, body.membershipId, body.amountCents],
    ...[body.note, body.expectedPaidCents, body.correctsPaymentId],
  ]);

export default async function settlementRoutes(app) {
  app.get('/events/:id/settlement', {
    schema: {
      summary: "Each person's cash, commission, payments and balance. A seller gets their own",
      params: is.idParams,
      response: { 200: settlement },
    },
    handler: (request) => withScope(request, readSettlement),
  });

  app.get('/events/:id/settlement/:membershipId', {
    schema: {
      summary: "One person's payments and the changes to their terms, latest first",
      params: memberParams,
      response: { 200: history },
    },
    handler: (request) =>
      withScope(request, (query, event) => readHistory(query, event, request.params.membershipId)),
  });

  app.put('/events/:id/commission', {
    schema: {
      summary:
        "Set the terms of an event's sellers, or one person's own. Balances are recalculated",
      params: is.idParams,
      body: is.object(terms, { membershipId: is.uuid, expected: expectedValues(terms) }),
      response: { 204: is.noContent },
    },
    handler: setCommission,
  });

  app.delete('/events/:id/commission/:membershipId', {
    schema: {
      summary: "Take a person's own terms away",
      params: memberParams,
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      const { id, membershipId } = request.params;
      await request.sql('select app.set_commission($1, $2, null, null)', [id, membershipId]);
      return reply.code(204).send();
    },
  });

  app.post('/events/:id/payments', {
    schema: {
      summary: 'Record money that a person handed in or was paid',
      params: is.idParams,
      headers: repeatHeaders,
      body: newPayment,
      response: is.createdOrRepeated(is.created),
    },
    handler: createOnce(recordPayment),
  });

  app.get('/balances', {
    schema: {
      summary: 'What is still to be collected and paid, on each event that you manage and in all',
      querystring: is.object({}, { cursor: is.cursor }),
      response: { 200: openBalances },
    },
    handler: (request) => request.asMember((db) => listOpenBalances(db, request.query)),
  });
}
