import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { createOrganization } from '../support/world.js';

const MS_A_PHONE = process.env.TEST_DATABASE_URL ? 20 : 40;

const server = useTestServer();

test('an edit is fetched at once by a small audience, and in turns by a large one', async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const [busy, quiet] = [await createEvent(), await createEvent()];
  const seller = await invite('seller', { events: [busy] });
  const gather = (length, person) =>
    Promise.all(Array.from({ length }, () => openSocket(server, person, [busy])));
  const live = await openSocket(server, organizer, [busy, quiet]);
  async function spreadOfEdit(event, description) {
    await organizer.ok.patch(`/events/${event.id}`, { description });
    const { eventId, spreadMs } = await live.nextOf('resync');
    assert.equal(eventId, event.id);
    return spreadMs;
  }

  await gather(19, organizer);
  assert.equal(await spreadOfEdit(busy, 'Twenty'), undefined);
  await gather(10, seller);
  assert.equal(await spreadOfEdit(busy, 'Thirty'), 10 * MS_A_PHONE);
  await gather(10, organizer);
  assert.equal(await spreadOfEdit(busy, 'Forty'), 20 * MS_A_PHONE);
  assert.equal(await spreadOfEdit(quiet, 'One'), undefined);
  assert.equal((await live.follow(busy)).spreadMs, 20 * MS_A_PHONE);
});
