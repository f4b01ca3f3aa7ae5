import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import locks from 'fs-native-extensions';
import pg from 'pg';
import { startEmbedded } from '../../src/database/embedded/index.js';

const cache = fileURLToPath(new URL('../../../node_modules/.cache/event-sales', import.meta.url));

/** Runs one statement on its own connection, outside the product's pool and roles. */
export async function runSql(connectionString, statement, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

// Creating an embedded database takes seconds and copying one does not, so a blank one is kept.
async function blankEmbeddedDatabase() {
  const folder = path.join(cache, 'database');
  await mkdir(cache, { recursive: true });
  const turn = await open(path.join(cache, 'turn.lock'), 'a');
  try {
    await locks.waitForLock(turn.fd);
    if (!existsSync(folder)) await (await startEmbedded(cache)).close();
  } finally {
    await turn.close();
  }
  return folder;
}

/**
 * An empty database and data folder, as `{env, remove}`: on the PostgreSQL server at
 * TEST_DATABASE_URL, or else embedded. `{serverUrl: null}` asks for an embedded one regardless.
 */
export async function scratchDatabase({ serverUrl = process.env.TEST_DATABASE_URL } = {}) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'event-sales-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!serverUrl) {
    await cp(await blankEmbeddedDatabase(), path.join(DATA_DIR, 'database'), { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }

  const name = `event_sales_test_${randomBytes(8).toString('hex')}`;
  await runSql(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, serverUrl).href },
    async remove() {
      await runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await removeFolder();
    },
  };
}
