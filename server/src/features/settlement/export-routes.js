import { addExport, column, eventInFileName } from '../../spreadsheets/index.js';
import { findManagedEvent } from '../events/index.js';
import { readSettlement } from './queries.js';

const PAYMENTS = `
  select membership_id as "membershipId", amount_cents as "amountCents", note,
    recorded_at as "recordedAt", app.recorder_name(recorded_by_membership_id) as "recordedBy"
  from app.payments where event_id = $1 order by recorded_at, position`;

const nameOr = (name) => name ?? 'Former member';

async function readBook(query, eventId) {
  const event = await findManagedEvent(query, eventId);
  await query('select app.require_whole_event($1)', [event.id]);
  const { items } = await readSettlement(query, event);
  const balances = items.map((balance) => ({ ...balance, name: nameOr(balance.displayName) }));
  const people = new Map(balances.map((balance) => [balance.membershipId, balance]));
  const payments = (await query(PAYMENTS, [event.id])).rows.map((payment) => ({
    ...people.get(payment.membershipId),
    ...payment,
    recordedBy: nameOr(payment.recordedBy),
  }));

  const { currency } = event;
  const who = [column.text('name', 'Name'), column.text('email', 'Email')];
  const balanceColumns = [
    ...who,
    column.count('sold', 'Link and Generated tickets'),
    column.money('revenueCents', `Revenue (${currency})`),
    column.money('cashCents', `Cash (${currency})`),
    column.money('commissionCents', `Commission (${currency})`),
    column.money('paidCents', `Payments (${currency})`),
    column.money('balanceCents', `Balance (${currency})`),
  ];
  const paymentColumns = [
    column.time('recordedAt', `Time (${event.timezone})`),
    ...who,
    column.money('amountCents', `Amount (${currency})`),
    column.text('recordedBy', 'Recorded by'),
    column.text('note', 'Note'),
  ];
  return {
    ...event,
    fileName: `${eventInFileName(event)} settlement`,
    sheets: [
      { name: 'Settlement', columns: balanceColumns, rows: balances },
      { name: 'Payments', columns: paymentColumns, rows: payments },
    ],
  };
}

export default async function settlementExportRoutes(app) {
  addExport(app, {
    url: '/events/:id/settlement',
    summary: "Each person's balance as a spreadsheet. A workbook also lists the payments",
    read: (request) =>
      request.asMember(({ query }) => readBook(query, request.params.id), { snapshot: true }),
  });
}
