import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { freePort } from '../support/cluster.js';
import { scratchDeployment } from '../support/deployment.js';
import { openDashboard } from '../support/open-dashboard.js';
import { until } from '../support/until.js';
import { createOrganization, fromNow } from '../support/world.js';
import { assertStartRefused } from './support.js';

test('a second start on the same folder is refused, and the first carries on', async (t) => {
  const deployment = await scratchDeployment(t, { migrated: true, serverUrl: null });
  const first = await deployment.start();
  await assertStartRefused(deployment.env, /^Another Event Sales process is using .+ DATA_DIR/);
  await first.anonymous.ok.get('/health');
});

test('a start that cannot work says why', async (t) => {
  const { url } = await (await scratchDeployment(t, { migrated: true })).start();
  const { env } = await scratchDeployment(t, { migrated: true });
  const nowhere = `postgres://sales:hunter2@127.0.0.1:${await freePort()}/sales`;

  await assertStartRefused({ ...env, PORT: new URL(url).port }, /^Port \d+ is in use/);
  await assertStartRefused({ ...env, PORT: 'eighty' }, /^PORT must be a whole number/);
  await assertStartRefused(
    { ...env, DATABASE_URL: nowhere },
    /^The database is unavailable: connect ECONNREFUSED [\d.:]+\n$/,
  );
});

test('SIGTERM lets a sale in flight finish, closes sockets and exits cleanly', async (t) => {
  const deployment = await scratchDeployment(t, { migrated: true });
  const server = await deployment.start();
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  const screen = await openDashboard(t, server, organization.organizer, event);

  // "Continue" shows that the server has begun the request; its body follows the signal.
  const request = http.request(`${server.url}/shop/sales`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${organization.shop.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const ended = server.stop('SIGTERM');
  const refusesNewCalls = () =>
    server.anonymous.get('/health').then(
      () => false,
      () => true,
    );
  await until(refusesNewCalls);
  server.stop('SIGINT');
  const [response] = await once(request.end(JSON.stringify(event.sale())), 'response');

  assert.equal(response.resume().statusCode, 201);
  assert.equal((await ended).code, 0, server.output());
  assert.notEqual(await until(() => screen.closeCodes[0]), 1006, 'the socket was cut, not closed');
  const sales = await deployment.inspect(({ query }) => query('SELECT FROM app.sales'));
  assert.equal(sales.rowCount, 1);
});

test('a price that falls due while the server is down holds from the first request', async (t) => {
  const deployment = await scratchDeployment(t, { migrated: true });
  const before = await deployment.start();
  const { organizer, shop, createEvent } = await createOrganization(before);
  const event = await createEvent();
  await organizer.ok.post(`/ticket-types/${event.types.General.id}/price-changes`, {
    newPriceCents: 2000,
    effectiveAt: fromNow(DAY),
  });
  await before.stop('SIGKILL');
  await deployment.inspect(({ query }) =>
    query(`UPDATE app.scheduled_price_changes SET effective_at = now() - interval '1 hour'`),
  );

  const after = await deployment.start();
  const { items } = await after.client(shop.token).ok.get('/shop/events');
  assert.equal(items[0].ticketTypes[0].priceCents, 2000);
});
