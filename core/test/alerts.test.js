import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isQuiet } from '../src/alerts.js';

const quietAt = (hours, clocks) =>
  clocks.filter((clock) => isQuiet(hours, `2027-01-16T${clock}+01:00`, 'Europe/Madrid'));

test('quiet hours hold from their start to just before their end, across midnight too', () => {
  const clocks = ['00:00', '07:59', '08:00', '22:59', '23:00'];
  assert.deepEqual(quietAt({ from: '23:00', until: '08:00' }, clocks), ['00:00', '07:59', '23:00']);
  assert.deepEqual(quietAt({ from: '08:00', until: '23:00' }, clocks), ['08:00', '22:59']);
  assert.deepEqual(quietAt(null, clocks), []);
});
