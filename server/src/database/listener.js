import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

export const CHANNEL = 'event_sales';
const HEARTBEAT_MS = 5000;
const RETRY_MS = 250;

/**
 * Keeps one connection listening. A connection can die without a word (a pulled cable, a
 * failover), so it is also asked for a sign of life. Resolves to a function that stops it.
 */
export async function keepListening(
  config,
  { onPayload, onLost, onResume, log },
  beatMs = HEARTBEAT_MS,
) {
  const stopping = new AbortController();
  const pause = (ms, signal) => sleep(ms, true, { signal }).catch(() => false);

  async function connect() {
    const client = new pg.Client({
      ...config,
      application_name: 'event-sales listener',
      query_timeout: beatMs,
    });
    const failed = new AbortController();
    client.on('error', () => failed.abort());
    client.on('notification', ({ payload }) => onPayload(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    return { client, over: AbortSignal.any([failed.signal, stopping.signal]) };
  }

  async function watch({ client, over }) {
    const answers = () => client.query('SELECT 1').catch(() => false);
    while ((await pause(beatMs, over)) && (await answers()));
    onLost();
    await client.end();
  }

  async function run(first) {
    await watch(first);
    while (await pause(RETRY_MS, stopping.signal)) {
      const next = await connect().catch(() => null);
      if (!next) continue;
      log?.warn('The connection that listens for sales was lost and is back');
      onResume();
      await watch(next);
    }
  }

  const running = run(await connect());
  return () => {
    stopping.abort();
    return running;
  };
}
