import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { scratchDeployment } from '../../support/deployment.js';
import { runCommand } from '../../support/process.js';
import { contents, tradingOrganization } from '../../support/trade.js';

test('a backup moves everything from embedded to PostgreSQL and back', async (t) => {
  let source = await scratchDeployment(t, { serverUrl: null });
  let server = await source.start();
  const { shop, event } = await tradingOrganization(server);

  for (const options of [{}, { serverUrl: null }]) {
    const file = path.join(source.env.DATA_DIR, 'move.backup');
    assert.equal((await server.command('backup', file)).code, 0);
    await server.stop();

    const target = await scratchDeployment(t, options);
    const { code, stderr } = await runCommand(['restore', file, '--keep-access'], target.env);
    assert.equal(code, 0, stderr);
    assert.deepEqual(await target.inspect(contents), await source.inspect(contents));

    source = target;
    server = await target.start();
    await server.client(shop.token).ok.post('/shop/sales', event.sale());
    await server.verify();
  }
});
