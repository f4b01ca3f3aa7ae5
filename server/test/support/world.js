import { randomUUID } from 'node:crypto';
import { DAY } from '#core/time';

export const PASSWORD = 'correct horse battery';
export const uniqueEmail = () => `${randomUUID()}@example.com`;
export const fromNow = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();

/** A signed-in person: a client, plus `email, refreshToken, membershipId, sellerCode, userId`. */
async function accept(server, organizationId, { token, email, displayName }) {
  const { accessToken, refreshToken } = await server.anonymous.ok.post('/auth/accept-invitation', {
    token,
    password: PASSWORD,
    displayName,
  });
  const client = server.client(accessToken);
  const profile = await client.ok.get('/profile');
  const { id, sellerCode } = profile.memberships.find((m) => m.organizationId === organizationId);
  return { ...client, email, refreshToken, membershipId: id, sellerCode, userId: profile.id };
}

/**
 * An event, on sale unless `status` says otherwise, with `types` keyed by name. `sale(fields)` is a
 * shop's body for it; `sell` and `generate` succeed or throw, `trySell` and `tryGenerate` reply.
 */
async function createEvent({ id: organizationId, organizer, shop }, options = {}) {
  const {
    ticketTypes = [{ name: 'General', priceCents: 1500 }],
    status = 'on_sale',
    ...fields
  } = options;
  const { id } = await organizer.ok.post('/events', {
    organizationId,
    name: 'Noche Eléctrica',
    startsAt: fromNow(10 * DAY),
    endsAt: fromNow(11 * DAY),
    capacity: 100,
    ...fields,
  });
  const types = {};
  for (const type of ticketTypes) {
    types[type.name] = {
      ...type,
      ...(await organizer.ok.post(`/events/${id}/ticket-types`, type)),
    };
  }
  if (status !== 'draft') await organizer.ok.patch(`/events/${id}`, { status });

  const firstType = ticketTypes[0]?.name;
  const sale = ({ type = firstType, quantity = 1, ...rest } = {}) => ({
    reference: randomUUID(),
    eventId: id,
    ticketTypeId: types[type].id,
    quantity,
    amountCents: quantity * types[type].priceCents,
    ...rest,
  });
  const order = ({ type = firstType, ...rest } = {}) => ({
    kind: 'ticket',
    ticketTypeId: types[type].id,
    quantity: 1,
    holderName: 'Lucía Vega',
    holderEmail: 'lucia@example.com',
    ...rest,
  });
  return {
    id,
    types,
    sale,
    order,
    async sell(details) {
      const body = sale(details);
      return { reference: body.reference, ...(await shop.ok.post('/shop/sales', body)) };
    },
    trySell: (details) => shop.post('/shop/sales', sale(details)),
    generate: (person, details) => person.ok.post(`/events/${id}/tickets`, order(details)),
    tryGenerate: (person, details, headers) =>
      person.post(`/events/${id}/tickets`, order(details), headers),
  };
}

/** An organization made through the API: `{id, organizer, shop, createEvent, invite, refund}`. */
export async function createOrganization(server, options = {}) {
  const { email = uniqueEmail(), displayName = 'Marta Ruiz', ...fields } = options;
  const { id, invitationToken: token } = await server.operator.ok.post('/operator/organizations', {
    name: 'Norte Live',
    timezone: 'Europe/Madrid',
    organizerEmail: email,
    ...fields,
  });
  const organizer = await accept(server, id, { token, email, displayName });
  const key = await organizer.ok.post(`/organizations/${id}/shop-keys`, { name: 'Web shop' });
  const organization = { id, organizer, shop: { ...server.client(key.key), keyId: key.id } };

  return {
    ...organization,
    createEvent: (details) => createEvent(organization, details),

    /** `invite('seller', {events: [event], quota: 3, displayName: 'Ana'})` → the signed-in person. */
    async invite(role, { events = [], quota, ...person } = {}) {
      const invited = { email: uniqueEmail(), displayName: `A ${role}`, ...person };
      const { invitationToken } = await organizer.ok.post(`/organizations/${id}/invitations`, {
        email: invited.email,
        role,
        assignments: events.map((event) => ({ eventId: event.id, quota })),
      });
      return accept(server, id, { token: invitationToken, ...invited });
    },

    /** Refunds what `sell` gave, whole unless `details` say otherwise. Resolves to the reply. */
    refund: (sale, details) =>
      organization.shop.post('/shop/refunds', {
        reference: randomUUID(),
        saleReference: sale.reference,
        ...details,
      }),
  };
}
