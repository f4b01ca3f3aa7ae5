import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { isUnavailable, openDatabase } from '../../../src/database/index.js';
import { scratchDeployment } from '../../support/deployment.js';
import { noSmallDisks, smallDisk } from '../../support/small-disk.js';
import { until } from '../../support/until.js';
import { createOrganization } from '../../support/world.js';
import {
  assertStartRefused,
  assertUnavailable,
  sellUntilRefused,
  untilHealthy,
} from '../support.js';

const options = { skip: noSmallDisks, timeout: 180_000 };

async function onSmallDisk(t) {
  const deployment = await scratchDeployment(t, { serverUrl: null, migrated: true });
  const disk = await smallDisk(320);
  t.after(disk.remove);
  cpSync(deployment.env.DATA_DIR, disk.folder, { recursive: true });
  return { deployment, disk, env: { DATA_DIR: disk.folder } };
}

test(
  'a full disk gives 503 and its cause, and nothing acknowledged is lost',
  options,
  async (t) => {
    const { deployment, disk, env } = await onSmallDisk(t);
    const server = await deployment.start(env);
    const organization = await createOrganization(server);
    const event = await organization.createEvent({ capacity: 10_000_000 });
    await event.sell();

    disk.fill();
    assertUnavailable(await server.anonymous.get('/health'), /disk is full/);
    const { reply, batch, sold } = await sellUntilRefused(organization, event);
    assertUnavailable(reply, /disk is full/);
    await server.printed(/disk is full/);
    const backup = await server.command('backup', path.join(deployment.env.DATA_DIR, 'a.backup'));
    assert.match(backup.stderr, /disk is full.+needs \d+ MB free/);

    disk.free();
    await untilHealthy(server);
    await organization.shop.ok.post('/shop/sales/batch', batch);

    disk.fill();
    assert.equal((await server.stop('SIGTERM')).code, 0, server.output());
    disk.fill();
    await assertStartRefused(env, /disk is full/);

    disk.free();
    const again = await deployment.start(env);
    const organizer = again.client(organization.organizer.token);
    assert.equal((await organizer.ok.get(`/events/${event.id}/summary`)).sold, 1 + sold + 500);
    await again.verify();
  },
);

test('with no room for its log the database stops, and comes back unasked', options, async (t) => {
  const { disk } = await onSmallDisk(t);
  const database = await openDatabase({ dataDir: disk.folder });
  const asOwner = (sql) => database.asOwner(({ query }) => query(sql));
  const heard = [];
  database.listen({ onLost: () => heard.push('lost'), onResume: () => heard.push('resumed') });
  try {
    await asOwner('CREATE TABLE public.notes AS SELECT 7 AS n');
    disk.fill();
    await assert.rejects(
      asOwner(`SELECT pg_logical_emit_message(true, 'filler', repeat('x', 40000000))`),
      (error) => isUnavailable(error) && /disk is full/.test(error.message),
    );
    await assert.rejects(database.checkHealth(), /disk is full/);

    disk.free();
    await until(() => heard.includes('resumed'));
    assert.deepEqual(heard, ['lost', 'resumed']);
    assert.deepEqual((await asOwner('TABLE public.notes')).rows, [{ n: 7 }]);
    await database.checkHealth();
  } finally {
    await database.close();
  }
});
