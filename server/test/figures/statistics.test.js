import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { sellLedger } from '../support/ledger.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

let norte;
const server = useTestServer({ setUp: async () => (norte = await createOrganization(server)) });

/** An event with `[createdAt, quantity, fields]` sales; gives a reader of its statistics. */
async function eventWith(sales, fields) {
  const event = await norte.createEvent({ capacity: 1000, status: 'draft', ...fields });
  for (const [createdAt, quantity, more] of sales) {
    await event.sell({ createdAt, quantity, alreadyPaid: true, ...more });
  }
  return (period, at) =>
    norte.organizer.ok.get(
      `/events/${event.id}/statistics?${new URLSearchParams({ period, ...(at && { at }) })}`,
    );
}

const endingAt = (endsAt) => ({ startsAt: '2025-01-01T00:00:00Z', endsAt });
const barsIn = ({ bars }) => Object.fromEntries(bars.map(({ start, sold }) => [start, sold]));
const busyHours = ({ hours }) => Object.fromEntries([...hours.entries()].filter(([, n]) => n));
const compared = ({ comparison }, measure = 'sold') => Object.values(comparison[measure]);

test('days and hours are local across a clock change', async () => {
  const times = [
    '24T21:30',
    '24T22:10',
    '25T00:30',
    '25T01:30',
    '25T02:15',
    '25T22:30',
    '25T23:00',
  ];
  const sales = [4, 2, 3, 3, 5, 1, 2].map((sold, index) => [`2026-10-${times[index]}Z`, sold]);
  const statistics = await eventWith(sales, endingAt('2026-10-25T03:00Z'));
  const days = await statistics('day');
  assert.deepEqual(barsIn(days), { '2026-10-24': 4, '2026-10-25': 14, '2026-10-26': 2 });
  assert.deepEqual([busyHours(days), days.peakHour], [{ 0: 4, 2: 6, 3: 5, 23: 5 }, 2]);
  assert.deepEqual(barsIn(await statistics('week')), { '2026-10-19': 18, '2026-10-26': 2 });
});

test('a sale just after local midnight is in the new day and month, also at half-hour offsets', async () => {
  const zones = {
    'Europe/Madrid': '2026-07-31T22:30Z',
    'Asia/Kolkata': '2026-07-31T18:35Z',
    'America/St_Johns': '2026-08-01T03:25Z',
  };
  for (const [timezone, createdAt] of Object.entries(zones)) {
    const fields = { timezone, ...endingAt('2026-08-01T12:00Z') };
    const statistics = await eventWith([[createdAt, 1]], fields);
    for (const reply of [await statistics('day'), await statistics('month')]) {
      assert.deepEqual([barsIn(reply), reply.peakHour], [{ '2026-08-01': 1 }, 0], timezone);
    }
  }
});

test('bars run to the end of the event, and the earliest of equal hours is the peak', async () => {
  const sales = [
    ['2026-01-10T20:00+01:00', 2],
    ['2026-03-10T09:00+01:00', 2],
  ];
  const months = await (await eventWith(sales, endingAt('2026-05-01T00:00+02:00')))('month');
  const expected = { '2026-01-01': 2, '2026-02-01': 0, '2026-03-01': 2, '2026-04-01': 0 };
  assert.deepEqual([barsIn(months), months.peakHour], [expected, 9]);
});

test('a week so far is compared with the last one up to the same local time', async () => {
  const at20 = (quantity) => [quantity, { amountCents: quantity * 2000 }];
  const sales = [
    ['2026-10-19T12:00+02:00', 10],
    ['2026-10-21T17:30+02:00', 20],
    ['2026-10-21T18:30+02:00', 10],
    ['2026-10-24T22:00+02:00', 60],
    ['2026-10-26T00:30+01:00', ...at20(12)],
    ['2026-10-28T17:00+01:00', ...at20(24)],
  ];
  const statistics = await eventWith(sales);
  const week = await statistics('week', '2026-10-28T18:00+01:00');
  assert.deepEqual(compared(week), [36, 30, 20]);
  assert.deepEqual(compared(week, 'revenueCents'), [72000, 45000, 60]);
  assert.deepEqual(compared(await statistics('week', '2026-10-28T18:31+01:00')), [36, 40, -10]);
  assert.deepEqual(compared(await statistics('week', '2026-10-20T10:00+02:00')), [10, 0, null]);

  const finished = await eventWith(sales, endingAt('2026-10-28T18:00+01:00'));
  assert.deepEqual(compared(await finished('week')), [36, 30, 20]);
});

test('a month’s last day counts against a shorter month, whose range starts earlier', async () => {
  const sales = [
    ['2026-09-15T12:00+02:00', 100],
    ['2026-10-15T12:00+02:00', 50],
    ['2026-10-31T20:00+01:00', 300],
  ];
  const finished = await eventWith(sales, endingAt('2026-10-31T23:00+01:00'));
  assert.deepEqual(compared(await finished('month')), [350, 100, 250]);

  const march = await eventWith([
    ['2026-01-28T23:59+01:00', 1],
    ['2026-01-29T00:00+01:00', 2],
    ['2026-02-28T09:59+01:00', 4],
    ['2026-02-28T10:00+01:00', 8],
    ['2026-03-31T09:59+02:00', 12],
  ]);
  assert.deepEqual(compared(await march('month', '2026-03-31T10:00+02:00')), [12, 6, 100]);
});

test('a time that the clocks skipped yesterday compares up to the jump', async () => {
  const statistics = await eventWith([
    ['2026-03-29T01:59+01:00', 2],
    ['2026-03-29T03:10+02:00', 9],
  ]);
  assert.deepEqual(compared(await statistics('day', '2026-03-30T02:30+02:00')), [0, 2, -100]);
});

test('spellings of a province are one row, under the commonest', async () => {
  const sold = { 'A Coruña': 3, ' a  coruna': 1, ACORUÑA: 1, Málaga: 4 };
  const sales = Object.entries(sold).map(([buyerProvince, quantity]) => [
    undefined,
    quantity,
    { buyerProvince, device: quantity > 1 ? 'ios' : 'desktop' },
  ]);
  const { provinces, devices } = await (await eventWith([...sales, [undefined, 2]]))('day');
  assert.deepEqual(provinces, [
    { name: 'A Coruña', sold: 5 },
    { name: 'Málaga', sold: 4 },
  ]);
  assert.deepEqual(devices, { ios: 7, android: 0, desktop: 2, other: 2 });
});

test('an event with no sales has no bars and no peak', async () => {
  const empty = await (await eventWith([]))('week');
  assert.deepEqual([empty.bars, empty.peakHour, compared(empty)], [[], null, [0, 0, null]]);
});

test('a seller’s statistics are their own sales, and devices count shop sales only', async () => {
  const { event, ana } = await sellLedger(norte);
  const { bars, hours, devices } = await ana.ok.get(`/events/${event.id}/statistics?period=month`);
  const total = (numbers) => numbers.reduce((a, b) => a + b);
  assert.deepEqual([total(bars.map(({ sold }) => sold)), total(hours), devices.other], [8, 8, 3]);
  assertRefused(await ana.get(`/events/${event.id}/statistics?period=year`), 400);
});

test('a window of bars opens on the latest sales, and pages past stretches without any', async () => {
  const event = await norte.createEvent({ status: 'draft', ...endingAt('2026-12-20T12:00Z') });
  for (const day of ['01-05', '01-06', '01-08', '06-10']) {
    await event.sell({ createdAt: `2026-${day}T12:00Z`, alreadyPaid: true });
  }
  const read = (until) =>
    norte.organizer.ok.get(
      `/events/${event.id}/statistics?bars=3${until ? `&until=${until}` : ''}`,
    );
  async function walk(from, direction) {
    const shown = from.bars.map(({ start, sold }) => `${start.slice(5)}:${sold}`).join(' ');
    return [shown, ...(from[direction] ? await walk(await read(from[direction]), direction) : [])];
  }

  assert.deepEqual(await walk(await read(), 'earlier'), [
    '06-08:0 06-09:0 06-10:1',
    '01-06:1 01-07:0 01-08:1',
    '01-05:1',
  ]);
  assert.deepEqual(await walk(await read('2020-01-01T00:00Z'), 'later'), [
    '01-05:1',
    '01-06:1 01-07:0 01-08:1',
    '06-10:1 06-11:0 06-12:0',
    '12-18:0 12-19:0 12-20:0',
  ]);
});
