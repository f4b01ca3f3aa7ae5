// Runs one suite of node:test files. Node 20's runner takes no patterns, so they are listed here.
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { node, root } from './run.js';

const testsIn = (folder) =>
  readdirSync(path.join(root, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file))
    .sort();

const needsPostgres = (file) => file.split(path.sep).includes('postgres');

// The two databases differ when calls run side by side, in their plans, and in how they are started,
// migrated and copied. The tests of access call every route, so all SQL meets PostgreSQL 15 there.
const CAN_DIFFER = /Promise\.all|rows-read|scratchDeployment|scratchDatabase|onEmptyDatabase/;
function runsOnPostgres(file) {
  const folders = file.split(path.sep);
  if (folders.includes('embedded')) return false;
  if (folders.includes('postgres') || folders.includes('access')) return true;
  return CAN_DIFFER.test(readFileSync(path.join(root, file), 'utf8'));
}

function runTests(files, { env, atOnce = Math.min(availableParallelism(), 4) } = {}) {
  const flags = ['--test-reporter=spec', `--test-concurrency=${atOnce}`, '--test-timeout=1800000'];
  node(['--test', ...flags, ...files], { env: { ...process.env, ...env } });
}

const suites = {
  node: () =>
    runTests(
      ['core/test', 'server/test', 'scripts/test']
        .flatMap(testsIn)
        .filter((file) => !needsPostgres(file)),
    ),
  async postgres() {
    const { scratchCluster } = await import('../server/test/support/cluster.js');
    const cluster = await scratchCluster();
    // Ctrl-C ends the tests, and this process stays to remove the cluster.
    process.on('SIGINT', () => {});
    try {
      runTests(testsIn('server/test').filter(runsOnPostgres), {
        env: { TEST_DATABASE_URL: cluster.url },
      });
    } finally {
      await cluster.remove();
    }
  },
  browser: () => runTests(testsIn('e2e'), { atOnce: 2 }),
  native: () => runTests(testsIn('mobile/native-checks'), { atOnce: 2 }),
  package: () => runTests(['scripts/package.test.js']),
};

try {
  await suites[process.argv[2]]();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
