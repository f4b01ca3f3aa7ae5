import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSoundBooks, openBooks } from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const invoice = ({ id }) =>
  server.operator.ok.patch(`/operator/statements/${id}`, { status: 'invoiced' });
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test('a sale whose payment was declined leaves every figure, and a late retry changes nothing', async () => {
  const { event, shop, invite, withdraw, headline, report, months, read } = await openBooks(server);
  const ana = await invite('seller', { events: [event] });
  const sale = event.sale({ quantity: 2, feeCents: 150, sellerCode: ana.sellerCode });
  const answer = await shop.ok.post('/shop/sales', { ...sale, buyerProvince: 'Cádiz' });

  const [first, again] = [await withdraw(sale), await withdraw(sale)];
  assert.deepEqual([first.status, again.status], [201, 200]);
  const codes = answer.tickets.map(({ code }) => code);
  assert.deepEqual([first.body, again.body], [{ codes }, { codes }]);
  const retry = await shop.post('/shop/sales', { ...sale, buyerProvince: 'Cádiz' });
  assert.deepEqual([retry.status, retry.body], [200, { ...answer, withdrawn: true }]);

  assert.deepEqual(await headline(), [0, 0]);
  assert.deepEqual(await report(), [0, 0, 0, 0]);
  assert.deepEqual(Object.values(await months()), [[0, 0, 0, 0]]);
  assert.deepEqual((await read('statistics')).provinces, []);
  assert.deepEqual((await read('sales')).items, []);
  assert.equal((await ana.ok.get(`/events/${event.id}/summary`)).sold, 0);
  const admission = await shop.post(`/shop/tickets/${codes[0]}/use?eventId=${event.id}`);
  assert.equal(admission.body.code, 'ticket_void');
});

test('a sale cannot be withdrawn once refunded or used, nor refunded once withdrawn', async () => {
  const { event, shop, refund, withdraw, headline } = await openBooks(server);
  const [refunded, used, withdrawn] = [await event.sell(), await event.sell(), await event.sell()];
  await refund(refunded, { amountCents: 100 });
  await shop.post(`/shop/tickets/${used.tickets[0].code}/use?eventId=${event.id}`);
  await withdraw(withdrawn);

  assertRefused(await withdraw(refunded), 409, /has a refund/);
  assertRefused(await withdraw(used), 409, /has been used/);
  assertRefused(await refund(withdrawn), 409);
  assertRefused(await (await openBooks(server)).withdraw(used), 404, 'Sale not found');
  assert.deepEqual(await headline(), [2, 2900]);
});

test('withdrawing from an invoiced month is booked in the next one, which says so', async () => {
  const { event, organizer, withdraw, statements, months } = await openBooks(server);
  const sale = await event.sell({ quantity: 2, feeCents: 150, createdAt: '2026-01-31T12:00Z' });
  await event.sell({ createdAt: '2026-02-02T12:00Z' });
  await invoice((await statements()).at(-1));
  await withdraw(sale);
  assert.deepEqual(await months(), {
    '2026-01': [3000, 150, 0, 2850],
    '2026-02': [-1500, -150, 0, -1350],
  });
  const february = await organizer.ok.get(`/statements/${(await statements())[0].id}`);
  assert.deepEqual(
    february.carried.map(({ month, netCents }) => [month, netCents]),
    [['2026-01', -2850]],
  );
});

test('withdrawing a group of sales takes their refunds out of each month too', async () => {
  const { event, refund, headline, months } = await openBooks(server);
  const sell = () => event.sell({ quantity: 2, feeCents: 150, createdAt: '2026-01-10T12:00Z' });
  const sales = [await sell(), await sell(), await sell()];
  await refund(sales[0], { refundedAt: '2026-02-10T12:00Z' });
  await refund(sales[1], { quantity: 1, refundedAt: '2026-01-11T12:00Z' });
  await refund(sales[1], { amountCents: 200, refundedAt: '2026-03-11T12:00Z' });
  const withdrawAll = () => server.sql('select private.withdraw($1)', [sales.map(({ id }) => id)]);
  await withdrawAll();
  await withdrawAll();
  assert.deepEqual(await headline(), [0, 0]);
  assert.deepEqual(Object.values(await months()), Array(3).fill([0, 0, 0, 0]));
});

test('an amount alone returns money and keeps the tickets, which then share what is left', async () => {
  const { event, refund, headline, report } = await openBooks(server);
  const sale = await event.sell({ quantity: 2, feeCents: 150 });
  const goodwill = (amountCents) => refund(sale, { reference: 'G1', amountCents });
  const [first, again] = [await goodwill(501), await goodwill(501)];
  assert.deepEqual([first.status, again.status, again.body], [201, 200, { codes: [] }]);
  assertRefused(await goodwill(600), 409, /different refund/);
  assert.deepEqual(await headline(), [2, 2499]);
  assert.deepEqual(await report(), [3000, 150, 501, 2349]);

  await refund(sale, { quantity: 1 });
  assert.deepEqual(await headline(), [1, 1250]);
  assertRefused(await refund(sale, { amountCents: 1251 }), 409, /1250 cents left/);
  assertRefused(await refund(sale, { amountCents: 0 }), 400);
  await refund(sale, { amountCents: 1250 });
  assert.deepEqual(await headline(), [1, 0]);
});

test('an amount with tickets returns just that, and what is kept stays revenue', async () => {
  const { event, refund, headline } = await openBooks(server);
  const sale = await event.sell({ quantity: 2 });
  await refund(sale, { quantity: 2, amountCents: 2500 });
  assert.deepEqual(await headline(), [0, 500]);
  const status = () => server.sql('select status from app.sales where id = $1', [sale.id]);
  assert.deepEqual(await status(), [{ status: 'paid' }]);
  assert.equal((await refund(sale)).status, 201);
  assert.deepEqual([await headline(), await status()], [[0, 0], [{ status: 'refunded' }]]);
});

test('a share is never more than what remains', async () => {
  const { event, refund, headline } = await openBooks(server);
  const sale = await event.sell({ quantity: 3 });
  await refund(sale, { quantity: 1, amountCents: 4000 });
  await refund(sale, { quantity: 1 });
  assert.deepEqual(await headline(), [1, 0]);
});

test('simultaneous refunds and withdrawals are each answered as if they had come alone', async () => {
  const { event, refund, withdraw, headline } = await openBooks(server);
  const sales = await Promise.all(Array.from({ length: 20 }, () => event.sell({ quantity: 3 })));
  const [contested, repeated, torn, ...others] = sales;
  const times = (length, send) => Promise.all(Array.from({ length }, send));
  const replies = await Promise.all([
    Promise.all(others.map((sale) => refund(sale, { quantity: 2 }))),
    times(5, () => refund(contested, { quantity: 1 })),
    times(3, () => refund(repeated, { reference: 'R1' })),
    Promise.all([refund(torn), withdraw(torn), refund({ reference: 'unknown' })]),
  ]);
  assert.deepEqual(replies.map(statusesOf), [
    Array(17).fill(201),
    [201, 201, 201, 409, 409],
    [200, 200, 201],
    [201, 404, 409],
  ]);
  assert.deepEqual(
    replies[0].map(({ body }) => body.codes),
    others.map(({ tickets }) => tickets.slice(0, 2).map(({ code }) => code)),
  );
  assert.deepEqual(await headline(), [17, 17 * 1500]);
});

test('after all of that, every rollup equals the sales', () => assertSoundBooks(server));
