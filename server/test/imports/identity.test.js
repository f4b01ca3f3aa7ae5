import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSoundBooks } from '../support/books.js';
import { useTestServer } from '../support/server.js';
import { FIRST_FILE, LATER_FILE, lines, sample } from './files.js';
import { change, openEvent } from './importing.js';

const server = useTestServer();
const setUp = () => openEvent(server);

test('an order that the shop API reports, before or after the file, counts once', async () => {
  const { event, refund, bring, headline } = await setUp();
  await event.sell({ reference: 'order-a1-1', quantity: 2 });
  await event.sell({ reference: 'order-a1-2', type: 'VIP' });
  assert.deepEqual(change(await bring(FIRST_FILE)), [1, 1500, 2]);

  const late = await event.sell({ reference: 'A2' });
  await event.sell({ reference: 'A22' });
  assert.deepEqual(await headline(), [5, 10_000]);
  await refund(late);
  await bring(LATER_FILE);
  assert.deepEqual(await headline(), [7, 18_000]);
});

test('another kind of export adds only its new orders, and brings its refunds', async () => {
  const { event, bring, headline, books } = await setUp();
  await bring(sample('eventbrite-attendees'));
  const orders = [sample('eventbrite-orders'), { answers: { ticketType: event.types.General.id } }];
  assert.deepEqual(change(await bring(...orders)), [1, -1000, 1]);
  assert.deepEqual(change(await bring(...orders)), [0, 0, 1]);
  assert.deepEqual(change(await bring(sample('eventbrite-attendees'))), [0, 0, 1]);
  assert.deepEqual(
    [await headline(), await books()],
    [
      [4, 6000],
      [7000, 1000, 0],
    ],
  );
});

test('a file read again with no ids, a renamed type or another zone adds nothing', async () => {
  const { bring, preview } = await setUp();
  await bring(FIRST_FILE);
  assert.equal((await preview(FIRST_FILE, { mapping: { order: null } })).preview.sold, 0);
  assert.equal((await preview(FIRST_FILE.replaceAll('General', 'Early'))).preview.sold, 0);
  const plain = lines('Date;Ticket;Price', '2026-03-01 10:00:30;VIP;40');
  await bring(plain);
  const again = await preview(plain.replace(':30', ''), { answers: { timezone: 'UTC' } });
  assert.equal(again.preview.sold, 0);
});

test('rows that a later file lacks are counted, and refunded only if the organizer says so', async () => {
  const { bring, headline } = await setUp();
  await bring(FIRST_FILE);
  const paidOnly = FIRST_FILE.replace(/A2.*\n/, '');
  assert.equal((await bring(paidOnly)).preview.missingRows, 1);
  assert.deepEqual(await headline(), [4, 8500]);
  await bring(paidOnly, { answers: { missing: 'refunded' } });
  assert.deepEqual(await headline(), [3, 7000]);
});

test('the rollups agree with the rows after all of that', () => assertSoundBooks(server));
