import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lineOf } from '../src/chart.js';
import { DAY, HOUR, MINUTE } from '../src/time.js';
import { TREND_POINTS, addToTrend, axisLabel, pointLabel } from '../src/trend.js';
import { NOW, emptyDashboard } from './samples.js';

const ticketAt = (time) => [time, { sold: 1, revenueCents: 100 }];
const extended = (trend, times) => ({ ...trend, ...addToTrend(trend, times.map(ticketAt)) });
const trendOf = (times, fields) => extended(emptyDashboard(fields), times);

const LONG_OVER = { startsAt: '2000-01-01T00:00Z', endsAt: '2000-01-02T00:00Z' };
const linePoints = (trend) =>
  lineOf({ ...trend, ...LONG_OVER }, { range: 'all', now: NOW })?.points.map(({ at, total }) => ({
    at,
    ...total,
  })) ?? [];

test('the step suits the range, and so do its labels', () => {
  const described = [HOUR, 8 * HOUR, 3 * DAY, 183 * DAY, 400 * DAY, 2000 * DAY].map((range) => {
    const trend = trendOf([NOW - range, NOW]);
    const { at } = linePoints(trend).at(-1);
    return [trend.cumulativeStep, pointLabel(at, trend, NOW), axisLabel(at, trend, NOW)];
  });
  assert.deepEqual(described, [
    ['minute', 'Sun 25 Oct, 13:00', '13:00'],
    ['fiveMinutes', 'Sun 25 Oct, 13:00', '13:00'],
    ['hour', 'Sun 25 Oct, 13:00', 'Sun 13:00'],
    ['day', 'Sun 25 Oct', '25 Oct'],
    ['week', 'Week of 19 Oct', '19 Oct'],
    ['fourWeeks', '4 weeks from 28 Sep', '28 Sep'],
  ]);
});

test('the line starts at zero and stays level through quiet days, across a clock change', () => {
  const trend = trendOf([NOW - DAY, NOW + 2 * DAY], { cumulativeStep: 'day' });
  assert.deepEqual(
    linePoints(trend).map(({ at, sold }) => [new Date(at).toISOString().slice(5, 16), sold]),
    [
      ['10-22T22:00', 0],
      ['10-23T22:00', 1],
      ['10-24T22:00', 1],
      ['10-25T23:00', 1],
      ['10-26T23:00', 2],
    ],
  );
  assert.deepEqual(linePoints(emptyDashboard()), []);
});

test('hours are those of the local clock', () => {
  const trend = trendOf([NOW], { cumulativeStep: 'hour', timezone: 'Asia/Kolkata' });
  assert.equal(trend.cumulative[0].at, '2026-10-25T11:30:00.000Z');
});

test('sales merged one by one, in any order, give the bounded line of them all at once', () => {
  const zones = fc.constantFrom('Europe/Madrid', 'Asia/Kathmandu', 'America/Havana', 'UTC');
  const range = fc.constantFrom(HOUR, 17 * HOUR, 9 * DAY, 210 * DAY, 9700 * DAY);
  const ages = range.chain((most) => fc.array(fc.nat(most / MINUTE), { minLength: 1 }));
  const property = fc.property(zones, ages, (timezone, minutes) => {
    const times = minutes.map((age) => NOW - age * MINUTE);
    const merged = times.reduce((all, time) => extended(all, [time]), emptyDashboard({ timezone }));
    assert.deepEqual(merged, trendOf(times, { timezone }));
    const points = linePoints(merged);
    assert.ok(points.length <= TREND_POINTS + 1);
    assert.equal(points.at(-1).sold, times.length);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
