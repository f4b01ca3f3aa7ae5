import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { copiesFolder, databaseFolder, requireRoom } from './folder.js';
import { lockFolder } from './lock.js';
import { WorkerSocket } from './socket.js';
import { keepRunning } from './thread.js';

const NEW_DATABASE_BYTES = 64 * 1024 ** 2;

async function run(dataDir, listeners) {
  const folder = databaseFolder(dataDir);
  // Only a backup that was interrupted leaves a copy behind.
  await rm(copiesFolder(dataDir), { recursive: true, force: true });
  await requireRoom(dataDir, existsSync(folder) ? undefined : NEW_DATABASE_BYTES);
  return keepRunning(folder, listeners).catch((cause) => {
    throw new Error(`The database in ${dataDir} could not start: ${cause.message}`, { cause });
  });
}

/** Opens the database in `dataDir`. `onLost` and `onResume` hear it stop and come back. */
export async function startEmbedded(dataDir, listeners = {}) {
  const lock = await lockFolder(dataDir);
  const { worker, outage, stop } = await run(dataDir, listeners).catch(async (error) => {
    await lock.close();
    throw error;
  });

  return {
    config: {
      stream: () => new WorkerSocket(worker()),
      user: 'postgres',
      database: 'postgres',
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: 60_000,
    },
    outage,
    close: () => stop().then(() => lock.close()),
  };
}
