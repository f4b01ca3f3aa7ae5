import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for `check` to give something truthy, and returns it. */
export async function until(check, { withinMs = 60_000 } = {}) {
  const deadline = Date.now() + withinMs;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${check}`);
}
