import { retryRaces } from '../../database/retry.js';

// Errors in what a step holds: its data, a constraint or a refusal. Trying again cannot cure them.
const INCURABLE = /^(22|23|54|ES)/;

/** Takes running imports and undos to their end, a step at a time. Any process may take any step. */
export function createRunner({ database, log }) {
  const underWay = new Map();
  let closing = false;

  async function step(id) {
    try {
      const { rows } = await retryRaces(() =>
        database.query('select private.advance_import($1) as more', [id], { lane: 'bulk' }),
      );
      return rows[0].more;
    } catch (err) {
      if (!INCURABLE.test(err.code)) throw err;
      log.warn({ code: err.code, importId: id }, 'An import failed, and is being taken back');
      const { rows } = await database.query('select private.fail_import($1) as turned', [id]);
      return rows[0].turned;
    }
  }

  async function run(id) {
    try {
      while (!closing && (await step(id)));
    } catch (err) {
      log.warn({ err, importId: id }, 'An import was interrupted, and will go on');
    }
    underWay.delete(id);
  }

  function finish(id) {
    if (!underWay.has(id)) underWay.set(id, run(id));
    return underWay.get(id);
  }

  return {
    finish,
    /** Goes on with those that have made no step for so long. Gives each one's `readers` and `end`. */
    async resume(idleSeconds) {
      const { rows } = await database.query('select * from private.stalled_imports($1)', [
        idleSeconds,
      ]);
      return rows.map(({ id, readers }) => ({ readers, end: finish(id) }));
    },
    async close() {
      closing = true;
      await Promise.all(underWay.values());
    },
  };
}
