import { startEmbedded } from './embedded/index.js';

/** Where the data lives, as `{config, outage?, close}` with a configuration for `pg.Pool`. */
export async function openEngine({ databaseUrl, dataDir }, listeners) {
  if (!databaseUrl) return startEmbedded(dataDir, listeners);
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
