// Each release leaves a backup of sample data that it made, and beside it a .json file with some of
// its replies about that data. Neither is ever made again: later code must read them as they are.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { signInAgain } from '../accounts/support.js';
import { scratchDeployment } from '../support/deployment.js';
import { runCommand } from '../support/process.js';

const RELEASES = ['0.1.0', '0.2.0'];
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

for (const release of RELEASES) {
  // A restore builds that release's database and fills it, then migrates it as a start would.
  test(`data stored by release ${release} opens whole`, async (t) => {
    const { replies, sale } = JSON.parse(readFileSync(beside(`${release}.json`)));
    const deployment = await scratchDeployment(t);
    const restore = await runCommand(['restore', beside(`${release}.backup`)], deployment.env);
    assert.equal(restore.code, 0, restore.stderr);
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
