import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#core/time';
import { HEADER, lines, manyOrders } from '../imports/files.js';
import { betweenSteps, draftOf, headlineOf, importFile } from '../imports/importing.js';
import { scratchDeployment } from '../support/deployment.js';
import { runCommand } from '../support/process.js';
import { useTestServer } from '../support/server.js';
import { contents, tradingOrganization } from '../support/trade.js';
import { fromNow, uniqueEmail } from '../support/world.js';

const server = useTestServer();

/** Uses every feature that stores something. */
async function useEverything() {
  const world = await tradingOrganization(server);
  const { id, organizer, event, seller } = world;
  const { post, put, patch } = organizer.ok;
  const at = `/events/${event.id}`;
  const type = `/ticket-types/${event.types.General.id}`;
  const red = sharp({ create: { width: 400, height: 400, channels: 3, background: 'red' } });
  const data = (await red.jpeg().toBuffer()).toString('base64');

  await put('/profile/photo', { data });
  await put(`${at}/images`, { images: [{ data }] });
  await put(`${at}/target`, { measure: 'sold', amount: 5 });
  await put(`${at}/comparison`, { with: (await world.createEvent()).id });
  await patch(type, { priceCents: 1600 });
  await post(`${type}/price-changes`, { newPriceCents: 2000, effectiveAt: fromNow(DAY) });

  const file = lines(`${HEADER};Barcode`, 'A1;13/03/2026 21:05;General;2;30;Paid;one two');
  await importFile(organizer, event, file);
  await draftOf(organizer, event, file);
  await post(`${at}/check-ins`, { code: 'one' }, { 'idempotency-key': 'scan' });
  await event.sell({ reference: 'A1-1' });

  const invitation = { email: uniqueEmail(), role: 'seller', assignments: [{ eventId: event.id }] };
  const invite = () => post(`/organizations/${id}/invitations`, invitation);
  await invite().then(invite);
  await server.operator.ok.post('/operator/reset-links', { email: seller.email });
  await server.anonymous.post('/auth/login', { email: seller.email, password: 'not her password' });
  return world;
}

test('a backup taken in mid-import holds every table, and restores to the whole import', async (t) => {
  const { organizer, event } = await useEverything();
  const file = path.join(server.env.DATA_DIR, 'everything.backup');
  const backedUp = betweenSteps(t, server, async () => {
    await event.sell({ reference: 'B399', alreadyPaid: true });
    const { code, stderr } = await runCommand(['backup', file, '--server', server.url], server.env);
    assert.equal(code, 0, stderr);
    return server.database.asOwner(contents);
  });
  await importFile(organizer, event, manyOrders(400));
  const original = await backedUp;
  const empty = Object.keys(original).filter((table) => original[table].length === 0);
  assert.deepEqual(empty, ['private.owed_tickets'], 'Fill each new table in useEverything');

  const target = await scratchDeployment(t);
  const { code, stderr } = await runCommand(['restore', file, '--keep-access'], target.env);
  assert.equal(code, 0, stderr);
  assert.deepEqual(await target.inspect(contents), original);

  const copy = await target.start();
  const restored = copy.client(organizer.token);
  const listed = (await restored.ok.get('/events')).items.find(({ id }) => id === event.id);
  assert.deepEqual([listed.sold, listed.revenueCents], await headlineOf(organizer, event));
  for (const book of ['report.csv', 'settlement.csv', 'arrivals']) {
    const read = (person) => person.ok.get(`/events/${event.id}/${book}`);
    assert.deepEqual(await read(restored), await read(organizer));
  }
  const again = await restored.post(`/events/${event.id}/check-ins`, { code: 'one' });
  assert.equal(again.body.details.checkIn.by, 'Marta Ruiz');
  await copy.verify();
});
