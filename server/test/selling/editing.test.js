import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

const EDITS = {
  'an event': {
    path: ({ event }) => `/events/${event.id}`,
    field: 'capacity',
    values: [100, 5, 9],
  },
  'a start': {
    path: ({ event }) => `/events/${event.id}`,
    field: 'startsAt',
    values: ['2026-10-24T23:00:00+02:00', '2026-10-24T20:00:00.000Z', '2026-10-24T19:00:00.000Z'],
  },
  'a ticket type': {
    path: ({ event }) => `/ticket-types/${event.types.General.id}`,
    field: 'priceCents',
    values: [1500, 2000, 1500],
  },
  'an organization': {
    path: ({ id }) => `/organizations/${id}`,
    field: 'timezone',
    values: ['Europe/Madrid', 'Europe/Lisbon', 'Europe/Paris'],
  },
};

for (const [thing, { path, field, values }] of Object.entries(EDITS)) {
  test(`an edit of ${thing} does not replace a value that its sender never saw`, async () => {
    const { id, organizer, createEvent } = await createOrganization(server);
    const event = await createEvent({ startsAt: '2026-10-24T21:00:00Z' });
    const patch = (body) => organizer.patch(path({ id, event }), body);
    const edit = (from, to, rest) => patch({ [field]: to, expected: { [field]: from }, ...rest });
    const [first, theirs, mine] = values;

    assert.equal((await edit(first, theirs)).status, 200);
    assert.equal((await edit(first, theirs)).status, 200, 'a repeat is no clash');
    const { status, body } = await edit(first, mine, { name: 'Renamed' });
    assert.deepEqual([status, body.code, Object.keys(body.fields)], [409, 'edit_clash', [field]]);
    const { body: stored } = await patch({});
    assert.equal(stored[field], theirs);
    assert.notEqual(stored.name, 'Renamed');
    assert.equal((await edit(theirs, mine)).body[field], mine);
  });
}

test('of simultaneous edits of one field, one wins and the others are told', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  for (const [path, name] of [
    [`/events/${event.id}`, 'Noche Eléctrica'],
    [`/ticket-types/${event.types.General.id}`, 'General'],
  ]) {
    const replies = await Promise.all(
      ['A', 'B', 'C', 'D'].map((mine) => organizer.patch(path, { name: mine, expected: { name } })),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  }
});

test('a seller is told that they may not edit, whatever they expected', async () => {
  const { createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const seller = await invite('seller', { events: [event] });
  const body = { name: 'Mine', expected: { name: 'Other' } };
  assertRefused(await seller.patch(`/events/${event.id}`, body), 403);
  assertRefused(await seller.patch(`/ticket-types/${event.types.General.id}`, body), 403);
});
