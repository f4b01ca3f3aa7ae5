import { constants, cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { createPool } from '../pool.js';
import { copiesFolder, databaseFolder, requireRoom, sizeOf } from './folder.js';
import { startEmbedded } from './index.js';

// Sales go on meanwhile, and need room for the next few files of their log.
const SPARE_BYTES = 64 * 1024 ** 2;

/**
 * Runs `work(pool)` on a copy of the embedded database. A long read would hold the only
 * connection and stop all sales; this way they wait only while the files are copied.
 */
export async function onCopy(pool, dataDir, work) {
  await requireRoom(dataDir, sizeOf(databaseFolder(dataDir)) + SPARE_BYTES);
  await mkdir(copiesFolder(dataDir), { recursive: true, mode: 0o700 });
  const copyDir = await mkdtemp(path.join(copiesFolder(dataDir), 'copy-'));
  try {
    // Nothing writes while the connection is held, and the copy replays its log when it opens.
    await pool.withConnection(() =>
      cp(databaseFolder(dataDir), databaseFolder(copyDir), {
        recursive: true,
        mode: constants.COPYFILE_FICLONE,
      }),
    );
    const engine = await startEmbedded(copyDir);
    const copy = createPool(engine.config, { outage: engine.outage });
    return await work(copy).finally(() => copy.close().then(engine.close));
  } finally {
    await rm(copyDir, { recursive: true, force: true });
  }
}
