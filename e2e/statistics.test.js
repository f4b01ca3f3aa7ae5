import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sellLedger } from '../server/test/support/ledger.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const openStatistics = (person, event, options) =>
  openPhone(person, { path: `events/${event.id}/statistics`, ...options });
const hears = (phone, label) => phone.role('group', label).first().waitFor();

/** Ended on a Wednesday at 18:00, so that its comparison is the same on any day. */
async function finishedEvent(organization, name, sales) {
  const dates = { startsAt: '2026-10-28T12:00+01:00', endsAt: '2026-10-28T18:00+01:00' };
  const event = await organization.createEvent({ name, status: 'draft', ...dates });
  for (const [day, quantity, more] of sales) {
    await event.sell({ createdAt: `2026-10-${day}:00Z`, quantity, alreadyPaid: true, ...more });
  }
  return event;
}

test('a week compares with the one before, and shows a dash if that had no sales', async () => {
  const norte = await createOrganization(server);
  const firstWeek = await finishedEvent(norte, 'Carnaval', [['27T10', 4]]);
  await finishedEvent(norte, 'Jazz en el Patio', [
    ['19T10', 10, { device: 'ios', buyerProvince: 'malaga' }],
    ['21T15', 20, { device: 'android', buyerProvince: 'Madrid' }],
    ['24T20', 15, { device: 'ios', buyerProvince: 'Málaga' }],
    ['26T10', 12],
    ['28T16', 24, { device: 'desktop' }],
  ]);

  const phone = await openStatistics(norte.organizer, firstWeek);
  await phone.tap('Week', 'radio');
  await phone.sees('Against the previous week');
  await phone.sees('This event has ended.');
  await hears(phone, 'Tickets: 4 tickets against 0 tickets, no percentage');
  assert.equal(await phone.text('—').count(), 2);

  await phone.tap('Event: Carnaval');
  await phone.tap(/Jazz en el Patio/, 'radio');
  await hears(phone, 'Tickets: 36 tickets against 30 tickets, +20.0%');
  await phone.screenshot('statistics-week');
  await phone.tap('Day', 'radio');
  await phone.sees('24 tickets · €360.00');
  await phone.tap('Previous day');
  await phone.sees('0 tickets · €0.00');
  await phone.sees('Peak 17:00');
  await hears(phone, 'Málaga: 25 tickets');
  await hears(phone, 'Android: 20 tickets, 25%');
  await phone.assertAccessible();
  await phone.page.setViewportSize({ width: 320, height: 1900 });
  await phone.screenshot('statistics-narrow');
});

test('a seller sees their own sales, which stay readable offline', async () => {
  const { event, ana } = await sellLedger(await createOrganization(server));
  const phone = await openStatistics(ana, event);
  await phone.sees('Your sales');
  await phone.role('button', 'Online: 0 tickets, €0.00, 0%').waitFor();
  await phone.tap(/^Link: 3 tickets, €.*, 38%$/);
  await phone.role('heading', 'Link').waitFor();
  await phone.tap('Back');

  await phone.setOffline(true);
  await phone.tap('Month', 'radio');
  await phone.role('button', 'Try again').waitFor();
  await phone.tap('Day', 'radio');
  await phone.sees(/^Offline — showing data from/);
  await phone.role('button', /^Link: 3 tickets/).waitFor();
});

test('an event with no sales says so, and one with all refunded says that', async () => {
  const norte = await createOrganization(server);
  const event = await norte.createEvent();
  const phone = await openStatistics(norte.organizer, event);
  await phone.sees('No sales yet');

  await norte.refund(await event.sell());
  await norte.organizer.ok.patch(`/events/${event.id}`, { status: 'cancelled' });
  await phone.tap('Week', 'radio');
  await phone.sees('Nothing remains sold');
  await phone.sees('This event is cancelled.');
});

test('days open on the latest sales, page to earlier ones, and keep the chosen day', async () => {
  const norte = await createOrganization(server);
  const event = await norte.createEvent();
  const sell = (day, quantity) => event.sell({ createdAt: `2026-${day}T12:00Z`, quantity });
  await sell('06-09', 2);
  await sell('06-10', 3);
  const phone = await openStatistics(norte.organizer, event);
  await phone.sees('3 tickets · €45.00');
  await phone.sees('Days and hours are in Europe/Madrid time.');
  await phone.role('heading', 'All time').waitFor();

  await phone.tap('Previous day');
  await sell('01-05', 7);
  await phone.role('button', 'Earlier').and(phone.page.locator(':enabled')).waitFor();
  await phone.sees('2 tickets · €30.00');
  await phone.screenshot('statistics-days');
  await phone.tap('Earlier');
  await phone.sees('7 tickets · €105.00');
  await phone.tap('Later');
  await phone.role('img', /Wed 10 Jun 2026: 3 tickets/).waitFor();
});

test('the event picker starts with what is next, and marks what has ended', async () => {
  const norte = await createOrganization(server);
  const dates = { startsAt: '2025-01-01T20:00Z', endsAt: '2025-01-02T02:00Z' };
  await norte.createEvent({ name: 'Oldest', status: 'draft', ...dates });
  await finishedEvent(norte, 'Last', []);
  const phone = await openStatistics(norte.organizer, await norte.createEvent({ name: 'Next' }));
  await phone.tap('Event: Next');
  await phone.sees('Oldest');
  const rows = await phone.role('radio', /Norte Live/).allInnerTexts();
  assert.deepEqual(
    rows.map((row) => [row.split('\n')[0], row.includes('Ended')]),
    [
      ['Next', false],
      ['Last', true],
      ['Oldest', true],
    ],
  );
  await phone.screenshot('event-picker');
});
