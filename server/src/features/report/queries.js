export const REPORT_FIGURES = [
  'sold',
  'grossCents',
  'feeCents',
  'refundCents',
  'invitations',
  'netCents',
];

export async function readReport(query, scope) {
  // Row security hides the ledger from everyone else, who would otherwise get a report of zeros.
  await query('select app.require_whole_books($1, $2)', [scope.organizationId, scope.id]);

  const { rows } = await query(
    `select t.id as "ticketTypeId", t.name as "ticketTypeName", seats.*, money.*,
       "grossCents" - "feeCents" - "refundCents" as "netCents"
     from app.ticket_types t, lateral (
       select coalesce(sum(sold), 0) as sold,
         coalesce(sum(sold) filter (where channel = 'guest'), 0) as invitations
       from app.sales_totals where event_id = $1 and audience = $2 and ticket_type_id = t.id
     ) seats, lateral (
       select coalesce(sum(shop_gross_cents + team_cents), 0) as "grossCents",
         coalesce(sum(fee_cents), 0) as "feeCents", coalesce(sum(refund_cents), 0) as "refundCents"
       from app.ledger where event_id = $1 and ticket_type_id = t.id
     ) money
     where t.event_id = $1 order by t.sort, t.id`,
    [scope.id, scope.audience],
  );
  const memo = await query(
    `select coalesce(sum(commission_cents), 0) as "commissionCents" from app.balances where event_id = $1`,
    [scope.id],
  );
  const totalOf = (figure) => [figure, rows.reduce((total, row) => total + row[figure], 0)];
  return {
    ...scope,
    ...memo.rows[0],
    rows,
    total: Object.fromEntries(REPORT_FIGURES.map(totalOf)),
  };
}
