// Writes the next migration from what has changed in server/schema/.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { migrate, migrationNames } from '../server/src/database/migrate.js';
import { root } from './run.js';
import { describeSchema } from './schema/catalog.js';
import { nextMigration } from './schema/next-migration.js';
import { onEmptyDatabase } from './schema/scratch.js';

async function writeMigration(name = '') {
  if (!/^[a-z][a-z0-9_]*$/.test(name)) {
    throw new Error('Name it in lower case, as in: npm run migration -- refund_clock');
  }
  const sql = await onEmptyDatabase(async (connection) => {
    const schema = await describeSchema(connection);
    await migrate(connection);
    return nextMigration(connection, schema);
  });
  if (!sql) return 'The migrations already give the schema.';

  const number = String(parseInt(migrationNames().at(-1), 10) + 1).padStart(4, '0');
  const file = `server/migrations/${number}_${name}.sql`;
  writeFileSync(
    path.join(root, file),
    `-- Written from server/schema/ by npm run migration.\n${sql}\n`,
  );
  return `Wrote ${file}`;
}

try {
  console.log(await writeMigration(process.argv[2]));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
