import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sellLedger } from '../server/test/support/ledger.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const openDashboard = (person, event, options) =>
  openPhone(person, { path: `events/${event.id}`, ...options });
const hears = (phone, label, kind = 'group') => phone.role(kind, label).first().waitFor();

async function seesChannels(phone, rows) {
  for (const row of rows) await hears(phone, row, 'button');
}

async function choose(phone, option) {
  await phone.tap('Options');
  await phone.role('dialog').getByRole('button', { name: option }).click();
  await phone.role('dialog', 'Options').first().waitFor({ state: 'detached' });
}

test('an organizer reads the ledger: totals, split, ticket types and sellers', async () => {
  const norte = await createOrganization(server);
  const { event } = await sellLedger(norte);
  const phone = await openDashboard(norte.organizer, event);

  await hears(phone, 'Revenue: €320.00');
  await hears(phone, '17 of 100 sold');
  await phone.sees('83 left');
  await hears(phone, 'Last hour: 17 tickets, €320.00');
  await hears(phone, 'General: 12 sold, 83 left');
  await seesChannels(phone, [
    'Online: 6 tickets, €130.00, 35%',
    'Link: 5 tickets, €125.00, 29%',
    'Generated: 4 tickets, €65.00, 24%',
    'Guests: 2 tickets, €0.00, 12%',
  ]);
  await phone.sees('17 tickets · €320.00');
  await phone.assertAccessible();

  await phone.role('radio', 'Revenue').first().click();
  await hears(phone, '€320.00 revenue: Online 41%, Link 39%, Generated 20%, Guests 0%', 'img');

  await phone.tapRow('Generated:');
  await hears(phone, 'Revenue: €65.00');
  await hears(phone, '1. Ana: 3 tickets, €45.00');
  await hears(phone, '2. Ben: 1 ticket, €20.00');
  await phone.assertAccessible();

  await phone.tap('See these sales');
  await phone.sees(/1 of 4 voided$/);
  await phone.sees('3 × General');
  await phone.lacks('2 × VIP');
  await phone.tap('Link', 'radio');
  await phone.sees('2 × VIP');
  await event.sell({ quantity: 7, type: 'VIP' });
  await phone.tap('Online', 'radio');
  await phone.sees('7 × VIP');
  await event.sell({ quantity: 8, type: 'VIP' });
  await phone.sees('8 × VIP');
});

test('a seller reads only their own part of the ledger, with their quota and link', async () => {
  const norte = await createOrganization(server);
  const { event, ana } = await sellLedger(norte);
  await norte.organizer.ok.patch(`/events/${event.id}`, { shopUrl: 'https://shop.example/?e=1' });
  const phone = await openDashboard(ana, event);

  await hears(phone, 'Your sales: €90.00');
  await hears(phone, '8 sold by you · capacity 100');
  await phone.sees('5 of 10 used');
  await phone.tap('Show my link');
  await phone.sees(`https://shop.example/?e=1&sellerCode=${ana.sellerCode}`);
  await phone.tap('Close');
  await seesChannels(phone, ['Online: 0 tickets, €0.00, 0%', 'Guests: 2 tickets, €0.00, 25%']);
  assert.doesNotMatch(await phone.page.locator('body').innerText(), /€320|\d+ left|Ben/);

  await phone.tap('Options');
  await phone.sees('Statistics');
  for (const option of ['Edit', 'Duplicate', 'Prices', 'Financial report', 'Close sales']) {
    assert.equal(await phone.text(option).count(), 0, option);
  }
});

test('an event goes on sale only once it has a ticket type, and closing asks first', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent({ status: 'draft', ticketTypes: [] });
  const statusOf = async () => (await organizer.ok.get(`/events/${event.id}`)).status;
  const refusal = await organizer.patch(`/events/${event.id}`, { status: 'on_sale' });
  const phone = await openDashboard(organizer, event);

  await choose(phone, 'Put on sale');
  await phone.sees(refusal.body.message);
  assert.equal(await statusOf(), 'draft');

  await organizer.ok.post(`/events/${event.id}/ticket-types`, {
    name: 'General',
    priceCents: 1500,
  });
  await choose(phone, 'Put on sale');
  await phone.sees('Now on sale');
  assert.equal(await statusOf(), 'on_sale');

  await choose(phone, 'Close sales');
  await phone.sees('Close sales?');
  assert.equal(await statusOf(), 'on_sale');
  await phone.tap('Close sales');
  await phone.sees('Sales are closed.');
});

test('the line reads out the point under a finger, and a slice opens its channel', async () => {
  const norte = await createOrganization(server);
  const event = await norte.createEvent();
  await event.sell({ quantity: 2, createdAt: '2026-03-02T12:00:00Z' });
  await event.sell({ quantity: 3, createdAt: '2026-04-02T12:00:00Z' });
  const phone = await openDashboard(norte.organizer, event);

  await phone.role('slider', 'Sales so far').hover({ position: { x: 24, y: 60 } });
  await phone.page.mouse.down();
  await phone.sees('2 tickets · €30.00');
  await phone.page.mouse.up();
  await phone.sees('5 tickets · €75.00');

  await phone
    .role('img', '5 tickets: Online 100%, Link 0%, Generated 0%, Guests 0%')
    .click({ position: { x: 66, y: 8 } });
  await hears(phone, 'Online', 'heading');
});

test('yen show no decimals, and an all-free event still splits by tickets', async () => {
  const { organizer, createEvent } = await createOrganization(server, { currency: 'JPY' });
  const event = await createEvent();
  await event.generate(organizer, { kind: 'invitation', quantity: 3 });
  const phone = await openDashboard(organizer, event);
  await hears(phone, 'Guests: 3 tickets, ¥0, 100%', 'button');
  await event.sell();
  await hears(phone, 'Revenue: ¥1,500');
});
