import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openBooks } from '../support/books.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test('an organizer reads when the last sale arrived, whatever it is dated', async () => {
  const { event, organizer, read } = await openBooks(server);
  await event.generate(organizer);
  const before = await read('shop-connection');
  assert.deepEqual([before.hasKey, before.lastSaleAt, before.lastRefusal], [true, null, null]);
  assert.deepEqual(before.ticketTypes, [
    { id: event.types.General.id, name: 'General', priceCents: 1500 },
  ]);

  await event.sell({ createdAt: '2026-01-10T12:00Z' });
  assert.ok((await read('shop-connection')).lastSaleAt >= before.updatedAt);
});

test('the last refusal shows on its event, or on all if it names none of them', async () => {
  const { event, organizer, shop, createEvent } = await openBooks(server, { capacity: 1 });
  const other = await createEvent();
  const stranger = await openBooks(server);
  async function refusalAt({ id }, person = organizer) {
    const { lastRefusal } = await person.ok.get(`/events/${id}/shop-connection`);
    return lastRefusal && `${lastRefusal.reference}: ${lastRefusal.message}`;
  }

  await event.trySell({ reference: 7, quantity: 2 });
  assert.deepEqual(
    [await refusalAt(event), await refusalAt(other)],
    ['7: Not enough capacity', null],
  );

  const sales = [event.sale(), other.sale({ reference: 'B', amountCents: 15.5 })];
  await shop.post('/shop/sales/batch', { sales });
  assert.equal(await refusalAt(other), 'B: sales.1.amountCents must be a whole number');
  assert.equal(await refusalAt(event), '7: Not enough capacity');

  await shop.post('/shop/sales', stranger.event.sale({ reference: 'C' }));
  assert.equal(await refusalAt(event), 'C: Event or ticket type not found');
  assert.equal(await refusalAt(stranger.event, stranger.organizer), null);
  assert.equal(await refusalAt(await createEvent()), null);

  await event.trySell({ reference: 'a\0b', eventId: ['x'] });
  assert.match(await refusalAt(other), /^a b: reference must be/);
});
