import pg from 'pg';
import { DatabaseUnavailable } from './errors.js';
import { createQueue } from './queue.js';

const { INT8, NUMERIC, DATE } = pg.types.builtins;
const INT8_ARRAY = 1016;
const parseTextArray = pg.types.getTypeParser(1009);

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(INT8_ARRAY, (text) => parseTextArray(text).map((n) => n && Number(n)));

// Faults of the machine, not of the statement: the connection (08, 57P), disk or memory (53, 58),
// or a database gone read-only. The connection is dropped, since a new one may fare better.
const MACHINE_FAULT = /^(08|53|57P|58)/;
const WRITE_REFUSED = '25006';

/**
 * A pool whose connections each run `setUp(client)` first. `withConnection(work)` lends one as
 * `{query}` and turns the machine's faults into DatabaseUnavailable, which `onFault` also hears.
 * While `outage()` gives an error, work is refused at once. `watch(client, answer)` sees each query.
 * Work waits its turn in a `lane` of queue.js.
 */
export function createPool(config, { setUp, outage, watch, onFault } = {}) {
  const lostTo = new WeakMap();
  const markLost = (client, error) => lostTo.has(client) || lostTo.set(client, error);
  const pool = new pg.Pool({
    ...config,
    types,
    onConnect: async (client) => {
      client.on('error', (error) => markLost(client, error));
      const ready = client
        .query("SET TimeZone = 'UTC'; SET DateStyle = ISO; SET jit = off")
        .then(() => setUp?.(client));
      watch?.(client, ready);
      await ready;
    },
  });
  // The pool has already dropped the idle connection that failed; the next query opens another.
  pool.on('error', () => {});

  const queue = createQueue({ places: config.max, patienceMs: config.connectionTimeoutMillis });

  function unavailable(cause) {
    const error = new DatabaseUnavailable(outage?.() ?? cause);
    onFault?.(error);
    return error;
  }

  async function withConnection(work, { lane = 'write', readOnly } = {}) {
    if (outage?.()) throw unavailable();
    const leave = await queue.enter(lane).catch((error) => {
      throw unavailable(error);
    });
    return lend(work, readOnly).finally(leave);
  }

  async function lend(work, readOnly) {
    if (outage?.()) throw unavailable();
    const client = await pool.connect().catch((error) => {
      throw unavailable(error);
    });
    let lent = true;
    const query = async (statement, values) => {
      if (!lent) throw new Error('This transaction has ended. Await every query inside it.');
      if (lostTo.has(client)) throw unavailable(lostTo.get(client));
      try {
        const answer = client.query(statement, values);
        watch?.(client, answer);
        return await answer;
      } catch (error) {
        if (MACHINE_FAULT.test(error.code) || (error.code === WRITE_REFUSED && !readOnly)) {
          markLost(client, error);
        }
        throw lostTo.has(client) ? unavailable(lostTo.get(client)) : error;
      }
    };
    try {
      return await work({ query });
    } finally {
      lent = false;
      client.release(lostTo.has(client));
    }
  }

  /** Runs `work` between the `begin` statements and a commit, or rolls back if it throws. */
  function inTransaction(begin, work, lane) {
    const readOnly = begin.includes('READ ONLY');
    async function transact(connection, answer) {
      try {
        await connection.query(begin);
        const result = await work(connection);
        // A read has nothing to lose, so its reply does not wait for the commit.
        if (readOnly) answer(result);
        const { command } = await connection.query('COMMIT');
        if (command !== 'COMMIT') throw new Error('A failed statement undid this transaction.');
        return result;
      } catch (error) {
        await connection.query('ROLLBACK');
        throw error;
      }
    }
    return new Promise((resolve, reject) => {
      withConnection((connection) => transact(connection, resolve), { lane, readOnly }).then(
        resolve,
        reject,
      );
    });
  }

  return { withConnection, inTransaction, unusedForMs: queue.unusedForMs, close: () => pool.end() };
}
