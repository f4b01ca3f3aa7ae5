import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { until } from '../server/test/support/until.js';
import { createOrganization, fromNow } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('a new organizer is asked to create an event, and a draft shows 0/100', async () => {
  const organization = await createOrganization(server);
  const phone = await openPhone(organization.organizer);
  await phone.sees('No events yet');
  await phone.sees('Create your first event.');
  await phone.role('button', 'New event').waitFor();
  await phone.screenshot('events-empty');
  await organization.createEvent({ status: 'draft' });
  await phone.open('events');
  await phone.sees('Draft');
  await phone.sees('0/100');
});

test('rows move with each sale, refund and edit, and past events are apart', async () => {
  const organization = await createOrganization(server);
  const { organizer, createEvent, refund } = organization;
  const night = await createEvent({ venue: 'Sala Norte' });
  const jazz = await createEvent({ name: 'Jazz en el Patio', capacity: 4 });
  await createEvent({ name: 'Carnaval', status: 'draft', capacity: 900 });
  const lastWeek = { startsAt: fromNow(-8 * DAY), endsAt: fromNow(-7 * DAY) };
  await createEvent({ name: 'Verbena', status: 'draft', ...lastWeek });
  await organizer.ok.put('/profile', { followedEventId: night.id });
  const phone = await openPhone(organizer);
  await phone.role('button', /^Noche Eléctrica, followed/).waitFor();
  assert.equal(await phone.text('Verbena').count(), 0);

  const sale = await night.sell({ quantity: 3 });
  await jazz.sell({ quantity: 4 });
  await phone.sees('3/100');
  await phone.sees('Sold out');
  await refund(sale, { quantity: 1 });
  await phone.sees('2/100');
  await phone.sees('€30.00');
  await organizer.ok.patch(`/events/${night.id}`, { capacity: 120 });
  await phone.sees('2/120');
  await phone.screenshot('events');
  await phone.assertAccessible();

  await phone.tap('Past', 'radio');
  await phone.sees('Verbena');
  await phone.lacks('Carnaval');
});

test('a seller sees only assigned events, and only their own sales', async () => {
  const organization = await createOrganization(server);
  const assigned = await organization.createEvent();
  await organization.createEvent({ name: 'Private Party' });
  const seller = await organization.invite('seller', { events: [assigned] });
  const phone = await openPhone(seller, { viewport: { width: 320, height: 640 } });
  await phone.sees('Your sales: 0 tickets');
  await assigned.sell({ quantity: 5 });
  await assigned.sell({ quantity: 2, sellerCode: seller.sellerCode });
  await phone.sees('Your sales: 2 tickets');
  await phone.sees('€30.00');
  await phone.screenshot('events-seller');
  assert.equal(await phone.text('Private Party').count(), 0);
  assert.equal(await phone.role('button', 'New event').count(), 0);
});

test('with only past events, Upcoming does not claim that there are none', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await createEvent({ status: 'draft', startsAt: fromNow(-2 * DAY), endsAt: fromNow(-DAY) });
  const phone = await openPhone(organizer);
  await phone.sees('No upcoming events');
});

test('a row of the second page follows sales and edits, and moves with its date', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  for (let count = 0; count < 50; count += 1) {
    await createEvent({ status: 'draft', ticketTypes: [] });
  }
  const nextMonth = { startsAt: fromNow(30 * DAY), endsAt: fromNow(31 * DAY) };
  const name = 'Closing party '.repeat(8).trim();
  const last = await createEvent({ name, ...nextMonth });
  const phone = await openPhone(organizer);
  await phone.text('Draft').first().hover();
  await until(async () => {
    await phone.page.mouse.wheel(0, 2000);
    return phone.text(name).count();
  });
  await last.sell({ quantity: 7 });
  await phone.sees('7/100');
  await phone.page.mouse.wheel(0, 2000);
  await phone.screenshot('events-long');

  const cursors = [];
  phone.page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/events') cursors.push(searchParams.get('cursor'));
  });
  await organizer.ok.patch(`/events/${last.id}`, { name: 'Afterparty' });
  await phone.sees('Afterparty');
  assert.ok(cursors.length > 0 && cursors.every(Boolean), 'Only its own page is read again');

  await organizer.ok.patch(`/events/${last.id}`, { startsAt: fromNow(DAY) });
  await phone.lacks('Afterparty');
  await until(async () => {
    await phone.page.mouse.wheel(0, -2000);
    return phone.text('Afterparty').count();
  });
});

test('an edit still shows when the first fetch after it fails', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const phone = await openPhone(organizer);
  await event.sell();
  await phone.sees('1/100');
  await phone.page.route(/\/events\?/, (route) => route.fulfill({ status: 500 }), { times: 2 });
  await organizer.ok.patch(`/events/${event.id}`, { capacity: 120 });
  await phone.sees('1/120');
});
