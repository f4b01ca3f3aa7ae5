import { changesTo, editOf } from '../../http/edits.js';
import {
  email,
  idParams,
  integer,
  name,
  noContent,
  object,
  string,
  timezone,
  uuid,
} from '../../http/schemas.js';
import { deliverInvitation, newLink, sentInvitation } from '../auth/index.js';
import { currency, organizationDetails } from './details.js';
import { asRole } from './queries.js';

export default async function organizationRoutes(app) {
  app.post(
    '/operator/organizations',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Create an organization and invite its organizer',
        body: object({ name, timezone, organizerEmail: email }, { currency }),
        response: { 201: sentInvitation },
      },
    },
    async ({ body }, reply) => {
      const offer = newLink(app, 'invitation');
      const { rows } = await app.database.query(
        'select private.create_organization($1, $2, $3) as id',
        [organizationDetails(body), body.organizerEmail, offer.tokenHash],
      );
      const invited = {
        email: body.organizerEmail,
        role: 'organizer',
        organizationName: body.name,
      };
      return reply
        .code(201)
        .send(await deliverInvitation(reply.request, { ...rows[0], ...invited, ...offer }));
    },
  );

  app.patch(
    '/organizations/:id',
    {
      schema: {
        summary: "Change an organization's name or zone. Existing events keep their own zones",
        params: idParams,
        body: editOf({ name, timezone }),
        response: {
          200: object({ id: uuid, name, timezone, currency: string, currencyDigits: integer }),
        },
      },
    },
    async (request) => {
      const { params, body } = request;
      const { rows } = await asRole(request, 'organizer', async ({ query }) => {
        const lock = 'select name, timezone from app.organizations where id = $1 for no key update';
        const changes = changesTo((await query(lock, [params.id])).rows[0], body);
        return query(
          `update app.organizations set name = coalesce($2, name), timezone = coalesce($3, timezone)
           where id = $1 returning id, name, timezone, currency, currency_digits as "currencyDigits"`,
          [params.id, changes.name, changes.timezone],
        );
      });
      return rows[0];
    },
  );

  app.post(
    '/organizations/:id/leave',
    {
      schema: {
        summary: 'Leave an organization. Your sales stay in its books',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await request.sql('select app.leave_organization($1)', [request.params.id]);
      return reply.code(204).send();
    },
  );
}
