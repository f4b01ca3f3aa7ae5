import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';
import { assertSignedOut, signInAgain, tryLogin, twoEvents } from './support.js';

const server = useTestServer();
const newPerson = async () => (await createOrganization(server)).organizer;
const proof = { currentPassword: PASSWORD };

async function widgetOf(person) {
  return server.client((await person.ok.post('/profile/widget-token')).token);
}

test('saving a profile changes the fields sent and keeps the rest', async () => {
  const { organizer, a } = await twoEvents(server);
  await organizer.ok.put('/profile', { followedEventId: a.id, notifySales: true });
  const saved = await organizer.ok.put('/profile', { displayName: '  Marta R. ' });
  assert.deepEqual(
    [saved.displayName, saved.followedEventId, saved.notifySales],
    ['Marta R.', a.id, true],
  );
  assert.deepEqual(await organizer.ok.put('/profile', {}), saved);

  assertRefused(await organizer.put('/profile', { displayName: ' ' }), 400, /displayName/);
  assertRefused(await organizer.put('/profile', { email: uniqueEmail() }), 400, /email/);
  assert.equal(
    (await organizer.ok.put('/profile', { followedEventId: null })).followedEventId,
    null,
  );
});

test('only a visible event can be followed, and losing it clears the setting', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const followed = async (person) => (await person.ok.get('/profile')).followedEventId;
  const seller = await organization.invite('seller', { events: [a] });
  const path = `/memberships/${seller.membershipId}`;
  assertRefused(await seller.put('/profile', { followedEventId: b.id }), 404);

  await seller.ok.put('/profile', { followedEventId: a.id });
  await organizer.ok.patch(path, { role: 'organizer' });
  assert.equal(await followed(seller), a.id);
  await seller.ok.put('/profile', { followedEventId: b.id });
  await organizer.ok.patch(path, { role: 'seller' });
  assert.equal(await followed(seller), null);

  await seller.ok.put('/profile', { followedEventId: a.id });
  await organizer.ok.patch(path, { active: false });
  await organizer.ok.patch(path, { active: true });
  assert.equal(await followed(seller), null);

  await seller.ok.put('/profile', { followedEventId: a.id });
  await organizer.ok.delete(`${path}/assignments/${a.id}`);
  assert.equal(await followed(seller), null);
});

test('a password change ends the other sessions and their widgets, and this one goes on', async () => {
  const { organizer: person, a } = await twoEvents(server);
  await person.ok.put('/profile', { followedEventId: a.id });
  const other = await signInAgain(server, person);
  const widget = await widgetOf(other);
  const newPassword = 'contraseña nueva'.normalize('NFC');

  const wrong = await person.put('/profile/password', { currentPassword: 'wrong', newPassword });
  assert.deepEqual([wrong.status, Object.keys(wrong.body.fields)], [400, ['currentPassword']]);
  assertRefused(await person.put('/profile/password', { ...proof, newPassword: 'short' }), 400);
  await widget.ok.get(`/events/${a.id}/summary`);

  await person.ok.put('/profile/password', { ...proof, newPassword });
  await person.ok.get('/profile');
  await assertSignedOut(server, other);
  assertRefused(await widget.get(`/events/${a.id}/summary`), 401);
  assertRefused(await tryLogin(server, person.email), 401);
  assert.equal((await tryLogin(server, person.email, newPassword.normalize('NFD'))).status, 200);
});

test('a widget token opens only the followed event’s summary, until it is replaced', async () => {
  const { organizer, a, b } = await twoEvents(server);
  await organizer.ok.put('/profile', { followedEventId: a.id });
  const [replaced, widget] = [await widgetOf(organizer), await widgetOf(organizer)];

  assert.equal((await widget.ok.get(`/events/${a.id}/summary`)).name, 'A');
  assertRefused(await widget.get(`/events/${b.id}/summary`), 404);
  assertRefused(await widget.get('/profile'), 401);
  assertRefused(await widget.post('/auth/logout'), 401);
  assertRefused(await replaced.get(`/events/${a.id}/summary`), 401);
});

test('without mail, the password alone changes the email, unless it is taken', async () => {
  const [person, other, email] = [await newPerson(), await newPerson(), uniqueEmail()];
  assert.deepEqual(await server.anonymous.ok.get('/auth/options'), { mail: false });
  assertRefused(await person.put('/profile/email', { ...proof, email: other.email }), 409);
  assertRefused(await person.put('/profile/email', { ...proof, email: person.email }), 400);
  assert.equal((await person.ok.put('/profile/email', { ...proof, email })).email, email);
  assert.equal((await tryLogin(server, email)).status, 200);
});

test('a person signs out one of their devices or all the others, and nobody else’s', async () => {
  const [person, stranger] = [await newPerson(), await newPerson()];
  const tablet = await signInAgain(server, person, 'Tablet');
  const phone = await signInAgain(server, person, 'Phone');
  const { items } = await phone.ok.get('/profile/devices');
  assert.deepEqual(
    items.map(({ deviceName, current }) => [deviceName, current]),
    [
      ['Phone', true],
      ['Tablet', false],
      [null, false],
    ],
  );

  assertRefused(await stranger.delete(`/profile/devices/${items[1].id}`), 404);
  await phone.ok.delete(`/profile/devices/${items[1].id}`);
  await assertSignedOut(server, tablet);
  await person.ok.get('/profile');

  await phone.ok.delete('/profile/devices');
  await assertSignedOut(server, person);
  for (const stays of [phone, stranger]) await stays.ok.get('/profile');
});

test('the export holds a person’s own data, and signing out removes the push token', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a] });
  await a.generate(seller, { quantity: 2 });
  await a.generate(organizer, { quantity: 5 });
  await seller.ok.put('/profile', { pushToken: 'local-1' });

  const { account, memberships, devices } = await seller.ok.get('/profile/export');
  assert.deepEqual(
    [account.email, account.pushToken, devices.length],
    [seller.email, 'local-1', 1],
  );
  assert.deepEqual(
    memberships.map(({ sales }) => sales),
    [[{ eventName: 'A', sold: 2, revenueCents: 3000, generated: 2 }]],
  );

  await seller.ok.post('/auth/logout');
  const again = await signInAgain(server, seller);
  assert.equal((await again.ok.get('/profile/export')).account.pushToken, null);
});

test('a deleted account leaves its sales in the books without the person', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a] });
  await a.generate(seller, { quantity: 2 });
  await seller.ok.post('/profile/delete', proof);

  await assertSignedOut(server, seller);
  assertRefused(await tryLogin(server, seller.email), 401);
  const { displayName, email, active, sold } = await organizer.ok.get(
    `/memberships/${seller.membershipId}`,
  );
  assert.deepEqual([displayName, email, active, sold], [null, null, false, 2]);
  assert.equal((await organizer.ok.get(`/events/${a.id}/summary`)).sold, 2);
});

test('a last organizer is told what to do before deleting their account', async () => {
  const person = await newPerson();
  assertRefused(await person.post('/profile/delete', proof), 409, /Make someone else an organizer/);
  assert.equal((await person.ok.get('/profile')).memberships.length, 1);
});
