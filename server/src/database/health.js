const LOG_AGAIN_MS = 60_000;

const REQUIRE_WRITABLE = `DO $$ BEGIN
  IF current_setting('transaction_read_only')::boolean THEN RAISE read_only_sql_transaction; END IF;
END $$`;

// PostgreSQL does not tell its free space, and small writes still fit in pages that it has.
const TAKE_A_MEGABYTE = `
  CREATE UNLOGGED TABLE migrations.room AS SELECT repeat('x', 1000) FROM generate_series(1, 1000);
  DROP TABLE migrations.room`;

/** `onFault` logs why the database fails, and `check(pool)` throws until it takes writes again. */
export function createHealth(log) {
  const loggedAt = {};
  let wasFull = false;
  let trying;

  async function tryForRoom(pool) {
    await pool.inTransaction('BEGIN; SET LOCAL ROLE NONE', ({ query }) => query(TAKE_A_MEGABYTE));
    wasFull = false;
  }

  return {
    onFault({ fault, message }) {
      if (fault === 'full') wasFull = true;
      if (Date.now() - loggedAt[fault] < LOG_AGAIN_MS) return;
      loggedAt[fault] = Date.now();
      log?.error(message);
    },
    async check(pool) {
      await pool.withConnection(({ query }) => query(REQUIRE_WRITABLE));
      if (wasFull) await (trying ??= tryForRoom(pool).finally(() => (trying = undefined)));
    },
  };
}
