import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrganization, PASSWORD } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('an organizer renames the organization, and makes a shop key that shows once', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer, { path: 'profile' });
  await phone.tapRow('Norte Live');
  await phone.tap('Edit organization');
  await phone.fill({ Name: 'Norte Nights' });
  await phone.tap(/^Time zone/);
  await phone.fill({ Search: 'lisbon' });
  await phone.tap('Europe/Lisbon', 'radio');
  await phone.tap('Save');
  await phone.role('heading', 'Norte Nights').waitFor();
  await phone.sees('EUR · Europe/Lisbon');

  await phone.tap('New shop key');
  await phone.fill({ 'Key name': 'Box office' });
  await phone.tap('Create the key');
  await phone.tap('Copy the key');
  await phone.sees('Copied');
  await phone.screenshot('shop-key');
  const key = await phone.page.evaluate(() => navigator.clipboard.readText());
  const sellWithKey = async () =>
    (await server.client(key).post('/shop/sales', event.sale())).status;
  assert.equal(await sellWithKey(), 201);
  await phone.tap('Done');
  await phone.lacks(key);
  await phone.page.reload();
  await phone.sees(/^Last used/);
  await phone.screenshot('organization');
  await phone.assertAccessible();
  assert.ok(!(await phone.stored()).includes(key));

  await phone.tap('Revoke Box office');
  await phone.tap('Revoke');
  await phone.lacks('Box office');
  assert.equal(await sellWithKey(), 401);
});

test('one person organizes for one organization, joins another as a seller, and leaves it', async () => {
  const { organizer: marta } = await createOrganization(server);
  const club = await createOrganization(server, { name: 'Costa Club', displayName: 'Luis' });
  const event = await club.createEvent({ name: 'Fiesta Blanca' });
  const { invitationLink } = await club.organizer.ok.post(`/organizations/${club.id}/invitations`, {
    email: marta.email,
    role: 'seller',
    assignments: [{ eventId: event.id, quota: 40 }],
  });
  const phone = await openPhone(marta, { path: 'profile' });
  await phone.tapRow('Join another');
  await phone.fill({ Link: invitationLink });
  await phone.tap('Continue');
  await phone.fill({ 'Your password': PASSWORD });
  await phone.tap('Join');
  await phone.sees('You sold 0 · €0.00');
  await phone.sees('2 signed in');

  const { memberships } = await marta.ok.get('/profile');
  const { sellerCode } = memberships.find(({ role }) => role === 'seller');
  await event.generate(marta, { quantity: 12 });
  await event.sell({ quantity: 2, sellerCode });
  await event.sell({ quantity: 5 });
  await phone.tapRow('Costa Club');
  await phone.sees('12 of 40 generated · 28 left');
  await phone.sees('14 sold · €210.00');
  await phone.sees(sellerCode);
  await phone.lacks('Shop keys');
  await phone.screenshot('seller');
  await phone.tap('Back');
  await phone.sees('You sold 14 · €210.00');
  await phone.screenshot('profile');

  await phone.tapRow('Costa Club');
  await phone.tap('Leave this organization');
  await phone.tap('Leave');
  await phone.sees('You have left Costa Club');
  await phone.lacks('Costa Club');
  await phone.tapRow('Norte Live');
  await phone.sees(/You are its only organizer/);
  await phone.lacks('Leave this organization');
});

test('a role change and a deactivation show without signing in again', async () => {
  const organization = await createOrganization(server);
  const seller = await organization.invite('seller', { displayName: 'Ana Soler' });
  const change = (fields) =>
    organization.organizer.ok.patch(`/memberships/${seller.membershipId}`, fields);
  const phone = await openPhone(seller, { path: 'profile' });
  await phone.sees('You sold 0 · €0.00');
  assert.equal(await phone.role('tab', /Team|Billing/).count(), 0);

  await change({ role: 'organizer' });
  await phone.sees('Organizer');
  await phone.role('tab', 'Billing').waitFor();
  await phone.role('tab', 'Team').waitFor();

  await change({ active: false });
  await phone.sees('This account has no professional access');
  await phone.page.reload();
  assert.doesNotMatch(await phone.stored(), /Ana Soler|Norte Live/);
});

test('long names fit the profile of a narrow phone', async () => {
  const long = 'Wolfeschlegelsteinhausenbergerdorff Asociación Cultural y Recreativa del Norte';
  const { organizer } = await createOrganization(server, { name: long, displayName: long });
  const phone = await openPhone(organizer, {
    path: 'profile',
    viewport: { width: 320, height: 568 },
  });
  for (const part of [phone.role('button', 'Edit profile'), phone.text('Organizer')]) {
    const { x, width } = await part.boundingBox();
    assert.ok(x + width <= 320);
  }
  await phone.screenshot('profile-narrow');
});
