import { retryRaces } from '../../database/retry.js';
import { costly } from '../../http/rate-limit.js';
import * as is from '../../http/schemas.js';
import { localeOf } from '../../language/locales.js';
import { findEvent } from '../events/index.js';
import { mailOrder } from './mailing.js';
import { order, orderParams, search } from './order-schemas.js';
import { listOrders, readOrder } from './orders.js';

const changeRoute = (summary, params, statement) => ({
  schema: { summary, params, response: { 204: is.noContent } },
  async handler(request, reply) {
    await retryRaces(() => request.sql(statement, [request.params.id, request.params.orderId]));
    return reply.code(204).send();
  },
});

export default async function orderRoutes(app) {
  app.get('/events/:id/orders', {
    schema: {
      summary:
        "An event's orders of every channel. A seller gets their own, and on door duty searches all",
      params: is.idParams,
      querystring: is.object({}, { cursor: is.cursor, search }),
      response: { 200: is.page(order) },
    },
    handler: (request) =>
      request.asMember(async ({ query }) =>
        listOrders(query, await findEvent(query, request.params.id), request.query),
      ),
  });

  app.get('/events/:id/orders/:orderId', {
    schema: { summary: 'One order and its tickets', params: orderParams, response: { 200: order } },
    handler: (request) =>
      request.asMember(({ query }) => readOrder(query, request.params.id, request.params.orderId)),
  });

  app.post('/events/:id/orders/:orderId/mail', {
    config: costly,
    schema: {
      summary: 'Mail the valid tickets of an order made in the app to its holder',
      params: orderParams,
      response: {
        200: is.object({
          mailed: is.described(
            is.nullable(is.boolean),
            'Null while the mail server is still trying',
          ),
        }),
      },
    },
    async handler(request) {
      const { id, orderId } = request.params;
      const [event, found] = await request.asMember(async ({ query }) => [
        await findEvent(query, id),
        await readOrder(query, id, orderId),
      ]);
      return { mailed: await mailOrder(app.mailer, event, found, localeOf(request)) };
    },
  });

  app.post(
    '/events/:id/orders/:orderId/void',
    changeRoute(
      'Void every valid ticket of an order made in the app',
      orderParams,
      'select app.void_order($1, $2)',
    ),
  );
  app.delete(
    '/events/:id/orders/:orderId/holder',
    changeRoute(
      "Erase an order's name and email. Its tickets and every figure stay",
      orderParams,
      'select app.erase_holders($1, $2)',
    ),
  );
  app.delete(
    '/events/:id/holders',
    changeRoute(
      "Erase every holder's name and email, once the event has ended",
      is.idParams,
      'select app.erase_holders($1, $2)',
    ),
  );
}
