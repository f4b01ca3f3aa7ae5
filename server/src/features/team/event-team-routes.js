import { wholeList } from '../../http/paging.js';
import * as is from '../../http/schemas.js';
import { role } from '../auth/index.js';
import { eventFields, findManagedEvent } from '../events/index.js';
import { person, place, quota } from './schemas.js';

const teammate = is.object({
  ...person,
  role,
  assigned: is.boolean,
  ...place,
  generationQuota: is.described(quota, 'Their default, which holds while `quota` is null'),
  generated: is.described(is.integer, 'How much of the quota they have used'),
});

const change = is.object(
  { membershipId: is.uuid },
  {
    assigned: is.described(is.boolean, 'If unset, only someone on the event is changed'),
    ...place,
  },
);

async function readTeam(query, eventId) {
  const event = await findManagedEvent(query, eventId);
  const { rows } = await query(
    `select m.id, m.display_name as "displayName", m.email, m.photo_path as "photoPath",
       m.created_at as "joinedAt", m.role,
       a.event_id is not null as assigned, a.quota, a.guest_quota as "guestQuota",
       coalesce(a.door, false) as door, m.generation_quota as "generationQuota",
       coalesce((select generated from app.tallies where event_id = $1 and audience = m.id), 0)
         as generated
     from app.members m left join lateral (
       select * from app.event_assignments where event_id = $1 and membership_id = m.id offset 0
     ) a on true
     where m.organization_id = $2 and m.active and m.role <> 'organizer'
     order by m.role desc, app.plain_name(m.display_name), m.id`,
    [event.id, event.organizationId],
  );
  return { ...event, ...wholeList(rows) };
}

// Members are taken in order, so that two managers' changes cannot deadlock.
async function changeTeam(query, eventId, changes) {
  const { id } = await findManagedEvent(query, eventId);
  await query(
    `select case when assigned is false then app.unassign_member(member, $1)
       else app.assign_member(member, $1, change) end
     from (
       select change, (change ->> 'membershipId')::uuid as member,
         (change ->> 'assigned')::boolean as assigned
       from jsonb_array_elements($2) change order by 2 offset 0
     ) changes
     where assigned is not null
       or (select true from app.event_assignments where event_id = $1 and membership_id = member)`,
    [id, JSON.stringify(changes)],
  );
}

export default async function eventTeamRoutes(app) {
  app.get('/events/:id/team', {
    schema: {
      summary: "The organization's active sellers and promoters, and their place in this event",
      params: is.idParams,
      response: { 200: is.object({ ...eventFields, ...is.page(teammate).properties }) },
    },
    handler: (request) =>
      request.asMember(({ query }) => readTeam(query, request.params.id), { snapshot: true }),
  });

  app.patch('/events/:id/team', {
    schema: {
      summary: 'Put people on an event, take them off or set their quotas: all of it or nothing',
      params: is.idParams,
      body: is.object({ changes: is.listOf(change, { maxItems: 1000 }) }),
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      const { params, body } = request;
      await request.asMember(({ query }) => changeTeam(query, params.id, body.changes));
      return reply.code(204).send();
    },
  });
}
