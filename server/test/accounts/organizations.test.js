import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { runCommand } from '../support/process.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';
import { assertSignedOut, statusesOf, tokenIn, tryLogin } from './support.js';

const server = useTestServer();
const membershipOf = async (person) => (await person.ok.get('/profile')).memberships[0];
const resetLink = (email) => runCommand(['reset-link', email, '--server', server.url], server.env);
const reset = (link) =>
  server.anonymous.post('/auth/reset-password', {
    token: tokenIn(link),
    password: 'taken back again',
  });

test('of several first-run links, one creates the first organization and ends the rest', async () => {
  const links = [await server.app.firstRunLink(), await server.app.firstRunLink()];
  const setUp = (link, fields) =>
    server.anonymous.post('/auth/first-run', {
      token: tokenIn(link),
      organizationName: 'Norte Live',
      timezone: 'Europe/Madrid',
      email: uniqueEmail(),
      password: PASSWORD,
      ...fields,
    });
  assert.ok(links[0].startsWith(`${server.url}/app/first-run#token=`));
  assertRefused(await setUp('#token=made-up'), 401);
  assertRefused(await setUp(links[0], { currency: 'euros' }), 400);
  assertRefused(await reset(links[0]), 401);

  const attempts = [...links, ...links].map((link) => setUp(link));
  assert.deepEqual(await statusesOf(attempts), [200, 401, 401, 401]);
  const { body } = (await Promise.all(attempts)).find(({ status }) => status === 200);
  const { role, currency } = await membershipOf(server.client(body.accessToken));
  assert.deepEqual([role, currency], ['organizer', 'EUR']);
  assert.equal(await server.app.firstRunLink(), null);
});

test('currency and zone are taken in any case, and the currency fixes its digits', async () => {
  for (const [typed, digits] of [
    ['jpy', 0],
    [' Usd ', 2],
    ['KWD', 3],
  ]) {
    const { organizer } = await createOrganization(server, {
      currency: typed,
      timezone: 'asia/TOKYO',
    });
    const { currency, currencyDigits, timezone } = await membershipOf(organizer);
    assert.deepEqual(
      [currency, currencyDigits, timezone],
      [typed.trim().toUpperCase(), digits, 'Asia/Tokyo'],
    );
  }
});

test('only the operator creates organizations, from a real currency and zone', async () => {
  const body = { name: 'Sur', timezone: 'UTC', organizerEmail: uniqueEmail() };
  const { organizer, shop } = await createOrganization(server);
  for (const caller of [server.anonymous, organizer, shop]) {
    assertRefused(await caller.post('/operator/organizations', body), 401);
    assertRefused(await caller.post('/operator/reset-links', { email: organizer.email }), 401);
  }
  for (const wrong of [{ currency: 'ABC' }, { timezone: 'Mars/Olympus' }]) {
    const reply = await server.operator.post('/operator/organizations', { ...body, ...wrong });
    assert.deepEqual([reply.status, Object.keys(reply.body.fields)], [400, Object.keys(wrong)]);
  }
});

test('only an organizer edits the organization', async () => {
  const { id, organizer, invite } = await createOrganization(server);
  const promoter = await invite('promoter');
  await organizer.ok.patch(`/organizations/${id}`, { name: 'Norte & Sur' });
  await organizer.ok.patch(`/organizations/${id}`, { timezone: 'atlantic/canary' });
  assertRefused(await promoter.patch(`/organizations/${id}`, { name: 'Mine' }), 403);
  assertRefused(await organizer.patch(`/organizations/${id}`, { currency: 'USD' }), 400);

  const { organizationName, timezone } = await membershipOf(promoter);
  assert.deepEqual([organizationName, timezone], ['Norte & Sur', 'Atlantic/Canary']);
});

test('a shop key shows its last use, belongs to organizers, and stops when revoked', async () => {
  const { id, organizer, shop, invite, createEvent } = await createOrganization(server);
  const [event, promoter] = [await createEvent(), await invite('promoter')];
  const path = `/organizations/${id}/shop-keys`;
  const keys = async () => (await organizer.ok.get(path)).items;
  assert.equal((await keys())[0].lastUsedAt, null);
  await event.sell();
  assert.ok(Date.parse((await keys())[0].lastUsedAt));

  assertRefused(await promoter.get(path), 403);
  assertRefused(await promoter.post(path, { name: 'Mine' }), 403);
  assertRefused(await promoter.delete(`/shop-keys/${shop.keyId}`), 404);

  await organizer.ok.delete(`/shop-keys/${shop.keyId}`);
  assertRefused(await event.trySell(), 401);
  assert.deepEqual(await keys(), []);
});

test('the operator’s reset link takes an account back, even one locked by guesses', async () => {
  const { organizer } = await createOrganization(server);
  await Promise.all(Array.from({ length: 10 }, () => tryLogin(server, organizer.email, 'guess')));
  const { stdout } = await resetLink(organizer.email);

  assert.equal((await reset(stdout)).status, 200);
  await assertSignedOut(server, organizer);
  assert.equal((await tryLogin(server, organizer.email, 'taken back again')).status, 200);
});

test('an expired reset link is refused, and the command names an unknown account', async () => {
  const { organizer } = await createOrganization(server);
  const { link } = await server.operator.ok.post('/operator/reset-links', {
    email: organizer.email,
  });
  await server.sql('update private.links set expires_at = now()');
  assertRefused(await reset(link), 401, /expired/);

  const { code, stderr } = await resetLink(uniqueEmail());
  assert.equal(code, 1);
  assert.match(stderr, /Account not found/);
});
