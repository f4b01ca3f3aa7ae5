import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lineOf } from '#core/chart';
import { earlierChannels } from '#core/comparison';
import { DAY, HOUR, MINUTE } from '#core/time';
import { sellTwoFridays } from '../support/fridays.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();
const WEEK = 7 * DAY;
const compare = (person, event, query = '') =>
  person.ok.get(`/events/${event.id}/comparison${query}`);

/** Last week's night and its duplicate, which starts in two days. */
async function weekly() {
  const organization = await createOrganization(server, { timezone: 'Asia/Kolkata' });
  const start = Date.now() + 2 * DAY;
  const night = (weeksAgo, details) =>
    organization.createEvent({
      startsAt: new Date(start - weeksAgo * WEEK).toISOString(),
      endsAt: new Date(start - weeksAgo * WEEK + 6 * HOUR).toISOString(),
      ticketTypes: [{ name: `Week ${weeksAgo}`, priceCents: 1000 }],
      ...details,
    });
  const last = await night(1);
  const next = await night(0, { duplicatedFrom: last.id });
  const sellLast = (quantity, fromPoint, details) =>
    last.sell({ quantity, createdAt: fromNow(fromPoint - WEEK), alreadyPaid: true, ...details });
  return { ...organization, night, last, next, sellLast };
}

test('two Fridays are compared by the wall clock, across a clock change', async () => {
  const { organizer, last, next, at } = await sellTwoFridays(await createOrganization(server));
  const { eventId, sold, revenueCents } = await compare(organizer, next, `?at=${at}`);
  assert.equal(eventId, last.id);
  assert.deepEqual(sold, { current: 18, previous: 15, changePercent: 20, final: 100 });
  assert.deepEqual(revenueCents, {
    current: 21_600,
    previous: 15_000,
    changePercent: 44,
    final: 100_000,
  });
  const before = await compare(organizer, next, '?at=2026-10-24T07:59:00Z');
  assert.deepEqual(before.sold, { current: 0, previous: 10, changePercent: -100, final: 100 });
});

test('both sides are net of refunds, and the list gives the same standing', async () => {
  const { organizer, next, sellLast, refund } = await weekly();
  await refund(await sellLast(5, -3 * HOUR), { quantity: 2 });
  await sellLast(4, 5 * MINUTE);
  await sellLast(9, DAY);
  await refund(await next.sell({ quantity: 7 }), { quantity: 1 });

  const { sold, earlier } = await compare(organizer, next);
  assert.deepEqual(sold, { current: 6, previous: 3, changePercent: 100, final: 16 });
  const [row] = (await organizer.ok.get('/events?when=upcoming')).items;
  assert.deepEqual(row.earlier, earlier);
  const soldIn = (time) => earlierChannels(earlier, row, Date.now() + time)?.online.sold;
  assert.deepEqual([0, 7 * MINUTE, 20 * HOUR, 25 * HOUR].map(soldIn), [3, 7, 7, undefined]);
});

test('the earlier line meets the exact figure at now in every range, and runs to its end', async () => {
  const { organizer, next, sellLast } = await weekly();
  await sellLast(1, -9 * DAY);
  await sellLast(2, -3 * DAY);
  await sellLast(4, -5 * HOUR);
  await sellLast(8, -20 * MINUTE);
  await sellLast(16, 2 * DAY);
  await next.sell({ quantity: 3 });
  const read = (path) => organizer.ok.get(`/events/${next.id}/${path}`);
  const event = { ...(await read('dashboard')), timeline: await read('timeline') };
  const view = { comparison: await read('comparison'), now: Date.now() };

  const ends = (range) => {
    const { points } = lineOf(event, { ...view, range });
    const current = points.findLast(({ total }) => total);
    return [points[0], current, points.at(-1)].map(({ earlier }) => earlier.sold);
  };
  assert.deepEqual(ends('all'), [0, 15, 31]);
  assert.deepEqual(ends('last7Days'), [1, 15, 15]);
  assert.deepEqual(ends('last24Hours'), [3, 15, 15]);
  assert.deepEqual(ends('lastHour'), [7, 15, 15]);
});

test('a choice is kept for its reader alone, and can be nothing', async () => {
  const { organizer, invite, night, last, next } = await weekly();
  const older = await night(2);
  const colleague = await invite('organizer');
  const choose = (id) => organizer.ok.put(`/events/${next.id}/comparison`, { with: id });

  assert.equal((await compare(organizer, next, `?with=${older.id}`)).eventId, older.id);
  assert.equal((await compare(organizer, next)).eventId, last.id);
  await choose(older.id);
  assert.equal((await compare(organizer, next)).eventId, older.id);
  assert.equal((await compare(colleague, next)).eventId, last.id);
  await choose(null);
  const { eventId, sold } = await compare(organizer, next);
  assert.equal(eventId, null);
  assert.deepEqual(sold, { current: 0, previous: null, changePercent: null, final: null });
});

test('a seller compares their own sales, and only with events that they see', async () => {
  const { invite, night, last, next, sellLast } = await weekly();
  const older = await night(2);
  const ana = await invite('seller', { events: [last, next] });
  const newcomer = await invite('seller', { events: [next] });
  await sellLast(2, -DAY, { sellerCode: ana.sellerCode });
  await sellLast(30, -DAY);
  await next.sell({ quantity: 9 });
  await next.generate(ana, { quantity: 3 });

  const { sold } = await compare(ana, next);
  assert.deepEqual(sold, { current: 3, previous: 2, changePercent: 50, final: 2 });
  assert.equal((await compare(newcomer, next)).eventId, null);
  const options = await compare(ana, next, '/options');
  assert.deepEqual(
    options.items.map(({ id, sold: own }) => [id, own]),
    [[last.id, 2]],
  );
  const path = `/events/${next.id}/comparison`;
  assert.equal((await ana.get(`${path}?with=${older.id}`)).status, 404);
  assert.equal((await ana.put(path, { with: older.id })).status, 404);
  assert.equal((await ana.get(`${path}?with=${next.id}`)).status, 400);
});

test('an event of the reader’s other organization cannot be compared with', async () => {
  const { organizer, next } = await weekly();
  const other = await createOrganization(server, { email: organizer.email, currency: 'JPY' });
  const { id } = await other.createEvent();
  assert.equal((await organizer.get(`/events/${next.id}/comparison?with=${id}`)).status, 404);
});
