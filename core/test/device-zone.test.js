import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deviceZone } from '../src/time.js';

test("the device's zone is the one that it is set to, UTC included", (t) => {
  const own = Intl.DateTimeFormat().resolvedOptions().timeZone;
  t.after(() => (process.env.TZ = own));
  for (const zone of ['UTC', 'Europe/Madrid', 'Africa/Abidjan']) {
    process.env.TZ = zone;
    assert.equal(deviceZone(), zone);
  }
});
