import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { scratchCluster } from '../../support/cluster.js';
import { runSql } from '../../support/database.js';
import { scratchDeployment } from '../../support/deployment.js';
import { runCommand } from '../../support/process.js';
import { tradingOrganization } from '../../support/trade.js';
import { createOrganization } from '../../support/world.js';

// Each kind of user gets a cluster of its own, since the weak roles belong to the cluster.
for (const power of ['SUPERUSER', 'CREATEROLE', 'NOCREATEROLE']) {
  test(`DATABASE_URL as a ${power} owner sells, keeps figures private and restores`, async (t) => {
    const cluster = await scratchCluster();
    const deployment = await scratchDeployment(t, { serverUrl: null });
    t.after(cluster.remove);
    await runSql(cluster.url, `CREATE ROLE sales LOGIN ${power}`);
    async function newDatabase(name) {
      await runSql(cluster.url, `CREATE DATABASE ${name} OWNER sales`);
      const url = Object.assign(new URL(name, cluster.url), { username: 'sales' });
      return { ...deployment.env, DATABASE_URL: url.href };
    }
    const env = await newDatabase('first');

    if (power === 'NOCREATEROLE') {
      const { code, stderr } = await runCommand(['serve'], env);
      assert.equal(code, 1);
      await runSql(cluster.url, stderr.match(/As an administrator, run: (.+)/)[1]);
    }
    const server = await deployment.start(env);
    const { organizer, seller, event } = await tradingOrganization(server);
    const stranger = (await createOrganization(server)).organizer;
    const file = path.join(env.DATA_DIR, 'all.backup');
    assert.equal((await server.command('backup', file)).code, 0);
    const second = await newDatabase('second');
    const restored = await runCommand(['restore', file, '--keep-access'], second);
    assert.equal(restored.code, 0, restored.stderr);

    for (const each of [server, await deployment.start(second)]) {
      const summary = (person) => each.client(person.token).get(`/events/${event.id}/summary`);
      assert.equal((await summary(organizer)).body.sold, 6);
      assert.equal((await summary(seller)).body.sold, 4);
      assert.equal((await summary(stranger)).status, 404);
      await each.verify();
    }
  });
}
