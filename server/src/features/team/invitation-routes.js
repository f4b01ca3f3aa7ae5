import fastq from 'fastq';
import { wholeList } from '../../http/paging.js';
import { costly } from '../../http/rate-limit.js';
import * as is from '../../http/schemas.js';
import { deliverInvitation, newLink } from '../auth/index.js';
import { asRole } from '../organizations/index.js';
import { listInvitations, readOutcomes, storeInvitation } from './invitation-queries.js';
import * as schemas from './invitation-schemas.js';
import { pageQuery } from './schemas.js';

// Mail servers allow a client only a few connections.
const MAILS_AT_ONCE = 3;

const eachOnce = (people) => [...new Map(people.map((one) => [one.email, one])).values()];
const outcomesFor = (query, { params, body }) =>
  readOutcomes(query, params.id, { ...body, people: eachOnce(body.people ?? [body]) });

export default async function invitationRoutes(app) {
  /** Invites each of the request's people whose outcome `isWanted`, and says what happened. */
  async function invite(request, isWanted) {
    const { role, assignments } = request.body;
    const people = await request.asMember(async ({ query }) => {
      const outcomes = await outcomesFor(query, request);
      for (const person of outcomes.filter(isWanted)) {
        const invitation = { ...person, role, assignments };
        const offer = newLink(app, 'invitation');
        Object.assign(person, await storeInvitation(query, request.params.id, invitation, offer));
      }
      return outcomes;
    });
    const { push: inTurn } = fastq.promise((send) => send(), MAILS_AT_ONCE);
    const deliver = async (person) => ({
      ...person,
      ...(person.id && (await deliverInvitation(request, person, inTurn))),
    });
    return Promise.all(people.map(deliver));
  }

  app.post('/organizations/:id/invitations', {
    config: costly,
    schema: {
      summary: 'Invite someone. The invitation works once, for 7 days',
      description: 'A repeat of an unused invitation gives another link to that same one.',
      params: is.idParams,
      body: schemas.oneInvitation,
      response: is.createdOrRepeated(schemas.invited),
    },
    async handler(request, reply) {
      const [invitation] = await invite(request, () => true);
      return reply.code(invitation.repeated ? 200 : 201).send(invitation);
    },
  });

  app.post('/organizations/:id/invitations/batch', {
    config: costly,
    schema: {
      summary: 'Invite several people, leaving out those to whom the offer cannot apply',
      params: is.idParams,
      body: schemas.manyInvitations,
      response: { 200: is.page(schemas.invitedIfNeeded) },
    },
    handler: async (request) =>
      wholeList(await invite(request, ({ outcome }) => schemas.NEEDS_INVITING.includes(outcome))),
  });

  app.post('/organizations/:id/invitations/preview', {
    schema: {
      summary: 'What inviting these people would do. Nothing is stored or sent',
      params: is.idParams,
      body: schemas.manyInvitations,
      response: { 200: is.page(schemas.foreseen) },
    },
    handler: async (request) =>
      wholeList(await request.asMember(({ query }) => outcomesFor(query, request))),
  });

  app.get('/organizations/:id/invitations', {
    schema: {
      summary: 'Invitations that can still be accepted. A promoter sees those that they sent',
      params: is.idParams,
      querystring: pageQuery,
      response: { 200: is.page(schemas.pendingInvitation) },
    },
    handler: (request) =>
      asRole(request, 'promoter', (db) => listInvitations(db, request.params.id, request.query)),
  });

  app.post('/invitations/:id/links', {
    config: costly,
    schema: {
      summary: 'Another link to an invitation that you sent. Using any of its links ends them all',
      params: is.idParams,
      response: { 201: is.object({ invitationToken: is.string, invitationLink: is.string }) },
    },
    async handler(request, reply) {
      const { token, tokenHash, link } = newLink(app, 'invitation');
      await request.sql('select app.add_invitation_link($1, $2)', [request.params.id, tokenHash]);
      return reply.code(201).send({ invitationToken: token, invitationLink: link });
    },
  });

  app.delete('/invitations/:id', {
    schema: {
      summary: 'Revoke an invitation',
      params: is.idParams,
      response: { 204: is.noContent },
    },
    async handler(request, reply) {
      await request.sql('select app.revoke_invitation($1)', [request.params.id]);
      return reply.code(204).send();
    },
  });
}
