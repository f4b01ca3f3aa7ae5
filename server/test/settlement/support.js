import { sellLedger } from '../support/ledger.js';

export const settlementOf = (reader, event) => reader.ok.get(`/events/${event.id}/settlement`);

export const historyOf = (reader, event, { membershipId }) =>
  reader.ok.get(`/events/${event.id}/settlement/${membershipId}`);

export const rowOf = async (reader, event, person) =>
  (await settlementOf(reader, event)).items.find((row) => row.membershipId === person.membershipId);

/** A person's cash, commission, payments and balance. */
export async function figuresOf(...question) {
  const { cashCents, commissionCents, paidCents, balanceCents } = await rowOf(...question);
  return [cashCents, commissionCents, paidCents, balanceCents];
}

export const trySetTerms = (manager, event, percent, perTicketCents = 0, person = undefined) =>
  manager.put(`/events/${event.id}/commission`, {
    membershipId: person?.membershipId,
    percent,
    perTicketCents,
  });
export const setTerms = (manager, ...rest) => trySetTerms(manager.ok, ...rest);

export const tryPay = (manager, event, { membershipId }, amountCents, fields, headers) =>
  manager.post(`/events/${event.id}/payments`, { membershipId, amountCents, ...fields }, headers);
export const pay = (manager, ...rest) => tryPay(manager.ok, ...rest);

/** The ledger at 10%, Ben at 20% plus €1.50 a ticket, and €20 handed in by Ana. */
export async function settleLedger(organization) {
  const { organizer } = organization;
  const ledger = await sellLedger(organization);
  await setTerms(organizer, ledger.event, 10);
  await setTerms(organizer, ledger.event, 20, 150, ledger.ben);
  await pay(organizer, ledger.event, ledger.ana, 2000);
  return ledger;
}

/** Refunds the only Link sale of a person. */
export async function refundLinkSale(server, organization, { membershipId }) {
  const [sale] = await server.sql(
    `select reference from app.sales where seller_membership_id = $1 and channel = 'link'`,
    [membershipId],
  );
  return organization.refund(sale);
}
