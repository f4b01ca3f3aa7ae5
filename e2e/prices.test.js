import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toWallClock } from '#core/time';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

async function openPrices(details, browser) {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent(details);
  const phone = await openPhone(organizer, { path: `events/${event.id}/prices`, ...browser });
  return { organizer, event, phone };
}

test('an event can go on sale once General is added at €15', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent({ status: 'draft', ticketTypes: [] });
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  const putOnSale = async () => {
    await phone.tap('Options');
    await phone.role('dialog').getByRole('button', { name: 'Put on sale' }).click();
  };
  await putOnSale();
  await phone.sees('Add an active ticket type before going on sale');

  await phone.tap('Set prices');
  await phone.sees('No ticket types yet');
  await phone.tap('Add ticket type');
  await phone.fill({ Name: 'General', 'Price (EUR)': '1.500' });
  await phone.tap('Save');
  await phone.sees('1.500 could mean 1500 or 1.5. Type the one you mean');
  await phone.screenshot('prices-add');
  await phone.fill({ 'Price (EUR)': '€15' });
  await phone.tap('Save');
  await phone.sees('€15.00');
  await phone.lacks('New ticket type');
  await phone.screenshot('prices');
  await phone.assertAccessible();

  await phone.tap('Back');
  await putOnSale();
  await phone.sees('Now on sale');
});

test('editing a type keeps its capacity above its sales, and a price set meanwhile', async () => {
  const { organizer, event, phone } = await openPrices();
  await event.sell({ quantity: 4 });
  await phone.tap('Edit General');
  await phone.fill({ Capacity: '3' });
  await phone.tap('Save');
  await phone.role('alert').filter({ hasText: /sold/ }).waitFor();

  await organizer.ok.patch(`/ticket-types/${event.types.General.id}`, { priceCents: 1800 });
  await phone.fill({ Capacity: '4' });
  await phone.tap('Active', 'switch');
  await phone.tap('Save');
  await phone.tap('Save and stop sales');
  await phone.sees('No ticket type is active, so nothing can be sold.');
  await phone.sees('Capacity 4');
  await phone.sees('Inactive');
  await phone.sees('€18.00');
});

test("a change is scheduled in the event's zone, only ahead, and can be cancelled", async () => {
  const { organizer, event, phone } = await openPrices({}, { timezoneId: 'America/New_York' });
  const tomorrow = toWallClock(fromNow(DAY), 'Europe/Madrid');
  await phone.tap('Scheduled changes for General');
  await phone.fill({ 'New price (EUR)': '20', 'Takes effect': '2020-01-15T12:00' });
  await phone.tap('Schedule change');
  await phone
    .role('alert')
    .filter({ hasText: /future/ })
    .waitFor();

  await phone.fill({ 'Takes effect': tomorrow });
  await phone.tap('Schedule change');
  await phone.sees('€20.00');
  await phone.screenshot('prices-scheduled');
  const { items } = await organizer.ok.get(`/ticket-types/${event.types.General.id}/price-changes`);
  assert.deepEqual(
    items.map(({ effectiveAt }) => toWallClock(effectiveAt, 'Europe/Madrid')),
    [tomorrow],
  );

  await phone.tap('Cancel the change to €20.00');
  await phone.tap('Cancel change');
  await phone.sees('Cancelled');
});

test('when a change falls due the type shows €20, and earlier sales keep €15', async () => {
  const { organizer, event, phone } = await openPrices();
  await event.generate(organizer);
  await phone.sees('€15.00');
  await organizer.ok.post(`/ticket-types/${event.types.General.id}/price-changes`, {
    newPriceCents: 2000,
    effectiveAt: fromNow(5000),
  });
  await phone.sees('€20.00');

  await event.generate(organizer);
  assert.equal((await organizer.ok.get(`/events/${event.id}/summary`)).revenueCents, 3500);
});

test('saving again after a lost reply leaves one type, at the price typed since', async () => {
  const { organizer, event, phone } = await openPrices();
  await phone.tap('Add ticket type');
  await phone.fill({ Name: 'VIP', 'Price (EUR)': '40' });
  await phone.loseReply('**/ticket-types');
  await phone.tap('Save');
  await phone.sees('Cannot reach the server. Check your connection and try again.');
  await phone.fill({ 'Price (EUR)': '45' });
  await phone.tap('Save');
  await phone.lacks('New ticket type');
  const { items } = await organizer.ok.get(`/events/${event.id}/ticket-types`);
  assert.deepEqual(
    items.map(({ priceCents }) => priceCents),
    [1500, 4500],
  );
});

test('typing the old price back after a lost reply restores it', async () => {
  const { organizer, event, phone } = await openPrices();
  await phone.tap('Edit General');
  await phone.fill({ 'Price (EUR)': '20' });
  await phone.loseReply('**/ticket-types/*', 'PATCH');
  await phone.tap('Save');
  await phone.sees('Cannot reach the server. Check your connection and try again.');
  await phone.fill({ 'Price (EUR)': '15' });
  await phone.tap('Save');
  await phone.sees('Ticket type saved');
  const { items } = await organizer.ok.get(`/events/${event.id}/ticket-types`);
  assert.equal(items[0].priceCents, 1500);
});
