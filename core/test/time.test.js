import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as time from '../src/time.js';

const MADRID = 'Europe/Madrid';
const NOW = Date.parse('2027-01-16T12:00:00Z');

test('dates show in the given zone, with the year only if it is another', () => {
  assert.equal(time.formatDateTime('2027-01-16T22:30:00Z', MADRID, NOW), 'Sat 16 Jan, 23:30');
  assert.equal(time.formatDateTime('2026-07-31T22:30:00Z', MADRID, NOW), 'Sat 1 Aug 2026, 00:30');
  assert.equal(time.formatClock(NOW, 'Asia/Kolkata'), '17:30');
  assert.equal(time.formatMonth('2026-09'), 'September 2026');
});

test('a recent time carries its date unless it was today in that zone', () => {
  assert.equal(time.formatRecent('2027-01-15T23:10:00Z', MADRID, NOW), '00:10');
  assert.equal(time.formatRecent('2027-01-15T22:50:00Z', MADRID, NOW), '15 Jan, 23:50');
});

test('ages are in minutes for an hour, and never negative', () => {
  const ages = [-1, 0.9, 1, 59.9, 60].map((minutes) =>
    time.formatAgo(NOW - minutes * time.MINUTE, MADRID, NOW),
  );
  assert.deepEqual(ages, ['just now', 'just now', '1 min ago', '59 min ago', '12:00']);
});

test('zones are found in any spelling', () => {
  assert.equal(time.canonicalZone(' america/new york '), 'America/New_York');
  assert.equal(time.canonicalZone('utc'), 'UTC');
  for (const text of ['Madrid', '', '+02:00', '__proto__', 'CET']) {
    assert.equal(time.canonicalZone(text), null);
  }
});

test('a wall-clock time becomes an instant, unless it does not exist', () => {
  assert.deepEqual(time.fromWallClock('2026-08-01T00:30', MADRID), {
    instant: '2026-07-31T22:30:00.000Z',
  });
  assert.deepEqual(time.fromWallClock('2026-03-29T02:30', MADRID), {
    error: '02:30 on 29 Mar 2026 does not exist in Europe/Madrid: the clocks go forward',
  });
  assert.deepEqual(time.fromWallClock('2026-02-30T10:00', MADRID), {
    error: 'Enter a date and time',
  });
});

test('saving a repeated hour unchanged moves nothing', () => {
  const second = '2026-10-25T01:30:15.000Z';
  const shown = time.toWallClock(second, MADRID);
  assert.equal(time.fromWallClock(shown, MADRID, second).instant, second);
  assert.equal(time.fromWallClock(shown, MADRID).instant, '2026-10-25T00:30:00.000Z');
});
