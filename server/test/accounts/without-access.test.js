import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';
import { tryLogin } from './support.js';

const server = useTestServer();
const call = (route, { email }, password = PASSWORD) =>
  server.anonymous.post(`/auth/${route}`, { email, password });

async function deactivatedSeller() {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const seller = await invite('seller', { events: [event] });
  await event.generate(seller, { quantity: 2 });
  await event.sell({ quantity: 5 });
  await organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false });
  return { organizer, seller };
}

test('a deactivated person exports their own data, and gets no session by it', async () => {
  const { seller } = await deactivatedSeller();
  const sessions = () =>
    server.sql('select id from private.sessions where user_id = $1', [seller.userId]);
  const before = await sessions();

  const { account, memberships, devices } = (await call('export-data', seller)).body;
  assert.equal(account.email, seller.email);
  assert.deepEqual(
    memberships.map(({ active, sales }) => [active, sales]),
    [[false, [{ eventName: 'Noche Eléctrica', sold: 2, revenueCents: 3000, generated: 2 }]]],
  );
  assert.deepEqual([await sessions(), devices.map(({ id }) => ({ id }))], [before, before]);
  assertRefused(await tryLogin(server, seller.email), 403);
});

test('a deactivated person deletes their account, and their sales stay', async () => {
  const { organizer, seller } = await deactivatedSeller();
  assert.equal((await call('delete-account', seller)).status, 204);
  const { displayName, email, sold } = await organizer.ok.get(
    `/memberships/${seller.membershipId}`,
  );
  assert.deepEqual([displayName, email, sold], [null, null, 2]);
  assertRefused(await tryLogin(server, seller.email), 401);
});

test('both need the password, and neither tells whether an account exists', async () => {
  const { seller } = await deactivatedSeller();
  for (const route of ['export-data', 'delete-account']) {
    assertRefused(await call(route, seller, 'wrong'), 401, 'Email or password incorrect');
    assertRefused(await call(route, { email: uniqueEmail() }), 401, 'Email or password incorrect');
  }
  for (let guess = 2; guess < 10; guess += 1) await tryLogin(server, seller.email, 'wrong');
  for (const route of ['export-data', 'delete-account']) {
    assertRefused(await call(route, seller), 429, /Too many wrong passwords/);
  }
});

test('the last organizer cannot delete their account this way either', async () => {
  const { organizer } = await createOrganization(server);
  assertRefused(await call('delete-account', organizer), 409, /needs an organizer/);
  await organizer.ok.get('/profile');
});
