import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const ROUND_MS = 1000;
const ANSWER_MS = 3000;

// A process id alone could be another session's after a restart or a failover.
const SESSION = `pid || ' ' || extract(epoch FROM backend_start)`;
const OWN_SESSION = `SELECT ${SESSION} AS id FROM pg_stat_get_activity(pg_backend_pid())`;
const STATES = `
  SELECT ${SESSION}, CASE WHEN wait_event_type = 'Client' THEN state ELSE 'at work' END
  FROM pg_stat_activity`;
const END_SESSIONS = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE ${SESSION} = ANY($1)`;

const socketOf = (client) => client.connection.stream;

/**
 * Tells a silent PostgreSQL from a slow query, which a timeout cannot. When a query has had no
 * answer for a round, a new connection asks whether its session is at work. If that gets no answer
 * either, `outage()` gives the error until one does.
 */
export function createWatchdog(config) {
  const sessions = new Map();
  const waits = new Set();
  const abandoned = new Set();
  const stopping = new AbortController();
  let outage;

  async function readStates() {
    const limits = { connectionTimeoutMillis: ANSWER_MS, query_timeout: ANSWER_MS };
    const client = new pg.Client({ ...config, ...limits }).on('error', () => {});
    try {
      await client.connect();
      // A session that never heard that it was given up would keep its locks for hours.
      if (abandoned.size > 0) await client.query(END_SESSIONS, [[...abandoned]]);
      abandoned.clear();
      return new Map((await client.query({ text: STATES, rowMode: 'array' })).rows);
    } finally {
      client.end();
    }
  }

  function giveUp(client, reason) {
    abandoned.add(sessions.get(client));
    socketOf(client).destroy(reason);
  }

  function isQuiet(wait) {
    const { bytesRead } = socketOf(wait.client);
    if (bytesRead === wait.bytesRead) return true;
    Object.assign(wait, { bytesRead, idleRounds: 0 });
    return false;
  }

  // An idle session may have answered this instant, or still be receiving a large statement.
  function judge(wait, stateOf) {
    wait.idleRounds = stateOf(wait.client) === 'at work' ? 0 : wait.idleRounds + 1;
    const patience = socketOf(wait.client).writableLength > 0 ? 60 : 2;
    if (!waits.has(wait) || wait.idleRounds <= patience) return;
    // Whatever cut this one has probably cut the unused ones, and each would fail a request.
    const unused = [...sessions.keys()].filter((client) => (stateOf(client) ?? 'idle') === 'idle');
    for (const client of [wait.client, ...unused]) {
      giveUp(client, new Error('a connection to it went silent'));
    }
  }

  async function makeRound() {
    const quiet = [...waits].filter(isQuiet);
    if (quiet.length === 0 && abandoned.size === 0 && !outage) return;
    try {
      const states = await readStates();
      outage = undefined;
      for (const wait of quiet) judge(wait, (client) => states.get(sessions.get(client)));
    } catch (error) {
      // A refusal, such as "too many connections", is a sign of life.
      const isAlive = error instanceof pg.DatabaseError;
      outage = isAlive ? undefined : new Error(`it does not answer (${error.message})`);
      if (isAlive) return;
      for (const { client } of waits) giveUp(client, outage);
      for (const client of sessions.keys()) giveUp(client, outage);
    }
  }

  async function patrol() {
    const options = { signal: stopping.signal, ref: false };
    while (await sleep(ROUND_MS, true, options).catch(() => false)) await makeRound();
  }
  const patrolling = patrol();

  return {
    /** Call it on each new connection, before that takes on a weaker role. */
    async enrol(client) {
      sessions.set(client, (await client.query(OWN_SESSION)).rows[0].id);
      client.once('end', () => sessions.delete(client));
    },
    watch(client, answer) {
      const wait = { client };
      const over = () => waits.delete(wait);
      waits.add(wait);
      answer.then(over, over);
    },
    outage: () => outage,
    stop() {
      stopping.abort();
      return patrolling;
    },
  };
}
