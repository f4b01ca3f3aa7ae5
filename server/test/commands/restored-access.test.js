import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { open, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { assertSignedOut, invite, signInAgain, tokenIn, tryAccept } from '../accounts/support.js';
import { assertStartRefused } from '../faults/support.js';
import { assertRefused } from '../support/client.js';
import { scratchDeployment } from '../support/deployment.js';
import { runCommand, spawnCommand } from '../support/process.js';
import { tradingOrganization } from '../support/trade.js';
import { uniqueEmail } from '../support/world.js';

// A restore reads its file twice, to check it and then to load it. Pipes hold it at the second.
async function killWhileLoading(file, env) {
  const [pipe, secondPipe] = ['pipe', 'second'].map((name) => path.join(env.DATA_DIR, name));
  execFileSync('mkfifo', [pipe, secondPipe]);
  const restore = spawnCommand(['restore', pipe], env);
  const checking = await open(pipe, 'w');
  await rename(secondPipe, pipe);
  await writeFile(checking, readFileSync(file));
  await checking.close();
  const loading = await open(pipe, 'w');
  assert.equal((await restore.stop('SIGKILL')).signal, 'SIGKILL');
  await loading.close();
}

test('going back to a backup', async (t) => {
  const source = await scratchDeployment(t, { migrated: true });
  const original = await source.start();
  const organization = await tradingOrganization(original);
  const { organizer, seller, shop, event } = organization;
  const keys = `/organizations/${organization.id}/shop-keys`;
  const leaked = await organizer.ok.post(keys, { name: 'Leaked' });
  const invitation = await invite(organizer, organization, { email: uniqueEmail() });
  const reset = await original.operator.ok.post('/operator/reset-links', { email: seller.email });
  const file = path.join(source.env.DATA_DIR, 'all.backup');
  await original.command('backup', file);
  await original.stop();
  const target = await scratchDeployment(t);

  await t.test('after a restore that was killed, a start says to restore again', async () => {
    await killWhileLoading(file, target.env);
    await assertStartRefused(target.env, /did not finish.+restore.+again/);
  });

  const restored = await runCommand(['restore', file], target.env);
  assert.equal(restored.code, 0, restored.stderr);
  const server = await target.start();
  const sell = (key) => server.client(key).post('/shop/sales', event.sale());

  await t.test('sessions and unused links have ended', async () => {
    await assertSignedOut(server, { ...organizer, ...server.client(organizer.token) });
    assertRefused(await tryAccept(server, invitation), 401);
    const body = { token: tokenIn(reset.link), password: 'a brand new password' };
    assertRefused(await server.anonymous.post('/auth/reset-password', body), 401);
  });

  await t.test('each shop key is paused until an organizer resumes it', async () => {
    assert.match(restored.stdout, /Shop keys are paused/);
    for (const reply of [
      await sell(shop.token),
      await server.client(shop.token).get('/shop/events'),
    ]) {
      assert.deepEqual([reply.status, reply.body.code], [503, 'shop_key_paused']);
      assert.ok(reply.headers.has('retry-after'));
    }
    const [marta, ana] = [await signInAgain(server, organizer), await signInAgain(server, seller)];
    const paused = async () => (await marta.ok.get(keys)).items.map((key) => key.paused);
    assert.deepEqual(await paused(), [true, true]);

    assertRefused(await ana.post(`/shop-keys/${shop.keyId}/resume`), 404);
    await marta.ok.post(`/shop-keys/${shop.keyId}/resume`);
    await marta.ok.post(`/shop-keys/${shop.keyId}/resume`);
    assert.deepEqual(await paused(), [true, false]);
    assert.equal((await sell(shop.token)).status, 201);
    assert.equal((await sell(leaked.key)).status, 503);

    await marta.ok.delete(`/shop-keys/${leaked.id}`);
    assertRefused(await marta.post(`/shop-keys/${leaked.id}/resume`), 404);
    assert.equal((await sell(leaked.key)).status, 401);
    assert.equal((await marta.ok.get(`/events/${event.id}/summary`)).sold, 7);
  });
});
