import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { formatCount, formatMoney } from '#core/money';
import { DAY } from '#core/time';
import { scratchDeployment } from '../server/test/support/deployment.js';
import { createRush } from '../server/test/support/rush.js';
import { createOrganization, fromNow, PASSWORD } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const BANNER = /^Offline — showing data from \d\d:\d\d$/;
const EUROS = { currency: 'EUR', currencyDigits: 2 };

async function seesHeadline(phone, sold, revenue) {
  await phone.role('group', sold).waitFor();
  await phone.role('group', `Revenue: ${revenue}`).waitFor();
}

test('from the first-run link to a shop sale on the open dashboard', async (t) => {
  const fresh = await (await scratchDeployment(t)).start();
  const [link] = await fresh.printed(/http\S+first-run\S+/);
  const phone = await openPhone(null, { url: fresh.url, path: link });
  const email = 'marta@example.com';
  await phone.fill({
    'Organization name': 'Norte Live',
    Currency: 'EUR',
    'Your name': 'Marta Ruiz',
    Email: email,
    Password: PASSWORD,
  });
  await phone.tap('Create the organization');
  await phone.sees('No events yet');

  const session = await fresh.anonymous.ok.post('/auth/login', { email, password: PASSWORD });
  const organizer = fresh.client(session.accessToken).ok;
  const [{ organizationId }] = (await organizer.get('/profile')).memberships;
  const { key } = await organizer.post(`/organizations/${organizationId}/shop-keys`, {
    name: 'Web shop',
  });
  const { id: eventId } = await organizer.post('/events', {
    organizationId,
    name: 'Noche Eléctrica',
    startsAt: fromNow(DAY),
    endsAt: fromNow(2 * DAY),
    capacity: 100,
  });
  const general = { name: 'General', priceCents: 1500 };
  const { id: ticketTypeId } = await organizer.post(`/events/${eventId}/ticket-types`, general);
  await organizer.patch(`/events/${eventId}`, { status: 'on_sale' });

  await phone.open('events');
  await phone.tapRow('Noche Eléctrica');
  await seesHeadline(phone, '0 of 100 sold', '€0.00');
  await phone.sees('Live');
  const sale = { reference: 'order-1', eventId, ticketTypeId, quantity: 2, amountCents: 3000 };
  await promisify(execFile)('curl', [
    ...['--fail', `${fresh.url}/shop/sales`, '-d', JSON.stringify(sale)],
    ...['-H', `Authorization: Bearer ${key}`, '-H', 'Content-Type: application/json'],
  ]);
  await seesHeadline(phone, '2 of 100 sold', '€30.00');
  await phone.role('button', 'Online: 2 tickets, €30.00, 100%').waitFor();
  await phone.role('img', /^2 tickets: Online 100%/).waitFor();
});

test('offline, an event opens with its cached figures, and catches up afterwards', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer);
  await phone.tapRow('Noche Eléctrica');
  await phone.sees('Live');
  await event.sell({ quantity: 2 });
  await seesHeadline(phone, '2 of 100 sold', '€30.00');
  await phone.tap('Back');

  await phone.setOffline(true);
  await phone.sees(BANNER);
  assert.ok(await phone.role('button', 'New event').isDisabled());
  await event.sell();
  await phone.tapRow('Noche Eléctrica');
  await seesHeadline(phone, '2 of 100 sold', '€30.00');
  await phone.sees(BANNER);
  await phone.screenshot('dashboard-offline');
  await phone.tap('Options');
  assert.ok(await phone.role('button', /Generate ticket/).isDisabled());
  await phone.page.keyboard.press('Escape');

  await phone.setOffline(false);
  await seesHeadline(phone, '3 of 100 sold', '€45.00');
  await phone.lacks(BANNER);
});

test('an event leaves and rejoins a seller’s open list with their assignment', async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const seller = await invite('seller', { events: [event] });
  const assignment = `/memberships/${seller.membershipId}/assignments/${event.id}`;
  const phone = await openPhone(seller);
  await phone.sees('Noche Eléctrica');
  await organizer.ok.delete(assignment);
  await phone.sees('No events yet');
  await organizer.ok.put(assignment, { quota: null });
  await phone.sees('Your sales: 0 tickets');
  await event.sell({ sellerCode: seller.sellerCode });
  await phone.sees('Your sales: 1 ticket');
});

test('an event that a colleague creates joins an organizer’s open list', async () => {
  const { createEvent, invite } = await createOrganization(server);
  const first = await createEvent();
  const phone = await openPhone(await invite('organizer'));
  await phone.sees('Noche Eléctrica');
  await first.sell();
  await phone.sees('€15.00');
  await createEvent({ name: 'Jazz en el Patio', status: 'draft' });
  await phone.sees('Jazz en el Patio');
});

test('after the server is killed in mid-rush, the screen ends equal to the database', async (t) => {
  const deployment = await scratchDeployment(t, { migrated: true });
  const first = await deployment.start();
  const organization = await createOrganization(first);
  const event = await organization.createEvent({ capacity: 100_000 });
  const phone = await openPhone(organization.organizer, { url: first.url });
  await phone.tapRow('Noche Eléctrica');
  await phone.sees('Live');

  const rush = createRush(organization, event);
  const stopSelling = rush.start(first);
  t.after(stopSelling);
  await rush.sold(100);
  await first.stop('SIGKILL');
  await phone.sees(BANNER);
  const second = await deployment.start({ PORT: new URL(first.url).port });
  await phone.lacks(BANNER);
  await rush.sold(100);
  await stopSelling();

  const { sold, revenueCents } = await organization.organizer.ok.get(`/events/${event.id}`);
  assert.ok(rush.acknowledged().length >= 200);
  await second.verify();
  const revenue = formatMoney(revenueCents, EUROS);
  await seesHeadline(phone, `${formatCount(sold)} of 100,000 sold`, revenue);
  await phone.role('button', `Online: ${formatCount(sold)} tickets, ${revenue}, 100%`).waitFor();
  await phone.tap('Back');
  await phone.sees(`${formatCount(sold)}/100,000`);
  await phone.sees(revenue);
});
