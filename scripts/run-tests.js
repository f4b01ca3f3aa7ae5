import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { fileURLToPath } from 'node:url';

const WORKER = fileURLToPath(new URL('test-worker.js', import.meta.url));
const WORKER_MS = 60 * 60_000;

/** Shares node:test files among `atOnce` processes, in order, and throws unless all of them pass. */
export async function runTests(files, atOnce) {
  const queue = mkdtempSync(path.join(tmpdir(), 'event-sales-tests-'));
  files.forEach((file, place) => writeFileSync(path.join(queue, `${place}`), file));
  process.env.TEST_QUEUE = queue;

  let failed = false;
  const events = run({
    files: Array(atOnce).fill(WORKER),
    concurrency: atOnce,
    timeout: WORKER_MS,
  });
  events.on('test:fail', () => (failed = true));
  for await (const text of events.compose(new spec())) process.stdout.write(text);

  const untaken = readdirSync(queue).length;
  rmSync(queue, { recursive: true });
  if (untaken > 0) throw new Error(`${untaken} test files did not run.`);
  if (failed) throw new Error('Tests failed.');
}
