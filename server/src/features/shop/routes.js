import { formatCount } from '#core/money';
import { MINUTE } from '#core/time';
import { ApiError, invalidField } from '../../http/errors.js';
import { wholeList } from '../../http/paging.js';
import { described, noContent, object, page, text, uuid } from '../../http/schemas.js';
import { issueOverdueTickets } from './issuing.js';
import { createRecorder } from './recorder.js';
import { createRefusalLog } from './refusals.js';
import * as schemas from './schemas.js';

const BATCH_BYTES = 2 * 1024 * 1024;
const config = { access: 'shop' };

function refuseFuture(instant, field) {
  if (instant && Date.parse(instant) > Date.now() + MINUTE) {
    throw invalidField(field, `${field} cannot be more than a minute ahead`);
  }
}

function checkedSale(sale, fieldPrefix = '') {
  refuseFuture(sale.createdAt, `${fieldPrefix}createdAt`);
  if (sale.barcodes?.length && sale.barcodes.length !== sale.quantity) {
    const field = `${fieldPrefix}barcodes`;
    throw invalidField(field, `${field} must hold one for each ticket`);
  }
  for (const field in sale) if (sale[field] === '') delete sale[field];
  return sale;
}

function checkedRefund(refund) {
  const { quantity, codes, amountCents, refundedAt } = refund;
  refuseFuture(refundedAt, 'refundedAt');
  if (quantity && codes && quantity !== codes.length) {
    throw invalidField('quantity', 'quantity must match the number of codes, or be left out');
  }
  if (amountCents === 0 && !quantity && !codes) {
    throw invalidField('amountCents', 'amountCents must be at least 1 when no ticket is refunded');
  }
  return refund;
}

const sendRecorded = (reply, answer) => reply.code(answer.repeated ? 200 : 201).send(answer);

export default async function shopRoutes(app) {
  const { database } = app;
  const { recordSale, recordBatch, recordRefund, recordWithdrawal } = createRecorder(database);
  const noteRefusal = createRefusalLog(database);
  issueOverdueTickets(app);
  // Single reports take no turns: the recorder already sends a shop's one group at a time.
  const queryInTurn = (request, sql, values) => request.inTurn(() => database.query(sql, values));

  app.post('/shop/sales', {
    config,
    onSend: noteRefusal,
    schema: { summary: 'Record a sale', body: schemas.sale, response: schemas.saleReplies },
    handler: async ({ shopKeyId, body }, reply) =>
      sendRecorded(reply, await recordSale(shopKeyId, checkedSale(body))),
  });

  app.post('/shop/sales/batch', {
    config,
    bodyLimit: BATCH_BYTES,
    onSend: noteRefusal,
    schema: {
      summary: 'Record many sales, all or nothing. The answers come in the same order',
      body: schemas.batch,
      response: schemas.batchReplies,
    },
    async handler(request, reply) {
      const { shopKeyId, body } = request;
      const { batchTickets } = schemas.shopLimits;
      if (body.sales.reduce((total, { quantity }) => total + quantity, 0) > batchTickets) {
        const message = `A batch can hold at most ${formatCount(batchTickets)} tickets`;
        throw new ApiError(413, 'too_large', message);
      }
      const checked = body.sales.map((sale, index) => checkedSale(sale, `sales.${index}.`));
      const sales = await request.inTurn(() => recordBatch(shopKeyId, checked));
      return reply.code(sales.every(({ repeated }) => repeated) ? 200 : 201).send({ sales });
    },
  });

  app.post('/shop/refunds', {
    config,
    schema: {
      summary: 'Refund tickets of a sale, an amount, both, or all that is left',
      body: schemas.refund,
      response: schemas.reversalReplies,
    },
    handler: async ({ shopKeyId, body }, reply) =>
      sendRecorded(reply, await recordRefund(shopKeyId, checkedRefund(body))),
  });

  app.post('/shop/withdrawals', {
    config,
    schema: {
      summary: 'Take a sale whose payment never came out of every figure, fee included',
      body: schemas.withdrawal,
      response: schemas.reversalReplies,
    },
    handler: async ({ shopKeyId, body }, reply) =>
      sendRecorded(reply, await recordWithdrawal(shopKeyId, body)),
  });

  app.get('/shop/events', {
    config,
    schema: {
      summary: 'What is on sale, with current prices and seats left',
      response: { 200: page(schemas.catalogueEvent) },
    },
    async handler(request) {
      const { rows } = await queryInTurn(request, 'select private.catalogue($1) as event', [
        request.shopKeyId,
      ]);
      return wholeList(rows.map(({ event }) => event));
    },
  });

  app.post('/shop/tickets/:code/use', {
    config,
    schema: {
      summary: "Admit a ticket, by its code or the shop's own barcode",
      params: object({ code: text(schemas.shopLimits.nameLength) }),
      querystring: object(
        {},
        { eventId: described(uuid, "Unset: from 12 hours before the ticket's event to 12 after") },
      ),
      response: { 204: noContent },
    },
    async handler(request, reply) {
      const values = [request.shopKeyId, request.params.code, request.query.eventId];
      await queryInTurn(request, 'select private.use_ticket($1, $2, $3)', values);
      return reply.code(204).send();
    },
  });
}
