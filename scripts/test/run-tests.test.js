import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

const RUNNER = new URL('../run-tests.js', import.meta.url);
const PASSING = "test('passes', () => {});";

function runFiles(t, sources) {
  const cwd = mkdtempSync(path.join(tmpdir(), 'event-sales-'));
  t.after(() => rmSync(cwd, { recursive: true }));
  const files = sources.map((source, place) => {
    writeFileSync(`${cwd}/${place}.mjs`, `import { before, test } from 'node:test'; ${source}`);
    return `${place}.mjs`;
  });
  const call = `await runTests(${JSON.stringify(files)}, 2);`;
  writeFileSync(`${cwd}/run.mjs`, `import { runTests } from '${RUNNER}'; ${call}`);
  return spawnSync(process.execPath, ['run.mjs'], { cwd, env: {}, encoding: 'utf8' });
}

test('each file runs once', (t) => {
  const { status, stdout } = runFiles(t, Array(5).fill(PASSING));
  assert.deepEqual([status, stdout.match(/✔ passes/g).length], [0, 5]);
});

const FAULTS = {
  'a test throws': "test('fails', () => { throw new Error(); });",
  'a file does not load': "import 'missing';",
  'a hook throws': `before(() => { throw new Error(); }); ${PASSING}`,
  'a test never ends': "test('hangs', () => new Promise(() => {}));",
  'a process is killed': "test('dies', () => process.kill(process.pid, 'SIGKILL'));",
};
for (const [fault, source] of Object.entries(FAULTS)) {
  test(`the run fails if ${fault}`, (t) => assert.equal(runFiles(t, [PASSING, source]).status, 1));
}
