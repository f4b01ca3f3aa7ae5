import { appliedMigrations } from '../migrate.js';
import { FORMAT } from './file.js';
import { listTables } from './tables.js';

const BATCH_BYTES = 1024 * 1024;

async function describe(connection) {
  const tables = await listTables(connection);
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM ${name})`);
  const total = await connection.query(`SELECT ${counts.join(' + ')} AS count`);
  return {
    format: FORMAT,
    createdAt: new Date(),
    migrations: await appliedMigrations(connection),
    columns: Object.fromEntries(tables.map(({ name, columns }) => [name, columns])),
    rowCount: total.rows[0].count,
  };
}

// A row may be a ticket or a poster, so each batch is sized by the weight of the one before.
async function* batchesOf({ query }, table) {
  await query(`DECLARE backup NO SCROLL CURSOR FOR SELECT ROW(t.*)::text FROM ${table} t`);
  for (let size = 4; ;) {
    const { rows } = await query({ text: `FETCH ${size} FROM backup`, rowMode: 'array' });
    if (rows.length === 0) break;
    const line = `${JSON.stringify({ table, rows: rows.flat() })}\n`;
    size = Math.min(size * 2, Math.ceil((size * BATCH_BYTES) / line.length));
    yield line;
  }
  await query('CLOSE backup');
}

/** The lines of a backup file, read through a connection that holds a snapshot. */
export async function* backupLines(connection) {
  // With this off, a policy that would hide a row raises an error instead.
  await connection.query('SET LOCAL row_security = off');
  const header = await describe(connection);
  yield `${JSON.stringify(header)}\n`;
  for (const table of Object.keys(header.columns)) yield* batchesOf(connection, table);
}
