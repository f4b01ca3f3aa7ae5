import { limits } from '#core/limits';
import { oneRow } from '../../http/errors.js';
import { between } from '../../http/schemas.js';
import { findManagedEvent, lockManagedEvent } from '../events/index.js';

export const price = between(0, limits.priceCents);

export const SELECT_TICKET_TYPES = `
  select id, organization_id as "organizationId", event_id as "eventId", name,
    price_cents as "priceCents", capacity, active, for_sellers as "forSellers"
  from app.priced_ticket_types`;

const findType = async (query, id) =>
  oneRow(await query(`${SELECT_TICKET_TYPES} where id = $1`, [id]), 'Ticket type');

export async function findManagedType(query, id) {
  const type = await findType(query, id);
  await findManagedEvent(query, type.eventId);
  return type;
}

/** The same, read under its event's lock. */
export async function lockManagedType(query, id) {
  await lockManagedEvent(query, (await findType(query, id)).eventId);
  return findType(query, id);
}
