import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { fillPath } from '../access/fixture.js';
import { assertSoundBooks, storeWithoutTickets } from '../support/books.js';
import { useTestServer } from '../support/server.js';
import { HEADER, lines, manyOrders } from './files.js';
import { betweenSteps, openEvent, undo } from './importing.js';

const server = useTestServer();

const LONG_AGO = '2025-01-01T12:00:00Z';
const WHEN = '13/03/2026 21:05';
const WITH_BARCODES = `${HEADER};Barcode;Holder name`;
const PARTY = lines(
  WITH_BARCODES,
  `A1;${WHEN};General;1;15;Paid;g-one;Iván Soto`,
  `A1;${WHEN};General;1;15;Paid;g-two;Iván Soto`,
  `A1;${WHEN};VIP;1;40;Paid;v-one;Iván Soto`,
);

async function setUp() {
  const world = await openEvent(server, { capacity: 10_000 });
  const { organizer, event } = world;
  const read = (path) => organizer.ok.get(`/events/${event.id}/${path}`);
  async function scan(code) {
    const { body } = await organizer.post(`/events/${event.id}/check-ins`, { code });
    return body.code ?? `${body.holderName}, ${body.ticketTypeName}`;
  }
  const typeNames = async () => (await read('ticket-types')).items.map(({ name }) => name);
  return { ...world, read, scan, typeNames };
}

test('orders that the shop reports in mid-import count once, whatever their date', async (t) => {
  const { event, shop, bring, headline } = await setUp();
  betweenSteps(t, server, async () => {
    for (const reference of ['B0', 'B398', 'B399-1']) {
      await event.sell({ reference, createdAt: LONG_AGO });
    }
    await shop.ok.post('/shop/withdrawals', { saleReference: 'B398' });
  });
  await bring(manyOrders(400));
  assert.deepEqual(await headline(), [400, 600_000]);
});

test('so do those of a large batch that still lacks its tickets', async (t) => {
  const { event, shop, bring, headline } = await setUp();
  const sales = [
    event.sale({ reference: 'B399', createdAt: LONG_AGO }),
    event.sale({ quantity: 600, amountCents: 0 }),
  ];
  betweenSteps(t, server, () => storeWithoutTickets(server, shop, sales));
  await bring(manyOrders(400));
  assert.deepEqual(await headline(), [1000, 600_000]);
  await assertSoundBooks(server);
});

test('an order that the shop takes over keeps its admissions, barcodes and holder', async () => {
  const { organizer, event, bring, read, scan } = await setUp();
  await bring(PARTY);
  await scan('g-two');
  const vip = await organizer.ok.post(`/events/${event.id}/check-ins`, { code: 'v-one' });
  await event.sell({ reference: 'A1-1', quantity: 2 });
  await event.sell({ reference: 'A1-2', type: 'VIP', barcodes: ['v-one'] });

  const { admitted, sold } = await read('arrivals');
  assert.deepEqual([admitted, sold], [2, 3]);
  assert.deepEqual([await scan('g-two'), await scan('v-one')], ['ticket_used', 'ticket_used']);
  assert.equal(await scan('g-one'), 'Iván Soto, General');
  await organizer.ok.delete(`/check-ins/${vip.id}`);
  assert.equal(await scan('v-one'), 'Iván Soto, VIP');
  const found = await read('orders?search=soto');
  assert.deepEqual(found.items.map(({ reference }) => reference).sort(), ['A1-1', 'A1-2']);
});

test('a ticket with no order number is known by its barcode when the shop reports it', async () => {
  const { event, bring, headline, scan } = await setUp();
  await bring(PARTY, { mapping: { order: null } });
  await scan('g-one');
  await event.sell({ quantity: 2, barcodes: ['g-one', 'g-two'] });
  assert.deepEqual(await headline(), [3, 7000]);
  assert.deepEqual(
    [await scan('g-one'), await scan('g-two')],
    ['ticket_used', 'Iván Soto, General'],
  );
});

test('someone who is in stays in when the file is undone and imported again', async () => {
  const { organizer, bring, read, scan } = await setUp();
  const first = await bring(PARTY);
  await scan('g-two');
  await undo(organizer, first);
  assert.deepEqual((await read('orders?search=soto')).items, []);
  await bring(PARTY);
  assert.equal((await read('arrivals')).admitted, 1);
  assert.deepEqual(
    [await scan('g-two'), await scan('g-one')],
    ['ticket_used', 'Iván Soto, General'],
  );
});

test('no report, statement, export or invoice holds part of an import', async (t) => {
  const { id, organizer, event, createEvent, bring } = await setUp();
  const other = await createEvent();
  await event.sell({ createdAt: LONG_AGO });
  const statements = `/organizations/${id}/statements`;
  const [statement] = (await organizer.ok.get(statements)).items;
  const files = Object.keys((await organizer.ok.get('/openapi.json')).paths)
    .filter((pattern) => pattern.endsWith('.csv'))
    .map((pattern) => fillPath(pattern, { ids: { events: event.id, statements: statement.id } }));
  const paths = [...files, `/events/${event.id}/report`, statements, `/statements/${statement.id}`];
  const ask = () =>
    Promise.all([
      server.operator.patch(`/operator/statements/${statement.id}`, { status: 'invoiced' }),
      ...paths.map((path) => organizer.get(path)),
    ]);
  const outcomes = (replies) => replies.map(({ status, body }) => body.code ?? status);

  const during = betweenSteps(t, server, async () => [
    await ask(),
    await organizer.get(`/events/${other.id}/report`),
  ]);
  await bring(manyOrders(400));
  const [refused, elsewhere] = await during;
  assert.deepEqual(outcomes(refused), Array(9).fill('import_running'));
  assert.equal(elsewhere.status, 200);
  const after = await ask();
  assert.deepEqual(outcomes(after), Array(9).fill(200));
  assert.equal(after[0].body.grossCents, 401 * 1500);
});

test('an export of several pages shows the books as they stood when it was asked for', async (t) => {
  const { organizer, event, refund, shop, bring, books } = await setUp();
  await bring(manyOrders(500));
  const [refunded, withdrawn] = [await event.sell(), await event.sell({ feeCents: 75 })];
  const { tickets } = await event.generate(organizer);
  const before = await books();

  const { asMember } = server.database;
  const paging = t.mock.method(server.database, 'asMember', async (...call) => {
    const result = await asMember(...call);
    if (result?.rowCount !== 500) return result;
    paging.mock.restore();
    await event.sell({ reference: 'B0' });
    await refund(refunded);
    await shop.ok.post('/shop/withdrawals', { saleReference: withdrawn.reference });
    await organizer.ok.post(`/tickets/${tickets[0].id}/void`);
    return result;
  });
  const file = await organizer.ok.get(`/events/${event.id}/sales.csv`);
  const rows = parse(file, { bom: true, columns: true });
  const centsIn = (header) => rows.reduce((sum, row) => sum + Math.round(row[header] * 100), 0);
  assert.deepEqual(['Line total', 'Refunded amount', 'Fee'].map(centsIn), before);
  assert.notDeepEqual(await books(), before);
});

test('a failed import leaves no sale, refund or ticket type of its own', async (t) => {
  const { organizer, event, bring, books, read, typeNames } = await setUp();
  await bring(lines(HEADER, 'A1;2024-03-13 21:05;General;1;15;Paid'));
  const file = lines(
    manyOrders(400).replaceAll('General', 'Early'),
    'A1;2024-03-13 21:05;General;1;15;Refunded',
    'Y;2026-03-13 21:05;VIP;1;40;Paid',
    'Z;2026-03-13 21:05;Late;1;20;Paid',
  );
  betweenSteps(t, server, () => organizer.ok.delete(`/ticket-types/${event.types.VIP.id}`));
  assert.equal((await bring(file)).status, 'failed');
  assert.deepEqual([await books(), await typeNames()], [[1500, 0, 0], ['General']]);
  assert.equal((await read('report')).rows.length, 1);

  assert.equal((await bring(file)).status, 'done');
  assert.deepEqual(await books(), [607_500, 1500, 0]);
});

test('an import that has begun to refund is finished, even if a step fails', async (t) => {
  const { bring, headline } = await setUp();
  await bring(manyOrders(100));
  betweenSteps(t, server, () => server.sql('select 1 / 0')).catch(() => {});
  const { status } = await bring(manyOrders(100).replaceAll('Paid', 'Refunded'));
  assert.deepEqual([status, await headline()], ['done', [0, 0]]);
});

test('the ticket types of a file that was undone can be deleted', async () => {
  const { organizer, event, bring, read, typeNames } = await setUp();
  const wrong = await bring(lines(HEADER, `A1;${WHEN};Balcony;1;15;Paid`));
  const { id } = (await read('ticket-types')).items.at(-1);
  assert.equal((await organizer.delete(`/ticket-types/${id}`)).body.code, 'has_sales');
  await undo(organizer, wrong);
  await organizer.ok.delete(`/ticket-types/${id}`);
  assert.deepEqual(await typeNames(), ['General', 'VIP']);
  assert.equal((await event.trySell({ ticketTypeId: id, alreadyPaid: true })).status, 404);
  await organizer.ok.post(`/events/${event.id}/ticket-types`, { name: 'Balcony', priceCents: 1 });
});

test('a file credits someone who was a seller when they sold, and has been promoted since', async () => {
  const { organizer, event, invite, bring, read } = await setUp();
  const ana = await invite('seller', { events: [event] });
  const row = `A1;${new Date().toISOString()};General;1;15;Paid;${ana.sellerCode}`;
  await organizer.ok.patch(`/memberships/${ana.membershipId}`, { role: 'promoter' });
  await bring(lines(`${HEADER};Seller`, row));
  assert.equal((await read('dashboard')).channels.link.sold, 1);
});

test('the rollups agree with the rows after all of that', () => assertSoundBooks(server));
