import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Adds `app.repeat(everyMs, job)`, which runs from the start of listening until closing.
 * Every server process runs every job, so a job must be safe to run twice at once.
 */
export function allowJobs(app) {
  const jobs = [];
  const closing = new AbortController();
  let running = [];

  async function keepRunning({ everyMs, job }) {
    while (!closing.signal.aborted) {
      await job().catch((err) => app.log.warn({ err }, 'A timed job failed and will run again'));
      await sleep(everyMs, null, { signal: closing.signal }).catch(() => {});
    }
  }

  app.decorate('repeat', (everyMs, job) => void jobs.push({ everyMs, job }));
  app.addHook('onListen', async () => {
    running = jobs.map(keepRunning);
  });
  app.addHook('onClose', async () => {
    closing.abort();
    await Promise.all(running);
  });
}
