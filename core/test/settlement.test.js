import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { commissionOf, parsePercent, totalsOf } from '../src/settlement.js';

test('commission is exact at any size', () => {
  const revenues = fc.integer({ min: 0, max: 2 ** 52 });
  const isExact = (revenueCents, rate) =>
    commissionOf({ revenueCents, percent: rate / 100, sold: 3, perTicketCents: 150 }) ===
    Number((BigInt(revenueCents) * BigInt(rate) + 5000n) / 10_000n) + 450;
  fc.assert(fc.property(revenues, fc.nat(10_000), isExact), { seed: 35, examples: [[4, 1250]] });
});

test('what is owed each way is not netted in the totals', () => {
  const balances = [1600, -450, 0].map((balanceCents) => ({ balanceCents }));
  const { toCollectCents, toPayCents, open } = totalsOf(balances);
  assert.deepEqual([toCollectCents, toPayCents, open], [1600, 450, 2]);
});

test('a percentage is read as people type it', () => {
  const typed = { '': 0, 10: 10, ' 12,5 ': 12.5, '7.25 %': 7.25, '%5': 5, '.5': 0.5, '5.500': 5.5 };
  for (const [text, percent] of Object.entries(typed)) {
    assert.deepEqual(parsePercent(text), { percent });
  }
  for (const text of ['-1', '100.01', 'ten', '1e1'])
    assert.match(parsePercent(text).error, /0 to 100/);
  assert.match(parsePercent('1.234').error, /2 decimals/);
});
