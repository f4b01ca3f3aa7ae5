import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { assertSoundBooks, openBooks } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();

const endings = {
  deactivated: (organizer, path) => organizer.ok.patch(path, { active: false }),
  promoted: (organizer, path) => organizer.ok.patch(path, { role: 'promoter' }),
  'taken off the event': (organizer, path, event) =>
    organizer.ok.delete(`${path}/assignments/${event.id}`),
};
for (const [ending, end] of Object.entries(endings)) {
  test(`a sale made before its seller was ${ending} is theirs, however late it is reported`, async () => {
    const { event, organizer, invite, read } = await openBooks(server);
    const { sellerCode, membershipId } = await invite('seller', { events: [event] });
    const whileSelling = fromNow(0);
    await end(organizer, `/memberships/${membershipId}`, event);

    await event.sell({ sellerCode, quantity: 4, createdAt: whileSelling });
    await event.sell({ sellerCode, createdAt: fromNow(-DAY) });
    await event.sell({ sellerCode, createdAt: fromNow(0) });
    const { channels } = await read('dashboard');
    assert.deepEqual([channels.link.sold, channels.online.sold], [4, 2]);
    assert.equal((await read('channels/link')).sellers[0].id, membershipId);
  });
}

test('null in an optional field means that it is not given, and a reference may be a number', async () => {
  const { event, shop, headline } = await openBooks(server);
  const nulls = (names) => Object.fromEntries(names.split(' ').map((name) => [name, null]));
  const absent = nulls('feeCents sellerCode device buyerProvince createdAt alreadyPaid');
  const sale = event.sale({ reference: 1001, quantity: 2 });
  const first = await shop.post('/shop/sales', { ...sale, ...absent });
  const inBatch = await shop.post('/shop/sales/batch', {
    sales: [{ ...sale, reference: '1001', ...nulls('source holderName holderEmail barcodes') }],
  });
  assert.deepEqual([first.status, inBatch.status, await headline()], [201, 200, [2, 3000]]);

  const rest = nulls('quantity codes amountCents refundedAt');
  await shop.ok.post('/shop/refunds', { reference: 7, saleReference: 1001, ...rest });
  assert.deepEqual(await headline(), [0, 0]);
  // JSON has already rounded such a number, so two orders could share it.
  assertRefused(await event.trySell({ reference: 2 ** 53 }), 400, /^reference/);
  assertRefused(await event.trySell({ feeCent: null }), 400, /^feeCent is not a field/);
});

test('a sale keeps its holder and barcodes, and with others is a conflict', async () => {
  const { event, shop } = await openBooks(server);
  const holder = { holderName: ' Íñigo O’Neil ', holderEmail: 'Inigo@Example.com' };
  const sale = event.sale({ quantity: 2, barcodes: ['ab-1', 42], ...holder });
  const { sales } = await shop.ok.post('/shop/sales/batch', {
    sales: [event.sale({ holderName: '', holderEmail: '', source: '', barcodes: [] }), sale],
  });
  const stored = (id) =>
    server.sql(
      'select holder_name, holder_email, barcode from app.tickets where sale_id = $1 order by position',
      [id],
    );
  assert.deepEqual((await stored(sales[0].id)).map(Object.values), [[null, null, null]]);
  assert.deepEqual((await stored(sales[1].id)).map(Object.values), [
    ['Íñigo O’Neil', 'inigo@example.com', 'ab-1'],
    ['Íñigo O’Neil', 'inigo@example.com', '42'],
  ]);
  assert.equal((await shop.post('/shop/sales', sale)).status, 200);
  assertRefused(await shop.post('/shop/sales', { ...sale, barcodes: ['x', 'y'] }), 409);
  assertRefused(await event.trySell({ quantity: 2, barcodes: ['x'] }), 400, /one for each ticket/);
});

test('Online opens to its sources, whose spellings are one row', async () => {
  const { event, invite, refund, read } = await openBooks(server);
  const ana = await invite('seller', { events: [event] });
  await refund(await event.sell({ source: 'Boletín', quantity: 4 }), { quantity: 1 });
  await event.sell({ source: ' BOLETIN' });
  await event.sell({ source: 'instagram', quantity: 2 });
  await event.sell({ source: 'instagram', sellerCode: ana.sellerCode });
  await event.sell({ quantity: 3 });
  assert.deepEqual((await read('sources')).items, [
    { name: 'Boletín', sold: 4, revenueCents: 6000 },
    { name: 'instagram', sold: 2, revenueCents: 3000 },
    { name: null, sold: 3, revenueCents: 4500 },
  ]);
  assert.deepEqual((await ana.ok.get(`/events/${event.id}/sources`)).items, []);
});

test('an event names at most 500 sources and provinces, and counts the rest together', async () => {
  const { event, shop, refund, read } = await openBooks(server, { capacity: 2000 });
  const tagged = (name, quantity) => event.sale({ source: name, buyerProvince: name, quantity });
  const sales = Array.from({ length: 600 }, (_, index) => tagged(`click ${index}`));
  await shop.ok.post('/shop/sales/batch', { sales: [...sales, tagged('zine', 9)] });
  const late = await event.sell({ source: 'late', buyerProvince: 'late', quantity: 2 });
  await refund(late, { quantity: 1 });
  await event.sell({ source: 'zine' });

  const { items } = await read('sources');
  assert.deepEqual([items.length, items[0].name, items[0].sold], [501, 'zine', 10]);
  assert.deepEqual(items.at(-1), { name: null, sold: 102, revenueCents: 102 * 1500 });
  const kept = await server.sql(
    `select count(*) from app.sales_facets where event_id = $1 and facet = 'province'`,
    [event.id],
  );
  assert.deepEqual(kept, [{ count: 501 }]);
  await assertSoundBooks(server);
});

test('a currency has the digits of ISO 4217', async () => {
  const digits = { COP: 2, HUF: 2, IQD: 3, JPY: 0, XCG: 2 };
  for (const [currency, expected] of Object.entries(digits)) {
    const { createEvent, shop } = await createOrganization(server, { currency });
    await createEvent();
    assert.equal((await shop.ok.get('/shop/events')).items[0].currencyDigits, expected, currency);
  }
});
