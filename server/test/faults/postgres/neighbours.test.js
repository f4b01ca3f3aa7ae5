import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openDatabase } from '../../../src/database/index.js';
import { scratchCluster } from '../../support/cluster.js';
import { runSql } from '../../support/database.js';

let cluster;
before(async () => {
  cluster = await scratchCluster();
  await administer('CREATE ROLE event_sales_member; CREATE ROLE event_sales_gateway');
});
after(() => cluster.remove());

const administer = (sql) => runSql(cluster.url, sql);
const urlOf = (username, database) =>
  Object.assign(new URL(database, cluster.url), { username }).href;
const addUser = (name) =>
  administer(`CREATE ROLE ${name} LOGIN IN ROLE event_sales_member, event_sales_gateway`);
const startAndStop = async (name) =>
  (await openDatabase({ databaseUrl: urlOf(name, name) })).close();

test('two installations on one cluster cannot enter each other’s database', async () => {
  for (const name of ['north', 'south']) {
    await addUser(name);
    await administer(`CREATE DATABASE ${name} OWNER ${name}`);
    await Promise.all([startAndStop(name), startAndStop(name)]);
  }
  await assert.rejects(runSql(urlOf('north', 'south'), 'SELECT'), /permission denied for database/);
  await assert.rejects(runSql(urlOf('south', 'north'), 'SELECT'), /permission denied for database/);
  await startAndStop('north');
});

test('a user who may not close the database to others is told what to ask for', async () => {
  await addUser('tenant');
  await administer('CREATE DATABASE tenant');
  await administer('GRANT CREATE ON DATABASE tenant TO tenant');

  const refusal = await startAndStop('tenant').catch((error) => error.message);
  assert.match(refusal ?? 'started', /may connect to this database/);
  await administer(refusal.match(/As an administrator, run: (.+)/)[1]);
  await startAndStop('tenant');
});
