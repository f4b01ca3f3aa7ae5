import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratchDeployment } from '../support/deployment.js';
import { until } from '../support/until.js';
import { createOrganization } from '../support/world.js';

const [SALES, TICKETS] = [300, 15_000];

test('kill -9 while a batch gets its tickets leaves all of it, and they are made unasked', async (t) => {
  const deployment = await scratchDeployment(t, { migrated: true });
  let server = await deployment.start();
  const { organizer, shop, createEvent } = await createOrganization(server);
  const event = await createEvent({ capacity: TICKETS });
  const sales = Array.from({ length: SALES }, () => event.sale({ quantity: TICKETS / SALES }));
  const read = (part) => server.client(organizer.token).ok.get(`/events/${event.id}/${part}`);

  const asked = shop.post('/shop/sales/batch', { sales }).catch(() => 'cut off');
  await until(async () => (await read('summary')).sold > 0);
  await server.stop('SIGKILL');
  assert.equal(await asked, 'cut off');
  const { rows } = await deployment.inspect(({ query }) =>
    query('select sale_id from private.owed_tickets order by sale_id desc limit 1'),
  );

  server = await deployment.start();
  assert.equal((await read('summary')).sold, TICKETS);
  await until(async () => (await read(`orders/${rows[0].sale_id}`)).tickets.length > 0);
  const repeat = await server.client(shop.token).post('/shop/sales/batch', { sales });
  assert.equal(repeat.status, 200);
  assert.equal(repeat.body.sales.flatMap(({ tickets }) => tickets).length, TICKETS);
  await server.verify();
});
