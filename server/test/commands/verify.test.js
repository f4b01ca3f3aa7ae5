import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verifyRollups } from '../../src/features/operator/verification.js';
import { runCommand } from '../support/process.js';
import { useTestServer } from '../support/server.js';
import { tradingOrganization } from '../support/trade.js';

let event;
const server = useTestServer({
  setUp: async () => ({ event } = await tradingOrganization(server)),
});
const verify = () => runCommand(['verify', '--server', server.url], server.env);
const WHOLE = `audience = '00000000-0000-0000-0000-000000000000'`;

async function foundAfter(tampering) {
  const found = new Set();
  const undone = server.database.asOwner(async (connection) => {
    await connection.query(`SET LOCAL session_replication_role = replica; ${tampering}`);
    for await (const { differences } of verifyRollups(connection)) {
      for (const { table, figure } of differences) found.add(`${table}.${figure}`);
    }
    throw new Error('undo');
  });
  await assert.rejects(undone, /^Error: undo$/);
  return [...found].sort();
}

for (const [table, figures] of Object.entries({
  tallies: ['seq', 'sold', 'revenue_cents', 'generated'],
  sales_totals: ['sold', 'revenue_cents'],
  sales_buckets: ['sold', 'revenue_cents'],
  sales_facets: ['sold', 'revenue_cents'],
  ledger: ['shop_gross_cents', 'fee_cents', 'refund_cents', 'team_cents'],
  balances: [
    'sold',
    'revenue_cents',
    'cash_cents',
    'commission_cents',
    'paid_cents',
    'balance_cents',
  ],
})) {
  test(`any figure of ${table} that is off by one is named, as is a lost row`, async () => {
    for (const figure of figures) {
      const found = await foundAfter(`UPDATE app.${table} SET ${figure} = ${figure} + 1
        WHERE ctid = (SELECT max(ctid) FROM app.${table})`);
      assert.deepEqual(found, [`${table}.${figure}`]);
    }
    const all = figures.map((figure) => `${table}.${figure}`).sort();
    assert.deepEqual(await foundAfter(`DELETE FROM app.${table}`), all);
  });
}

test('a lost payment and altered terms show in the balances', async () => {
  const [balance, commission, paid] = ['balance', 'commission', 'paid'].map(
    (figure) => `balances.${figure}_cents`,
  );
  assert.deepEqual(await foundAfter('DELETE FROM app.payments'), [balance, paid]);
  assert.deepEqual(await foundAfter('UPDATE app.commission_terms SET percent = 20'), [
    balance,
    commission,
  ]);
});

test('a bucket in the wrong hour is caught although the totals agree', async () => {
  const found = await foundAfter(`UPDATE app.sales_buckets
    SET starts_at = starts_at - interval '30 minutes' WHERE grain = 'hour'`);
  assert.deepEqual(found, ['sales_buckets.revenue_cents', 'sales_buckets.sold']);
});

test('tickets and reversals that disagree with their sale are caught', async () => {
  assert.deepEqual(await foundAfter(`UPDATE app.tickets SET status = 'valid'`), [
    'tickets.standing',
  ]);
  assert.deepEqual(await foundAfter('UPDATE app.sale_reversals SET quantity = 2'), [
    'sales.quantity',
  ]);
});

test('the command passes sound books, and fails naming what differs', async () => {
  const sound = await verify();
  assert.deepEqual([sound.code, sound.stdout], [0, 'Every figure equals the sales behind it.\n']);

  await server.sql(`UPDATE app.tallies SET sold = 7 WHERE ${WHOLE}`);
  const { code, stdout } = await verify();
  assert.equal(code, 1);
  assert.ok(stdout.includes(`(${event.id}): tallies.sold is 7, but the sales give 6`), stdout);
});

test('rebuild mends wrong, lost and misplaced figures, and then finds nothing to do', async () => {
  await server.sql(`
    UPDATE app.tallies SET sold = 7; DELETE FROM app.ledger; DELETE FROM app.sales_facets;
    UPDATE app.sales_totals SET revenue_cents = 1;
    UPDATE app.sales_buckets SET starts_at = starts_at - interval '30 minutes' WHERE grain = 'hour'`);
  const rebuild = () => runCommand(['rebuild', '--server', server.url], server.env);
  const mended = await rebuild();
  assert.equal(mended.code, 0, mended.stderr);
  assert.match(mended.stdout, new RegExp(`${event.id}.*tallies.*ledger`));
  assert.deepEqual(await foundAfter('SELECT'), []);
  assert.equal((await rebuild()).stdout, 'Every figure was right already.\n');
});
