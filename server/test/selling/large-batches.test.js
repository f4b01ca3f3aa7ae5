import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSoundBooks, openBooks, storeWithoutTickets } from '../support/books.js';
import { useTestServer } from '../support/server.js';
import { until } from '../support/until.js';

const server = useTestServer();

const codesOf = ({ tickets }) => tickets.map(({ code }) => code);
const owed = async ({ id }) =>
  (await server.sql('select from private.owed_tickets where event_id = $1', [id])).length;
const groupsOf = (event, length, quantity) =>
  Array.from({ length }, (_, place) => event.sale({ quantity, holderName: `Group ${place}` }));

test('another organization sells while a large batch gets its tickets', async () => {
  const { event, shop, headline } = await openBooks(server, { capacity: 20_000 });
  const neighbour = await openBooks(server);
  await neighbour.event.sell();
  const sales = groupsOf(event, 400, 50);

  const storing = shop.ok.post('/shop/sales/batch', { sales });
  await until(() => owed(event));
  await neighbour.event.sell();
  assert.ok((await owed(event)) > 0);
  assert.deepEqual(await headline(), [20_000, 20_000 * 1500]);
  assert.equal((await event.trySell()).body.code, 'not_enough_capacity');

  const repeat = await shop.ok.post('/shop/sales/batch', { sales });
  const codes = (await storing).sales.map(codesOf);
  assert.equal(new Set(codes.flat()).size, 20_000);
  assert.deepEqual(repeat.sales.map(codesOf), codes);
  assert.equal(await owed(event), 0);
  await assertSoundBooks(server);
});

test('a large batch with one refusal stores and owes nothing', async () => {
  const { event, shop, headline } = await openBooks(server, { capacity: 999 });
  const { status } = await shop.post('/shop/sales/batch', { sales: groupsOf(event, 20, 50) });
  assert.deepEqual([status, await headline(), await owed(event)], [409, [0, 0], 0]);
});

test('a sale whose tickets are still owed can be repeated, refunded, withdrawn and erased', async () => {
  const books = await openBooks(server, { capacity: 1000 });
  const { event, shop, organizer } = books;
  const sales = groupsOf(event, 4, 200);
  const stored = await storeWithoutTickets(server, shop, sales);
  assert.equal(await owed(event), 4);
  await assertSoundBooks(server);

  assert.equal((await shop.ok.post('/shop/sales', sales[0])).tickets.length, 200);
  assert.equal((await books.refund(sales[1], { quantity: 50 })).body.codes.length, 50);
  assert.equal((await books.withdraw(sales[2])).body.codes.length, 200);
  await organizer.ok.delete(`/events/${event.id}/orders/${stored[3].id}/holder`);

  const holders = 'select distinct holder_name from app.tickets where sale_id = $1';
  assert.deepEqual(await server.sql(holders, [stored[0].id]), [{ holder_name: 'Group 0' }]);
  assert.deepEqual(await server.sql(holders, [stored[3].id]), [{ holder_name: null }]);
  assert.deepEqual(await books.headline(), [550, 550 * 1500]);
  await assertSoundBooks(server);
});
