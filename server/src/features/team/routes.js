import { limits } from '#core/limits';
import { changesTo, editOf } from '../../http/edits.js';
import { ApiError } from '../../http/errors.js';
import {
  boolean,
  cursor,
  described,
  idParams,
  noContent,
  object,
  oneOf,
  page,
  text,
  uuid,
} from '../../http/schemas.js';
import { role } from '../auth/index.js';
import { asRole } from '../organizations/index.js';
import { listMembers, RANKS, readMember } from './members.js';
import { listAssignableEvents, listMemberEvents } from './queries.js';
import { assignableEvent, member, memberEvent, pageQuery, place, quota } from './schemas.js';

const date = { type: 'string', format: 'date' };
const memberFilters = {
  search: described(text(limits.emailLength, 0), 'Part of a name or an email'),
  sort: described(oneOf(Object.keys(RANKS)), 'By name if unset. Figures sort from the largest'),
  eventId: described(uuid, "Only this event's people and figures"),
  from: described(date, "The first day to count, in each event's own time zone"),
  to: described(date, 'The last day to count'),
};
const assignmentParams = object({ id: uuid, eventId: uuid });

const MEMBER = {
  read: 'select active, role, generation_quota as "generationQuota" from app.members where id = $1',
  write: 'select app.change_member($1, $2)',
  missing: 'Team member not found',
};
const PLACE = {
  read: `select quota, guest_quota as "guestQuota", door from app.event_assignments
    where membership_id = $1 and event_id = $2`,
  write: 'select app.assign_member($1, $2, $3)',
  missing: 'This person is no longer on the event',
};

const edit = (request, { read, write, missing }, ids) =>
  request.asMember(async ({ query }) => {
    let changes = request.body;
    if (changes.expected) {
      // The request's role cannot lock these rows, so edits of one member take turns here.
      await query('select pg_advisory_xact_lock(uuid_hash_extended($1, 1))', [request.params.id]);
      const [stored] = (await query(read, ids)).rows;
      if (!stored) throw new ApiError(404, 'not_found', missing);
      changes = changesTo(stored, changes);
    }
    await query(write, [...ids, changes]);
  });

export default async function teamRoutes(app) {
  app.get(
    '/organizations/:id/members',
    {
      schema: {
        summary: "The rest of the team, with each member's figures over the events that you manage",
        params: idParams,
        querystring: object({}, { cursor, ...memberFilters }),
        response: { 200: page(member) },
      },
    },
    (request) =>
      asRole(request, 'promoter', (db) => listMembers(db, request.params.id, request.query)),
  );

  app.get(
    '/organizations/:id/assignable-events',
    {
      schema: {
        summary: 'The upcoming events that you can put someone on',
        params: idParams,
        response: { 200: page(assignableEvent) },
      },
    },
    (request) => asRole(request, 'promoter', (db) => listAssignableEvents(db, request.params.id)),
  );

  app.get(
    '/memberships/:id',
    {
      schema: {
        summary: 'One member of a team that you manage, or yourself',
        params: idParams,
        response: { 200: member },
      },
    },
    (request) => request.asMember((db) => readMember(db, request.params.id)),
  );

  app.get(
    '/memberships/:id/events',
    {
      schema: {
        summary: "A member's quota and figures for each event",
        params: idParams,
        querystring: pageQuery,
        response: { 200: page(memberEvent) },
      },
    },
    (request) => request.asMember((db) => listMemberEvents(db, request.params.id, request.query)),
  );

  app.patch(
    '/memberships/:id',
    {
      schema: {
        summary: 'Deactivate or reactivate a member, or change their role or default quota',
        params: idParams,
        body: editOf({ active: boolean, role, generationQuota: quota }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await edit(request, MEMBER, [request.params.id]);
      return reply.code(204).send();
    },
  );

  app.put(
    '/memberships/:id/assignments/:eventId',
    {
      schema: {
        summary:
          'Assign a member to an event, or set their quota there. With null, their default holds',
        params: assignmentParams,
        body: editOf(place),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { id, eventId } = request.params;
      await edit(request, PLACE, [id, eventId]);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/memberships/:id/assignments/:eventId',
    {
      schema: {
        summary: 'Take a member off an event. Their sales and tickets remain',
        params: assignmentParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { id, eventId } = request.params;
      await request.sql('select app.unassign_member($1, $2)', [id, eventId]);
      return reply.code(204).send();
    },
  );
}
