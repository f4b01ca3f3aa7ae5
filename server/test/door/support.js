import { createOrganization } from '../support/world.js';

/** An event with the sellers Ana and, on door duty, Dani. */
export async function createNight(server, details) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent({
    ticketTypes: [
      { name: 'General', priceCents: 1500 },
      { name: 'VIP', priceCents: 4000 },
    ],
    ...details,
  });
  const path = `/events/${event.id}`;
  const join = (displayName) => organization.invite('seller', { events: [event], displayName });
  const [ana, dani] = [await join('Ana'), await join('Dani')];
  const place = (person, settings) =>
    organization.organizer.ok.put(
      `/memberships/${person.membershipId}/assignments/${event.id}`,
      settings,
    );
  await place(dani, { door: true });
  return {
    ...organization,
    event,
    path,
    ana,
    dani,
    place,
    admit: (person, body, key) =>
      person.post(`${path}/check-ins`, body, key && { 'idempotency-key': key }),
    find: async (person, search) =>
      (await person.ok.get(`${path}/orders?${new URLSearchParams({ search })}`)).items,
    addGuests: (person, guests, key) =>
      person.post(
        `${path}/guests`,
        { ticketTypeId: event.types.General.id, guests },
        key && { 'idempotency-key': key },
      ),
  };
}

export const verdictOf = ({ status, body }) => (status < 300 ? status : body.code);
