import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '#core/figures';
import { PERIODS } from '#core/periods';
import { createStage, happenings, sumOfSales } from '../support/history.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);

test('for any history, every chart and the report sum to the headline', async () => {
  const zones = fc.constantFrom('Europe/Madrid', 'Asia/Kathmandu', 'America/Los_Angeles');
  const histories = fc.array(happenings, { minLength: 25, maxLength: 40 });
  const property = fc.asyncProperty(zones, histories, async (timezone, history) => {
    const stage = await createStage(server, { timezone });
    const event = await stage.createEvent();
    for (const happening of history) await event.perform(happening);

    for (const person of [stage.organizer, ...event.sellers]) {
      const read = (path) => person.ok.get(`/events/${event.id}/${path}`);
      const own = person === stage.organizer ? undefined : person.membershipId;
      const headline = await sumOfSales(server, event, own);
      assert.deepEqual(sum([await read('dashboard')]), headline);
      for (const period of PERIODS) {
        const { bars, hours, channels, devices } = await read(`statistics?period=${period}`);
        assert.deepEqual([sum(bars), sum(Object.values(channels))], [headline, headline]);
        assert.equal(total(hours), headline.sold);
        assert.equal(total(Object.values(devices)), channels.online.sold + channels.link.sold);
      }
    }

    const { rows } = await stage.organizer.ok.get(`/events/${event.id}/report`);
    const revenues = rows.map((row) => ({
      ...row,
      revenueCents: row.grossCents - row.refundCents,
    }));
    assert.deepEqual(sum(revenues), await sumOfSales(server, event));
    for (const row of revenues) assert.equal(row.netCents, row.revenueCents - row.feeCents);

    const { items } = await stage.organizer.ok.get(`/organizations/${stage.id}/statements`);
    assert.equal(
      total(items.map((statement) => statement.netCents + statement.teamCents)),
      total(rows.map((row) => row.netCents)),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
});
