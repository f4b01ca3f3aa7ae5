import assert from 'node:assert/strict';
import { test } from 'node:test';
import { earlierChannels, leadOver, samePoint } from '../src/comparison.js';
import { byChannel } from '../src/figures.js';
import { describeMilestone, feedOf } from '../src/milestones.js';
import { targetProgress } from '../src/target.js';

const timezone = 'Europe/Madrid';
const startingAt = (startsAt, zone = timezone) => ({ startsAt, timezone: zone });
const pointOf = (time, event, other) =>
  new Date(samePoint(Date.parse(time), event, other)).toISOString();

const thisFriday = startingAt('2026-10-30T23:00+01:00');
const lastFriday = startingAt('2026-10-23T23:00+02:00');

test('the same point is the same distance before the start on the wall clock', () => {
  assert.equal(
    pointOf('2026-10-24T20:00+02:00', thisFriday, lastFriday),
    '2026-10-17T18:00:00.000Z',
  );
  const inKolkata = startingAt('2026-10-23T21:00+05:30', 'Asia/Kolkata');
  assert.equal(
    pointOf('2026-10-30T22:00+01:00', thisFriday, inKolkata),
    '2026-10-23T14:30:00.000Z',
  );
});

test('a point that the clocks skipped is their jump, and one that came twice is the first', () => {
  const [april, march] = [
    startingAt('2026-04-05T23:00+02:00'),
    startingAt('2026-03-29T23:00+02:00'),
  ];
  assert.equal(pointOf('2026-04-05T02:30+02:00', april, march), '2026-03-29T01:00:00.000Z');
  const november = startingAt('2026-11-06T23:00+01:00');
  assert.equal(pointOf('2026-11-01T02:30+01:00', november, thisFriday), '2026-10-25T00:30:00.000Z');
});

test('the earlier figure follows the clock, and is unknown past what was sent', () => {
  const earlier = {
    ...lastFriday,
    channels: byChannel([{ channel: 'online', sold: 10, revenueCents: 100 }]),
    coming: [{ at: '2026-10-17T17:30:00.000Z', channel: 'online', sold: 5, revenueCents: 50 }],
    knownUntil: '2026-10-17T18:30:00.000Z',
  };
  const soldAt = (clock) =>
    earlierChannels(earlier, thisFriday, Date.parse(`2026-10-24T${clock}+02:00`))?.online.sold;
  assert.deepEqual(['19:29', '19:31', '20:30', '20:31'].map(soldAt), [10, 15, 15, undefined]);
  assert.deepEqual(leadOver(18, 15), { difference: 3, changePercent: 20 });
});

test('a target gives what is missing, and a daily rate while a day or more is left', () => {
  const event = { ...thisFriday, sold: 60, target: { measure: 'sold', amount: 100 } };
  const at = (time, figures) => targetProgress({ ...event, ...figures }, Date.parse(time));
  assert.deepEqual(at('2026-10-27T23:00+01:00'), { missing: 40, perDay: 14 });
  assert.deepEqual(at('2026-10-30T10:00+01:00'), { missing: 40, perDay: null });
  assert.equal(at('2026-10-27T23:00+01:00', { sold: 120 }).missing, 0);
});

test('a milestone stands above the sale that reached it', () => {
  const at = '2026-10-24T10:00:00.000Z';
  const event = { ticketTypes: [{ id: 'vip', name: 'VIP' }] };
  const milestones = [
    { kind: 'share', value: 90, reachedAt: at },
    { kind: 'type_sold_out', ticketTypeId: 'vip', reachedAt: at },
  ];
  const sales = [
    { id: 'later', createdAt: '2026-10-24T10:00:01.000Z' },
    { id: 'reaching', createdAt: at },
  ];
  assert.deepEqual(
    feedOf(sales, milestones).map(
      (item) => item.sale?.id ?? describeMilestone(item.milestone, event),
    ),
    ['later', 'VIP sold out', '90% sold', 'reaching'],
  );
});
