import assert from 'node:assert/strict';
import { test } from 'node:test';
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

let readOnlyFixture;
for (const [route, [allowed, bodyFor]] of Object.entries(rights)) {
  test(`${route} opens to ${allowed.join(', ')} only`, async () => {
    const [method, pattern] = route.split(' ');
    const fixture = await (method === 'get'
      ? (readOnlyFixture ??= createFixture(server))
      : createFixture(server));
    const path = fillPath(pattern, fixture);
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
