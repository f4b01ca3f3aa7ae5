import { scratchDatabase, withOwner } from '../../server/test/support/database.js';

/** Lends `work` the owner's connection to an empty database, which is then removed. */
export async function onEmptyDatabase(work) {
  const { env, remove } = await scratchDatabase();
  return withOwner(env, work).finally(remove);
}
