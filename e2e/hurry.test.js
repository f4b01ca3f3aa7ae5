import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';
import { storePosters } from './support/images.js';

const { server, openPhone } = useApp();

/** Keeps edits from reaching the server until the function that it gives is called. */
async function holdEdits({ page }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/(events|ticket-types)\/[\w-]+$/, async (route) => {
    if (route.request().method() === 'PATCH') await released;
    await route.fallback();
  });
  return release;
}

test('Back waits for a save under way, and a double tap removes one image', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const paths = await storePosters(organizer, event, ['teal', 'orange', 'navy']);
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  await phone.tap('Options');
  await phone.tapRow('Edit');
  await phone.role('button', 'Remove image 1').dblclick();
  await phone.role('button', 'Remove image 2').waitFor();

  await phone.fill({ Venue: 'Sala Norte' });
  const release = await holdEdits(phone);
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.sees('Still saving. One moment…');
  release();
  await phone.sees('Event saved');
  await phone.role('button', 'Options').waitFor();
  assert.deepEqual((await organizer.ok.get(`/events/${event.id}`)).imagePaths, paths.slice(1));
});

test('a sheet waits for its save too, and takes no tap as it slides away', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer, { path: `events/${event.id}/prices` });
  await phone.role('button', 'Edit General').dblclick();
  await phone.fill({ 'Price (EUR)': '20' });
  const release = await holdEdits(phone);
  await phone.tap('Save');
  await phone.tap('Close');
  await phone.sees('Still saving. One moment…');
  release();
  await phone.sees('Ticket type saved');
  await phone.page.mouse.click(200, 30);
  await phone.lacks('Edit ticket type');
  assert.equal(await phone.text('Discard your changes?').count(), 0);
});

test('a dialog goes when the session ends', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer, { path: 'event-editor' });
  await phone.fill({ Name: 'Verbena' });
  await phone.tap('Back');
  await phone.sees('Discard your changes?');
  await organizer.ok.delete('/profile/devices');
  await phone.sees('Your session has ended. Sign in again.');
  await phone.lacks('Discard your changes?');
});

test('both alerts of one order can be read', async () => {
  const { organizer, shop, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await organizer.ok.put('/profile', { followedEventId: event.id, notifySales: true });
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  await phone.sees(/^live$/i);
  await shop.ok.post('/shop/sales/batch', { sales: [event.sale(), event.sale({ quantity: 2 })] });
  await phone
    .text(/^New sale: /)
    .nth(1)
    .waitFor();
  await phone.screenshot('two-alerts');
});
