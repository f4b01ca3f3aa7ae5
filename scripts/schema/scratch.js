import { openEngine } from '../../server/src/database/engine.js';
import { createPool } from '../../server/src/database/pool.js';
import { scratchDatabase } from '../../server/test/support/database.js';

/** Lends `work` the owner's connection to an empty database, which is then removed. */
export async function onEmptyDatabase(work) {
  const { env, remove } = await scratchDatabase();
  const engine = await openEngine({ databaseUrl: env.DATABASE_URL, dataDir: env.DATA_DIR });
  const pool = createPool(engine.config);
  return pool.withConnection(work).finally(pool.close).finally(engine.close).finally(remove);
}
