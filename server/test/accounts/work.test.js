import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

const YEAR = new Date().getFullYear() + 2;
// Half past midnight in Madrid, which in UTC is still the month before.
const onTheFirst = (month) => ({
  name: `Night ${month}`,
  startsAt: `${YEAR}-${month}-01T00:30+01:00`,
  endsAt: `${YEAR}-${month}-01T06:00+01:00`,
});
const workOf = (person, query = '') =>
  person.ok.get(`/memberships/${person.membershipId}/work${query}`);
const outline = ({ channels, sold, revenueCents, commissionCents, balanceCents }) => [
  [channels.link.sold, channels.generated.sold, channels.guest.sold, sold],
  [revenueCents, commissionCents, balanceCents],
];

/** Ana of the worked example in February, and one Link sale in January. */
async function twoNights() {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const [january, february] = [
    await createEvent(onTheFirst('01')),
    await createEvent(onTheFirst('02')),
  ];
  const ana = await invite('seller', { events: [january, february] });
  for (const { id } of [january, february]) {
    await organizer.ok.put(`/events/${id}/commission`, { percent: 10, perTicketCents: 0 });
  }
  await january.sell({ sellerCode: ana.sellerCode });
  await february.sell({ quantity: 7 });
  await february.sell({ quantity: 3, sellerCode: ana.sellerCode });
  const { tickets } = await february.generate(ana, { quantity: 4 });
  await organizer.ok.post(`/tickets/${tickets[0].id}/void`);
  await february.generate(ana, { kind: 'invitation', quantity: 2 });
  const payment = { membershipId: ana.membershipId, amountCents: 2000, note: 'At the bar' };
  await organizer.ok.post(`/events/${february.id}/payments`, payment);
  return { organizer, ana, january, february };
}

const FEBRUARY = [
  [3, 3, 2, 8],
  [9000, 900, 1600],
];
const JANUARY = [
  [1, 0, 0, 1],
  [1500, 150, -150],
];

test("a person's work adds up by event, by month and in all, and is in the export", async () => {
  const { organizer, ana, january, february } = await twoNights();
  const { totals, items, liveEventIds } = await workOf(ana);
  assert.deepEqual(outline(totals), [
    [4, 3, 2, 9],
    [10500, 1050, 1450],
  ]);
  assert.deepEqual(
    items.map(({ month }) => month),
    [`${YEAR}-02`, `${YEAR}-01`],
  );
  assert.deepEqual(items.map(outline), [FEBRUARY, JANUARY]);
  assert.deepEqual(
    items.flatMap(({ events }) => events.map(outline)),
    [FEBRUARY, JANUARY],
  );
  assert.deepEqual(liveEventIds, [january.id, february.id]);

  const [{ work }] = (await ana.ok.get('/profile/export')).memberships;
  assert.deepEqual(work.map(outline), [JANUARY, FEBRUARY]);
  const { percent, payments } = work[1];
  assert.deepEqual([percent, payments[0].amountCents, payments[0].note], [10, 2000, 'At the bar']);

  assert.deepEqual((await workOf(organizer)).items, []);
  assertRefused(await organizer.get(`/memberships/${ana.membershipId}/work`), 404);
});

test('an event that someone is taken off keeps its balance there, and loses its name', async () => {
  const { organizer, ana, january, february } = await twoNights();
  await organizer.ok.delete(`/memberships/${ana.membershipId}/assignments/${february.id}`);
  const { items, liveEventIds } = await workOf(ana);
  const [event] = items[0].events;
  assert.deepEqual([event.eventId, event.name, outline(event)], [null, null, FEBRUARY]);
  assert.deepEqual(liveEventIds, [january.id]);
});

test('months come three at a time, and the totals cover them all', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  for (const month of ['01', '02', '03', '03', '12']) {
    await (await createEvent(onTheFirst(month))).generate(organizer);
  }
  const first = await workOf(organizer);
  const second = await workOf(organizer, `?cursor=${first.next}`);
  const soldIn = ({ items }) => items.map(({ sold }) => sold);
  assert.deepEqual(
    [first.totals.sold, soldIn(first), soldIn(second), second.next],
    [5, [1, 2, 1], [1], null],
  );
});
