import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { GENERAL, review, sample, workbook } from './files.js';

const FIRST = '2025-08-10T17:40:24.000Z';
const rowsOf = (name) => Papa.parse(sample(name).toString().trim()).data;

// Sold, revenue and skipped rows; the fees; the first sale.
const LAYOUTS = {
  'eventbrite-attendees': [[3, 7000, 1], 0],
  'eventbrite-orders': [[4, 6000, 1], 420],
  'eventbrite-classic': [[2, 3300, 1], 600, '2024-11-29T21:28:00.000Z'],
  'pretix-positions': [[2, 5700, 2], 0],
  'pretix-orders': [[2, 5900, 1], 200],
  'pretix-spanish': [[2, 3000, 3], 0],
  'hi-events-purchases': [[4, 7500, 0], 0],
  'ticket-tailor': [[2, 3000, 0], 180, '2025-11-07T13:28:00.000Z'],
  tito: [[2, 5100, 1], 0],
  luma: [[2, 1500, 3], 0],
  shotgun: [[3, 6000, 0], 0],
  dice: [[3, 12900, 0], 0, '2025-08-10T17:40:00.000Z'],
  shopify: [[3, 6300, 3], 0],
  woocommerce: [[4, 8500, 1], 0],
  stripe: [[1, 1500, 1], 96],
};

for (const [name, [figures, fees, first = FIRST]] of Object.entries(LAYOUTS)) {
  test(`${name} imports with no correction, whether or not the event has prices yet`, async () => {
    for (const types of [[], [GENERAL]]) {
      const found = await review(sample(name), { types });
      assert.deepEqual([found.questions, found.problems, found.ready], [[], [], true]);
      assert.deepEqual(found.figures, figures);
      assert.equal(found.preview.firstSaleAt, first);
      assert.equal(
        found.added.reduce((sum, { fee }) => sum + fee, 0),
        fees,
      );
      assert.equal(found.added[0].holderEmail, name === 'woocommerce' ? '' : 'lucia@example.com');
      if (!/stripe|pretix-orders/.test(name)) assert.equal(found.added[0].holderName, 'Lucía Vega');
    }
  });
}

test('a workbook of text cells keeps its long barcodes', async () => {
  const found = await review(await workbook({ Attendees: rowsOf('eventbrite-attendees') }));
  assert.deepEqual(found.figures, [3, 7000, 1]);
  assert.equal(found.added[0].barcode, '1300000000121000000001001');
});

test('of several sheets, the one with ticket types is read, and another can be chosen', async () => {
  const file = await workbook({
    Orders: rowsOf('pretix-orders'),
    'Order positions': rowsOf('pretix-positions'),
    'Order fees': [
      ['Order code', 'Order date', 'Fee type', 'Price'],
      ['QX7KD', '2025-08-10', 'Service fee', '1.00'],
    ],
  });
  assert.deepEqual((await review(file)).figures, [2, 5700, 2]);
  const orders = await review(file, { answers: { sheet: 'Orders' }, types: [GENERAL] });
  assert.deepEqual(orders.figures, [2, 5900, 1]);
});

test('a report that lacks prices, counts or types says what to export instead', async () => {
  const asks = async (name, options, id, advice) => {
    const { asked, questions, ready } = await review(sample(name), options);
    assert.deepEqual([asked, ready], [[id], false]);
    assert.match(questions[0].message, advice);
  };
  await asks('hi-events-attendees', {}, 'column.amount', /report of purchases or orders/);
  await asks('hi-events-orders', { types: [GENERAL] }, 'tickets', /report of tickets or purchases/);
  await asks('hi-events-orders', { types: [] }, 'tickets', /report of tickets or purchases/);
  await asks('eventbrite-orders', {}, 'ticketType', /report of tickets or attendees/);

  const answers = { tickets: 'byPrice', timezone: 'UTC' };
  const counted = await review(sample('hi-events-orders'), { types: [GENERAL], answers });
  assert.deepEqual([counted.figures, counted.preview.firstSaleAt], [[3, 4000, 1], FIRST]);
});

test('an order’s total is shared among its lines by their prices', async () => {
  const parts = async (name) =>
    (await review(sample(name))).added
      .slice(0, 2)
      .map((row) => [row.type, row.quantity, row.amount]);
  assert.deepEqual(await parts('shopify'), [
    ['General', 2, 2700],
    ['VIP', 1, 3600],
  ]);
  assert.deepEqual(await parts('woocommerce'), [
    ['General', 2, 3000],
    ['VIP', 1, 4000],
  ]);
});

test('two columns called Estado are told apart by their values', async () => {
  const { mapping } = await review(sample('pretix-spanish'));
  assert.deepEqual([mapping.status, mapping.province], ['Estado', 'Estado (2)']);
});
