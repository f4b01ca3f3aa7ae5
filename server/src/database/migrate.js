import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const directory = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The names of this release's migrations, in the order they run. */
export const migrationNames = () =>
  readdirSync(directory)
    .map((file) => path.parse(file).name)
    .sort();

export async function appliedMigrations({ query }) {
  const { rows } = await query('SELECT name FROM migrations.applied ORDER BY name');
  return rows.map(({ name }) => name);
}

/** Runs the pending migrations (or the next `count` of them) as the connecting role. */
export async function migrate(connection, { count } = {}) {
  await runner({
    dbClient: connection,
    dir: directory,
    direction: 'up',
    count,
    migrationsSchema: 'migrations',
    migrationsTable: 'applied',
    createMigrationsSchema: true,
    advisoryLockMode: 'wait',
    singleTransaction: true,
    // A failure is thrown as well as logged.
    log: () => {},
  });
  await connection.query('ALTER TABLE migrations.applied ENABLE ROW LEVEL SECURITY');

  const known = migrationNames();
  const unknown = (await appliedMigrations(connection)).find((name) => !known.includes(name));
  if (unknown) {
    throw new Error(`A newer release has upgraded this database (${unknown}). Run that release.`);
  }
}
