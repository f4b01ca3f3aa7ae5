import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

// Debian keeps the server's programs off PATH.
function program(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

// PostgreSQL refuses to run as root.
async function account() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A running PostgreSQL server of the caller's own, as `{url, stop, start, remove}`. */
export async function scratchCluster({ durable = true } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'event-sales-cluster-'));
  const { uid, gid } = await account();
  await chown(folder, uid, gid);
  const call = (name, ...args) =>
    run(program(name), ['-D', folder, ...args], { uid, gid, cwd: folder });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable}`;
  const start = () => call('pg_ctl', 'start', '-l', 'server.log', '-o', options);
  const stop = (mode) => call('pg_ctl', 'stop', '-m', mode);

  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(path.join(folder, 'postmaster.pid'))) await stop('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
