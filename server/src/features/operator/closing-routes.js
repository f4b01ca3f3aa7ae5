import { retryRaces } from '../../database/retry.js';
import { wholeList } from '../../http/paging.js';
import {
  idParams,
  instant,
  integer,
  listOf,
  noContent,
  nullable,
  object,
  page,
  string,
  uuid,
} from '../../http/schemas.js';

const config = { access: 'operator' };

const organization = object({
  id: uuid,
  name: string,
  closedAt: nullable(instant),
  organizerEmails: listOf(string),
  members: integer,
  eventsOnSale: integer,
});

export default async function closingRoutes(app) {
  app.get(
    '/operator/organizations',
    {
      config,
      schema: { summary: 'Every organization, by name', response: { 200: page(organization) } },
    },
    async () => {
      const { rows } = await app.database.query(
        `select id, name, closed_at as "closedAt", organizer_emails as "organizerEmails", members,
           events_on_sale as "eventsOnSale"
         from private.all_organizations() order by lower(name), id`,
      );
      return wholeList(rows);
    },
  );

  app.post(
    '/operator/organizations/:id/close',
    {
      config,
      schema: {
        summary: 'Close an organization for good: sales end and everyone leaves. Its books stay',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ params }, reply) => {
      await retryRaces(() =>
        app.database.query('select private.close_organization($1)', [params.id]),
      );
      return reply.code(204).send();
    },
  );
}
