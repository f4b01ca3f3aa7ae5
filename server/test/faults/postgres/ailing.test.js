import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { isUnavailable, openDatabase } from '../../../src/database/index.js';
import { scratchCluster } from '../../support/cluster.js';
import { runSql } from '../../support/database.js';
import { scratchDeployment } from '../../support/deployment.js';
import { runCommand } from '../../support/process.js';
import { relayTo } from '../../support/relay.js';
import { noSmallDisks, smallDisk } from '../../support/small-disk.js';
import { until } from '../../support/until.js';
import { createOrganization } from '../../support/world.js';
import {
  assertStartRefused,
  assertUnavailable,
  sellUntilRefused,
  untilHealthy,
} from '../support.js';

const NOTIFICATION = 'A'.charCodeAt(0);
const SAMPLE_BACKUP = fileURLToPath(new URL('../../released/0.2.0.backup', import.meta.url));

let cluster;
before(async () => (cluster = await scratchCluster()));
after(() => cluster.remove());

const administer = (sql) => runSql(cluster.url, sql);

async function newDeployment(t) {
  const deployment = await scratchDeployment(t, { migrated: true, serverUrl: cluster.url });
  const url = deployment.env.DATABASE_URL;
  return { ...deployment, url, name: new URL(url).pathname.slice(1) };
}

async function startSelling(deployment, env) {
  const server = await deployment.start(env);
  const organization = await createOrganization(server);
  const event = await organization.createEvent({ capacity: 10_000_000 });
  await event.sell();
  const summary = () => organization.organizer.ok.get(`/events/${event.id}/summary`);
  return { server, organization, event, sold: async () => (await summary()).sold };
}

// Silence takes a few seconds to tell from slowness, so these wait side by side.
describe('a PostgreSQL that ails', { concurrency: true, timeout: 90_000 }, () => {
  test('silent: requests and /health give 503, and all is well when it answers', async (t) => {
    const deployment = await newDeployment(t);
    const relay = await relayTo(t, deployment.url);
    const { server, event, sold } = await startSelling(deployment, { DATABASE_URL: relay.url });

    relay.goSilent({ newOnesToo: true });
    const sales = Array.from({ length: 30 }, () => event.trySell());
    for (const reply of await Promise.all([server.anonymous.get('/health'), ...sales])) {
      assertUnavailable(reply, /cannot reach its database/);
    }
    await server.printed(/does not answer/);

    relay.comeBack();
    await untilHealthy(server);
    await event.sell();
    assert.equal(await sold(), 2);
  });

  test('silent connections are given up together, with their locks, and a slow one is not', async (t) => {
    const relay = await relayTo(t, (await newDeployment(t)).url);
    const database = await openDatabase({ databaseUrl: relay.url });
    const lock = ({ query }) => query('LOCK TABLE app.events');
    try {
      await Promise.all([1, 2, 3].map(() => database.query('SELECT')));
      const cutOff = database.asOwner(async (connection) => {
        await lock(connection);
        relay.goSilent();
      });
      await assert.rejects(cutOff, isUnavailable);
      await Promise.all([database.asOwner(lock), database.query('SELECT pg_sleep(3)')]);
    } finally {
      await database.close();
    }
  });

  test('read-only: sales, /health and a start say so, and selling resumes', async (t) => {
    const deployment = await newDeployment(t);
    const { server, event, sold } = await startSelling(deployment);
    const { name } = deployment;

    await administer(`ALTER DATABASE ${name} SET default_transaction_read_only = on`);
    await administer(
      `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = '${name}'`,
    );
    assertUnavailable(await event.trySell(), /read-only/);
    assertUnavailable(await server.anonymous.get('/health'), /read-only/);
    await assertStartRefused(deployment.env, /database is read-only/);

    await administer(`ALTER DATABASE ${name} RESET default_transaction_read_only`);
    await untilHealthy(server);
    await until(async () => (await event.trySell()).status === 201);
    assert.equal(await sold(), 2);
  });

  test('full: sales and /health say so, and selling resumes', { skip: noSmallDisks }, async (t) => {
    const deployment = await newDeployment(t);
    const { rows } = await administer('SHOW data_directory');
    const disk = await smallDisk(32, statSync(rows[0].data_directory));
    t.after(disk.remove);
    await administer(`CREATE TABLESPACE small LOCATION '${disk.folder}'`);
    await administer(`ALTER DATABASE ${deployment.name} SET TABLESPACE small`);
    const { server, organization, event, sold } = await startSelling(deployment);

    disk.fill();
    const refused = await sellUntilRefused(organization, event);
    assertUnavailable(refused.reply, /disk is full/);
    assertUnavailable(await server.anonymous.get('/health'), /disk is full/);

    disk.free();
    await untilHealthy(server);
    await organization.shop.ok.post('/shop/sales/batch', refused.batch);
    assert.equal(await sold(), 1 + refused.sold + 500);
  });

  test('behind a pooler that drops notifications: a start says so', async (t) => {
    const { env, url } = await newDeployment(t);
    const relay = await relayTo(t, url, { passes: (bytes) => bytes[0] !== NOTIFICATION });
    await assertStartRefused({ ...env, DATABASE_URL: relay.url }, /pooler in session mode/);
  });

  for (const encoding of ['LATIN1', 'SQL_ASCII']) {
    test(`in ${encoding}: a start and a restore say so, and leave it as it is`, async (t) => {
      const name = encoding.toLowerCase();
      await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}'`);
      const DATABASE_URL = new URL(name, cluster.url).href;
      const env = { ...(await newDeployment(t)).env, DATABASE_URL };
      const reason = new RegExp(`encoding is ${encoding}.+UTF8`);

      await assertStartRefused(env, reason);
      assert.match((await runCommand(['restore', SAMPLE_BACKUP], env)).stderr, reason);
      const { rows } = await runSql(DATABASE_URL, `SELECT to_regnamespace('app') AS app`);
      assert.deepEqual(rows, [{ app: null }]);
    });
  }
});
