import assert from 'node:assert/strict';
import { test } from 'node:test';
import { manyOrders } from '../imports/files.js';
import { draftOf, headlineOf } from '../imports/importing.js';
import { scratchDeployment } from '../support/deployment.js';
import { until } from '../support/until.js';
import { createOrganization } from '../support/world.js';

const ORDERS = 2000;

test('kill -9 in an import or in its undo leaves all of it done', async (t) => {
  const deployment = await scratchDeployment(t, { migrated: true });
  let server = await deployment.start();
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const { id } = await draftOf(organizer, event, manyOrders(ORDERS));
  const person = () => server.client(organizer.token);

  for (const [action, status, headline] of [
    ['confirm', 'done', [ORDERS, ORDERS * 1500]],
    ['undo', 'undone', [0, 0]],
  ]) {
    const asked = person()
      .post(`/imports/${id}/${action}`)
      .catch(() => 'cut off');
    await until(async () => {
      const record = await person().ok.get(`/imports/${id}`);
      return record.status === 'running' && record.percent > 0;
    });
    await Promise.all([server.stop('SIGKILL'), asked]);
    const left = await deployment.inspect(({ query }) => query('select status from app.imports'));
    assert.deepEqual(left.rows, [{ status: 'running' }]);

    server = await deployment.start();
    assert.deepEqual(await headlineOf(person(), event), headline);
    assert.equal((await person().ok.get(`/imports/${id}`)).status, status);
  }
  await server.verify();
});
