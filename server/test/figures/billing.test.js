import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { sellLedger } from '../support/ledger.js';
import { runCommand } from '../support/process.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

const statementsOf = async ({ id, organizer }) =>
  (await organizer.ok.get(`/organizations/${id}/statements`)).items;
const netByMonth = async (organization) =>
  Object.fromEntries((await statementsOf(organization)).map((one) => [one.month, one.netCents]));
const mark = ({ id }, status) => server.operator.patch(`/operator/statements/${id}`, { status });
const amountsOf = (row) => [row.grossCents, row.feeCents, row.refundCents, row.netCents];

async function soldIn(createdAt, fields) {
  const organization = await createOrganization(server, fields);
  const event = await organization.createEvent();
  const sale = await event.sell({ createdAt, quantity: 2, feeCents: 150 });
  const [statement] = await statementsOf(organization);
  return { organization, event, sale, statement };
}

test('a statement pays out what the shop collected, with the team’s takings as a memo', async () => {
  const norte = await createOrganization(server);
  const when = '2026-01-15T12:00Z';
  const { event } = await sellLedger(norte, { soldAt: when, refundedAt: when });
  const other = await norte.createEvent({ name: 'Jazz' });
  // Tickets made in the app cannot be back-dated, so the memo is in this month's statement.
  const [current, ...earlier] = await statementsOf(norte);
  assert.deepEqual([current.teamCents, current.netCents], [6500, 0]);
  assert.deepEqual(amountsOf(earlier.at(-1)), [28500, 1425, 3000, 24075]);

  await other.sell({ createdAt: when });
  const { events, netCents } = await norte.organizer.ok.get(`/statements/${earlier.at(-1).id}`);
  assert.equal(netCents, 25575);
  assert.deepEqual(
    events.map((row) => [row.id, ...amountsOf(row)]),
    [
      [event.id, 28500, 1425, 3000, 24075],
      [other.id, 1500, 0, 0, 1500],
    ],
  );
});

test('a refund falls in the month it happened', async () => {
  const norte = await createOrganization(server);
  await sellLedger(norte, { soldAt: '2026-01-15T12:00Z', refundedAt: '2026-02-15T12:00Z' });
  const net = await netByMonth(norte);
  assert.deepEqual([net['2026-01'], net['2026-02']], [27075, -3000]);
});

test('months are those of the organization’s zone', async () => {
  const madrid = await soldIn('2026-07-31T22:30Z');
  const kolkata = await soldIn('2026-07-31T18:29Z', { timezone: 'Asia/Kolkata' });
  await kolkata.event.sell({ createdAt: '2026-07-31T18:30Z' });
  assert.equal(madrid.statement.month, '2026-08');
  assert.deepEqual(await netByMonth(kolkata.organization), { '2026-08': 1500, '2026-07': 2850 });
});

test('an invoiced month never changes: what is dated in it goes to the next open one', async () => {
  const { organization, event, sale, statement } = await soldIn('2026-01-10T12:00Z');
  assert.equal((await mark(statement, 'invoiced')).status, 200);
  await organization.refund(sale, { refundedAt: '2026-01-20T12:00Z' });
  await event.sell({ createdAt: '2026-01-25T12:00Z' });
  const [february, january] = await statementsOf(organization);
  assert.deepEqual(january, { ...statement, status: 'invoiced' });
  assert.deepEqual([february.month, ...amountsOf(february)], ['2026-02', 1500, 0, 3000, -1500]);
});

test('what the operator invoices in mid-rush is what the statement stays at', async () => {
  const { organization, event, statement } = await soldIn('2026-01-10T12:00Z');
  const rush = async () => {
    for (let sold = 0; sold < 10; sold += 1) await event.sell({ createdAt: '2026-01-11T12:00Z' });
  };
  const rushes = Array.from({ length: 6 }, rush);
  await event.sell({ createdAt: '2026-01-11T12:00Z' });
  const { body: invoiced } = await mark(statement, 'invoiced');
  await Promise.all(rushes);
  const statements = await statementsOf(organization);
  assert.deepEqual(statements.at(-1), invoiced);
  assert.equal(
    statements.reduce((gross, one) => gross + one.grossCents, 0),
    63 * 1500,
  );
});

test('a statement goes from open to invoiced to paid, and only the operator moves it', async () => {
  const { organization, statement } = await soldIn('2026-01-10T12:00Z');
  const statuses = [];
  for (const status of ['paid', 'invoiced', 'invoiced', 'open', 'paid', 'invoiced', 'lost']) {
    statuses.push((await mark(statement, status)).status);
  }
  assert.deepEqual(statuses, [409, 200, 200, 409, 200, 409, 400]);
  assertRefused(await mark({ id: randomUUID() }, 'paid'), 404);
  const path = `/operator/statements/${statement.id}`;
  assertRefused(await organization.organizer.patch(path, { status: 'paid' }), 401);
});

test('a month that is still running cannot be invoiced', async () => {
  const { statement } = await soldIn(undefined);
  assertRefused(await mark(statement, 'invoiced'), 409, /is not over/);
});

test('the command lists statements, past one page, and marks them', async () => {
  const { organization, event, statement } = await soldIn('2026-01-10T12:00Z');
  const sales = Array.from({ length: 210 }, (_, month) =>
    event.sale({ createdAt: new Date(Date.UTC(2001, month, 15)), alreadyPaid: true }),
  );
  await organization.shop.ok.post('/shop/sales/batch', { sales });
  const run = (...args) => runCommand(['statements', ...args, '--server', server.url], server.env);
  const list = async (...args) =>
    (await run('list', '--organization', organization.id, ...args)).stdout.trim().split('\n');

  assert.equal(new Set(await list()).size, 211);
  const refused = await run('mark', statement.id, 'paid');
  assert.deepEqual([refused.code, refused.stderr.split('.')[0]], [1, 'This statement is open']);
  assert.equal((await run('mark', statement.id, 'invoiced')).code, 0);
  assert.deepEqual(
    (await list('--status', 'invoiced')).map((line) => line.split(/ {2,}/)),
    [[statement.id, '2026-01', 'invoiced', '€28.50', 'Norte Live']],
  );
});
