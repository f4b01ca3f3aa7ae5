import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verifyRollups } from '../../src/features/operator/verification.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { createNight, verdictOf } from './support.js';

const server = useTestServer();

test('of several doors at once one admits, and the others learn when and by whom', async () => {
  const { event, ana, dani, admit } = await createNight(server);
  const [{ code }] = (await event.generate(ana)).tickets;
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => admit(dani, { code: code.toLowerCase() })),
  );
  assert.deepEqual(replies.map(verdictOf).sort(), [
    201,
    'ticket_used',
    'ticket_used',
    'ticket_used',
  ]);
  const [admitted, refused] = [201, 409].map(
    (status) => replies.find((reply) => reply.status === status).body,
  );
  assert.deepEqual([admitted.holderName, admitted.ticketTypeName], ['Lucía Vega', 'General']);
  assert.deepEqual([refused.details.checkIn.id, refused.details.checkIn.by], [admitted.id, 'Dani']);
  assert.ok(Math.abs(Date.now() - Date.parse(refused.details.checkIn.at)) < 600_000);
});

test('the door names each refusal, and takes a shop’s barcode', async () => {
  const { event, organizer, dani, admit, createEvent, refund, path } = await createNight(server);
  const verdictOn = async ({ code }) => verdictOf(await admit(dani, { code }));
  const [refunded, late] = [await event.sell(), await event.sell()];
  await refund(refunded);
  await event.sell({ barcodes: ['Shop-77'] });
  assert.equal(await verdictOn(refunded.tickets[0]), 'ticket_void');
  assert.equal(await verdictOn((await (await createEvent()).sell()).tickets[0]), 'wrong_event');
  assert.equal(await verdictOn({ code: 'shop-77' }), 'not_found');
  assert.equal(await verdictOn({ code: 'Shop-77' }), 201);
  await organizer.ok.patch(path, { status: 'cancelled' });
  assert.equal(await verdictOn(late.tickets[0]), 'event_cancelled');
  assert.equal(verdictOf(await admit(dani, { orderId: late.id })), 'event_cancelled');
});

test('a retry says admitted, until that admission is undone', async () => {
  const { event, dani, admit } = await createNight(server);
  const [ticket] = (await event.sell()).tickets;
  const tries = await Promise.all([admit(dani, ticket, 'k'), admit(dani, ticket, 'k')]);
  assert.deepEqual(tries.map(verdictOf).sort(), [200, 201]);
  const undo = () => dani.ok.delete(`/check-ins/${tries[0].body.id}`);
  await undo();
  assert.equal(verdictOf(await admit(dani, ticket, 'k')), 'check_in_undone');
  assert.equal(verdictOf(await admit(dani, ticket)), 201);
  await undo();
  assert.equal(verdictOf(await admit(dani, ticket)), 'ticket_used');
  const [{ admissions }] = (await dani.ok.get('/profile/export')).memberships;
  assert.deepEqual(
    admissions.map(({ undoneAt }) => undoneAt !== null),
    [true, false],
  );
});

test('2 of a party of 3 are admitted, and never more than it has', async () => {
  const { event, ana, dani, admit } = await createNight(server);
  const { orderId } = await event.generate(ana, { quantity: 3 });
  const doors = await Promise.all([1, 2].map(() => admit(dani, { orderId, quantity: 2 })));
  assert.deepEqual(doors.map(verdictOf).sort(), [201, 'ticket_used']);
  assert.deepEqual(
    doors.map(({ body }) => (body.details ?? body).order.admitted),
    [2, 2],
  );
  assert.equal((await admit(dani, { orderId })).body.order.admitted, 3);
});

test('door duty is a switch, and shows a name, a type and a state alone', async () => {
  const { event, ana, dani, admit, find, place, path } = await createNight(server);
  const { orderId, tickets } = await event.generate(ana, { holderEmail: 'secret@example.com' });
  assertRefused(await admit(ana, { orderId }), 403);
  const { body } = await admit(dani, { orderId });
  assertRefused(await ana.delete(`/check-ins/${body.id}`), 403);

  const flat = await dani.ok.get(`${path}/tickets?search=vega`);
  const seen = [body, (await admit(dani, { orderId })).body, await find(dani, 'vega'), flat];
  for (const reply of seen.map((each) => JSON.stringify(each))) {
    assert.match(reply, /Lucía Vega/);
    assert.doesNotMatch(reply, new RegExp(`secret|"Ana"|generated|Cents|${tickets[0].code}`));
  }
  assert.deepEqual(await find(dani, 'secret'), []);
  assert.deepEqual(await find(dani, ''), []);
  assert.equal((await dani.ok.get(`${path}/arrivals`)).admitted, 0);

  await place(dani, { door: false });
  assert.deepEqual(await find(dani, 'vega'), []);
  assert.deepEqual(await find(dani, tickets[0].code), []);
  assertRefused(await dani.get(`${path}/orders/${orderId}`), 404);
});

test('arrivals follow admissions, undoing and refunds, and no sales figure moves', async () => {
  const { event, organizer, shop, ana, dani, admit, refund, path } = await createNight(server);
  const { orderId } = await event.generate(ana, { kind: 'invitation', quantity: 3 });
  const [linked, online] = [await event.sell({ sellerCode: ana.sellerCode }), await event.sell()];
  const before = await organizer.ok.get(path);
  await admit(dani, { orderId, quantity: 2 });
  await dani.ok.delete(`/check-ins/${(await admit(dani, { orderId })).body.id}`);
  await admit(dani, linked.tickets[0]);
  await shop.ok.post(`/shop/tickets/${online.tickets[0].code}/use?eventId=${event.id}`);
  assert.equal((await admit(dani, online.tickets[0])).body.details.checkIn.by, null);
  assert.deepEqual(await organizer.ok.get(path), before);
  await refund(online);

  const { channels, ...arrivals } = await organizer.ok.get(`${path}/arrivals`);
  assert.deepEqual(
    channels.map(({ admitted, sold }) => `${admitted}/${sold}`),
    ['0/0', '1/1', '0/0', '2/3'],
  );
  assert.deepEqual(arrivals, {
    admitted: 3,
    sold: 4,
    sellers: [
      {
        id: ana.membershipId,
        name: 'Ana',
        email: null,
        admitted: 3,
        sold: 4,
        guests: { admitted: 2, sold: 3 },
      },
    ],
  });
  await server.database.asOwner(async (connection) => {
    for await (const { differences } of verifyRollups(connection))
      assert.deepEqual(differences, []);
  });
});

test('arrivals tell two sellers of one name apart', async () => {
  const { event, organizer, invite, ana, dani, admit, path } = await createNight(server);
  const namesake = await invite('seller', { events: [event], displayName: 'ANA' });
  const { orderId } = await event.generate(ana, { quantity: 3 });
  await event.generate(namesake, { quantity: 2 });
  await event.generate(dani, { quantity: 1 });
  await admit(dani, { orderId });
  const { sellers } = await organizer.ok.get(`${path}/arrivals`);
  assert.deepEqual(
    sellers.map(({ email }) => email),
    [ana.email, namesake.email, null],
  );
});

test('an arrival is told to managers and to the ticket’s seller alone', async () => {
  const { event, organizer, ana, dani, admit } = await createNight(server);
  const { orderId } = await event.generate(ana);
  const sockets = await Promise.all(
    [organizer, ana, dani].map((person) => openSocket(server, person, [event])),
  );
  await admit(dani, { orderId });
  await event.generate(dani);
  const heard = await Promise.all(sockets.map(async (live) => (await live.next()).type));
  assert.deepEqual(heard, ['arrivals', 'arrivals', 'sale']);
  sockets.forEach(({ socket }) => socket.close());
});
