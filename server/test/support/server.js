import { after, before } from 'node:test';
import { startServer } from '../../src/serve.js';
import { loadSettings } from '../../src/settings.js';
import { createClient } from './client.js';
import { scratchDatabase } from './database.js';

/** What world.js needs of a running server, in this process or another. */
export const serverAt = (url, operatorToken) => ({
  url,
  client: (token) => createClient(url, token),
  anonymous: createClient(url),
  operator: createClient(url, operatorToken),
});

/**
 * The real server on a free port and a fresh database. Beside `serverAt`'s fields it has `app`,
 * `database`, `env`, `sql(text, values)` (rows, read as the owner) and `close()`.
 */
export async function startTestServer(extraEnv) {
  const scratch = await scratchDatabase({ migrated: true });
  const env = { PORT: '0', LOG_LEVEL: 'error', ...scratch.env, ...extraEnv };
  const settings = loadSettings(env);
  const { app, database, address, close } = await startServer(settings);
  return {
    ...serverAt(address, settings.operatorToken),
    app,
    database,
    env,
    sql: async (text, values) => (await database.asOwner(({ query }) => query(text, values))).rows,
    close: () => close().finally(scratch.remove),
  };
}

/**
 * One server for a whole test file; tests keep apart by making their own organizations.
 * `setUp(server)` runs once it is ready.
 */
export function useTestServer({ env, setUp } = {}) {
  const server = {};
  before(async () => {
    Object.assign(server, await startTestServer(env));
    await setUp?.(server);
  });
  after(() => server.close());
  return server;
}
