import assert from 'node:assert/strict';
import { test } from 'node:test';
import { availability, quotaLeft, salesAreOver, typeAvailability } from '../src/availability.js';
import { rankSellers, split } from '../src/split.js';

const figures = (sold, revenueCents) => ({ sold, revenueCents });

test('the split has four rows whose shares follow the measure', () => {
  const channels = {
    online: figures(6, 13000),
    link: figures(5, 12500),
    generated: figures(4, 6500),
    guest: figures(2, 0),
  };
  const sharesBy = (measure) => split(channels, measure).rows.map(({ share }) => share);
  assert.deepEqual(split(channels, 'sold').total, figures(17, 32000));
  assert.deepEqual(sharesBy('sold'), [35, 29, 24, 12]);
  assert.deepEqual(sharesBy('revenueCents'), [41, 39, 20, 0]);
});

test('equal sellers share a rank and those at zero have none', () => {
  const sold = { Eva: 0, Cris: 2, Ben: 5, Ana: 5 };
  const sellers = Object.entries(sold).map(([name, count]) => ({ name, ...figures(count, 0) }));
  assert.deepEqual(
    rankSellers(sellers, 'sold').map(({ name, rank }) => `${name} ${rank}`),
    ['Ana 1', 'Ben 1', 'Cris 3', 'Eva null'],
  );
});

test('an event is open, sold out or oversold', () => {
  const labels = [248, 1500, 1503].map((sold) => availability({ capacity: 1500, sold }).label);
  assert.deepEqual(labels, ['1,252 left', 'Sold out', 'Oversold by 3']);
});

test('a type has no more left than its event', () => {
  const label = (capacity, eventSold) =>
    typeAvailability({ capacity, sold: 10 }, { capacity: 100, sold: eventSold }).label;
  assert.deepEqual(
    [label(30, 50), label(30, 95), label(null, 50), label(30, 103), label(8, 50)],
    ['20 left', '5 left', '50 left', 'Sold out', 'Oversold by 2'],
  );
});

test('a draft with sales is over once it has ended by the server’s clock', () => {
  const endsAt = new Date(Date.now() + 60_000).toISOString();
  const draft = { status: 'draft', capacity: 100, sold: 4, endsAt };
  const ended = { ...draft, clockOffsetMs: 120_000 };
  assert.deepEqual([draft, ended, { ...ended, sold: 0 }].map(salesAreOver), [false, true, false]);
  assert.equal(availability(draft).label, '96 left');
  assert.equal(typeAvailability({ capacity: 10, sold: 4 }, ended).label, null);
});

test('a seller learns only of a sell-out, and what is left of their quota', () => {
  const event = { ownSales: true, capacity: 10, sold: 12, soldOut: false };
  assert.equal(availability(event).state, 'unknown');
  assert.equal(typeAvailability({ capacity: 5, sold: 1 }, event).left, null);
  assert.equal(availability({ ...event, soldOut: true }).label, 'Sold out');
  const left = [null, 8, 3].map((quota) => quotaLeft({ quota, quotaUsed: 5 }));
  assert.deepEqual(left, [null, 3, 0]);
});
