import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();

async function openShop(eventOptions) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent(eventOptions);
  const figures = async () => {
    const summary = await organization.organizer.ok.get(`/events/${event.id}/summary`);
    return [summary.sold, summary.revenueCents];
  };
  return { ...organization, event, figures };
}
const statuses = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('200 simultaneous buyers for 100 seats buy exactly 100', async () => {
  const { event, figures } = await openShop({ capacity: 100 });
  const replies = await Promise.all(Array.from({ length: 200 }, () => event.trySell()));
  assert.deepEqual([statuses(replies, 201), statuses(replies, 409)], [100, 100]);
  assert.deepEqual(await figures(), [100, 150_000]);
  assertRefused(await event.trySell(), 409, 'Not enough capacity');
});

test('a repeated reference counts once, and with other content is a conflict', async () => {
  const { event, shop, figures } = await openShop();
  const sale = event.sale({ quantity: 2 });
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => shop.post('/shop/sales', sale)),
  );
  assert.deepEqual([statuses(replies, 201), statuses(replies, 200)], [1, 19]);
  for (const { body } of replies) assert.deepEqual(body, replies[0].body);
  assert.match(replies[0].body.tickets[1].code, /^[0-9A-Z]{10}$/);
  assertRefused(await shop.post('/shop/sales', { ...sale, amountCents: 1 }), 409, /different sale/);
  assert.deepEqual(await figures(), [2, 3000]);
});

test('bad input names its field and stores nothing', async () => {
  const { event, shop, figures } = await openShop();
  const faults = [
    { quantity: 0 },
    { quantity: 1.5 },
    { amountCents: null },
    { amountCents: 1e30 },
    { reference: ' ' },
    { reference: 'a\0b' },
    { eventId: 'x' },
    { device: 'toaster' },
    { feeCent: 10 },
    { createdAt: '2026-02-30T10:00Z' },
    { createdAt: '2026-02-10T10:00' },
    { createdAt: '1999-12-31T10:00Z' },
    { createdAt: fromNow(DAY) },
  ];
  for (const fault of faults) {
    const reply = await shop.post('/shop/sales', { ...event.sale(), ...fault });
    assertRefused(reply, 400);
    assert.deepEqual(Object.keys(reply.body.fields), Object.keys(fault));
  }
  assert.deepEqual(await figures(), [0, 0]);
});

test('money already taken is recorded past capacity and off sale', async () => {
  const { event, organizer, figures } = await openShop({ capacity: 2 });
  await organizer.ok.patch(`/events/${event.id}`, { status: 'closed' });
  assertRefused(await event.trySell(), 409, 'This event is not on sale');
  await event.sell({ quantity: 5, alreadyPaid: true });
  assert.deepEqual(await figures(), [5, 7500]);
});

test('another organization’s event is not found', async () => {
  const [{ event }, { shop }] = await Promise.all([openShop(), openShop()]);
  assertRefused(await shop.post('/shop/sales', event.sale({ alreadyPaid: true })), 404);
});

test('only the code of an active, assigned seller makes a sale a Link sale', async () => {
  const { event, organizer, invite } = await openShop();
  const [ana, unassigned] = [await invite('seller', { events: [event] }), await invite('seller')];
  await event.sell({ sellerCode: ` ${ana.sellerCode.toLowerCase()} `, device: 'iOS' });
  await event.sell({ sellerCode: unassigned.sellerCode });
  await organizer.ok.patch(`/memberships/${ana.membershipId}`, { active: false });
  await event.sell({ sellerCode: ana.sellerCode });
  const { channels } = await organizer.ok.get(`/events/${event.id}/dashboard`);
  assert.deepEqual([channels.link.sold, channels.online.sold], [1, 2]);
});

test('a batch is all or nothing, skips repeats and names the sale at fault', async () => {
  const { event, shop, figures } = await openShop({ capacity: 3 });
  const [first, second] = [
    event.sale({ quantity: 2 }),
    event.sale({ quantity: 2, reference: 'B' }),
  ];
  const send = (sales) => shop.post('/shop/sales/batch', { sales });
  assertRefused(await send([first, second]), 409, 'Sale 2 (reference B): Not enough capacity');
  assert.deepEqual(await figures(), [0, 0]);
  assert.equal((await send([first, first])).status, 201);
  assert.equal((await send([first])).status, 200);
  assertRefused(await send(Array(1001).fill(first)), 413);
  assert.deepEqual(await figures(), [2, 3000]);
});

test('part refunds round down, take unused tickets first and end on the remainder', async () => {
  const { event, shop, refund, figures } = await openShop();
  const sale = await event.sell({ quantity: 3, amountCents: 1000 });
  const [used, second, third] = sale.tickets.map(({ code }) => code);
  const use = (code) => shop.post(`/shop/tickets/${code}/use?eventId=${event.id}`);
  assert.equal((await use(used.toLowerCase())).status, 204);
  assertRefused(await use(used), 409, 'This ticket is already used');

  const once = () => refund(sale, { quantity: 1, reference: 'R1' });
  assert.deepEqual([(await once()).body.codes, (await once()).body.codes], [[second], [second]]);
  assert.deepEqual(await figures(), [2, 667]);
  assertRefused(await refund(sale, { quantity: 3 }), 409, 'This sale has 2 left to refund');
  assertRefused(await refund(sale, { codes: [second] }), 409);
  await refund(sale, { codes: [third] });
  assert.deepEqual(await figures(), [1, 334]);
  assert.deepEqual((await refund(sale)).body.codes, [used]);
  assert.deepEqual(await figures(), [0, 0]);
  assertRefused(await refund(sale), 409);
});

test('the catalogue lists what is on sale with the seats left', async () => {
  const ticketTypes = [
    { name: 'General', priceCents: 1500 },
    { name: 'VIP', priceCents: 4000, capacity: 2 },
    { name: 'Early', priceCents: 900, active: false },
  ];
  const { event, shop, createEvent } = await openShop({ capacity: 10, ticketTypes });
  await createEvent({ status: 'draft' });
  await event.sell({ type: 'VIP' });
  assertRefused(await event.trySell({ type: 'VIP', quantity: 2 }), 409, 'Not enough capacity');
  assertRefused(await event.trySell({ type: 'Early' }), 409, 'This ticket type is not on sale');
  const { items } = await shop.ok.get('/shop/events');
  const offers = items.flatMap((item) => item.ticketTypes.map((t) => `${t.name} ${t.seatsLeft}`));
  assert.deepEqual(offers, ['General 9', 'VIP 1']);
});

test('a free ticket with a fee takes its seat, and the fee comes off the payout', async () => {
  const { id, event, figures, organizer } = await openShop();
  await event.sell({ amountCents: 0, feeCents: 50 });
  assert.deepEqual(await figures(), [1, 0]);
  const { items } = await organizer.ok.get(`/organizations/${id}/statements`);
  assert.equal(items[0].netCents, -50);
});

test('a refund from a clock that is a little behind is booked in the month of its sale', async () => {
  const { id, event, refund, organizer } = await openShop();
  const sale = await event.sell({ createdAt: '2026-02-01T00:00:10+01:00' });
  const early = await refund(sale, { refundedAt: '2026-01-31T23:59:00+01:00' });
  assertRefused(early, 400, 'refundedAt cannot be before the sale');

  assert.equal((await refund(sale, { refundedAt: '2026-01-31T23:59:50+01:00' })).status, 201);
  const { items } = await organizer.ok.get(`/organizations/${id}/statements`);
  assert.deepEqual(
    items.map(({ month, netCents }) => [month, netCents]),
    [['2026-02', 0]],
  );
});
