import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { backupLines } from '../../src/database/backup/dump.js';
import { openEngine } from '../../src/database/engine.js';
import { migrate, migrationNames } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { loadSettings } from '../../src/settings.js';
import { scratchDeployment } from '../support/deployment.js';
import { runCommand } from '../support/process.js';
import { contents, tradingOrganization } from '../support/trade.js';

function restore({ env }, bytes) {
  const file = path.join(env.DATA_DIR, 'given.backup');
  writeFileSync(file, bytes);
  return runCommand(['restore', file, '--keep-access'], env);
}

async function assertRefused(target, bytes, reason) {
  const { code, stderr } = await restore(target, bytes);
  assert.equal(code, 1);
  assert.match(stderr, reason);
}

test('a restore that should not happen is refused and loses nothing', async (t) => {
  const source = await scratchDeployment(t, { migrated: true });
  const server = await source.start();
  await tradingOrganization(server);
  const file = path.join(source.env.DATA_DIR, 'good.backup');
  await server.command('backup', file);
  const good = readFileSync(file);
  const lines = gunzipSync(good).toString().trimEnd().split('\n');
  const edited = (change) => gzipSync(`${change(lines).join('\n')}\n`);

  await t.test('while a server runs, or over data', async () => {
    await assertRefused(source, good, /Stop it/);
    await server.stop();
    const before = await source.inspect(contents);
    await assertRefused(source, good, /already holds data/);
    assert.deepEqual(await source.inspect(contents), before);
  });

  await t.test('from a file that is cut short, foreign, newer or unsound', async () => {
    const target = await scratchDeployment(t);
    await (await target.start()).stop();
    const allButLast = edited((all) => all.slice(0, -1));
    for (const bytes of [good.subarray(0, good.length / 2), good.subarray(0, -1), allButLast, '']) {
      await assertRefused(target, bytes, /cut short or damaged/);
    }
    await assertRefused(target, gzipSync('{"hello":1}\n'), /not a backup that this release/);

    const header = JSON.parse(lines[0]);
    const newer = JSON.stringify({ ...header, migrations: [...header.migrations, '9999_future'] });
    await assertRefused(
      target,
      edited((all) => all.with(0, newer)),
      /A newer release made/,
    );

    const at = lines.findIndex((line) => line.startsWith('{"table":"app.organizations"'));
    const orphaning = lines[at].replace(/\([\da-f]{8}/, '(00000000');
    await assertRefused(
      target,
      edited((all) => all.with(at, orphaning)),
      /foreign key/,
    );
    await assert.rejects(target.inspect(contents), /restore into this database did not finish/);

    assert.equal((await restore(target, good)).code, 0);
    assert.deepEqual(await target.inspect(contents), await source.inspect(contents));
  });
});

test('a backup from an earlier schema is loaded there and migrated on', async (t) => {
  const engine = await openEngine(loadSettings((await scratchDeployment(t)).env));
  const pool = createPool(engine.config);
  let text = '';
  try {
    await pool.withConnection((owner) => migrate(owner, { count: 2 }));
    await pool.inTransaction('BEGIN', async (owner) => {
      await owner.query(`INSERT INTO app.organizations (name, timezone) VALUES ('Early', 'UTC')`);
      for await (const line of backupLines(owner)) text += line;
    });
  } finally {
    await pool.close().then(engine.close);
  }
  assert.doesNotMatch(text, /app\.sales/);

  const target = await scratchDeployment(t);
  const { code, stderr } = await restore(target, gzipSync(text));
  assert.equal(code, 0, stderr);
  const { rows } = await target.inspect(({ query }) =>
    query('SELECT name, (SELECT count(*) FROM migrations.applied) AS level FROM app.organizations'),
  );
  assert.deepEqual(rows, [{ name: 'Early', level: migrationNames().length }]);
});
