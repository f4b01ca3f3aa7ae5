import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changePercent, formatChange, shares } from '../src/shares.js';

test('the largest remainders take the spare points', () => {
  assert.deepEqual(shares([6, 5, 4, 2]), [35, 29, 24, 12]);
  assert.deepEqual(shares([1, 1, 1, 0]), [34, 33, 33, 0]);
  assert.deepEqual(shares([0, 0, 0, 0]), [0, 0, 0, 0]);
});

test('shares total 100 and each is within a point of the truth', () => {
  const values = fc.array(fc.integer({ min: 0, max: 1e12 }), { minLength: 1, maxLength: 6 });
  const sum = (numbers) => numbers.reduce((a, b) => a + b);
  const property = fc.property(values.filter(sum), (some) => {
    const result = shares(some);
    assert.equal(sum(result), 100);
    result.forEach((share, i) => assert.ok(Math.abs(share - (some[i] * 100) / sum(some)) < 1));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a change has one decimal, and is a dash when there was nothing before', () => {
  const change = (current, previous) => formatChange(changePercent(current, previous));
  assert.equal(change(36, 30), '+20.0%');
  assert.equal(change(2, 3), '−33.3%');
  assert.equal(change(15, 16), '−6.3%');
  assert.equal(change(99999, 100000), '0.0%');
  assert.equal(change(5, 0), '—');
});
