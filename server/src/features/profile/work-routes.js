import * as is from '../../http/schemas.js';
import { readWork, workFigures } from './work.js';

const whileAssigned = (schema) =>
  is.described(is.nullable(schema), 'Null once you are off the event');

const event = is.object({
  eventId: whileAssigned(is.uuid),
  name: whileAssigned(is.string),
  status: whileAssigned(is.string),
  startsAt: is.instant,
  timezone: is.string,
  ...workFigures,
});

const work = is.object({
  totals: is.object(workFigures),
  liveEventIds: is.described(is.listOf(is.uuid), 'Follow these to hear when the figures move'),
  items: is.listOf(is.object({ month: is.string, ...workFigures, events: is.listOf(event) })),
  next: is.nullable(is.string),
});

export default async function workRoutes(app) {
  app.get('/memberships/:id/work', {
    schema: {
      summary: 'Your own sales, commission and balance in one organization, by month and event',
      params: is.idParams,
      querystring: is.object({}, { cursor: is.cursor }),
      response: { 200: work },
    },
    handler: (request) =>
      request.asMember((db) => readWork(db, request.params.id, request.query.cursor), {
        snapshot: true,
      }),
  });
}
