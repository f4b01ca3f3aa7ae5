import { pageOf, readCursor } from '../../http/paging.js';
import * as is from '../../http/schemas.js';
import { findEventAmongOthers, findOther, readComparison } from './replies.js';
import { comparison } from './schemas.js';

const OPTIONS_A_PAGE = 100;

async function listOptions(query, id, cursor) {
  const event = await findEventAmongOthers(query, id);
  const order = 'order by starts_at desc, id desc';
  const { rows } = await query(
    `select id, name, starts_at as "startsAt", timezone, sold from app.my_events where id = any(array(
       select id from app.events
       where organization_id = $1 and id <> $2 and status <> 'draft'
         and ($3::timestamptz is null or (starts_at, id) < ($3, $4::uuid))
       ${order} limit ${OPTIONS_A_PAGE + 1}))
     ${order}`,
    [event.organizationId, event.id, ...readCursor(cursor, 2)],
  );
  return pageOf(rows, OPTIONS_A_PAGE, (option) => [option.startsAt, option.id]);
}

async function keepChoice(query, id, otherId) {
  const event = await findEventAmongOthers(query, id);
  if (otherId) await findOther(query, event, otherId);
  await query(
    `insert into app.comparison_choices (organization_id, event_id, membership_id, compared_with)
     select organization_id, id, membership_id, $2 from app.my_events where id = $1
     on conflict (event_id, membership_id) do update set compared_with = excluded.compared_with`,
    [event.id, otherId],
  );
}

export default async function comparisonRoutes(app) {
  app.get('/events/:id/comparison', {
    schema: {
      summary: 'An event against an earlier one, at the same distance before their starts',
      params: is.idParams,
      querystring: is.object(
        {},
        {
          with: is.described(is.uuid, 'Unset: my kept choice, or else the original of a duplicate'),
          at: is.described(is.instant, 'Unset: now'),
        },
      ),
      response: { 200: comparison },
    },
    handler: (request) =>
      request.asMember(({ query }) => readComparison(query, request.params.id, request.query), {
        snapshot: true,
      }),
  });

  app.put('/events/:id/comparison', {
    schema: {
      summary: 'Choose what this event is compared with, for me alone',
      params: is.idParams,
      body: is.object({ with: is.described(is.nullable(is.uuid), 'Null compares with nothing') }),
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      await request.asMember(({ query }) =>
        keepChoice(query, request.params.id, request.body.with),
      );
      return reply.code(204).send();
    },
  });

  app.get('/events/:id/comparison/options', {
    schema: {
      summary: 'The events that this one can be compared with, latest first',
      params: is.idParams,
      querystring: is.object({}, { cursor: is.cursor }),
      response: {
        200: is.page(
          is.object({
            id: is.uuid,
            name: is.string,
            startsAt: is.instant,
            timezone: is.string,
            sold: is.integer,
          }),
        ),
      },
    },
    handler: (request) =>
      request.asMember(({ query }) => listOptions(query, request.params.id, request.query.cursor)),
  });
}
