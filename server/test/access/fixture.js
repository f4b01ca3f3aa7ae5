import sharp from 'sharp';
import { DAY } from '#core/time';
import { createOrganization, fromNow, uniqueEmail } from '../support/world.js';

/** Every caller but a stranger, and for each kind of path the id of a thing in the organization. */
export async function fixtureOf(server, { id, organizer, shop, event, promoter, seller }) {
  await organizer.ok.put('/profile', { followedEventId: event.id });
  const widget = server.client((await organizer.ok.post('/profile/widget-token')).token);
  const sale = await event.sell();
  const typeId = event.types.General.id;
  const change = { newPriceCents: 1, effectiveAt: fromNow(2 * DAY) };
  await promoter.ok.post(`/organizations/${id}/invitations`, {
    email: uniqueEmail(),
    role: 'seller',
    assignments: [{ eventId: event.id }],
  });
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
  const images = [{ data: (await pixel.png().toBuffer()).toString('base64') }];
  const { imagePaths } = await organizer.ok.put(`/events/${event.id}/images`, { images });
  const salesFile = Buffer.from('Date,Ticket,Total\n2026-03-13 21:05,General,15');
  const firstOf = async (person, path) => (await person.ok.get(path)).items[0].id;
  const order = await event.generate(seller, { quantity: 2 });
  const checkIn = await organizer.ok.post(`/events/${event.id}/check-ins`, {
    code: order.tickets[1].code,
  });
  const { operator, anonymous: nobody } = server;
  return {
    organizationId: id,
    event,
    sale,
    images,
    salesFile,
    callers: { nobody, widget, shop, operator, seller, promoter, organizer },
    ids: {
      organizations: id,
      events: event.id,
      assignments: event.id,
      images: imagePaths[0].split('/').pop(),
      photos: (await seller.ok.put('/profile/photo', images[0])).photoPath.split('/').pop(),
      channels: 'link',
      memberships: seller.membershipId,
      membershipId: seller.membershipId,
      'shop-keys': shop.keyId,
      'ticket-types': typeId,
      'price-changes': (await organizer.ok.post(`/ticket-types/${typeId}/price-changes`, change))
        .id,
      tickets: order.tickets[0].id,
      orderId: order.orderId,
      'check-ins': checkIn.id,
      saleId: await firstOf(seller, `/events/${event.id}/sales`),
      code: sale.tickets[0].code,
      statements: await firstOf(organizer, `/organizations/${id}/statements`),
      invitations: await firstOf(organizer, `/organizations/${id}/invitations`),
      imports: (await organizer.ok.post(`/events/${event.id}/imports`, salesFile)).id,
      devices: await firstOf(seller, '/profile/devices'),
    },
  };
}

/** The same for a new organization, with a stranger who organizes another. */
export async function createFixture(server) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  const promoter = await organization.invite('promoter', { events: [event] });
  const seller = await organization.invite('seller', { events: [event] });
  const stranger = (await createOrganization(server)).organizer;
  const fixture = await fixtureOf(server, { ...organization, event, promoter, seller });
  return { ...fixture, callers: { stranger, ...fixture.callers } };
}

/** A route's path with the fixture's things in it, except for the parameters in `given`. */
export const fillPath = (pattern, { ids }, given = {}) =>
  pattern.replace(
    /([\w-]+)\/\{(\w+)\}/g,
    (_, kind, name) => `${kind}/${given[name] ?? ids[name] ?? ids[kind]}`,
  );
