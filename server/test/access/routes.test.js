import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validBody } from '../limits/valid-requests.js';
import { useTestServer } from '../support/server.js';
import { createFixture, fillPath } from './fixture.js';
import { publicRoutes, rights } from './rights.js';

const server = useTestServer();
const PEOPLE = ['stranger', 'seller', 'promoter', 'organizer'];

test('every route has an entry', async () => {
  const { paths } = await server.anonymous.ok.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method} ${path}`),
  );
  assert.deepEqual(routes.sort(), [...publicRoutes, ...Object.keys(rights)].sort());
});

// The fixture's organizers are each the last of their organization.
const NEEDS_A_SUCCESSOR = ['post /profile/delete', 'post /organizations/{id}/leave'];
// Its event is on sale and has sold, and its import is a draft. Only those who may act are told.
const KEPT = {
  'post /events/{id}/orders/{orderId}/mail': 'no_mail',
  'delete /events/{id}/holders': 'wrong_status',
  'post /imports/{id}/undo': 'wrong_status',
  'delete /events/{id}': 'wrong_status',
  'delete /ticket-types/{id}': 'has_sales',
};

// The event is days away, so a door has to name it.
const queryFor = (route, { event }) =>
  route === 'post /shop/tickets/{code}/use' ? `?eventId=${event.id}` : '';

let readOnlyFixture;
for (const [route, [allowed]] of Object.entries(rights)) {
  test(`${route} opens to ${allowed.join(', ')} only`, async () => {
    const [method, pattern] = route.split(' ');
    const shared = await (readOnlyFixture ??= createFixture(server));
    const stranger = allowed.includes('stranger') ? undefined : shared.callers.stranger;
    const newFixture = () =>
      method === 'get' ? shared : createFixture(server, { pattern, stranger });
    const call = async (name, fixture) =>
      fixture.callers[name][method](
        fillPath(pattern, fixture) + queryFor(route, fixture),
        await validBody(route, fixture),
      );
    const first = await newFixture();
    const forPeople = allowed.some((name) => PEOPLE.includes(name));

    for (const name of Object.keys(first.callers).filter((caller) => !allowed.includes(caller))) {
      const { status } = await call(name, first);
      const expected = forPeople && PEOPLE.includes(name) ? [403, 404] : [401];
      assert.ok(expected.includes(status), `${name} got ${status}`);
    }
    // A change can be made only once, so each further caller gets an organization of their own.
    for (const [turn, name] of allowed.entries()) {
      const { status, body } = await call(name, turn === 0 ? first : await newFixture());
      if (NEEDS_A_SUCCESSOR.includes(route) && ['organizer', 'stranger'].includes(name)) {
        assert.equal(body.code, 'last_organizer');
      } else if (route in KEPT) {
        assert.equal(body.code, KEPT[route]);
      } else {
        assert.ok([200, 201, 204].includes(status), `${name} got ${status} ${body?.code}`);
      }
    }
  });
}
