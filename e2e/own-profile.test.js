import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

async function anaOnTwoNights() {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const events = [await createEvent(), await createEvent({ name: 'Jazz en el Patio' })];
  return { organizer, events, ana: await invite('seller', { events, displayName: 'Ana Soler' }) };
}

test('Your work follows sales and payments as they happen, and opens offline', async () => {
  const { organizer, events, ana } = await anaOnTwoNights();
  const [night, jazz] = events;
  for (const { id } of events) {
    await organizer.ok.put(`/events/${id}/commission`, { percent: 10, perTicketCents: 0 });
  }
  const phone = await openPhone(ana, { path: 'profile' });
  await phone.tapRow('Your work');
  await phone.sees('No sales of your own yet');

  await night.sell({ quantity: 3, sellerCode: ana.sellerCode });
  await night.generate(ana, { quantity: 3 });
  await night.generate(ana, { kind: 'invitation', quantity: 2 });
  await jazz.sell({ quantity: 2, sellerCode: ana.sellerCode });
  await phone.sees('You must hand in €36.00');
  await phone.sees('You are owed €3.00');
  const payment = { membershipId: ana.membershipId, amountCents: 2000 };
  await organizer.ok.post(`/events/${night.id}/payments`, payment);
  await phone.sees('You must hand in €16.00');
  await phone.role('group', 'Commission earned: €12.00').waitFor();
  await phone.assertAccessible();
  await phone.screenshot('your-work');

  await phone.tapRow('Noche Eléctrica');
  await phone.sees('Handed in €20.00');
  await phone.tap('Back');
  await phone.sees('Your sales, all time');
  await phone.tap('Back');
  await phone.sees('You sold 10 · €120.00');
  await phone.screenshot('seller-profile');
  await phone.setOffline(true);
  await phone.tapRow('Your work');
  await phone.sees('10 tickets');
});

test('a photo shows on the profile, in Team and in the ranking, until it is removed', async () => {
  const { organizer, events, ana } = await anaOnTwoNights();
  await events[0].generate(ana);
  const photoOn = ({ page }) => page.locator('img[src^="blob:"]').filter({ visible: true }).first();
  const picture = sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } });
  const phone = await openPhone(ana, { path: 'profile/edit' });
  const choose = async (buffer) => {
    const choosing = phone.page.waitForEvent('filechooser');
    await phone.tap('Add a photo');
    await (await choosing).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  };
  await choose(Buffer.from('not a picture'));
  await phone.sees('This photo cannot be read. Choose another one.');
  await choose(await picture.png().toBuffer());
  await photoOn(phone).waitFor();
  await phone.assertAccessible();
  await phone.screenshot('edit-photo');

  const manager = await openPhone(organizer);
  for (const path of [`events/${events[0].id}/ranking`, 'team']) {
    await manager.open(path);
    await photoOn(manager).waitFor();
  }
  await manager.screenshot('team-photo');

  await phone.tap('Remove photo');
  await photoOn(phone).waitFor({ state: 'detached' });
  assert.equal((await organizer.ok.get(`/memberships/${ana.membershipId}`)).photoPath, null);
});
