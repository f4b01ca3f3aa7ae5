import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { statusesOf } from '../accounts/support.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();
const KEY = { 'idempotency-key': 'first try' };

async function openEditor() {
  const organization = await createOrganization(server);
  const dates = { startsAt: fromNow(DAY), endsAt: fromNow(2 * DAY) };
  const draft = { organizationId: organization.id, name: 'Verbena', capacity: 10, ...dates };
  const countOf = async (path) => (await organization.organizer.ok.get(path)).items.length;
  return { ...organization, draft, countOf };
}

test('a repeated key makes one draft, even when the tries overlap', async () => {
  const { organizer, draft, countOf } = await openEditor();
  const tries = Array.from({ length: 4 }, () => organizer.post('/events', draft, KEY));
  assert.deepEqual(await statusesOf(tries), [200, 200, 200, 201]);
  const reordered = Object.fromEntries(Object.entries(draft).reverse());
  const { id } = await organizer.ok.post('/events', reordered, KEY);
  for (const { body } of await Promise.all(tries)) assert.deepEqual(body, { id });

  const other = await organizer.post('/events', { ...draft, capacity: 11 }, KEY);
  assertRefused(other, 409, 'This key was used for a different request');
  assert.equal(await countOf('/events'), 1);
});

test('a key is one person’s, and a refused request does not use it up', async () => {
  const { organizer, invite, draft, countOf } = await openEditor();
  assertRefused(await organizer.post('/events', { ...draft, endsAt: draft.startsAt }, KEY), 400);
  for (const person of [organizer, await invite('promoter')]) {
    assert.equal((await person.post('/events', draft, KEY)).status, 201);
  }
  assert.equal(await countOf('/events'), 2);
});

test('a repeated key adds one ticket type, to one event', async () => {
  const { organizer, createEvent, countOf } = await openEditor();
  const [path, otherPath] = [await createEvent(), await createEvent()].map(
    ({ id }) => `/events/${id}/ticket-types`,
  );
  const add = (to) => organizer.post(to, { name: 'VIP', priceCents: 4000 }, KEY);
  const [first, repeat] = [await add(path), await add(path)];
  assert.deepEqual([first.status, repeat.status, repeat.body], [201, 200, first.body]);
  assertRefused(await add(otherPath), 409);
  assert.deepEqual([await countOf(path), await countOf(otherPath)], [2, 1]);
});
