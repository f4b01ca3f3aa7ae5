import { cursor, idParams, object, page, uuid } from '../../http/schemas.js';
import { eventFields, findEvent } from '../events/index.js';
import { withScope } from './parts.js';
import { listSales, readChannel, readDashboard } from './replies.js';
import { readSale } from './sale-detail.js';
import {
  channel,
  channelDetail,
  dashboardFields,
  sale,
  saleDetail,
  summary,
  timeline,
} from './schemas.js';
import { readTimeline } from './timeline.js';

export default async function dashboardRoutes(app) {
  app.get(
    '/events/:id/summary',
    {
      config: { access: ['member', 'widget'] },
      schema: { summary: 'The headline figures', params: idParams, response: { 200: summary } },
    },
    (request) =>
      request.asMember(async ({ query }) => {
        const event = await findEvent(query, request.params.id);
        const { rows } = await query('select hide_amounts as "hideAmounts" from app.profiles');
        return { ...event, eventId: event.id, ...rows[0] };
      }),
  );

  app.get(
    '/events/:id/dashboard',
    {
      schema: {
        summary: 'Everything on the dashboard, holding exactly the changes up to its seq',
        params: idParams,
        response: { 200: object({ ...eventFields, ...dashboardFields }) },
      },
    },
    (request) => withScope(request, readDashboard),
  );

  app.get(
    '/events/:id/channels/:channel',
    {
      schema: {
        summary: "One channel's trend, ticket types and sellers",
        params: object({ id: uuid, channel }),
        response: { 200: channelDetail },
      },
    },
    (request) =>
      withScope(request, (query, scope) => readChannel(query, scope, request.params.channel)),
  );

  app.get(
    '/events/:id/sales',
    {
      schema: {
        summary: 'Sales, newest first',
        params: idParams,
        querystring: object({}, { channel, cursor }),
        response: { 200: page(sale) },
      },
    },
    (request) => withScope(request, (query, scope) => listSales(query, scope, request.query)),
  );

  app.get(
    '/events/:id/sales/:saleId',
    {
      schema: {
        summary: 'One sale, with its tickets, refunds and voids',
        params: object({ id: uuid, saleId: uuid }),
        response: { 200: saleDetail },
      },
    },
    (request) =>
      withScope(request, (query, scope) => readSale(query, scope, request.params.saleId)),
  );

  app.get(
    '/events/:id/timeline',
    {
      schema: {
        summary: "Each channel's days and hours, and the changes of price, up to its seq",
        params: idParams,
        response: { 200: timeline },
      },
    },
    (request) => withScope(request, readTimeline),
  );
}
