import { formatCount } from '#core/money';
import { MINUTE } from '#core/time';
import { retryRaces } from '../../database/retry.js';
import { ApiError, invalidField } from '../../http/errors.js';
import { wholeList } from '../../http/paging.js';
import { noContent, object, page } from '../../http/schemas.js';
import { createRecorder } from './recorder.js';
import * as schemas from './schemas.js';

const BATCH_BYTES = 2 * 1024 * 1024;
const config = { access: 'shop' };

function refuseFuture(instant, field) {
  if (Date.parse(instant) > Date.now() + MINUTE) {
    throw invalidField(field, `${field} cannot be more than a minute ahead`);
  }
}

function checkedSale(sale, fieldPrefix = '') {
  refuseFuture(sale.createdAt, `${fieldPrefix}createdAt`);
  return {
    ...sale,
    sellerCode: sale.sellerCode || null,
    buyerProvince: sale.buyerProvince || null,
  };
}

export default async function shopRoutes(app) {
  const { database } = app;
  const { recordSale, recordBatch } = createRecorder(database);
  // Single sales take no turns: the recorder already sends a shop's one statement at a time.
  const queryInTurn = (request, text, values) => request.inTurn(() => database.query(text, values));

  app.post('/shop/sales', {
    config,
    schema: { summary: 'Record a sale', body: schemas.sale, response: schemas.saleReplies },
    async handler({ shopKeyId, body }, reply) {
      const answer = await recordSale(shopKeyId, checkedSale(body));
      return reply.code(answer.repeated ? 200 : 201).send(answer);
    },
  });

  app.post('/shop/sales/batch', {
    config,
    bodyLimit: BATCH_BYTES,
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
      summary: 'Refund a quantity of a sale, the tickets named, or all that is left',
      body: schemas.refund,
      response: schemas.refundReplies,
    },
    async handler(request, reply) {
      const { shopKeyId, body } = request;
      const { reference, saleReference, quantity, codes, refundedAt } = body;
      refuseFuture(refundedAt, 'refundedAt');
      if (quantity && codes && quantity !== codes.length) {
        throw invalidField('quantity', 'quantity must match the number of codes, or be left out');
      }
      const values = [shopKeyId, reference, saleReference, quantity, codes, refundedAt];
      const { rows } = await retryRaces(() =>
        queryInTurn(request, 'select * from private.record_refund($1, $2, $3, $4, $5, $6)', values),
      );
      return reply.code(rows[0].repeated ? 200 : 201).send(rows[0]);
    },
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
      summary: 'Mark a ticket used. 409 if it is used or void already',
      params: object({ code: schemas.code }),
      response: { 204: noContent },
    },
    async handler(request, reply) {
      const { shopKeyId, params } = request;
      await queryInTurn(request, 'select private.use_ticket($1, $2)', [shopKeyId, params.code]);
      return reply.code(204).send();
    },
  });
}
