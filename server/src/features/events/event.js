import { oneRow, forbidden } from '../../http/errors.js';
import { boolean, instant, integer, listOf, nullable, string, uuid } from '../../http/schemas.js';

/** An event as its reader may see it: a seller's figures are their own sales. */
export const eventFields = {
  id: uuid,
  organizationId: uuid,
  organizationName: string,
  name: string,
  venue: string,
  status: string,
  startsAt: instant,
  endsAt: instant,
  timezone: string,
  capacity: integer,
  sold: integer,
  revenueCents: integer,
  seq: integer,
  currency: string,
  currencyDigits: integer,
  role: string,
  ownSales: boolean,
  soldOut: boolean,
  quota: nullable(integer),
  quotaUsed: nullable(integer),
  sellerCode: nullable(string),
  shopUrl: nullable(string),
  imagePaths: listOf(string),
};

const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export const eventColumns = Object.keys(eventFields)
  .map((field) => `${columnOf(field)} as "${field}"`)
  .join(', ');

/**
 * The event as this person sees it, with the `audience` whose rollups are theirs. The rest of the
 * transaction must be about this event alone: row security may hide the others from it.
 */
export async function findEvent(query, id) {
  const text = `select ${eventColumns}, description, audience, now() as "updatedAt"
    from app.open_event($1)`;
  return oneRow(await query({ name: 'find-event', text, values: [id] }), 'Event');
}

/** Row security would ignore a seller's change in silence; this tells them why. */
export async function findManagedEvent(query, id) {
  const event = await findEvent(query, id);
  if (event.role === 'seller') throw forbidden();
  return event;
}

/** The same, held until the transaction ends: no sale or other edit comes in between. */
export async function lockManagedEvent(query, id) {
  await query('select from app.events where id = $1 for no key update', [id]);
  return findManagedEvent(query, id);
}

/** Sets the given fields of one row. Their names have passed the route's schema. */
export async function updateRow(query, table, id, changes) {
  const settings = Object.keys(changes).map((field, index) => `${columnOf(field)} = $${index + 2}`);
  if (!settings.length) return;
  await query(`update ${table} set ${settings} where id = $1`, [id, ...Object.values(changes)]);
}
