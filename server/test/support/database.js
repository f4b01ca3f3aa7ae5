import { createHash, randomBytes } from 'node:crypto';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import locks from 'fs-native-extensions';
import pg from 'pg';
import { openEngine } from '../../src/database/engine.js';
import { migrate, migrationNames } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { loadZoneRules } from '../../src/database/zone-rules.js';
import { keepPgliteCompiled } from './wasm.js';

const cache = fileURLToPath(new URL('../../../node_modules/.cache/event-sales', import.meta.url));

/** Runs one statement on its own connection, outside the product's pool and roles. */
export async function runSql(connectionString, statement, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Lends `work` the owner's connection to a database that no server has open. */
export async function withOwner({ DATABASE_URL, DATA_DIR }, work) {
  const engine = await openEngine({ databaseUrl: DATABASE_URL, dataDir: DATA_DIR });
  const pool = createPool(engine.config);
  return pool.withConnection(work).finally(pool.close).finally(engine.close);
}

const prepare = (connection) => migrate(connection).then(() => loadZoneRules(connection));

function migrationsDigest() {
  const hash = createHash('md5');
  for (const name of migrationNames()) {
    hash
      .update(name)
      .update(readFileSync(new URL(`../../migrations/${name}.sql`, import.meta.url)));
  }
  return hash.digest('hex');
}

// Test files run side by side, and only the first should make a template.
async function inTurn(name, work) {
  await mkdir(cache, { recursive: true });
  const turn = await open(path.join(cache, `${name}.lock`), 'a+');
  await locks.waitForLock(turn.fd);
  return work().finally(() => turn.close());
}

const removeFolder = (folder) => rm(folder, { recursive: true, force: true });
// Half of the files are PostgreSQL's two templates, which the embedded database never opens.
const isUsed = (file) => !/base.[14]$/.test(file);
const copyEmbedded = (from, to) =>
  cpSync(path.join(from, 'database'), path.join(to, 'database'), {
    recursive: true,
    filter: isUsed,
  });

// Creating and migrating a database takes seconds, and copying one does not.
async function embeddedTemplate(migrated) {
  const kind = migrated ? 'migrated' : 'empty';
  const folder = path.join(cache, `${kind}-${migrated ? migrationsDigest() : 'database'}`);
  await inTurn(kind, async () => {
    if (existsSync(folder)) return;
    const outdated = (await readdir(cache)).filter((name) => name.startsWith(`${kind}-`));
    await Promise.all(outdated.map((name) => removeFolder(path.join(cache, name))));
    const DATA_DIR = `${folder}.new`;
    if (migrated) copyEmbedded(await embeddedTemplate(false), DATA_DIR);
    await withOwner({ DATA_DIR }, (connection) => migrated && prepare(connection));
    await rename(DATA_DIR, folder);
  });
  return folder;
}

const urlOf = (serverUrl, name) => new URL(`/${name}`, serverUrl).href;
const createDatabase = (serverUrl, name, template) =>
  runSql(serverUrl, `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);

async function migratedTemplate(serverUrl) {
  const name = `event_sales_template_${migrationsDigest()}`;
  const turn = new pg.Client({ connectionString: serverUrl });
  await turn.connect();
  try {
    await turn.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await turn.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount > 0) return name;
    await turn.query(`DROP DATABASE IF EXISTS ${name}_new`);
    await createDatabase(serverUrl, `${name}_new`, 'template0');
    await withOwner({ DATABASE_URL: urlOf(serverUrl, `${name}_new`) }, prepare);
    await turn.query(`ALTER DATABASE ${name}_new RENAME TO ${name}`);
    return name;
  } finally {
    await turn.end();
  }
}

/**
 * A database and data folder, as `{env, remove}`: on the PostgreSQL server at TEST_DATABASE_URL,
 * or else embedded. `{serverUrl: null}` asks for an embedded one regardless. It is empty unless
 * `migrated`.
 */
export async function scratchDatabase({
  serverUrl = process.env.TEST_DATABASE_URL,
  migrated = false,
} = {}) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'event-sales-'));
  if (!serverUrl) {
    await keepPgliteCompiled();
    copyEmbedded(await embeddedTemplate(migrated), DATA_DIR);
    return { env: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
  }

  const name = `event_sales_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(serverUrl, name, migrated ? await migratedTemplate(serverUrl) : 'template0');
  return {
    env: { DATA_DIR, DATABASE_URL: urlOf(serverUrl, name) },
    async remove() {
      await runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await removeFolder(DATA_DIR);
    },
  };
}
