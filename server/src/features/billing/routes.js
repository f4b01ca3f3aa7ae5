import { oneRow } from '../../http/errors.js';
import { wholeList } from '../../http/paging.js';
import { described, idParams, listOf, object, page, string, uuid } from '../../http/schemas.js';
import { asRole } from '../organizations/queries.js';
import { STATEMENT_COLUMNS, amounts, statement, statementFields } from './statements.js';

const LEDGER_SUMS = `
  sum(shop_gross_cents) as "grossCents", sum(fee_cents) as "feeCents",
  sum(refund_cents) as "refundCents", sum(team_cents) as "teamCents",
  sum(shop_gross_cents - fee_cents - refund_cents) as "netCents"`;

const holdsMoney = (row) => Object.keys(amounts).some((amount) => row[amount] !== 0);

async function listStatements(query, organizationId) {
  const { rows } = await query(
    `select ${STATEMENT_COLUMNS} from app.described_statements s
     where organization_id = $1 order by s.month desc`,
    [organizationId],
  );
  return wholeList(rows);
}

async function readStatement(query, id) {
  const found = oneRow(
    await query(`select ${STATEMENT_COLUMNS} from app.described_statements where id = $1`, [id]),
    'Statement',
  );
  const ofMonth = [found.organizationId, `${found.month}-01`];
  const { rows: events } = await query(
    `select e.id, e.name, ${LEDGER_SUMS}
     from app.ledger l join app.events e on e.id = l.event_id
     where l.organization_id = $1 and l.month = $2
     group by e.id order by "grossCents" desc, e.name, e.id`,
    ofMonth,
  );
  const { rows: carried } = await query(
    `select to_char(dated_month, 'YYYY-MM') as month, ${LEDGER_SUMS} from app.ledger l
     where organization_id = $1 and l.month = $2 and dated_month <> $2
     group by dated_month order by dated_month`,
    ofMonth,
  );
  return { ...found, events, carried: carried.filter(holdsMoney) };
}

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
    (request) =>
      request.asMember(({ query }) => readStatement(query, request.params.id), { snapshot: true }),
  );
}
