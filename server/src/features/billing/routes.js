import { described, idParams, listOf, object, page, string, uuid } from '../../http/schemas.js';
import { asRole } from '../organizations/index.js';
import { listStatements, readStatement } from './queries.js';
import { amounts, statement, statementFields } from './statements.js';

export default async function billingRoutes(app) {
  app.get(
    '/organizations/:id/statements',
    {
      schema: {
        summary: 'Monthly statements, newest first, for organizers',
        params: idParams,
        response: { 200: page(statement) },
      },
    },
    (request) =>
      asRole(request, 'organizer', ({ query }) => listStatements(query, request.params.id)),
  );

  const events = listOf(object({ id: uuid, name: string, ...amounts }));
  const carried = described(
    listOf(object({ month: string, ...amounts })),
    'The part that is dated in earlier months, which were invoiced already',
  );
  app.get(
    '/statements/:id',
    {
      schema: {
        summary: 'One statement, by event',
        params: idParams,
        response: { 200: object({ ...statementFields, events, carried }) },
      },
    },
    readStatement,
  );
}
