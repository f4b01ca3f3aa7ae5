import { createReadStream } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { openEngine } from '../engine.js';
import { migrate, migrationNames } from '../migrate.js';
import { createPool } from '../pool.js';
import { requireFitDatabase } from '../requirements.js';
import { readBackup } from './file.js';
import { listTables, SCHEMAS } from './tables.js';
import { isUnfinished, markFinished, markUnfinished } from './unfinished.js';

function requireKnownSchema({ migrations }) {
  if (isDeepStrictEqual(migrations, migrationNames().slice(0, migrations.length))) return;
  throw new Error('A newer release made this backup. Upgrade Event Sales, then restore it.');
}

async function requireNoServer({ query }) {
  const { rowCount } = await query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database()
       AND application_name = 'event-sales listener'`,
  );
  if (rowCount > 0) throw new Error('A server is using this database. Stop it, then restore.');
}

// A database that was only ever started counts as empty: `private` then holds a first-run link.
async function requireEmpty(connection) {
  const { query } = connection;
  const { rows } = await query(`SELECT to_regclass('migrations.applied') IS NOT NULL AS ours`);
  const [{ ours }] = rows;
  for (const { name, schema } of await listTables(connection)) {
    if (ours && schema === 'private') continue;
    if (!ours || (await query(`SELECT FROM ${name} LIMIT 1`)).rowCount > 0) {
      throw new Error(
        `This database already holds data (${name}), so nothing was restored. ` +
          'Set DATA_DIR to a new folder, or DATABASE_URL to a new database.',
      );
    }
  }
}

// What an unfinished restore left was never served, so it can go.
async function clear(connection) {
  if (!(await isUnfinished(connection))) await requireEmpty(connection);
  await connection.query(`DROP SCHEMA IF EXISTS migrations, ${SCHEMAS.join(', ')} CASCADE`);
  await markUnfinished(connection);
}

// Rows arrive as they were, in any order. So triggers must not act on them again, and foreign
// keys are checked once at the end, which is also far quicker than row by row.
async function withoutTriggersOrKeys({ query }, tables, load) {
  const { rows: keys } = await query(
    `SELECT conrelid::regclass::text AS "table", quote_ident(conname) AS name,
       pg_get_constraintdef(oid) AS definition
     FROM pg_constraint WHERE contype = 'f' AND connamespace::regnamespace::text = ANY($1)`,
    [SCHEMAS],
  );
  for (const key of keys) await query(`ALTER TABLE ${key.table} DROP CONSTRAINT ${key.name}`);
  for (const { name } of tables) {
    await query(`ALTER TABLE ${name} DISABLE TRIGGER USER; TRUNCATE ${name}`);
  }
  await load();
  for (const { name } of tables) {
    await query(`ALTER TABLE ${name} ENABLE TRIGGER USER; ANALYZE ${name}`);
  }
  for (const key of keys) {
    await query(`ALTER TABLE ${key.table} ADD CONSTRAINT ${key.name} ${key.definition}`);
  }
}

async function load(connection, file, header, onProgress) {
  const tables = await listTables(connection);
  const columns = Object.fromEntries(tables.map((table) => [table.name, table.columns]));
  if (!isDeepStrictEqual(columns, header.columns)) {
    throw new Error('The tables in this backup are not those of any release of Event Sales.');
  }
  const insertInto = new Map(
    tables.map(({ name, stored }) => [
      name,
      `INSERT INTO ${name} (${stored}) OVERRIDING SYSTEM VALUE
       SELECT ${stored} FROM unnest($1::${name}[])`,
    ]),
  );
  const onBatch = ({ table, rows }) => connection.query(insertInto.get(table), [rows]);
  await withoutTriggersOrKeys(connection, tables, () =>
    readBackup(createReadStream(file), { onBatch, onProgress }),
  );
}

/**
 * Restores `file` into an empty database: builds the schema that the backup was made with, loads
 * every row in one transaction, then migrates on. Unless `keepAccess`, no token in it works
 * afterwards. Returns the backup's header.
 */
export async function restoreBackup(file, settings, { keepAccess, onChecking, onLoading } = {}) {
  const header = await readBackup(createReadStream(file), {
    onHeader: requireKnownSchema,
    onProgress: onChecking,
  });
  const engine = await openEngine(settings);
  // One connection does it all, and holds the lock that makes two restores take turns.
  const pool = createPool({ ...engine.config, max: 1 }, { outage: engine.outage });
  try {
    await pool.withConnection(async (owner) => {
      await owner.query(`SELECT pg_advisory_lock(hashtextextended('restore', 0))`);
      await requireNoServer(owner);
      await requireFitDatabase(owner);
    });
    await pool.inTransaction('BEGIN', clear);
    await pool.withConnection((owner) => migrate(owner, { count: header.migrations.length }));
    await pool.inTransaction('BEGIN', (owner) => load(owner, file, header, onLoading));
    await pool.withConnection(migrate);
    await pool.inTransaction('BEGIN', async (owner) => {
      if (!keepAccess) await owner.query('SELECT private.end_restored_access()');
      await markFinished(owner);
    });
  } finally {
    await pool.close();
    await engine.close();
  }
  return header;
}
