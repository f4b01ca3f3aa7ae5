import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { showProgress } from './progress.js';

/** Reads an answer of JSON lines, each with `done` and `total`, and shows progress meanwhile. */
export async function readSteps({ body }, label) {
  const report = showProgress(label);
  const steps = [];
  try {
    for await (const line of createInterface({ input: Readable.fromWeb(body) })) {
      const step = JSON.parse(line);
      report(step.done, step.total);
      steps.push(step);
    }
  } catch (cause) {
    throw new Error('The server stopped answering before it had finished.', { cause });
  }
  return steps;
}
