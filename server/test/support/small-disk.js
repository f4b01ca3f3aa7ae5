import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, truncateSync } from 'node:fs';
import path from 'node:path';

const HOLD = 'mkdir /mnt/data && touch /mnt/filler && echo && exec cat';
const mounting = (megabytes, then) => [
  ...['--user', '--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${megabytes}m,mode=755 tmpfs /mnt && ${then}`,
];

/** The reason to skip a test that needs `smallDisk`, on a system that cannot make one. */
export const noSmallDisks =
  spawnSync('unshare', mounting(1, 'true')).status !== 0 && 'needs Linux with user namespaces';

/**
 * A file system that can really run out of space, as `{folder, fill, free, remove}`. It is mounted
 * in a namespace of its own, which needs no root, and is gone when the process that holds it ends.
 */
export async function smallDisk(megabytes, { uid, gid } = {}) {
  const holder = spawn('unshare', mounting(megabytes, HOLD), {
    stdio: ['pipe', 'pipe', 'inherit'],
    cwd: '/',
    uid,
    gid,
  });
  await once(holder.stdout, 'data');
  const root = `/proc/${holder.pid}/root/mnt`;
  const filler = path.join(root, 'filler');
  return {
    folder: path.join(root, 'data'),
    fill() {
      try {
        for (;;) appendFileSync(filler, Buffer.alloc(1024 * 1024));
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    free: () => truncateSync(filler),
    remove: () => holder.stdin.end(),
  };
}
