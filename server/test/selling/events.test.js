import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();

async function withEvent(options) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent(options);
  const edit = (changes) => organization.organizer.patch(`/events/${event.id}`, changes);
  return { ...organization, event, edit };
}

test('an event goes on sale only with an active type, and never goes back', async () => {
  const { event, organizer, edit } = await withEvent({ status: 'draft', ticketTypes: [] });
  assertRefused(await edit({ status: 'on_sale' }), 409, /active ticket type/);
  assertRefused(await edit({ status: 'closed' }), 409);
  await organizer.ok.post(`/events/${event.id}/ticket-types`, {
    name: 'General',
    priceCents: 1500,
  });
  assert.equal((await edit({ status: 'on_sale' })).body.status, 'on_sale');
  assertRefused(await edit({ status: 'draft' }), 409, 'An event cannot go from on sale to draft');
  assertRefused(await edit({ endsAt: fromNow(0) }), 400, 'The end must be later than the start');
});

test('an event closes at its end, and stays closed when the end is moved', async () => {
  const { event, organizer, edit } = await withEvent();
  await edit({ startsAt: fromNow(-2 * DAY), endsAt: fromNow(-DAY) });
  assertRefused(await event.trySell(), 409, 'This event is not on sale');
  assert.equal((await organizer.ok.get('/events?when=past')).items.length, 1);
  assert.equal((await organizer.ok.get('/events?when=upcoming')).items.length, 0);
  assert.equal((await edit({ endsAt: fromNow(DAY) })).body.status, 'closed');
});

test('with 44 sold, capacity 43 is refused and 44 accepted, for the event and a type', async () => {
  const { event, organizer, edit } = await withEvent();
  await event.sell({ quantity: 44 });
  const editType = (changes) => organizer.patch(`/ticket-types/${event.types.General.id}`, changes);
  for (const change of [edit, editType]) {
    assertRefused(await change({ capacity: 43 }), 409, /below the 44 already sold/);
    assert.equal((await change({ capacity: 44 })).body.capacity, 44);
  }
  assert.equal((await edit({})).body.soldOut, true);
  assert.equal((await edit({ capacity: 45 })).body.soldOut, false);
});

test('a due price holds before the timed job stores it, and earlier sales keep theirs', async () => {
  const { event, organizer } = await withEvent();
  const path = `/ticket-types/${event.types.General.id}/price-changes`;
  await event.generate(organizer);
  assertRefused(await organizer.post(path, { newPriceCents: 1, effectiveAt: fromNow(-1) }), 400);
  const dropped = await organizer.ok.post(path, { newPriceCents: 9, effectiveAt: fromNow(DAY) });
  await organizer.ok.delete(`/price-changes/${dropped.id}`);
  const { id } = await organizer.ok.post(path, { newPriceCents: 2000, effectiveAt: fromNow(DAY) });

  await server.database.asOwner(async ({ query }) => {
    // Both changes fall due inside this transaction, where the timed job cannot see them.
    await query(
      `update app.scheduled_price_changes set effective_at = effective_at - interval '2 days'
       where event_id = $1`,
      [event.id],
    );
    const priced = 'select price_cents from app.priced_ticket_types where event_id = $1';
    assert.deepEqual((await query(priced, [event.id])).rows, [{ price_cents: 2000 }]);
  });
  await event.generate(organizer, { expectedPriceCents: 2000 });
  assert.equal((await organizer.ok.get(`/events/${event.id}`)).revenueCents, 3500);
  assertRefused(await organizer.delete(`/price-changes/${id}`), 409);
});

test('a promoter manages the duplicate they make, which keeps the types and no sales', async () => {
  const ticketTypes = ['VIP', 'General', 'Early'].map((name) => ({ name, priceCents: 100 }));
  const { id: organizationId, event, invite } = await withEvent({ ticketTypes });
  await event.sell();
  const promoter = await invite('promoter', { events: [event] });
  const seller = await invite('seller', { events: [event] });
  const copy = { organizationId, duplicatedFrom: event.id, name: 'Again', capacity: 5 };
  Object.assign(copy, { startsAt: fromNow(DAY), endsAt: fromNow(2 * DAY) });
  assertRefused(await seller.post('/events', copy), 403);
  assertRefused(await seller.patch(`/events/${event.id}`, { capacity: 5 }), 403);

  const { id } = await promoter.ok.post('/events', copy);
  assert.equal((await promoter.ok.patch(`/events/${id}`, { status: 'on_sale' })).sold, 0);
  const { items } = await promoter.ok.get(`/events/${id}/ticket-types`);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['VIP', 'General', 'Early'],
  );
});

test('a change of zone moves the local hours', async () => {
  const { event, organizer, edit } = await withEvent();
  await event.sell({ createdAt: '2026-07-31T22:45Z' });
  await edit({ timezone: 'asia/kolkata' });
  const statistics = await organizer.ok.get(`/events/${event.id}/statistics?period=month`);
  assert.equal(statistics.peakHour, 4);
});
