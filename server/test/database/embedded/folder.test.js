import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { assertStartRefused } from '../../faults/support.js';
import { scratchDeployment } from '../../support/deployment.js';

const embedded = (t) => scratchDeployment(t, { serverUrl: null, migrated: true });

test('in a DATA_DIR that others may read, old and new files are their owner’s alone', async (t) => {
  const { env, inspect } = await embedded(t);
  const inFolder = (...names) => path.join(env.DATA_DIR, ...names);
  fs.chmodSync(inFolder(), 0o755);
  fs.chmodSync(inFolder('database'), 0o755);
  fs.chmodSync(inFolder('database', 'global', 'pg_control'), 0o666);

  await inspect(({ query }) => query('CREATE TABLE public.notes AS SELECT 7 AS n'));
  const open = fs
    .readdirSync(inFolder(), { recursive: true })
    .filter((name) => fs.statSync(inFolder(name)).mode & 0o077);
  assert.deepEqual(open.slice(0, 5), []);
});

test('a folder of another PostgreSQL version is named as that, and left as it is', async (t) => {
  const { env } = await embedded(t);
  const control = () => fs.readFileSync(path.join(env.DATA_DIR, 'database/global/pg_control'));
  const before = control();
  fs.writeFileSync(path.join(env.DATA_DIR, 'database/PG_VERSION'), '16\n');

  await assertStartRefused(env, /made by PostgreSQL 16.+backup.+restore/);
  assert.deepEqual(control(), before);
});

test('on Alpine the server starts, and still keeps a second one out', async (t) => {
  const { env, start } = await embedded(t);
  // This file is how addon loaders tell that they need a build for musl.
  const pretence = path.join(env.DATA_DIR, 'alpine.cjs');
  fs.writeFileSync(
    pretence,
    `const fs = require('node:fs');
     const { existsSync } = fs;
     fs.existsSync = (file) => file === '/etc/alpine-release' || existsSync(file);`,
  );
  const NODE_OPTIONS = `--require ${pretence}`;

  await (await start({ NODE_OPTIONS })).anonymous.ok.get('/health');
  await assertStartRefused({ ...env, NODE_OPTIONS }, /^Another Event Sales process is using/);
});
