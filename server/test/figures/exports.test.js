import assert from 'node:assert/strict';
import { test } from 'node:test';
import contentDisposition from 'content-disposition';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { column } from '../../src/spreadsheets/index.js';
import { WORKBOOK_ROWS, toWorkbook } from '../../src/spreadsheets/workbook.js';
import { openBooks } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { sellLedger } from '../support/ledger.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function download(person, path) {
  const headers = { authorization: `Bearer ${person.token}` };
  const response = await fetch(server.url + path, { headers });
  assert.equal(response.status, 200);
  const { parameters } = contentDisposition.parse(response.headers.get('content-disposition'));
  return { name: parameters.filename, bytes: Buffer.from(await response.arrayBuffer()) };
}
const csvAt = async (person, path, options) =>
  parse((await download(person, path)).bytes, { bom: true, columns: true, ...options });
async function workbookAt(person, path) {
  const sheets = await readExcelFile((await download(person, path)).bytes);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
const centsIn = (rows, header) => rows.reduce((sum, row) => sum + Math.round(row[header] * 100), 0);

test('every sale is exported, and adds up to the report', async () => {
  const books = await openBooks(server);
  const { organizer } = books;
  const { event, ana } = await sellLedger(books);
  await books.withdraw(await event.sell({ feeCents: 75 }));

  const rows = await csvAt(organizer, `/events/${event.id}/sales.csv`);
  assert.deepEqual(
    [rows.length, ...['Line total', 'Fee', 'Refunded amount'].map((name) => centsIn(rows, name))],
    [10, 35000, 1425, 3000],
  );
  const { Channel, Status, Quantity, Seller, 'Seller code': code } = rows[3];
  assert.deepEqual(
    [Channel, Status, Quantity, Seller, code],
    ['Generated', 'Generated', '3', 'Ana', ana.sellerCode],
  );

  const { Sales, Summary } = await workbookAt(organizer, `/events/${event.id}/sales.xlsx`);
  assert.equal(Sales.length, 1 + 10);
  assert.deepEqual(Summary.slice(1), [
    ['General', 12, 230, 8.25, 30, 0, 191.75],
    ['VIP', 5, 120, 6, 0, 2, 114],
    ['Total', 17, 350, 14.25, 30, 2, 305.75],
  ]);
});

test('cells are local times, numbers and text, in a file named after the event', async () => {
  const dates = { startsAt: '2030-01-19T23:30Z', endsAt: '2030-01-20T05:00Z' };
  const { event, organizer } = await openBooks(server, { name: 'Rock/Pop "Ñ" 🎟', ...dates });
  const holderName = '=HYPERLINK("x");\n1';
  await event.sell({
    reference: '007',
    amountCents: 123450,
    holderName,
    createdAt: '2026-07-31T22:30Z',
  });
  const path = `/events/${event.id}/sales`;

  const [inSpain] = await csvAt(organizer, `${path}.csv?locale=es-ES`, { delimiter: ';' });
  assert.deepEqual(
    [inSpain.Date, inSpain['Line total'], inSpain['Holder name']],
    ['2026-08-01 00:30:00', '1234,50', `'${holderName}`],
  );
  const [inMexico] = await csvAt(organizer, `${path}.csv?locale=es_MX`);
  assert.equal(inMexico['Line total'], '1234.50');
  assertRefused(await organizer.get(`${path}.csv?locale=!`), 400, /such as es-ES/);

  const [headers, cells] = (await workbookAt(organizer, `${path}.xlsx`)).Sales;
  const cell = (header) => cells[headers.indexOf(header)];
  assert.deepEqual(['Order', 'Line total', 'Holder name'].map(cell), ['007', 1234.5, holderName]);
  assert.equal(Math.round(cell('Date') / 1000) * 1000, Date.parse('2026-08-01T00:30Z'));
  assert.equal(
    (await download(organizer, `${path}.csv`)).name,
    'Rock-Pop -Ñ- 🎟 2030-01-20 sales.csv',
  );
});

test('sales of one instant are each exported once, however many pages they fill', async () => {
  const { event, organizer, shop } = await openBooks(server, { capacity: 2000 });
  const sales = Array.from({ length: 1000 }, () => event.sale({ createdAt: '2026-01-10T12:00Z' }));
  await shop.ok.post('/shop/sales/batch', { sales });
  const rows = await csvAt(organizer, `/events/${event.id}/sales.csv`);
  assert.deepEqual(
    rows.map(({ Order }) => Order).sort(),
    sales.map((sale) => sale.reference).sort(),
  );
});

test('the lines of each statement add up to it, carried ones included', async () => {
  const books = await openBooks(server);
  const { event, organizer, statements } = books;
  await sellLedger(books, { soldAt: '2026-01-15T12:00Z', refundedAt: '2026-02-15T12:00Z' });
  const inJanuary = { createdAt: '2026-01-20T12:00Z', feeCents: 75 };
  await books.withdraw(await event.sell(inJanuary));
  const unpaid = await event.sell(inJanuary);
  const january = (await statements()).at(-1);
  await server.operator.ok.patch(`/operator/statements/${january.id}`, { status: 'invoiced' });
  await books.withdraw(unpaid);

  const headers = ['Gross', 'Fees', 'Refunds', 'Net payout', 'Collected by your team'];
  const lines = [];
  for (const { id, grossCents, feeCents, refundCents, netCents, teamCents } of await statements()) {
    const rows = await csvAt(organizer, `/statements/${id}/lines.csv`);
    assert.deepEqual(
      headers.map((header) => centsIn(rows, `${header} (EUR)`)),
      [grossCents, feeCents, refundCents, netCents, teamCents],
    );
    lines.push(rows.map((row) => `${row.Line} ${row['Carried from']}`.trim()));
  }
  assert.deepEqual(lines, [
    ['Generated', 'Void', 'Generated'],
    ['Refund', 'Withdrawal 2026-01'],
    Array(8).fill('Sale'),
  ]);
  const { Summary } = await workbookAt(organizer, `/statements/${january.id}/lines.xlsx`);
  assert.deepEqual(Summary.at(-1), ['Total', 300, 15, 0, 285, 0]);
});

test('a workbook past its limit is refused, and points to CSV', async () => {
  const sheet = {
    name: 'Big',
    columns: [column.count('n', 'N')],
    rows: Array(WORKBOOK_ROWS + 1).fill({ n: 1 }),
  };
  await assert.rejects(toWorkbook([sheet], { currencyDigits: 2 }), {
    status: 413,
    message: /as CSV/,
  });
});
