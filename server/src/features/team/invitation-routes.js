import { costly } from '../../http/rate-limit.js';
import {
  email,
  idParams,
  instant,
  listOf,
  noContent,
  object,
  page,
  string,
  uuid,
} from '../../http/schemas.js';
import { newLink } from '../auth/links.js';
import { role } from '../auth/schemas.js';
import { asRole } from '../organizations/queries.js';
import { deliverInvitation, sentInvitation } from './invitations.js';
import { listInvitations } from './queries.js';
import { pageQuery, quota } from './schemas.js';

const assignments = listOf(object({ eventId: uuid }, { quota }), { maxItems: 1000, default: [] });

const pendingInvitation = object({
  id: uuid,
  email,
  role,
  assignments: listOf(object({ eventId: uuid, eventName: string, quota })),
  createdAt: instant,
  expiresAt: instant,
});

export default async function invitationRoutes(app) {
  app.post(
    '/organizations/:id/invitations',
    {
      config: costly,
      schema: {
        summary: 'Invite someone. The invitation works once, for 7 days',
        params: idParams,
        body: object({ email, role }, { assignments }),
        response: { 201: sentInvitation },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const offer = newLink(app, 'invitation');
      const { rows } = await request.sql(
        `select app.invite($1, $2, $3, $4, $5) as id,
           (select name from app.organizations where id = $1) as "organizationName"`,
        [params.id, body.email, body.role, JSON.stringify(body.assignments), offer.tokenHash],
      );
      return reply.code(201).send(await deliverInvitation(app, { ...rows[0], ...body, ...offer }));
    },
  );

  app.get(
    '/organizations/:id/invitations',
    {
      schema: {
        summary: 'Invitations that can still be accepted. A promoter sees those that they sent',
        params: idParams,
        querystring: pageQuery,
        response: { 200: page(pendingInvitation) },
      },
    },
    (request) =>
      asRole(request, 'promoter', (db) => listInvitations(db, request.params.id, request.query)),
  );

  app.delete(
    '/invitations/:id',
    { schema: { summary: 'Revoke an invitation', params: idParams, response: { 204: noContent } } },
    async (request, reply) => {
      await request.sql('select app.revoke_invitation($1)', [request.params.id]);
      return reply.code(204).send();
    },
  );
}
