import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

/** An event, and a phone on its form, filled in for two tickets by the organizer or a seller. */
async function openOrder({ quota, ...details } = {}) {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent(details);
  const person = quota ? await invite('seller', { events: [event], quota }) : organizer;
  const phone = await openPhone(person, { path: `events/${event.id}/generate` });
  await phone.fill({
    Quantity: '2',
    'Holder name': 'Inés Soto',
    'Holder email': 'ines@example.com',
  });
  return {
    event,
    person,
    phone,
    codes: async () =>
      (await organizer.ok.get(`/events/${event.id}/tickets`)).items.map(({ code }) => code),
    setPrice: (priceCents) =>
      organizer.ok.patch(`/ticket-types/${event.types.General.id}`, { priceCents }),
  };
}

const clipboardOf = ({ page }) => page.evaluate(() => navigator.clipboard.readText());

test('a double tap makes one set, whose codes can be shared then and later', async () => {
  const { phone, codes } = await openOrder({
    quota: 5,
    venue: 'Sala Norte',
    startsAt: '2099-01-16T22:30Z',
    endsAt: '2099-01-17T05:00Z',
  });
  await phone.sees('€30.00');
  await phone.assertAccessible();
  await phone.screenshot('generate');
  await phone.role('button', 'Generate').evaluate((button) => [button.click(), button.click()]);
  await phone.sees('2 General tickets for Inés Soto');
  await phone.screenshot('generate-codes');
  const made = await codes();
  assert.equal(made.length, 2);

  await phone.tap('Copy as text');
  await phone.sees('Copied');
  assert.deepEqual((await clipboardOf(phone)).split('\n'), [
    'Noche Eléctrica',
    'Fri 16 Jan 2099, 23:30 · Sala Norte',
    'General · Inés Soto',
    '',
    ...made,
  ]);

  await phone.tap('Tickets');
  await phone.tapRow('Inés Soto');
  await phone.sees('Order');
  const shared = [];
  phone.page.on('download', (picture) => shared.push(picture.suggestedFilename()));
  await phone.tap('Share');
  await until(() => shared.length === 2);
  assert.deepEqual(shared.sort(), made.map((code) => `${code}.png`).sort());
});

test('an invitation costs nothing', async () => {
  const { phone, person, event } = await openOrder();
  await phone.tap('Invitation', 'radio');
  await phone.sees('2 × €0.00');
  await phone.tap('Generate');
  await phone.sees('2 General invitations for Inés Soto');
  const { channels } = await person.ok.get(`/events/${event.id}/dashboard`);
  assert.deepEqual([channels.guest.sold, channels.guest.revenueCents], [2, 0]);
});

test('with 9 of 10 sold, 2 tickets are refused and none is made', async () => {
  const { phone, event, codes } = await openOrder({ capacity: 10 });
  await event.sell({ quantity: 9 });
  await phone.tap('Generate');
  await phone.sees('Not enough capacity');
  await phone.screenshot('generate-refused');
  assert.deepEqual(await codes(), []);
  assert.equal(await phone.field('Holder name').inputValue(), 'Inés Soto');
});

test('a seller who has used their quota is told so', async () => {
  const { phone, event, person, codes } = await openOrder({ quota: 3 });
  await event.generate(person, { quantity: 3 });
  await phone.sees('Quota reached (3 of 3)');
  assert.ok(await phone.role('button', 'Generate').isDisabled());
  assert.equal((await codes()).length, 3);
});

test('Generate is disabled with no seat left, and once sales are closed', async () => {
  const { phone, event, person } = await openOrder({ capacity: 1 });
  await event.sell();
  await phone.sees('Not enough capacity');
  assert.ok(await phone.role('button', 'Generate').isDisabled());
  await person.ok.patch(`/events/${event.id}`, { capacity: 5, status: 'closed' });
  await phone.sees('Sales are closed.');
  assert.ok(await phone.role('button', 'Generate').isDisabled());
  await phone.lacks(/4 left/);
});

test('a price that moves during the tap is refused, and the new total shows', async () => {
  const { phone, codes, setPrice } = await openOrder();
  await phone.page.route('**/tickets', (route) => setPrice(2000).then(() => route.continue()), {
    times: 1,
  });
  await phone.tap('Generate');
  await phone.role('alert').filter({ hasText: /price/i }).waitFor();
  await phone.sees('€40.00');
  assert.deepEqual(await codes(), []);
  await phone.tap('Generate');
  await phone.sees('2 General tickets for Inés Soto');
});

test('a retry after a lost reply gives the same tickets, though the price has moved', async () => {
  const { phone, codes, setPrice } = await openOrder();
  await phone.loseReply('**/tickets');
  await phone.tap('Generate');
  await phone.sees('Cannot reach the server. Check your connection and try again.');
  const first = await codes();
  assert.equal(first.length, 2);

  await setPrice(2000);
  await phone.sees('€40.00');
  await phone.tap('Generate');
  await phone.sees(first[0]);
  assert.deepEqual(await codes(), first);
});

test('Generate is disabled while offline, and the order is kept', async () => {
  const { phone } = await openOrder();
  await phone.setOffline(true);
  await phone.sees(/^Offline — showing data from \d\d:\d\d$/);
  assert.equal(await phone.role('button', 'Generate').isDisabled(), true);
  await phone.setOffline(false);
  await phone.tap('Generate');
  await phone.sees('2 General tickets for Inés Soto');
});

test('an organizer voids a ticket of their own from the history, and a seller cannot', async () => {
  const { event, person, phone, codes } = await openOrder();
  await phone.tap('Generate');
  await phone.sees('2 General tickets for Inés Soto');
  const [code] = await codes();
  await phone.tap('Tickets');
  await phone.tapRow('Inés Soto');
  await phone.tap(`Void ticket ${code}`);
  await phone.tap('Void');
  await phone.sees('Voided');
  await phone.screenshot('generated-history');
  assert.equal((await person.ok.get(`/events/${event.id}`)).revenueCents, 1500);

  const seller = await openOrder({ quota: 5 });
  await seller.phone.tap('Generate');
  await seller.phone.sees('2 General tickets for Inés Soto');
  await seller.phone.tap('Tickets');
  await seller.phone.tapRow('Inés Soto');
  await seller.phone.sees(/Seller: A seller/);
  assert.equal(await seller.phone.role('button', /^Void/).count(), 0);
});
