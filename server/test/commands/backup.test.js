import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scratchDeployment } from '../support/deployment.js';
import { runCommand } from '../support/process.js';
import { createRush } from '../support/rush.js';
import { contents, tradingOrganization } from '../support/trade.js';
import { createOrganization } from '../support/world.js';

async function restored(t, file) {
  const target = await scratchDeployment(t);
  const { code, stderr } = await runCommand(['restore', file, '--keep-access'], target.env);
  assert.equal(code, 0, stderr);
  return target;
}

test('a backup restores every row exactly, and is private and never overwritten', async (t) => {
  const source = await scratchDeployment(t, { migrated: true });
  const server = await source.start();
  await tradingOrganization(server);
  const file = path.join(source.env.DATA_DIR, 'all.backup');

  assert.match((await server.command('backup', file)).stdout, /^Saved \d+ rows to /);
  assert.equal(statSync(file).mode & 0o777, 0o600);
  const saved = readFileSync(file);
  assert.match((await server.command('backup', file)).stderr, /already exists/);
  assert.deepEqual(readFileSync(file), saved);

  await server.stop();
  const original = await source.inspect(contents);
  assert.equal(original['app.sales'].length, 4);
  const sequences = await source.inspect(({ query }) =>
    query(`SELECT sequencename FROM pg_sequences WHERE schemaname <> 'migrations'`),
  );
  assert.deepEqual(sequences.rows, [], 'a backup would lose the place of a sequence');
  assert.deepEqual(await (await restored(t, file)).inspect(contents), original);

  const { code, stderr } = await server.command('backup', `${file}2`);
  assert.equal(code, 1);
  assert.match(stderr, /^No server answers at /);
  const files = readdirSync(source.env.DATA_DIR).filter((name) => name.includes('backup'));
  assert.deepEqual(files, ['all.backup']);
});

test('a backup taken in a rush holds one instant, and the rush goes on', async (t) => {
  const source = await scratchDeployment(t, { migrated: true });
  const server = await source.start();
  const organization = await createOrganization(server);
  const event = await organization.createEvent({ capacity: 10_000_000 });
  const file = path.join(source.env.DATA_DIR, 'rush.backup');
  const rush = createRush(organization, event);

  const stopSelling = rush.start(server);
  await rush.sold(100);
  const soldBefore = rush.acknowledged().length;
  const { code, stderr } = await server.command('backup', file).finally(stopSelling);
  assert.equal(code, 0, stderr);
  assert.equal(rush.acknowledged().length, rush.attempts.length);

  const copy = await (await restored(t, file)).start();
  await copy.verify();
  const organizer = copy.client(organization.organizer.token);
  const { seq } = await organizer.ok.get(`/events/${event.id}/dashboard`);
  assert.ok(seq >= soldBefore && seq < rush.attempts.length, `${seq} of ${rush.attempts.length}`);
});
