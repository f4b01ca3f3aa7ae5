import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barsOf, lineOf, marksOn } from '#core/chart';
import { sum } from '#core/figures';
import { channelsIn } from '#core/pace';
import { DAY, HOUR, MINUTE } from '#core/time';
import { sellLedger } from '../support/ledger.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();

async function chartData(person, { id }) {
  const read = (path) => person.ok.get(`/events/${id}/${path}`);
  return { ...(await read('dashboard')), timeline: await read('timeline') };
}

/** Link sales of 1, 2, 4… tickets on either side of each range's start. */
async function spreadOverTime() {
  const norte = await createOrganization(server, { timezone: 'Asia/Kathmandu' });
  const event = await norte.createEvent({ capacity: 1000 });
  const ana = await norte.invite('seller', { events: [event], displayName: 'Ana' });
  const ages = [0, 57 * MINUTE, 63 * MINUTE, DAY - 3 * MINUTE, DAY + 2 * MINUTE, 5 * DAY, 8 * DAY];
  for (const [place, age] of ages.entries()) {
    await event.sell({
      quantity: 2 ** place,
      createdAt: fromNow(-age),
      sellerCode: ana.sellerCode,
    });
  }
  return { ...norte, event, ana };
}

test('the split, bars, line and ranking of a range all hold the same sales, to the minute', async () => {
  const { organizer, event } = await spreadOverTime();
  const figures = await chartData(organizer, event);
  const now = Date.now();
  const expected = { lastHour: 3, last24Hours: 15, last7Days: 63, all: 127 };
  for (const [range, sold] of Object.entries(expected)) {
    const { points } = lineOf(figures, { range, now });
    const { sellers } = await organizer.ok.get(`/events/${event.id}/ranking?range=${range}`);
    const counts = [
      channelsIn(figures, range, now).link,
      sum(barsOf(figures, { range, now }).points.map(({ channels }) => channels.link)),
      { sold: points.findLast(({ total }) => total).total.sold - points[0].total.sold },
      sellers[0],
    ];
    assert.deepEqual(
      counts.map((count) => count.sold),
      [sold, sold, sold, sold],
      range,
    );
  }
  assert.equal(channelsIn(figures, 'last24Hours', now + 5 * MINUTE).link.sold, 7);
});

test('totals cover what the reader may see, one line for each currency', async () => {
  const { organizer, createEvent, event, ana, invite } = await spreadOverTime();
  await event.sell({ quantity: 10 });
  const hidden = await createEvent();
  await hidden.sell({ quantity: 20 });
  const tokyo = await createOrganization(server, { email: organizer.email, currency: 'JPY' });
  await (await tokyo.createEvent()).sell({ quantity: 2 });
  const promoter = await invite('promoter', { events: [event] });

  const linesOf = async (person) => (await person.ok.get('/totals')).items;
  const inShort = async (person) =>
    (await linesOf(person)).map((line) => [
      line.currency,
      line.last24Hours.sold,
      line.last7Days.sold,
    ]);
  assert.deepEqual(await inShort(organizer), [
    ['EUR', 45, 93],
    ['JPY', 2, 2],
  ]);
  assert.deepEqual(await inShort(promoter), [['EUR', 25, 73]]);
  assert.deepEqual(await inShort(ana), [['EUR', 15, 63]]);
  const today = channelsIn(await chartData(promoter, event), 'today', Date.now());
  assert.deepEqual((await linesOf(promoter))[0].today, sum(Object.values(today)));
});

test('prices set by hand or by schedule are marked once each, with the start', async () => {
  const { organizer, event, ana } = await spreadOverTime();
  const type = `/ticket-types/${event.types.General.id}`;
  const schedule = (newPriceCents, time) =>
    organizer.ok.post(`${type}/price-changes`, { newPriceCents, effectiveAt: fromNow(time) });
  const due = await schedule(1600, HOUR);
  await server.sql(
    `update app.scheduled_price_changes set effective_at = now() - interval '1 hour' where id = $1`,
    [due.id],
  );
  await server.database.query('select private.apply_due_changes()');
  await organizer.ok.patch(type, { priceCents: 1800 });
  await schedule(2000, DAY);
  await organizer.ok.delete(`/price-changes/${(await schedule(9900, 2 * DAY)).id}`);

  const marksFor = async (person) => {
    const figures = await chartData(person, event);
    const marks = marksOn(lineOf(figures, { range: 'all', now: Date.now() }), figures);
    return marks.map(({ kind, priceCents }) => priceCents ?? kind);
  };
  assert.deepEqual(await marksFor(organizer), [1600, 1800, 2000, 'start']);
  assert.deepEqual(await marksFor(ana), ['start']);
  const nextFor = async (person) => (await person.ok.get('/events')).items[0].nextPriceChange;
  assert.equal((await nextFor(organizer)).priceCents, 2000);
  assert.equal(await nextFor(ana), null);
});

test('the ranking adds a person’s three channels, and lists who has sold nothing', async () => {
  const norte = await createOrganization(server);
  const { event, ben } = await sellLedger(norte);
  await norte.invite('seller', { events: [event], displayName: 'Cruz' });
  await norte.organizer.ok.patch(`/memberships/${ben.membershipId}`, { active: false });
  const { sellers } = await norte.organizer.ok.get(`/events/${event.id}/ranking`);
  assert.deepEqual(
    sellers.map((each) => [
      each.name,
      each.sold,
      each.revenueCents,
      each.active,
      !!each.lastSoldAt,
    ]),
    [
      ['Ana', 8, 9000, true, true],
      ['Ben', 3, 10_000, false, true],
      ['Cruz', 0, 0, true, false],
    ],
  );
  assert.deepEqual(
    Object.values(sellers[0].channels).map(({ sold }) => sold),
    [3, 3, 2],
  );
});
