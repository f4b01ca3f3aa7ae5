import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FIRST_FILE,
  GENERAL,
  LATER_FILE,
  lines,
  manyOrders,
  VIP,
} from '../server/test/imports/files.js';
import { headlineOf } from '../server/test/imports/importing.js';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

async function openImports() {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent({ ticketTypes: [GENERAL, VIP] });
  const phone = await openPhone(organizer, { path: `events/${event.id}` });
  async function fromMenu() {
    await phone.tap('Options');
    await phone.role('dialog').getByRole('button', { name: 'Import sales' }).click();
    await phone.role('button', 'Choose a file').waitFor();
  }
  async function choose(text) {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.tap('Choose a file'),
    ]);
    await chooser.setFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  }
  const drop = (text) =>
    phone.page.evaluate((content) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([content], 'later.csv'));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
    }, text);
  await fromMenu();
  const line = (label) => phone.role('group', label).waitFor();
  return { organizer, event, phone, fromMenu, choose, drop, line };
}

test('a file is picked and confirmed, a later one is dropped, and that one is undone', async () => {
  const { organizer, event, phone, fromMenu, choose, drop, line } = await openImports();
  await phone.screenshot('import-start');
  await choose(FIRST_FILE);
  await phone.sees('4 new tickets, €85.00');
  await line('Unpaid or cancelled, skipped: 1 row');
  await line('Totals or notes, skipped: 1 row');
  await phone.screenshot('import-preview');
  await phone.assertAccessible();
  await phone.tap('Import');
  await phone.tap('See the dashboard');
  await phone.sees('€85.00');

  await fromMenu();
  await drop(FIRST_FILE);
  await phone.sees('This file changes nothing, so there is nothing to import.');
  await phone.tap('Back');
  await phone.role('button', 'Choose a file').waitFor();
  await drop(LATER_FILE);
  await phone.sees('3 new tickets, €95.00');
  await line('Already here: 3 tickets');
  await line('Refunded since: 1 ticket, €15.00');
  await phone.loseReply('**/confirm');
  await phone.tap('Import');
  await phone.sees('These sales are in your figures.');
  await phone.screenshot('import-done');
  await phone.tap('See the dashboard');
  await phone.sees('€165.00');

  await fromMenu();
  await phone.screenshot('import-list');
  await phone.assertAccessible();
  await phone.tapRow('later.csv');
  await phone.tap('Undo this import');
  await phone.tap('Undo');
  await phone.sees('This import was undone. The file can be imported again.');
  assert.deepEqual(await headlineOf(organizer, event), [3, 7000]);
});

test('an unclear file is asked about, corrected and, once left, not kept', async () => {
  const { event, phone, choose } = await openImports();
  await choose('%PDF-1.7');
  await phone.sees('This is a PDF. Export the orders from your shop as CSV or XLSX');
  await choose(
    lines('Fecha;Entrada;Pax;Importe;DNI', '03/04/2026;VIP;2;80;X-777', 'ayer;VIP;1;40;X-888'),
  );
  await phone.sees('In a date such as “03/04/2026”, does the day or the month come first?');
  await phone.screenshot('import-question');
  await phone.tapRow('Day first');
  await phone.lacks('Month first');
  await phone.tap('Choose');
  await phone.tap('None: each row is one ticket', 'radio');
  await phone.sees('Row 3: “ayer” under “Fecha” cannot be read');
  assert.ok(await phone.role('button', 'Import').isDisabled());
  await phone.screenshot('import-problems');
  await phone.tap('Leave these rows out', 'switch');

  await phone.tapRow('Columns');
  await phone.assertAccessible();
  await phone.tapRow('Tickets None');
  await phone.screenshot('import-columns');
  await phone.tap('Pax 2 · 1', 'radio');
  await phone.sees('2 new tickets, €80.00');
  assert.doesNotMatch(await phone.stored(), /X-777/);

  await phone.tap('Back');
  const drafts = () =>
    server.sql('select from private.import_drafts where event_id = $1', [event.id]);
  await until(async () => (await drafts()).length === 0);
});

test('a long import shows its progress, and goes on when its screen is left', async () => {
  const { phone, choose } = await openImports();
  await server.sql(`
    create function private.dawdle() returns trigger language plpgsql
    as 'begin perform pg_sleep(0.4); return null; end';
    create trigger dawdle after insert on private.imported_rows execute function private.dawdle()`);
  await choose(manyOrders(6000));
  await phone.tap('Import');
  await phone.sees('These sales are being imported.');
  await phone.screenshot('import-running');
  await phone.tap('Back');
  await phone.sees('Importing');
  await server.sql('drop function private.dawdle cascade');
  await phone.tap('Back');
  await phone.sees('€90,000.00');
});
