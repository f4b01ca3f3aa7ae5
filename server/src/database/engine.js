import { startEmbedded } from './embedded/index.js';

/** Where the data lives, as `{config, close}` with a configuration for `pg.Pool`. */
export async function openEngine({ databaseUrl, dataDir }) {
  if (!databaseUrl) return startEmbedded(dataDir);
  return {
    config: {
      connectionString: databaseUrl,
      application_name: 'event-sales',
      max: 10,
      idleTimeoutMillis: 300_000,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    },
    close: async () => {},
  };
}
