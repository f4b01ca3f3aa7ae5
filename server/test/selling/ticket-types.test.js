import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time';
import { assertRefused } from '../support/client.js';
import { countRowsRead } from '../support/rows-read.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();
const named = (...names) => names.map((name) => ({ name, priceCents: 1500 }));

async function withEvent(options) {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const event = await organization.createEvent({
    ticketTypes: named('General', 'VIP'),
    ...options,
  });
  const typePath = (name) => `/ticket-types/${event.types[name].id}`;
  const typesOf = async (id) => (await organizer.ok.get(`/events/${id}/ticket-types`)).items;
  const changesPath = `${typePath('VIP')}/price-changes`;
  return {
    ...organization,
    event,
    typePath,
    names: async () => (await typesOf(event.id)).map(({ name }) => name),
    edit: (changes) => organizer.patch(`/events/${event.id}`, changes),
    editType: (name, changes) => organizer.patch(typePath(name), changes),
    addType: (type) =>
      organizer.post(`/events/${event.id}/ticket-types`, { priceCents: 1, ...type }),
    schedule: (effectiveAt) => organizer.post(changesPath, { newPriceCents: 1, effectiveAt }),
    scheduled: async () =>
      (await organizer.ok.get(changesPath)).items.map((one) => one.effectiveAt),
    async typesOfCopy(capacity) {
      const { id } = await organizer.ok.post('/events', {
        ...{ organizationId: organization.id, duplicatedFrom: event.id, name: 'Again', capacity },
        ...{ startsAt: fromNow(DAY), endsAt: fromNow(2 * DAY) },
      });
      return typesOf(id);
    },
  };
}

test('two types cannot share a name, in any letter case or spacing', async () => {
  const { addType, editType } = await withEvent({ ticketTypes: named('Early Bird', 'VIP') });
  const taken = 'This event already has a ticket type named Early Bird';
  assertRefused(await addType({ name: ' early  bird' }), 409, taken);
  assert.deepEqual((await editType('VIP', { name: 'EARLY BIRD' })).body.fields, { name: taken });
  assert.equal((await editType('VIP', { name: 'Vip' })).status, 200);
  const atOnce = await Promise.all([1, 2, 3].map(() => addType({ name: 'Door' })));
  assert.deepEqual(atOnce.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('stored types that break these rules can still be edited, sold and duplicated', async () => {
  const { event, edit, editType, typesOfCopy } = await withEvent();
  await server.database.asOwner(async ({ query }) => {
    await query('alter table app.ticket_types disable trigger user');
    await query(
      `update app.ticket_types set name = 'General', capacity = 500 where event_id = $1`,
      [event.id],
    );
    await query('alter table app.ticket_types enable trigger user');
  });
  const unchanged = { name: 'General', capacity: 500 };
  assert.equal((await editType('VIP', { ...unchanged, priceCents: 9 })).status, 200);
  assert.equal((await edit({ capacity: 200 })).status, 200);
  await event.sell({ type: 'VIP' });
  assert.deepEqual(
    (await typesOfCopy(50)).map(({ name, capacity }) => [name, capacity]),
    [
      ['General', 50],
      ['General (2)', 50],
    ],
  );
});

test("a type's capacity stays within the event's, whichever of them changes", async () => {
  const { addType, edit, editType } = await withEvent();
  const tooMany = "Capacity cannot be above the event's 100";
  assertRefused(await addType({ name: 'Door', capacity: 101 }), 400, tooMany);
  assertRefused(await editType('VIP', { capacity: 101 }), 400, tooMany);
  assert.equal((await editType('VIP', { capacity: 100 })).status, 200);
  assertRefused(await edit({ capacity: 99 }), 400, /^VIP has a capacity of 100/);
});

test('a price change comes before the end, whichever of them changes', async () => {
  const endsAt = fromNow(20 * DAY);
  const { edit, schedule } = await withEvent({ endsAt });
  assertRefused(await schedule(endsAt), 400, 'Choose a time before the event ends');
  assert.equal((await schedule(fromNow(19 * DAY))).status, 201);
  assertRefused(await edit({ endsAt: fromNow(18 * DAY) }), 400, /price change of VIP/);
  const ended = await edit({ startsAt: fromNow(-DAY), endsAt: fromNow(-HOUR) });
  assert.equal(ended.body.status, 'closed');
});

test('pending price changes keep their local time when the zone changes', async () => {
  const { edit, schedule, scheduled } = await withEvent({ endsAt: '2036-02-01T00:00Z' });
  await schedule('2036-01-10T20:00+01:00');
  await schedule('2036-01-10T21:00+01:00');
  await edit({ timezone: 'Europe/Lisbon' });
  assert.deepEqual(await scheduled(), ['2036-01-10T20:00:00.000Z', '2036-01-10T21:00:00.000Z']);
  await edit({ timezone: 'Europe/Madrid' });
  assert.deepEqual(await scheduled(), ['2036-01-10T19:00:00.000Z', '2036-01-10T20:00:00.000Z']);
});

test('a zone in which a pending change has passed, or has no such time, is refused', async () => {
  for (const [effectiveAt, timezone] of [
    [fromNow(HOUR), 'Asia/Tokyo'],
    ['2036-03-09T01:30:00.000Z', 'America/New_York'],
  ]) {
    const { edit, schedule, scheduled } = await withEvent({ endsAt: '2036-04-01T00:00Z' });
    await schedule(effectiveAt);
    assert.match((await edit({ timezone })).body.fields.timezone, /price change of VIP/);
    assert.deepEqual(await scheduled(), [effectiveAt]);
  }
});

test('an unsold type is deleted with its price changes, and one that ever sold is kept', async () => {
  const { event, organizer, refund, typePath, names, schedule } = await withEvent();
  await schedule(fromNow(DAY));
  await refund(await event.sell());
  assertRefused(await organizer.delete(typePath('General')), 409, /has had sales/);
  await organizer.ok.delete(typePath('VIP'));
  assert.deepEqual(await names(), ['General']);
  assertRefused(await event.trySell({ type: 'VIP' }), 404);
});

test('deleting an unsold type reads none of its event’s sales, and frees its name', async () => {
  const { event, addType, names } = await withEvent();
  await Promise.all([1, 2, 3].map(() => event.sell()));
  const rowsRead = await server.database.asOwner(({ query }) =>
    countRowsRead(query, '^sales($|_event)', () =>
      query('select private.discard_ticket_type($1, $2)', [event.id, event.types.VIP.id]),
    ),
  );
  assert.deepEqual([rowsRead, await names()], [0, ['General']]);
  await addType({ name: 'VIP' });
  assert.deepEqual(await names(), ['General', 'VIP']);
});

test('types take the order given, and one that it leaves out goes last', async () => {
  const { event, organizer, addType, typePath, names } = await withEvent({
    ticketTypes: named('General', 'VIP', 'Early'),
  });
  const ids = [event.types.Early.id, event.types.VIP.id];
  await organizer.ok.put(`/events/${event.id}/ticket-type-order`, { ids });
  assert.deepEqual(await names(), ['Early', 'VIP', 'General']);
  await organizer.ok.delete(typePath('Early'));
  await organizer.ok.delete(typePath('VIP'));
  await addType({ name: 'Door' });
  assert.deepEqual(await names(), ['General', 'Door']);
});
