import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { invite, tryAccept } from '../accounts/support.js';
import { assertRefused } from '../support/client.js';
import { runCommand } from '../support/process.js';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { tradingOrganization } from '../support/trade.js';
import { createOrganization, PASSWORD } from '../support/world.js';

const server = useTestServer();
const command = (...args) => runCommand([...args, '--server', server.url], server.env);

test('closing ends sales and access, keeps the books and frees a sole organizer', async () => {
  const closing = await tradingOrganization(server);
  const { id, organizer, seller, event } = closing;
  const other = await createOrganization(server, { email: seller.email });
  const otherEvent = await other.createEvent();
  const invitation = await invite(organizer, closing);
  const socket = await openSocket(server, organizer);
  const statements = () => server.operator.ok.get(`/operator/statements?organizationId=${id}`);

  const preview = await command('close-organization', id);
  assert.equal(preview.code, 1);
  assert.match(preview.stderr, /Add --yes.+lose access: 2\n.+sales close: 1\n/s);
  await event.sell();
  const books = await statements();

  assert.match((await command('close-organization', id, '--yes')).stdout, /^Closed Sala/);
  assertRefused(await event.trySell({ alreadyPaid: true }), 401);
  assertRefused(await tryAccept(server, invitation), 401);
  assertRefused(await seller.get(`/events/${event.id}`), 404);
  assert.equal(await socket.closed, 4401);
  assert.deepEqual(await server.sql('select status from app.events where id = $1', [event.id]), [
    { status: 'closed' },
  ]);

  await server.anonymous.ok.post('/auth/delete-account', {
    email: organizer.email,
    password: PASSWORD,
  });
  assert.deepEqual(await statements(), books);
  await otherEvent.sell();
  await seller.ok.get(`/events/${otherEvent.id}`);
});

test('a name that fits two organizations closes neither', async () => {
  const first = await createOrganization(server, { name: 'Twin' });
  const second = await createOrganization(server, { name: 'TWIN' });

  const { code, stderr } = await command('close-organization', ' twin', '--yes');
  assert.equal(code, 1);
  for (const { id, organizer } of [first, second]) {
    assert.match(stderr, new RegExp(`${id}.+${organizer.email}`));
    await organizer.ok.get('/profile');
  }
  assertRefused(await server.operator.post(`/operator/organizations/${randomUUID()}/close`), 404);
});
