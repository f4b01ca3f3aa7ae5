import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment-timezone';
import { HOUR, MINUTE, localDate, toWallClock } from '#core/time';
import { startServer } from '../../src/serve.js';
import { loadSettings } from '../../src/settings.js';
import { assertSoundBooks, openBooks } from '../support/books.js';
import { scratchDatabase } from '../support/database.js';
import { serverAt, useTestServer } from '../support/server.js';

const server = useTestServer();
const past = { status: 'draft', startsAt: '2026-01-01T00:00Z', endsAt: '2026-12-31T00:00Z' };

// Their rules changed lately, or their clocks change at midnight or by half an hour.
const AWKWARD_ZONES = [
  'Africa/Casablanca',
  'America/Vancouver',
  'America/Santiago',
  'Atlantic/Azores',
  'Australia/Lord_Howe',
];

for (const timezone of AWKWARD_ZONES) {
  test(`the rollups put a sale in the hour and day that the app does, in ${timezone}`, async () => {
    const { event, shop, read } = await openBooks(server, { ...past, timezone });
    const changes = moment.tz
      .zone(timezone)
      .untils.filter((at) => new Date(at).getUTCFullYear() === 2026);
    const times = [...changes, Date.parse('2026-12-01T23:30Z')].flatMap((at) =>
      [-61, -1, 0, 61].map((minutes) => at + minutes * MINUTE),
    );
    await shop.ok.post('/shop/sales/batch', {
      sales: times.map((at) => event.sale({ createdAt: new Date(at), alreadyPaid: true })),
    });

    const hours = Array(24).fill(0);
    for (const at of times) hours[Number(toWallClock(at, timezone).slice(11, 13))] += 1;
    assert.deepEqual((await read('statistics')).hours, hours);

    const days = await server.sql(
      `select starts_at as at, sold from app.sales_buckets where event_id = $1 and grain = 'day'`,
      [event.id],
    );
    const dateOf = (at) => localDate(at, timezone);
    for (const { at, sold } of days) {
      assert.notEqual(dateOf(at - 1), dateOf(at));
      assert.equal(sold, times.filter((time) => dateOf(time) === dateOf(at)).length);
    }
  });
}

test('where midnight repeats, the day’s comparison holds its first hour', async () => {
  const { event, read } = await openBooks(server, { ...past, timezone: 'Atlantic/Azores' });
  await event.sell({ createdAt: '2026-10-25T00:30Z', quantity: 2, alreadyPaid: true });
  await event.sell({ createdAt: '2026-10-25T01:30Z', quantity: 3, alreadyPaid: true });
  const sold = async (at) => (await read(`statistics?period=day&at=${at}`)).comparison.sold;
  assert.equal((await sold('2026-10-25T12:00Z')).current, 5);
  assert.equal((await sold('2026-10-26T12:00Z')).previous, 5);
});

test('a start with new rules for a zone moves its events’ hours', async (t) => {
  const scratch = await scratchDatabase();
  const settings = loadSettings({ PORT: '0', LOG_LEVEL: 'error', ...scratch.env });
  let running = await startServer(settings);
  t.after(() => running.close().finally(scratch.remove));

  await running.database.asOwner(({ query }) =>
    query(
      `update private.zone_rules set version = '2020a';
       update private.zone_rules set offsets = '{${HOUR / 1000}}' where name = 'UTC'`,
    ),
  );
  const before = serverAt(running.address, settings.operatorToken);
  const { event, organizer, read } = await openBooks(before, { ...past, timezone: 'UTC' });
  await event.sell({ createdAt: '2026-06-01T23:30Z', alreadyPaid: true });
  assert.equal((await read('statistics')).peakHour, 0);

  await running.close();
  running = await startServer(settings);
  const again = serverAt(running.address).client(organizer.token);
  assert.equal((await again.ok.get(`/events/${event.id}/statistics`)).peakHour, 23);
  await assertSoundBooks(running);
});
