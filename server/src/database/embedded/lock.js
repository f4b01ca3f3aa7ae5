import { spawnSync } from 'node:child_process';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';

// The lock belongs to the open file, so it stays with this process when the command has ended.
function tryLockByCommand(descriptor) {
  const stdio = ['ignore', 'ignore', 'inherit', descriptor];
  const { error, status } = spawnSync('flock', ['-n', '3'], { stdio });
  if (!error) return status === 0;
  throw new Error('DATA_DIR cannot be locked on this system. Install flock, or set DATABASE_URL.');
}

// The addon has no build for Alpine or 32-bit Linux, which both come with flock.
const { tryLock } = await import('fs-native-extensions').then(
  (addon) => addon.default,
  () => ({ tryLock: tryLockByCommand }),
);

/** Two processes in one folder corrupt it. The system frees this lock however the process ends. */
export async function lockFolder(dataDir) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // Windows cannot lock a file that is open only for appending.
  const file = await open(path.join(dataDir, 'database.lock'), 'a+', 0o600);
  if (tryLock(file.fd)) return file;
  await file.close();
  throw new Error(
    `Another Event Sales process is using ${dataDir}. Stop it first, or set another DATA_DIR.`,
  );
}
