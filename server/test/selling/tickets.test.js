import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

async function withSeller({ capacity = 100, quota } = {}) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent({ capacity });
  const seller = await organization.invite('seller', { events: [event], quota });
  return { ...organization, event, seller };
}

for (const [limit, options, status, message] of [
  ['2 seats left', { capacity: 2 }, 409, 'Not enough capacity'],
  ['a quota of 2', { quota: 2 }, 403, 'Quota reached (2 of 2)'],
]) {
  test(`with ${limit}, 20 simultaneous requests for 2 give one success`, async () => {
    const { event, seller } = await withSeller(options);
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => event.tryGenerate(seller, { quantity: 2 })),
    );
    const refused = replies.filter((reply) => reply.status !== 201);
    assert.equal(refused.length, 19);
    for (const reply of refused) assertRefused(reply, status, message);
  });
}

test('a void frees its seat and quota once, and only managers void', async () => {
  const { event, organizer, seller } = await withSeller({ capacity: 1, quota: 1 });
  const path = `/tickets/${(await event.generate(seller)).tickets[0].id}/void`;
  assertRefused(await seller.post(path), 403);
  assertRefused(await (await createOrganization(server)).organizer.post(path), 404);
  await organizer.ok.post(path);
  assertRefused(await organizer.post(path), 409);
  await event.generate(seller);
  assertRefused(await event.tryGenerate(organizer), 409, 'Not enough capacity');
});

test('a repeated key gives the same tickets, and with another body a conflict', async () => {
  const { event, seller } = await withSeller();
  const send = (quantity) => event.tryGenerate(seller, { quantity }, { 'idempotency-key': 'k' });
  const replies = await Promise.all([send(2), send(2)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 201]);
  assert.deepEqual(replies[0].body, replies[1].body);
  assertRefused(await send(3), 409);
  assert.equal((await seller.ok.get(`/events/${event.id}`)).quotaUsed, 2);
});

test('the checks run in order: on sale, price, quota, capacity', async () => {
  const { event, organizer, seller } = await withSeller({ capacity: 1, quota: 0 });
  const stale = { quantity: 2, expectedPriceCents: 1 };
  assertRefused(await event.tryGenerate(seller, { quantity: 2 }), 403, 'Quota reached (0 of 0)');
  assertRefused(await event.tryGenerate(seller, stale), 409, /price has changed/);
  await organizer.ok.patch(`/events/${event.id}`, { status: 'cancelled' });
  assertRefused(await event.tryGenerate(seller, stale), 409, 'This event is not on sale');
});

test('tickets page without loss, and a seller lists only their own', async () => {
  const { event, organizer, seller } = await withSeller();
  const made = [];
  for (let set = 0; set < 3; set += 1) {
    made.unshift(...(await event.generate(seller, { quantity: 20 })).tickets);
  }
  await event.generate(organizer);
  await event.sell({ sellerCode: seller.sellerCode });
  const first = await seller.ok.get(`/events/${event.id}/tickets`);
  const second = await seller.ok.get(`/events/${event.id}/tickets?cursor=${first.next}`);
  const codes = (tickets) => tickets.map(({ code }) => code).sort();
  assert.deepEqual(codes([...first.items, ...second.items]), codes(made));
  assert.equal(second.next, null);
});
