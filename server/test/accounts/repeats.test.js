import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD } from '../support/world.js';
import { tryLogin } from './support.js';

const server = useTestServer();
const change = { currentPassword: PASSWORD, newPassword: 'a whole new password' };

test('a repeated request for a shop key makes one key, which one revocation ends', async () => {
  const { id, organizer } = await createOrganization(server);
  const path = `/organizations/${id}/shop-keys`;
  const ask = (name) => organizer.post(path, { name }, { 'idempotency-key': 'k' });
  const [first, again] = [await ask('Box office'), await ask('Box office')];
  const answers = () =>
    Promise.all(
      [first, again].map(
        async ({ body }) => (await server.client(body.key).get('/shop/events')).status,
      ),
    );

  assert.deepEqual([first.status, again.status, again.body.id], [201, 200, first.body.id]);
  const { items } = await organizer.ok.get(path);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Box office', 'Web shop'],
  );
  assert.deepEqual(await answers(), [200, 200]);
  assertRefused(await ask('Another name'), 409);

  await organizer.ok.delete(`/shop-keys/${first.body.id}`);
  assert.deepEqual(await answers(), [401, 401]);
  assertRefused(await ask('Box office'), 409, /revoked/);
});

test('a repeated change of password succeeds, in the session that made it only', async () => {
  const { organizer } = await createOrganization(server);
  await organizer.ok.put('/profile/password', change);
  await organizer.ok.put('/profile/password', change);
  const another = { ...change, newPassword: 'yet another password' };
  assertRefused(await organizer.put('/profile/password', another), 400, /not your current/);

  const { body } = await tryLogin(server, organizer.email, change.newPassword);
  const elsewhere = server.client(body.accessToken);
  assertRefused(await elsewhere.put('/profile/password', change), 400, /not your current/);
});

test('the current password is not accepted as a new one', async () => {
  const { organizer } = await createOrganization(server);
  const reply = await organizer.put('/profile/password', { ...change, newPassword: PASSWORD });
  assertRefused(reply, 400, 'This is your current password. Choose a different one');
  assert.deepEqual(Object.keys(reply.body.fields), ['newPassword']);
});

test("a device learns by the account's id alone that the account is gone", async () => {
  const seller = await (await createOrganization(server)).invite('seller');
  const ask = () => server.anonymous.ok.post('/auth/account-status', { id: seller.userId });
  assert.deepEqual(await ask(), { exists: true });
  await seller.ok.post('/profile/delete', { currentPassword: PASSWORD });
  assert.deepEqual(await ask(), { exists: false });
});

test("a session's sign-out key ends that session and opens nothing", async () => {
  const { organizer } = await createOrganization(server);
  const other = server.client((await tryLogin(server, organizer.email)).body.accessToken);
  const { signOutKey } = await other.ok.get('/profile');
  assertRefused(await server.client(signOutKey).get('/profile'), 401);
  assertRefused(await server.anonymous.post('/auth/refresh', { refreshToken: signOutKey }), 401);

  await server.anonymous.ok.post('/auth/logout', { signOutKey });
  assertRefused(await other.get('/profile'), 401);
  await organizer.ok.get('/profile');
});
