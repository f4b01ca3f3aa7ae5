import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { openDurable } from '../../../src/database/embedded/durable.js';
import { openDatabase } from '../../../src/database/index.js';
import { scratchDatabase } from '../../support/database.js';
import { until } from '../../support/until.js';

async function scratchFolder(t) {
  const scratch = await scratchDatabase({ serverUrl: null });
  const opened = [];
  t.after(async () => {
    for (const database of opened) await database.close();
    await scratch.remove();
  });
  const dataDir = scratch.env.DATA_DIR;
  const open = async () => {
    opened.push(await openDatabase({ dataDir }));
    return opened.at(-1);
  };
  return { dataDir, open };
}

test('each commit syncs the log to disk, and a checkpoint syncs the table', async (t) => {
  const folder = path.join((await scratchFolder(t)).dataDir, 'database');
  const pglite = await openDurable(folder);
  await pglite.exec('CREATE TABLE notes (n int)');
  const { rows } = await pglite.query(`SELECT pg_relation_filepath('notes') AS "table",
    'pg_wal/' || pg_walfile_name(pg_current_wal_lsn()) AS log`);

  const synced = [];
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', (descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  const syncsOf = (file) => {
    const { ino } = fs.statSync(path.join(folder, file));
    return synced.filter((each) => each === ino).length;
  };

  for (const n of [1, 2, 3]) await pglite.query('INSERT INTO notes VALUES ($1)', [n]);
  assert.equal(syncsOf(rows[0].log), 3);
  await pglite.exec('CHECKPOINT');
  assert.equal(syncsOf(rows[0].table), 1);
  await pglite.close();
});

test('a folder in use is refused until it is closed, and keeps its data', async (t) => {
  const { open } = await scratchFolder(t);
  const first = await open();
  await first.asOwner(({ query }) => query('CREATE TABLE public.notes AS SELECT 7 AS n'));
  await assert.rejects(open(), /Another Event Sales process is using/);
  await first.close();

  const { rows } = await (await open()).asOwner(({ query }) => query('TABLE public.notes'));
  assert.deepEqual(rows, [{ n: 7 }]);
});

test('a first start that was interrupted starts over', async (t) => {
  const { dataDir, open } = await scratchFolder(t);
  fs.renameSync(path.join(dataDir, 'database'), path.join(dataDir, 'database.new'));
  fs.rmSync(path.join(dataDir, 'database.new/global'), { recursive: true });

  assert.deepEqual((await (await open()).query('SELECT 1 AS n')).rows, [{ n: 1 }]);
  assert.deepEqual(fs.readdirSync(dataDir).sort(), ['database', 'database.lock']);
});

test('the main thread keeps turning during a long query', async (t) => {
  const database = await (await scratchFolder(t)).open();
  let turns = 0;
  let running = true;
  const long = database.query('SELECT count(*) FROM generate_series(1, 2000000)');
  long.finally(() => (running = false));
  for (; running; turns += 1) await nextTurn();
  assert.ok(turns > 100, `${turns} turns`);
});

test('tables get vacuumed and analysed, and the log checkpointed, unasked', async (t) => {
  const database = await (await scratchFolder(t)).open();
  const asOwner = async (sql) => (await database.asOwner(({ query }) => query(sql))).rows[0];
  const checkpoint = async () => (await asOwner('SELECT * FROM pg_control_checkpoint()')).redo_lsn;
  const firstCheckpoint = await checkpoint();
  const knownRows = async () =>
    (await asOwner(`SELECT reltuples FROM pg_class WHERE oid = 'app.notes'::regclass`)).reltuples;

  await asOwner(`CREATE TABLE app.notes AS
    SELECT n, repeat('x', 1500) AS body FROM generate_series(1, 50000) n`);
  await until(async () => (await knownRows()) === 50000);
  await until(async () => (await checkpoint()) !== firstCheckpoint);

  await asOwner('DELETE FROM app.notes WHERE n % 2 = 0');
  await until(async () => (await knownRows()) === 25000);
  const { rows } = await database.query('SELECT current_user');
  assert.deepEqual(rows, [{ current_user: 'event_sales_gateway' }]);
});
