import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNight } from '../server/test/door/support.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('a seller pastes a list within their guest quota, and a void elsewhere ends its sharing', async () => {
  const { event, organizer, ana, addGuests, place, find, path } = await createNight(server);
  await addGuests(ana, [{ name: 'Iván Soto', quantity: 1 }]);
  await place(ana, { guestQuota: 4 });
  const phone = await openPhone(ana, { path: `events/${event.id}/guests` });
  await phone.fill({ Names: 'Carla 2' });
  await phone.tap('Preview');
  await phone.sees(/^“Carla 2”: It is not clear/);
  await phone.fill({ Names: 'Friday:\n\n1. Carla +2\n• ivan soto\n- Leo' });
  await phone.tap('Preview');
  await phone.sees('Already on the list');
  await phone.screenshot('guests-preview');
  await phone.assertAccessible();
  await phone.tap('Add 4 guests');
  await phone.sees('Only 3 left of your guest quota of 4');
  await place(ana, { guestQuota: 5 });
  await phone.tap('Add 4 guests');
  await phone.sees('3 × General · Guests · Ana');

  await phone.tapRow('Carla');
  await phone.role('button', 'Share').waitFor();
  await organizer.ok.post(`${path}/orders/${(await find(ana, 'carla'))[0].id}/void`);
  await phone.sees('Voided');
  assert.equal(await phone.role('button', 'Share').count(), 0);
});

test('an organizer finds and erases a holder, sets door duty, and sees a type’s own seats', async () => {
  const ticketTypes = [{ name: 'VIP', priceCents: 4000, capacity: 5 }];
  const { event, organizer, ana, path } = await createNight(server, { ticketTypes });
  await event.sell({ holderName: 'Leo Gil', reference: 'web-1' });
  await event.generate(ana, { holderName: "Seán O'Brien", quantity: 2 });
  const phone = await openPhone(organizer, { path: `events/${event.id}/tickets` });
  await phone.sees('1 × VIP · Online');
  await phone.screenshot('tickets');
  await phone.fill({ 'Name, email, code or reference': 'OBRIEN' });
  await phone.lacks('Leo Gil');
  await phone.tapRow("Seán O'Brien");
  await phone.sees('Void the order');
  await phone.screenshot('order');
  await phone.assertAccessible();
  await phone.tap('Erase name and email');
  await phone.tap('Erase');
  await phone.sees('No name');

  await phone.open(`events/${event.id}/team`);
  await phone.tap('Ana: No limit');
  await phone.fill({ 'Guest quota': '2' });
  await phone.tap('Door duty', 'switch');
  await phone.screenshot('door-duty');
  await phone.tap('Save');
  await phone.sees(/Guest quota 2 · Door duty/);
  assert.equal((await ana.ok.get(`${path}/dashboard`)).door, true);

  await phone.open(`events/${event.id}/generate`);
  await phone.sees('1 to 20 · 2 left');
  await event.sell({ quantity: 2 });
  await phone.sees('Not enough capacity');
  assert.ok(await phone.role('button', 'Generate').isDisabled());
});
