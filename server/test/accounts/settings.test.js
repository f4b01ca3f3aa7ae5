import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { until } from '../support/until.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();

const inDays = (days) => ({ startsAt: fromNow(days * DAY), endsAt: fromNow((days + 1) * DAY) });
const followedBy = async (person) => (await person.ok.get('/profile')).followedEventId;
const moveOn = () => server.database.query('select private.follow_next_events()');

test('each sale alerts by default, and every alert setting is kept and exported', async () => {
  const { organizer } = await createOrganization(server);
  const chosen = {
    alertStyle: 'summary',
    summaryMinutes: 30,
    quietHours: { from: '23:30', until: '08:00' },
    hideAmounts: true,
  };
  const settingsIn = (reply) => Object.keys(chosen).map((key) => reply[key]);
  assert.deepEqual(settingsIn(await organizer.ok.get('/profile')), ['each', 15, null, false]);

  await organizer.ok.put('/profile', chosen);
  await organizer.ok.put('/profile', { displayName: 'Marta' });
  const { account } = await organizer.ok.get('/profile/export');
  assert.deepEqual(settingsIn(account), Object.values(chosen));
  assert.equal((await organizer.ok.put('/profile', { quietHours: null })).quietHours, null);

  for (const wrong of [
    { alertStyle: 'loud' },
    { summaryMinutes: 0 },
    { quietHours: { from: '24:00', until: '08:00' } },
    { quietHours: { from: '08:00', until: '08:00' } },
  ]) {
    assertRefused(await organizer.put('/profile', wrong), 400);
  }
});

test('following moves by itself to the next published event that the person can see', async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const last = await createEvent(inDays(15));
  const first = await createEvent(inDays(1));
  const draft = await createEvent({ ...inDays(2), status: 'draft' });
  await createEvent({ ...inDays(3), name: 'Not theirs' });
  const second = await createEvent(inDays(8));
  const seller = await invite('seller', { events: [first, draft, second, last] });
  await organizer.ok.put('/profile', { followedEventId: first.id });
  const change = (event, fields) => organizer.ok.patch(`/events/${event.id}`, fields);

  assert.equal((await seller.ok.put('/profile', { followNext: true })).followedEventId, first.id);
  await change(first, { status: 'closed' });
  await moveOn();
  assert.equal(await followedBy(seller), first.id);

  await server.sql(
    `update app.events set starts_at = now() - interval '1 h', ends_at = now() where id = $1`,
    [first.id],
  );
  await until(async () => (await followedBy(seller)) === second.id);
  assert.equal(await followedBy(organizer), first.id);

  for (const event of [second, last]) {
    await change(event, { status: 'cancelled' });
    await moveOn();
    assert.equal(await followedBy(seller), last.id);
  }
});

test('to stop following also stops following the next event', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await createEvent();
  await organizer.ok.put('/profile', { followNext: true });
  assert.equal((await organizer.ok.put('/profile', { followedEventId: null })).followNext, false);
  await moveOn();
  assert.equal(await followedBy(organizer), null);
});

test('a widget learns which event is followed by now, and whether to hide amounts', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const [before, now] = [await createEvent(), await createEvent()];
  await organizer.ok.put('/profile', { followedEventId: now.id, hideAmounts: true });
  const widget = server.client((await organizer.ok.post('/profile/widget-token')).token);

  const { status, headers } = await widget.get(`/events/${before.id}/summary`);
  assert.deepEqual([status, headers.get('followed-event')], [404, now.id]);
  const { eventId, hideAmounts } = await widget.ok.get(`/events/${now.id}/summary`);
  assert.deepEqual([eventId, hideAmounts], [now.id, true]);
});
