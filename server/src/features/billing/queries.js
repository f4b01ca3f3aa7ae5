import { oneRow } from '../../http/errors.js';
import { wholeList } from '../../http/paging.js';
import { STATEMENT_COLUMNS, amounts } from './statements.js';

const LEDGER_SUMS = `
  sum(shop_gross_cents) as "grossCents", sum(fee_cents) as "feeCents",
  sum(refund_cents) as "refundCents", sum(team_cents) as "teamCents",
  sum(shop_gross_cents - fee_cents - refund_cents) as "netCents"`;

const holdsMoney = (row) => Object.keys(amounts).some((amount) => row[amount] !== 0);

const requireWholeBooks = (query, organizationId) =>
  query('select app.require_whole_books($1, null)', [organizationId]);

export async function listStatements(query, organizationId) {
  await requireWholeBooks(query, organizationId);
  const { rows } = await query(
    `select ${STATEMENT_COLUMNS} from app.described_statements s
     where organization_id = $1 order by s.month desc`,
    [organizationId],
  );
  return wholeList(rows);
}

async function statementWithParts(query, id) {
  const found = oneRow(
    await query(
      `select ${STATEMENT_COLUMNS}, (select timezone from app.organizations where id = organization_id)
       from app.described_statements where id = $1`,
      [id],
    ),
    'Statement',
  );
  await requireWholeBooks(query, found.organizationId);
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

export const readStatement = (request) =>
  request.asMember(({ query }) => statementWithParts(query, request.params.id), { snapshot: true });
