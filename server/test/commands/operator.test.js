import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { showProgress } from '../../src/progress.js';
import { scratchDeployment } from '../support/deployment.js';
import { runCommand } from '../support/process.js';
import { PASSWORD } from '../support/world.js';

test('every command explains itself', async () => {
  const { stdout } = await runCommand(['--help']);
  for (const name of ['serve', 'create-organization', 'backup', 'restore', 'verify']) {
    assert.match(stdout, new RegExp(`^  ${name} `, 'm'));
    const help = await runCommand([name, '--help']);
    assert.match(help.stdout, new RegExp(`^Usage: event-sales ${name} `));
  }
});

test('an operator creates the first organization', async (t) => {
  const deployment = await scratchDeployment(t);
  const server = await deployment.start();
  const create = ['create-organization', 'Norte Live', '--organizer', 'marta@example.com'];

  await t.test('a new server prints its first-run link', async () => {
    const [link] = await server.printed(/http\S+#token=\S+/);
    assert.ok(link.startsWith(`${server.url}/app/first-run#token=`));
  });

  await t.test('a bad zone and a wrong token are explained', async () => {
    const badZone = await server.command(...create, '--timezone', 'Atlantis');
    assert.equal(badZone.code, 1);
    assert.match(badZone.stderr, /time ?zone/i);

    const env = { ...deployment.env, OPERATOR_TOKEN: 'x'.repeat(32) };
    const stranger = await runCommand(['verify', '--server', server.url], env);
    assert.match(stranger.stderr, /refused the operator token/);
  });

  await t.test('a mistyped DATA_DIR is named, and not created', async () => {
    const DATA_DIR = path.join(deployment.env.DATA_DIR, 'typo');
    const { stderr } = await runCommand(['verify', '--server', server.url], { DATA_DIR });
    assert.match(stderr, /^Cannot read .+typo/);
    assert.equal(existsSync(DATA_DIR), false);
  });

  await t.test('the command finds the server by PORT and prints a link that works', async () => {
    const env = { ...deployment.env, PORT: new URL(server.url).port };
    const { stdout } = await runCommand([...create, '--timezone', 'Europe/Madrid'], env);
    const [, token] = stdout.match(/\/app\/invitation#token=(\S+)/);
    const { accessToken } = await server.anonymous.ok.post('/auth/accept-invitation', {
      token,
      password: PASSWORD,
    });
    const { memberships } = await server.client(accessToken).ok.get('/profile');
    assert.equal(memberships[0].organizationName, 'Norte Live');
  });

  await t.test('the next start prints no first-run link', async () => {
    await server.stop();
    const { stdout } = await (await deployment.start()).stop();
    assert.doesNotMatch(stdout, /first-run/);
  });
});

test('progress shows for long work only, and ends at 100%', (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const written = [];
  const log = { write: (line) => written.push(line) };
  showProgress('Quick', log)(5, 5);

  const report = showProgress('Rows', log);
  report(1, 4000);
  t.mock.timers.tick(2000);
  report(1000, 4000);
  report(1001, 4000);
  report(4000, 4000);
  assert.deepEqual(written, ['Rows: 1,000 of 4,000 (25%)\n', 'Rows: 4,000 of 4,000 (100%)\n']);
});
