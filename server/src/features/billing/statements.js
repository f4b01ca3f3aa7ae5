import { described, integer, object, oneOf, string, uuid } from '../../http/schemas.js';

export const status = oneOf(['open', 'invoiced', 'paid']);

export const amounts = {
  grossCents: described(integer, 'What the shop collected: Online and Link'),
  feeCents: integer,
  refundCents: integer,
  netCents: described(integer, 'The payout: gross less fees and refunds'),
  teamCents: described(integer, 'A memo, outside the payout: collected for generated tickets'),
};

export const statementFields = {
  id: uuid,
  organizationId: uuid,
  organizationName: string,
  currency: string,
  currencyDigits: integer,
  month: described(string, "In the organization's time zone: 2026-09"),
  status,
  ...amounts,
};

export const statement = object(statementFields);

/** Those fields, from `app.described_statements`. */
export const STATEMENT_COLUMNS = `
  id, organization_id as "organizationId", organization_name as "organizationName", currency,
  currency_digits as "currencyDigits", to_char(month, 'YYYY-MM') as month, status,
  gross_cents as "grossCents", fee_cents as "feeCents", refund_cents as "refundCents",
  net_cents as "netCents", team_cents as "teamCents"`;
