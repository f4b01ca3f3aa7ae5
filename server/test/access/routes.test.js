import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#core/time';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow, uniqueEmail } from '../support/world.js';
import { publicRoutes, rights } from './rights.js';

const server = useTestServer();
const PEOPLE = ['stranger', 'seller', 'promoter', 'organizer'];

/** One of each caller, and for each kind of path the id of a thing in the organization. */
async function createFixture() {
  const { id, organizer, shop, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const promoter = await invite('promoter', { events: [event] });
  const seller = await invite('seller', { events: [event] });
  const stranger = (await createOrganization(server)).organizer;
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
  const firstOf = async (person, path) => (await person.ok.get(path)).items[0].id;
  const { operator, anonymous: nobody } = server;
  return {
    organizationId: id,
    event,
    callers: { nobody, widget, shop, operator, stranger, seller, promoter, organizer },
    ids: {
      organizations: id,
      events: event.id,
      assignments: event.id,
      images: imagePaths[0].split('/').pop(),
      channels: 'link',
      memberships: seller.membershipId,
      'shop-keys': shop.keyId,
      'ticket-types': typeId,
      'price-changes': (await organizer.ok.post(`/ticket-types/${typeId}/price-changes`, change))
        .id,
      tickets: (await event.generate(seller)).tickets[0].id,
      code: sale.tickets[0].code,
      statements: await firstOf(organizer, `/organizations/${id}/statements`),
      invitations: await firstOf(organizer, `/organizations/${id}/invitations`),
      devices: await firstOf(seller, '/profile/devices'),
    },
  };
}

test('every route has an entry', async () => {
  const { paths } = await server.anonymous.ok.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path}`),
  );
  assert.deepEqual(routes.sort(), [...publicRoutes, ...Object.keys(rights)].sort());
});

let readOnlyFixture;
for (const [route, [allowed, bodyFor]] of Object.entries(rights)) {
  test(`${route} opens to ${allowed.join(', ')} only`, async () => {
    const [method, pattern] = route.split(' ');
    const fixture = await (method === 'get'
      ? (readOnlyFixture ??= createFixture())
      : createFixture());
    const path = pattern.replace(
      /([\w-]+)\/\{(\w+)\}/g,
      (_, kind, name) => `${kind}/${fixture.ids[name] ?? fixture.ids[kind]}`,
    );
    const call = async (name) =>
      (await fixture.callers[name][method](path, bodyFor?.(fixture))).status;
    const names = Object.keys(fixture.callers);
    const forPeople = allowed.some((name) => PEOPLE.includes(name));

    for (const name of names.filter((caller) => !allowed.includes(caller))) {
      const status = await call(name);
      const expected = !forPeople || !PEOPLE.includes(name) ? [401] : [403, 404];
      assert.ok(expected.includes(status), `${name} got ${status}`);
    }
    // A change can be made only once, so the caller with the fewest rights makes it.
    const permitted = names.filter((name) => allowed.includes(name));
    for (const name of method === 'get' ? permitted : permitted.slice(0, 1)) {
      const status = await call(name);
      const expected = forPeople ? [200, 201, 204, 409] : [200, 204, 400];
      assert.ok(expected.includes(status), `${name} got ${status}`);
    }
  });
}
