import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { PASSWORD, uniqueEmail } from '../support/world.js';
import { createNight } from './support.js';

const server = useTestServer();
const parties = (length, quantity = 1) =>
  Array.from({ length }, (_, place) => ({ name: `Guest ${place}`, quantity }));

test('a list of up to 500 is added whole or not at all, and once', async () => {
  const { organizer, addGuests, path } = await createNight(server, { capacity: 600 });
  const sold = async () => (await organizer.ok.get(`${path}/dashboard`)).channels.guest.sold;
  assertRefused(await addGuests(organizer, parties(301, 2)), 409, 'Not enough capacity');
  assert.match((await addGuests(organizer, parties(501))).body.message, /500/);
  assert.equal(await sold(), 0);
  const tries = await Promise.all([1, 2].map(() => addGuests(organizer, parties(500), 'k')));
  assert.deepEqual(tries.map(({ status }) => status).sort(), [200, 201]);
  assert.equal(await sold(), 500);
});

test('the preview marks whole names that hold a ticket, for a seller only their own', async () => {
  const { event, organizer, ana, addGuests, refund, path } = await createNight(server);
  await addGuests(ana, [{ name: "Seán O'Brien", quantity: 1 }]);
  await event.sell({ holderName: 'Carla Gil' });
  await refund(await event.sell({ holderName: 'Leo' }));
  const names = ['sean o’brien', 'CARLA GIL', 'Carla', 'Leo', '?'];
  const listed = async (person) =>
    (await person.ok.post(`${path}/guests/preview`, { names })).listed;
  assert.deepEqual(await listed(organizer), [true, true, false, false, false]);
  assert.deepEqual(await listed(ana), [true, false, false, false, false]);
});

test('a quota says how many are left, and “reached” only when it is used up', async () => {
  const { event, ana, place } = await createNight(server);
  await place(ana, { quota: 3 });
  assertRefused(
    await event.tryGenerate(ana, { quantity: 4 }),
    403,
    'Only 3 left of your quota of 3',
  );
  await event.generate(ana, { quantity: 3 });
  assertRefused(await event.tryGenerate(ana), 403, 'Quota reached (3 of 3)');
});

test('a guest quota holds within the quota, for lists and single invitations alike', async () => {
  const { event, ana, place, addGuests } = await createNight(server);
  await place(ana, { quota: 5 });
  await place(ana, { guestQuota: 2 });
  assertRefused(await addGuests(ana, parties(3)), 403, 'Only 2 left of your guest quota of 2');
  const racing = await Promise.all([1, 2, 3].map(() => addGuests(ana, parties(2))));
  assert.deepEqual(racing.map(({ status }) => status).sort(), [201, 403, 403]);
  assertRefused(
    await event.tryGenerate(ana, { kind: 'invitation' }),
    403,
    'Guest quota reached (2 of 2)',
  );
  await event.generate(ana, { quantity: 3 });
  await place(ana, { guestQuota: 10 });
  assertRefused(await addGuests(ana, parties(1)), 403, 'Quota reached (5 of 5)');
});

test('a type closed to sellers is still a manager’s to give, and a link’s to sell', async () => {
  const { event, organizer, ana, addGuests } = await createNight(server);
  await organizer.ok.patch(`/ticket-types/${event.types.General.id}`, { forSellers: false });
  assertRefused(await event.tryGenerate(ana), 403, 'This ticket type is closed to sellers');
  assertRefused(await addGuests(ana, parties(1)), 403, 'This ticket type is closed to sellers');
  await event.generate(organizer);
  await event.sell({ sellerCode: ana.sellerCode });
});

test('an invitation and Duplicate carry the guest quota, door duty and closed types', async () => {
  const { id, event, organizer, createEvent } = await createNight(server);
  const email = uniqueEmail();
  const invite = (settings) =>
    organizer.ok.post(`/organizations/${id}/invitations`, {
      email,
      role: 'seller',
      assignments: [{ eventId: event.id, ...settings }],
    });
  await invite({ quota: 9, guestQuota: 1, door: true });
  const { invitationToken: token } = await invite({ guestQuota: 4 });
  const { accessToken } = await server.anonymous.ok.post('/auth/accept-invitation', {
    token,
    password: PASSWORD,
  });
  await organizer.ok.patch(`/ticket-types/${event.types.VIP.id}`, { forSellers: false });
  const copy = await createEvent({ duplicatedFrom: event.id, ticketTypes: [] });
  for (const each of [event, copy]) {
    const { quota, guestQuota, door } = await server
      .client(accessToken)
      .ok.get(`/events/${each.id}/dashboard`);
    assert.deepEqual([quota, guestQuota, door], [9, 4, true]);
    const { items } = await organizer.ok.get(`/events/${each.id}/ticket-types`);
    assert.deepEqual(
      items.map(({ forSellers }) => forSellers),
      [true, false],
    );
  }
});
