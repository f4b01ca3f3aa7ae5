import { ApiError } from '../../http/errors.js';

const HEAP_MB = 1536;
const IDLE_MS = 30_000;
const PATIENCE_MS = 80_000;
const NO_ID = '00000000-0000-0000-0000-000000000000';

async function startThreads() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_MS,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
}

/** Compares files with events. All that grows with a file happens off the thread that serves. */
export function createPlanner(database) {
  let threads;

  // Page by page, and left as text, so that neither the database nor this thread is held.
  async function knownSales(eventId) {
    const pages = [];
    for (const channel of ['online', 'link']) {
      for (let page = { last_at: '-infinity', last_id: NO_ID }; page.last_id;) {
        const values = [eventId, channel, page.last_at, page.last_id];
        const text = 'select * from private.known_sales($1, $2, $3, $4)';
        [page] = (await database.query(text, values, { lane: 'bulk' })).rows;
        if (page.sales) pages.push(page.sales);
      }
    }
    return pages;
  }

  async function run(task) {
    const pool = await (threads ??= startThreads());
    const signal = AbortSignal.timeout(PATIENCE_MS);
    // A large file has memory of its own, which is handed over instead of copied.
    const transferList = task.file?.length > Buffer.poolSize ? [task.file.buffer] : [];
    const { refusal, ...result } = await pool.run(task, { signal, transferList }).catch((error) => {
      if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new ApiError(
        413,
        'too_large',
        'This file is too much to read at once. Export it in parts',
      );
    });
    if (refusal) throw new ApiError(...refusal);
    return result;
  }

  return {
    /** What worker.js gives for the task, and the `version` of the event's imports that it saw. */
    async plan({ id, timezone, currency, currencyDigits }, task) {
      const { rows } = await database.query('select private.import_context($1) as context', [id]);
      const { version, cancelledRows, ...context } = rows[0].context;
      const event = { ...context, timezone, currency, currencyDigits, now: Date.now() };
      const known = [...cancelledRows, ...(await knownSales(id))];
      return { ...(await run({ ...task, event, known })), version };
    },
    close: async () => (await threads)?.destroy(),
  };
}
