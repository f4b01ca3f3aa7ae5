// Runs one suite of node:test files, or those of it whose path matches a pattern.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { runTests } from './run-tests.js';
import { root } from './run.js';

// These start first, so that no process is left working alone at the end.
const SLOWEST = /every-screen|spanish|bundles|access\/routes|odd-input|upgrade|commands|faults/;
// The embedded database differs in how it starts, is copied, plans and announces, and in having one
// connection. The tests of access call every route, so all SQL meets it there.
const DIFFERS_EMBEDDED =
  /\/(access|database|faults|live|released)\/|backup|restore\.|verify|rows-read|large-batches/;

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => [folder, ...file.split(path.sep)].join('/'))
      .sort(),
  );

function serverTests() {
  const ofOtherDatabase = process.env.TEST_DATABASE_URL ? '/embedded/' : '/postgres/';
  return testsIn('server/test').filter((file) => !file.includes(ofOtherDatabase));
}

const suites = {
  // Core's come last, because they take the choice of language away from the server.
  node: () => [...serverTests(), ...testsIn('core/test', 'scripts/test')],
  server: serverTests,
  embedded() {
    delete process.env.TEST_DATABASE_URL;
    return serverTests().filter((file) => DIFFERS_EMBEDDED.test(file));
  },
  browser: () => testsIn('e2e'),
  native: () => testsIn('mobile/native-checks'),
  package: () => ['scripts/package.test.js'],
};

try {
  process.chdir(root);
  const [suite, pattern = ''] = process.argv.slice(2);
  const files = suites[suite]()
    .filter((file) => file.match(pattern))
    .sort((a, b) => SLOWEST.test(b) - SLOWEST.test(a));
  if (files.length === 0) throw new Error(`No test file matches ${pattern}.`);
  await runTests(files, Math.min(files.length, availableParallelism(), 4));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
