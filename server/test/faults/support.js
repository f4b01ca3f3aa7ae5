import assert from 'node:assert/strict';
import { spawnCommand } from '../support/process.js';
import { until } from '../support/until.js';

/** Asserts that `serve` exits with `reason` and no stack trace. Resolves to what it printed. */
export async function assertStartRefused(env, reason) {
  const start = spawnCommand(['serve'], env);
  await start.printed(/listening on/).then(
    () => start.stop('SIGKILL'),
    () => {},
  );
  const { code, stderr } = await start.ended;
  assert.equal(code, 1, start.output());
  assert.match(stderr, reason);
  assert.doesNotMatch(stderr, /^\s+at /m);
  return stderr;
}

export function assertUnavailable({ status, body, headers }, cause) {
  assert.deepEqual([status, body.code], [503, 'unavailable']);
  assert.match(body.message, cause);
  assert.ok(headers.has('retry-after'));
}

export const untilHealthy = (server) =>
  until(async () => (await server.anonymous.get('/health')).status === 200);

/** Sends batches of sales until one is refused. Gives that reply, its batch and the count stored. */
export async function sellUntilRefused({ shop }, event) {
  for (let sold = 0; ; sold += 500) {
    const batch = { sales: Array.from({ length: 500 }, () => event.sale()) };
    const reply = await shop.post('/shop/sales/batch', batch);
    if (reply.status >= 300) return { reply, batch, sold };
  }
}
