import pg from 'pg';
import { DatabaseUnavailable } from './errors.js';

const { INT8, NUMERIC, DATE } = pg.types.builtins;
const INT8_ARRAY = 1016;
const parseTextArray = pg.types.getTypeParser(1009);

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(INT8_ARRAY, (text) => parseTextArray(text).map((n) => n && Number(n)));

// Classes 08 and 57P: the server is ending this connection.
const endsConnection = (error) => /^(08|57P)/.test(error.code);

/**
 * A pool whose connections each run `setUp(client)` first. `withConnection(work)` lends one as
 * `{query}` and turns its loss into DatabaseUnavailable.
 */
export function createPool(config, setUp) {
  const lost = new WeakSet();
  const pool = new pg.Pool({
    ...config,
    types,
    onConnect: async (client) => {
      client.on('error', () => lost.add(client));
      await client.query("SET TimeZone = 'UTC'; SET DateStyle = ISO; SET jit = off");
      await setUp?.(client);
    },
  });
  // The pool has already dropped the idle connection that failed; the next query opens another.
  pool.on('error', (_error, client) => lost.add(client));

  async function withConnection(work) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnavailable(error);
    });
    let lent = true;
    const query = async (statement, values) => {
      if (!lent) throw new Error('This transaction has ended. Await every query inside it.');
      try {
        return await client.query(statement, values);
      } catch (error) {
        if (endsConnection(error)) lost.add(client);
        throw lost.has(client) ? new DatabaseUnavailable(error) : error;
      }
    };
    try {
      return await work({ query });
    } finally {
      lent = false;
      client.release(lost.has(client));
    }
  }

  /** Runs `work` between the `begin` statements and a commit, or rolls back if it throws. */
  const inTransaction = (begin, work) =>
    withConnection(async (connection) => {
      try {
        await connection.query(begin);
        const result = await work(connection);
        const { command } = await connection.query('COMMIT');
        if (command !== 'COMMIT') throw new Error('A failed statement undid this transaction.');
        return result;
      } catch (error) {
        await connection.query('ROLLBACK');
        throw error;
      }
    });

  return { withConnection, inTransaction, close: () => pool.end() };
}
