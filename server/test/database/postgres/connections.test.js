import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { isUnavailable, openDatabase } from '../../../src/database/index.js';
import { keepListening } from '../../../src/database/listener.js';
import { runSql, scratchDatabase } from '../../support/database.js';
import { relayTo } from '../../support/relay.js';
import { until } from '../../support/until.js';

let scratch, database, databaseUrl;
before(async () => {
  scratch = await scratchDatabase();
  databaseUrl = scratch.env.DATABASE_URL;
  database = await openDatabase({ databaseUrl });
});
after(async () => {
  await database.close();
  await scratch.remove();
});

const pidOf = async ({ query }) => (await query('SELECT pg_backend_pid() AS pid')).rows[0].pid;
const drop = (pid) => runSql(databaseUrl, 'SELECT pg_terminate_backend($1, 30000)', [pid]);

test('a connection dropped while idle is replaced, in the weak role', async () => {
  await drop(await pidOf(database));
  const { rows } = await database.query('SELECT current_user');
  assert.deepEqual(rows, [{ current_user: 'event_sales_gateway' }]);
});

test('a connection dropped between or during statements makes them unavailable', async () => {
  const between = database.asOwner(async (connection) => drop(await pidOf(connection)));
  await assert.rejects(between, isUnavailable);
  const during = database.asOwner(async (connection) => {
    const pid = await pidOf(connection);
    await Promise.all([connection.query('SELECT pg_sleep(60)'), drop(pid)]);
  });
  await assert.rejects(during, isUnavailable);
  assert.ok(await pidOf(database));
});

test('a listener whose connection dies without a word comes back and says so', async (t) => {
  const relay = await relayTo(t, databaseUrl);
  const heard = [];
  const stop = await keepListening(
    { connectionString: relay.url },
    {
      onPayload: (payload) => heard.push(payload),
      onLost: () => heard.push('lost'),
      onResume: () => heard.push('resumed'),
    },
    2000,
  );
  try {
    relay.goSilent();
    await until(() => heard.includes('resumed'));
    await database.query(`NOTIFY event_sales, '{}'`);
    await until(() => heard.includes('{}'));
    assert.deepEqual(heard, ['lost', 'resumed', '{}']);
  } finally {
    await stop();
  }
});
