import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { root } from '../run.js';

const eslint = new ESLint({ cwd: root, ruleFilter: ({ ruleId }) => ruleId === 'project/layers' });

async function faultsOf(filePath, source) {
  const [{ messages }] = await eslint.lintText(`import '${source}';`, { filePath });
  return messages.map(({ message }) => message).join();
}

for (const [file, source, fault] of [
  ['mobile/src/api/planted.js', '../store', /^Imports point down, and store is not below api/],
  ['mobile/src/services/planted.js', '../components', /^Imports point down/],
  ['mobile/src/components/planted.js', '../features/events', /^Imports point down/],
  ['mobile/src/components/planted.js', '../sync/feed', /^Use sync through its index/],
  ['mobile/src/features/auth/planted.js', '../profile', /^Features form a ring: auth → profile/],
  ['mobile/src/features/profile/planted.js', '../auth', /^$/],
  ['server/src/http/planted.js', '../features/events/index.js', /^Imports point down/],
  ['server/src/features/team/planted.js', '../events/event.js', /^Use events through its index/],
  ['server/src/features/auth/planted.js', '../team/index.js', /^Features form a ring: auth → team/],
  ['server/src/features/team/planted.js', '../events/index.js', /^$/],
]) {
  test(`lint ${fault.test('') ? 'allows' : 'refuses'} ${source} in ${file}`, async () =>
    assert.match(await faultsOf(file, source), fault));
}
