// Each release leaves a backup and a data folder of sample data that it made, and a .json file with
// some of its replies about that data. None is ever made again: later code must read them as they are.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { appliedMigrations } from '../../src/database/migrate.js';
import { signInAgain } from '../accounts/support.js';
import { withOwner } from '../support/database.js';
import { scratchDeployment } from '../support/deployment.js';
import { runCommand, spawnCommand } from '../support/process.js';
import { until } from '../support/until.js';
import { unpackFolder } from './folders.js';

const RELEASES = ['0.1.0', '0.2.0', '0.3.0'];
const SHOP_KEY = 'sample-shop-key';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

/** `actual` without the fields that `recorded` lacks, since a later release may add some. */
function inShapeOf(recorded, actual) {
  if (Array.isArray(actual)) return actual.map((item, index) => inShapeOf(recorded[index], item));
  if (!recorded || typeof recorded !== 'object') return actual;
  return Object.fromEntries(
    Object.keys(recorded).map((field) => [field, inShapeOf(recorded[field], actual?.[field])]),
  );
}

async function fromBackup(t, release) {
  const deployment = await scratchDeployment(t);
  const command = ['restore', beside(`${release}.backup`), '--keep-access'];
  const { code, stderr } = await runCommand(command, deployment.env);
  assert.equal(code, 0, stderr);
  return deployment;
}

async function fromFolder(t, release) {
  const deployment = await scratchDeployment(t, { serverUrl: null });
  unpackFolder(release, deployment.env.DATA_DIR);
  return deployment;
}

// A new table's file shows that the migrations have begun.
async function afterKilledUpgrade(t, release) {
  const deployment = await fromFolder(t, release);
  const { env } = deployment;
  const tableFiles = () =>
    readdirSync(`${env.DATA_DIR}/database/base`, { recursive: true }).filter((name) =>
      /\/\d+$/.test(name),
    );
  const before = tableFiles().length;

  const upgrading = spawnCommand(['serve'], env);
  await until(() => tableFiles().length > before + 5).finally(() => upgrading.stop('SIGKILL'));
  assert.equal((await withOwner(env, appliedMigrations)).at(-1), '0074_rights_version');
  return deployment;
}

const samples = RELEASES.flatMap((release) => [
  { release, kind: 'backup', open: fromBackup },
  { release, kind: 'data folder', open: fromFolder },
])
  .concat({
    release: '0.2.0',
    kind: 'data folder, killed in its upgrade,',
    open: afterKilledUpgrade,
  })
  .filter(({ open }) => open === fromBackup || !process.env.TEST_DATABASE_URL);

for (const { release, kind, open } of samples) {
  test(`a ${kind} made by release ${release} opens whole`, async (t) => {
    const { replies, sale } = JSON.parse(readFileSync(beside(`${release}.json`)));
    const deployment = await open(t, release);
    const server = await deployment.start();
    await server.verify();

    await t.test('people sign in, and see the same figures and images', async () => {
      for (const [email, recordedByPath] of Object.entries(replies)) {
        const person = await signInAgain(server, { email });
        for (const [path, recorded] of Object.entries(recordedByPath)) {
          assert.deepEqual(inShapeOf(recorded, await person.ok.get(path)), recorded, path);
          for (const image of recorded.imagePaths ?? []) await person.ok.get(image);
        }
      }
    });

    await t.test('the shop repeats, refunds and adds to its sales', async () => {
      const shop = server.client(SHOP_KEY);
      const repeat = await shop.post('/shop/sales', sale.sent);
      assert.deepEqual([repeat.status, repeat.body], [200, sale.answer]);

      const refund = { reference: 'refund-1', saleReference: sale.sent.reference };
      const { codes } = await shop.ok.post('/shop/refunds', refund);
      assert.deepEqual(codes.sort(), sale.answer.tickets.map(({ code }) => code).sort());

      const another = await shop.post('/shop/sales', { ...sale.sent, reference: 'order-1002' });
      assert.equal(another.status, 201);
      await server.verify();
    });
  });
}
