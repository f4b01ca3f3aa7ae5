import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratchDeployment } from '../support/deployment.js';
import { createRush, FAULT_SEED, faultPoints, headline } from '../support/rush.js';
import { createOrganization } from '../support/world.js';

test(`kill -9 in a rush loses no acknowledged sale and doubles none (seed ${FAULT_SEED})`, async (t) => {
  const deployment = await scratchDeployment(t, { migrated: true });
  let server = await deployment.start();
  const organization = await createOrganization(server);
  const event = await organization.createEvent({ capacity: 10_000_000 });
  const rush = createRush(organization, event);

  for (const sales of faultPoints()) {
    const stopSelling = rush.start(server);
    await rush.sold(sales).finally(() => Promise.all([server.stop('SIGKILL'), stopSelling()]));
    server = await deployment.start();
    await server.verify();
  }

  assert.ok(
    rush.attempts.some(({ status }) => status === 0),
    'no sale was in flight',
  );
  const books = await rush.settle(server);
  const organizer = server.client(organization.organizer.token);
  assert.deepEqual(headline(await organizer.ok.get(`/events/${event.id}/dashboard`)), books);
  await server.verify();
});
