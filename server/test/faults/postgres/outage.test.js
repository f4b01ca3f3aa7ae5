import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { scratchCluster } from '../../support/cluster.js';
import { runSql } from '../../support/database.js';
import { scratchDeployment } from '../../support/deployment.js';
import { openDashboard } from '../../support/open-dashboard.js';
import { createRush, FAULT_SEED, faultPoints } from '../../support/rush.js';
import { connectSocket, openSocket } from '../../support/socket.js';
import { until } from '../../support/until.js';
import { createOrganization } from '../../support/world.js';

let cluster;
before(async () => (cluster = await scratchCluster()));
after(() => cluster.remove());

async function busyNight(t) {
  const deployment = await scratchDeployment(t, { migrated: true, serverUrl: cluster.url });
  const server = await deployment.start();
  const organization = await createOrganization(server);
  const event = await organization.createEvent({ capacity: 10_000_000 });
  const watch = () => openDashboard(t, server, organization.organizer, event);
  const screens = await Promise.all([watch(), watch(), watch()]);
  const database = new URL(deployment.env.DATABASE_URL).pathname.slice(1);
  const rush = createRush(organization, event);
  return { server, organizer: organization.organizer, event, screens, database, rush };
}

test(`PostgreSQL restarts in a rush: 503 meanwhile, then all is right (seed ${FAULT_SEED})`, async (t) => {
  const { server, event, screens, rush } = await busyNight(t);
  const stopSelling = rush.start(server);
  try {
    for (const [round, sales] of faultPoints().entries()) {
      await rush.sold(sales);
      await cluster.stop(round % 2 ? 'fast' : 'immediate');
      const meanwhile = await Promise.all([server.anonymous.get('/health'), event.trySell()]);
      await cluster.start();
      for (const { status, body } of meanwhile) {
        assert.deepEqual([status, body.code], [503, 'unavailable']);
      }
    }
    await rush.sold(20);
  } finally {
    await stopSelling();
  }

  assert.deepEqual(new Set(rush.attempts.map(({ status }) => status)), new Set([201, 503]));
  const books = await rush.settle(server);
  for (const screen of screens) await screen.shows(books);
  await server.verify();
});

test('the last sales happen while nobody listens: 503 meanwhile, and every screen ends right', async (t) => {
  const { server, organizer, screens, database, rush } = await busyNight(t);
  const open = await openSocket(server, organizer);
  const listener = `pg_stat_activity WHERE application_name = 'event-sales listener'`;
  const admit = (allowed) =>
    runSql(cluster.url, `ALTER DATABASE ${database} ALLOW_CONNECTIONS ${allowed}`);

  const stopSelling = rush.start(server);
  try {
    await rush.sold(50);
    // Connections that are open go on selling, but the listener cannot come back yet.
    await admit(false);
    await runSql(cluster.url, `SELECT pg_terminate_backend(pid) FROM ${listener}`);
    await until(async () => (await runSql(cluster.url, `SELECT FROM ${listener}`)).rowCount === 0);
    await rush.sold(50);
  } finally {
    await stopSelling();
  }
  const missed = screens.map(({ figures }) => rush.acknowledged().length - figures.seq);
  assert.equal((await open.nextOf('error')).code, 'unavailable');
  assert.equal((await server.anonymous.get('/health')).status, 503);
  const newcomer = await connectSocket(server);
  newcomer.send({ type: 'auth', accessToken: organizer.token });
  assert.equal(await newcomer.closed, 1013);
  await admit(true);

  assert.ok(Math.min(...missed) > 0, 'no screen missed a sale');
  const books = await rush.settle(server);
  for (const screen of screens) await screen.shows(books);
  await server.anonymous.ok.get('/health');
});
