import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBooks } from '../support/books.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test('a door list of several pages has each order once, by name', async () => {
  const { event, shop, read } = await openBooks(server, { capacity: 1000 });
  const names = Array.from({ length: 1000 }, (_, place) => `Guest ${1000 + ((place * 7) % 1000)}`);
  const createdAt = '2026-03-13T20:00Z';
  const sales = names.map((holderName) => event.sale({ holderName, createdAt }));
  await shop.ok.post('/shop/sales/batch', { sales });

  assert.deepEqual(String(await read('door-list.csv')).match(/Guest \d+/g), names.toSorted());
});
