import sharp from 'sharp';
import { DAY } from '#core/time';
import { createOrganization, fromNow, uniqueEmail } from '../support/world.js';

const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
const images = [{ data: (await pixel.png().toBuffer()).toString('base64') }];
const salesFile = Buffer.from('Date,Ticket,Total\n2026-03-13 21:05,General,15');

const firstOf = async (person, path) => (await person.ok.get(path)).items[0].id;
const lastPart = (path) => path.split('/').pop();

/** For each kind of thing that few routes name, how to make one and get its id. */
function rareThings({ id, organizer, event, promoter, seller }, order) {
  const create = async (path, body) => (await organizer.ok.post(path, body)).id;
  return {
    images: async () =>
      lastPart((await organizer.ok.put(`/events/${event.id}/images`, { images })).imagePaths[0]),
    photos: async () => lastPart((await seller.ok.put('/profile/photo', images[0])).photoPath),
    'price-changes': () =>
      create(`/ticket-types/${event.types.General.id}/price-changes`, {
        newPriceCents: 1,
        effectiveAt: fromNow(2 * DAY),
      }),
    'check-ins': () => create(`/events/${event.id}/check-ins`, { code: order.tickets[1].code }),
    saleId: () => firstOf(seller, `/events/${event.id}/sales`),
    statements: () => firstOf(organizer, `/organizations/${id}/statements`),
    async invitations() {
      await promoter.ok.post(`/organizations/${id}/invitations`, {
        email: uniqueEmail(),
        role: 'seller',
        assignments: [{ eventId: event.id }],
      });
      return firstOf(organizer, `/organizations/${id}/invitations`);
    },
    imports: () => create(`/events/${event.id}/imports`, salesFile),
    devices: () => firstOf(seller, '/profile/devices'),
  };
}

// These remove things that their path does not name.
const NEEDS_EVERYTHING = /\/(delete|delete-account|leave|close|photo)$/;

/**
 * Every caller but a stranger, and for each kind of path the id of a thing in the organization.
 * Given a route's `pattern`, it leaves out the rare things that this route has no use for.
 */
export async function fixtureOf(server, world, pattern) {
  const { id, organizer, shop, event, promoter, seller } = world;
  await organizer.ok.put('/profile', { followedEventId: event.id });
  const widget = server.client((await organizer.ok.post('/profile/widget-token')).token);
  const sale = await event.sell();
  const order = await event.generate(seller, { quantity: 2 });
  const ids = {
    organizations: id,
    events: event.id,
    assignments: event.id,
    channels: 'link',
    memberships: seller.membershipId,
    membershipId: seller.membershipId,
    'shop-keys': shop.keyId,
    'ticket-types': event.types.General.id,
    tickets: order.tickets[0].id,
    orderId: order.orderId,
    code: sale.tickets[0].code,
  };
  for (const [kind, make] of Object.entries(rareThings(world, order))) {
    if (!pattern || pattern.includes(kind) || NEEDS_EVERYTHING.test(pattern))
      ids[kind] = await make();
  }
  const { operator, anonymous: nobody } = server;
  const callers = { nobody, widget, shop, operator, seller, promoter, organizer };
  return { organizationId: id, event, sale, images, salesFile, callers, ids };
}

/** The same for a new organization, with a `stranger` who organizes another. */
export async function createFixture(server, { pattern, stranger } = {}) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  const promoter = await organization.invite('promoter', { events: [event] });
  const seller = await organization.invite('seller', { events: [event] });
  stranger ??= (await createOrganization(server)).organizer;
  const fixture = await fixtureOf(server, { ...organization, event, promoter, seller }, pattern);
  return { ...fixture, callers: { stranger, ...fixture.callers } };
}

/** A route's path with the fixture's things in it, except for the parameters in `given`. */
export const fillPath = (pattern, { ids }, given = {}) =>
  pattern.replace(
    /([\w-]+)\/\{(\w+)\}/g,
    (_, kind, name) => `${kind}/${given[name] ?? ids[name] ?? ids[kind]}`,
  );
