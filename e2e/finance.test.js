import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { openBooks } from '../server/test/support/books.js';
import { sellLedger } from '../server/test/support/ledger.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

let norte, event, ana;
const { server, openPhone } = useApp({
  async setUp() {
    norte = await createOrganization(server);
    const dates = { soldAt: '2026-01-15T12:00Z', refundedAt: '2026-02-15T12:00Z' };
    ({ event, ana } = await sellLedger(norte, dates));
  },
});

const showsIn = (phone, card, line) =>
  phone.role('group', card).getByRole('group', { name: line, exact: true }).waitFor();

test('the report shows its total, and exports one row per ticket type', async () => {
  const phone = await openPhone(norte.organizer, { path: `events/${event.id}/report` });
  await showsIn(phone, 'Total', 'Net: €305.75');
  await showsIn(phone, 'General', 'Refunds: €30.00');
  await showsIn(phone, 'VIP', 'Invitations: 2');
  await phone.assertAccessible();
  await phone.screenshot('report');

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export')]);
  assert.match(download.suggestedFilename(), /^Noche Eléctrica \d{4}-\d\d-\d\d report\.csv$/);
  const [header, ...rows] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  assert.match(header, /^\ufeff"Ticket type",/);
  assert.deepEqual(rows, [
    '"General",12,230.00,8.25,30.00,0,191.75',
    '"VIP",5,120.00,6.00,0.00,2,114.00',
    '',
  ]);

  await phone.setOffline(true);
  assert.equal(await phone.role('button', 'Export needs a connection').isDisabled(), true);
  await showsIn(phone, 'Total', 'Net: €305.75');
});

test('billing lists months with their status, and opens one by event', async () => {
  const { items } = await norte.organizer.ok.get(`/organizations/${norte.id}/statements`);
  await server.operator.ok.patch(`/operator/statements/${items.at(-1).id}`, { status: 'invoiced' });
  const phone = await openPhone(norte.organizer);
  await phone.tab('Billing');
  await phone.role('button', 'February 2026, Open, net payout −€30.00').waitFor();
  await phone.assertAccessible();
  await phone.screenshot('billing');

  await phone.tap('January 2026, Invoiced, net payout €270.75');
  await showsIn(phone, 'Noche Eléctrica', 'Fees: €14.25');
  await phone.screenshot('statement');
  await phone.open(`billing/${items[0].id}`);
  await showsIn(phone, 'Noche Eléctrica', 'Collected by your team: €65.00');
});

test('an organizer of two organizations sees each in its own currency', async () => {
  const empty = await createOrganization(server, { name: 'Alba' });
  const { email } = empty.organizer;
  const tokyo = await createOrganization(server, { email, name: 'Sakura', currency: 'JPY' });
  await (await tokyo.createEvent()).sell({ createdAt: '2026-03-15T12:00Z' });

  const phone = await openPhone(empty.organizer, { path: 'billing' });
  await phone.sees('No statements yet');
  await phone.tap('Organization: Alba');
  await phone.tap('Sakura', 'radio');
  await phone.role('button', 'March 2026, Open, net payout ¥1,500').waitFor();
});

test('a seller has only their events, no Billing tab and no report', async () => {
  await norte.createEvent({ name: 'Jazz en el Patio' });
  const phone = await openPhone(ana);
  await phone.sees('Noche Eléctrica');
  assert.equal(await phone.text('Jazz en el Patio').count(), 0);
  assert.equal(await phone.role('tab', 'Billing').count(), 0);

  await phone.open(`events/${event.id}/report`);
  await phone.sees('Only an organizer can do this');
});

test('a statement says what was carried into it, and exports its lines in the reader’s locale', async () => {
  const { event, organizer, statements } = await openBooks(server);
  await event.sell({ createdAt: '2026-01-10T12:00Z' });
  const [january] = await statements();
  await server.operator.ok.patch(`/operator/statements/${january.id}`, { status: 'invoiced' });
  await event.sell({ createdAt: '2026-01-11T12:00Z', quantity: 2, feeCents: 150 });

  const path = `billing/${(await statements())[0].id}`;
  const phone = await openPhone(organizer, { path, locale: 'en-DE' });
  await phone.sees(
    'This payout includes €28,50 carried from January 2026, which was already invoiced.',
  );
  await phone.assertAccessible();
  await phone.screenshot('statement-carried');
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Every line: CSV'),
  ]);
  assert.equal(file.suggestedFilename(), 'Norte Live 2026-02 statement.csv');
  assert.match(
    await readFile(await file.path(), 'utf8'),
    /;2;30,00;1,50;0,00;28,50;0,00;"2026-01"/,
  );
});

test('the report names commission beside the net, and a refused export says why', async () => {
  const { event, organizer, invite } = await openBooks(server);
  await event.generate(await invite('seller', { events: [event] }), { quantity: 2 });
  await organizer.ok.put(`/events/${event.id}/commission`, { percent: 10, perTicketCents: 0 });
  await organizer.ok.patch(`/events/${event.id}`, { status: 'cancelled' });
  const phone = await openPhone(organizer, { path: `events/${event.id}/report` });
  await showsIn(phone, 'Total', 'Team commission: €3.00');
  await showsIn(phone, 'Total', 'Net: €30.00');
  await phone.sees('This event is cancelled.');
  await phone.screenshot('report-commission');

  await phone.page.route(/sales\.xlsx/, (route) =>
    route.continue({ url: `${route.request().url()}!` }),
  );
  await phone.tap('Every sale: Excel');
  await phone.sees('locale must be a language tag, such as es-ES');
});
