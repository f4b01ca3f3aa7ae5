import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeMilestone } from '#core/milestones';
import { DAY } from '#core/time';
import { importFile, undo } from '../imports/importing.js';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { createOrganization, fromNow } from '../support/world.js';

let norte;
const server = useTestServer({
  async setUp() {
    norte = await createOrganization(server);
  },
});

const dashboardOf = (event, person = norte.organizer) =>
  person.ok.get(`/events/${event.id}/dashboard`);
const setTarget = (event, measure, amount, person = norte.organizer) =>
  person.put(`/events/${event.id}/target`, { measure, amount });
async function reached(event) {
  const dashboard = await dashboardOf(event);
  return dashboard.milestones.map((milestone) => describeMilestone(milestone, dashboard));
}

test('each milestone happens once, however refunds move the figure', async () => {
  const ticketTypes = [
    { name: 'General', priceCents: 1000 },
    { name: 'VIP', priceCents: 4000, capacity: 2 },
  ];
  const event = await norte.createEvent({ capacity: 11, ticketTypes });
  await setTarget(event, 'revenueCents', 14_000);
  await event.sell({ quantity: 5 });
  assert.deepEqual(await reached(event), []);
  await norte.refund(await event.sell());
  await event.sell();
  assert.deepEqual(await reached(event), ['50% sold']);

  await norte.refund(await event.sell({ type: 'VIP', quantity: 2 }));
  await event.generate(norte.organizer, { type: 'VIP', quantity: 2 });
  await Promise.all([event.sell(), event.sell(), event.sell()]);
  assert.deepEqual(await reached(event), [
    ...['50% sold', 'VIP sold out', 'Target of €140.00 reached'],
    ...['75% sold', '90% sold', 'Sold out'],
  ]);
});

test('the sale that reaches one carries it to managers, and a seller learns of neither it nor the target', async () => {
  const event = await norte.createEvent({ capacity: 10 });
  const ana = await norte.invite('seller', { events: [event] });
  await setTarget(event, 'sold', 8);
  const sockets = await Promise.all(
    [norte.organizer, ana].map((person) => openSocket(server, person, [event])),
  );
  await event.generate(ana, { quantity: 5 });
  const [whole, own] = await Promise.all(
    sockets.map(({ unread }) => until(() => unread.find(({ type }) => type === 'sale'))),
  );
  sockets.forEach(({ socket }) => socket.terminate());

  const half = { kind: 'share', value: 50, ticketTypeId: null, reachedAt: whole.createdAt };
  assert.deepEqual(whole.milestones, [half]);
  assert.equal(own.milestones, undefined);
  const { target, milestones } = await dashboardOf(event, ana);
  assert.deepEqual([target, milestones], [null, []]);
  assert.equal((await setTarget(event, 'sold', 1, ana)).status, 403);
});

test('sales of long ago date a milestone to the one that reached it', async () => {
  const event = await norte.createEvent({ capacity: 400 });
  const times = Array.from({ length: 300 }, (_, place) => fromNow((place - 300) * DAY));
  const sales = times.map((createdAt) => event.sale({ createdAt })).reverse();
  await norte.shop.ok.post('/shop/sales/batch', { sales });
  const { milestones } = await dashboardOf(event);
  assert.deepEqual(
    milestones.map(({ value, reachedAt }) => [value, reachedAt]),
    [
      [50, times[199]],
      [75, times[299]],
    ],
  );
});

test('an import dates milestones anew, and its undoing takes back those that it reached', async () => {
  const event = await norte.createEvent({ capacity: 10 });
  await event.sell({ quantity: 5 });
  const before = (await dashboardOf(event)).milestones;
  const file = 'Order,Date,Ticket,Qty,Total\nA1,2026-03-13T20:00:00Z,General,5,75.00\n';
  const record = await importFile(norte.organizer, event, file);
  const { milestones } = await dashboardOf(event);
  assert.deepEqual([milestones.length, milestones[0].reachedAt], [4, '2026-03-13T20:00:00.000Z']);
  await undo(norte.organizer, record);
  assert.deepEqual((await dashboardOf(event)).milestones, before);
});

test('a batch that sells out many types at once is recorded whole', async () => {
  const names = Array.from({ length: 12 }, (_, place) => `Table ${place}`);
  const ticketTypes = names.map((name) => ({ name, priceCents: 100, capacity: 1 }));
  const event = await norte.createEvent({ ticketTypes });
  const live = await openSocket(server, norte.organizer, [event]);
  await norte.shop.ok.post('/shop/sales/batch', {
    sales: names.map((type) => event.sale({ type })),
  });
  await until(() => live.unread.some(({ type }) => type === 'resync'));
  live.socket.terminate();
  assert.equal((await reached(event)).length, 12);
});

test('a lower capacity or target is reached with no sale', async () => {
  const event = await norte.createEvent();
  await event.sell({ quantity: 6 });
  await setTarget(event, 'sold', 6);
  await norte.organizer.ok.patch(`/events/${event.id}`, { capacity: 12 });
  assert.deepEqual(await reached(event), ['50% sold', 'Target of 6 tickets reached']);
});

test('a target fits the capacity, passes to a duplicate, and can be removed', async () => {
  const event = await norte.createEvent();
  const promoter = await norte.invite('promoter', { events: [event] });
  const refusal = await setTarget(event, 'sold', 101);
  assert.equal(refusal.body.fields.amount, 'The target cannot be above the capacity of 100');
  await setTarget(event, 'sold', 80, promoter);

  const copy = await promoter.ok.post('/events', {
    ...{ organizationId: norte.id, name: 'Next', capacity: 100, duplicatedFrom: event.id },
    ...{ startsAt: fromNow(DAY), endsAt: fromNow(2 * DAY) },
  });
  await promoter.ok.delete(`/events/${event.id}/target`);
  assert.deepEqual((await dashboardOf(copy)).target, { measure: 'sold', amount: 80 });
  assert.equal((await dashboardOf(event)).target, null);
});
