import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { signInAgain } from '../server/test/accounts/support.js';
import { unpackFolder } from '../server/test/released/folders.js';
import { spawnCommand } from '../server/test/support/process.js';
import { serverAt } from '../server/test/support/server.js';
import { npm, root } from './run.js';

function tarball(scratch) {
  npm(['pack', '--silent', '--pack-destination', scratch], { stdio: ['ignore', 'ignore', 2] });
  return path.join(scratch, readdirSync(scratch)[0]);
}

// A repository of the files as they are now, so that uncommitted changes are tried too.
function gitUrl(scratch) {
  const copy = path.join(scratch, 'repository');
  const git = (cwd, ...args) => execFileSync('git', args, { cwd, encoding: 'utf8' });
  const files = git(root, 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
  for (const file of files.split('\0').filter((name) => name && existsSync(root + name))) {
    cpSync(root + file, path.join(copy, file));
  }
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  git(copy, 'init', '--quiet');
  git(copy, 'add', '--all');
  git(copy, ...author, 'commit', '--quiet', '--no-verify', '--no-gpg-sign', '-m', 'Test');
  return `git+${pathToFileURL(copy)}`;
}

function versionsIn(lockFile) {
  return Object.entries(JSON.parse(readFileSync(lockFile)).packages).map(
    ([place, { name = place.split('node_modules/').pop(), version }]) => `${name}@${version}`,
  );
}

function assertLockedVersions(folder) {
  npm([
    'ci',
    '--omit=dev',
    '--ignore-scripts',
    '--prefix',
    folder,
    '--prefer-offline',
    '--no-audit',
  ]);
  const locked = versionsIn(path.join(root, 'package-lock.json'));
  const installed = versionsIn(path.join(folder, 'node_modules/.package-lock.json'));
  assert.ok(installed.some((each) => each.startsWith('@electric-sql/pglite@')));
  assert.deepEqual(
    installed.filter((each) => !locked.includes(each)),
    [],
  );
}

async function assertServes(url) {
  const fetched = async (address) => {
    const response = await fetch(new URL(address, url));
    assert.equal(response.status, 200, address);
    return response;
  };
  await fetched('/health');
  assert.ok((await (await fetched('/openapi.json')).json()).paths['/shop/sales']);
  const [, script] = (await (await fetched('/')).text()).match(/<script[^>]* src="([^"]+)"/);
  const reply = await fetched(script);
  assert.match(reply.headers.get('content-type'), /javascript/);
  assert.match(reply.headers.get('content-encoding'), /^(br|gzip)$/);
  assert.ok((await reply.text()).includes('Sign in'));
}

async function assertUpgraded(url) {
  await assertServes(url);
  const ana = await signInAgain(serverAt(url), { email: 'ana@example.com' });
  const { sold, revenueCents } = await ana.ok.get('/events/0fc20fc0-10d7-43da-ae3d-9389bd4db1a6');
  assert.deepEqual([sold, revenueCents], [8, 9000]);
}

for (const [name, source] of [
  ['npm pack', tarball],
  ['a git URL', gitUrl],
]) {
  test(`installed from ${name}, it serves the demo and a data folder of 0.2.0`, async (t) => {
    const scratch = mkdtempSync(path.join(tmpdir(), 'event-sales-package-'));
    t.after(() => rmSync(scratch, { recursive: true }));
    const spec = source(scratch);
    const HOME = path.join(scratch, 'home');
    mkdirSync(HOME);
    npm(['install', '--prefix', HOME, '--no-audit', '--no-fund', '--prefer-offline', spec]);
    if (source === tarball) assertLockedVersions(path.join(HOME, 'node_modules/event-sales'));
    const bin = path.join(HOME, 'node_modules/.bin/event-sales');
    unpackFolder('0.2.0', path.join(HOME, '.event-sales'));

    for (const [command, check] of Object.entries({ serve: assertUpgraded, demo: assertServes })) {
      const running = spawnCommand([command], { HOME }, { bin });
      const [url] = await running.printed(/http:\/\/127\.0\.0\.1:\d+/);
      await check(url).finally(running.stop);
      assert.equal((await running.ended).code, 0, running.output());
    }
  });
}
