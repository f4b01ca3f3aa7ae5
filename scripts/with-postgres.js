// Runs a command with TEST_DATABASE_URL set to a temporary PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { scratchCluster } from '../server/test/support/cluster.js';

const [command, ...args] = process.argv.slice(2);
// A test that crashes PostgreSQL starts one of its own.
const cluster = await scratchCluster({ durable: false });
// Ctrl-C ends the command, and this process stays to remove the cluster.
process.on('SIGINT', () => {});
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const { status, error } = spawnSync(command, args, { env, stdio: 'inherit' });
await cluster.remove();
if (error) throw error;
process.exitCode = status ?? 1;
