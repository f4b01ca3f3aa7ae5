import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const stores = (phone, words) => until(async () => (await phone.stored()).includes(words));
const forgets = (phone, words) => until(async () => !(await phone.stored()).includes(words));

/** A colleague whose phone shows one screen of an event, and has stored `words` from it. */
async function colleagueOn(role, screen, words) {
  const { organizer, invite, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await event.sell({ feeCents: 75, buyerProvince: 'Soria' });
  const colleague = await invite(role, { events: [event] });
  const phone = await openPhone(colleague, { path: `events/${event.id}/${screen}` });
  await stores(phone, words);
  const path = `/memberships/${colleague.membershipId}`;
  return {
    colleague,
    phone,
    demote: () => organizer.ok.patch(path, { role: 'seller' }),
    unassign: () => organizer.ok.delete(`${path}/assignments/${event.id}`),
  };
}

test('a demotion takes the fees off the screen and out of storage, for good', async () => {
  const { phone, demote } = await colleagueOn('organizer', 'report', 'feeCents');
  await phone.tab('Billing');
  await stores(phone, 'statements(');
  await phone.tab('Events');
  const fees = phone.role('group', 'Fees: €0.75');
  await fees.first().waitFor();

  await demote();
  await phone.sees('Only an organizer can do this');
  await forgets(phone, 'feeCents');

  await phone.lacks('Try again');

  await phone.setOffline(true);
  await phone.tab('Profile');
  await phone.tab('Events');
  await phone.sees('Could not load this');
  assert.equal(await fees.count(), 0);
});

test('a demotion while the session was over takes effect at the next sign-in', async () => {
  const { colleague, phone, demote } = await colleagueOn('organizer', 'report', 'feeCents');
  await colleague.ok.delete('/profile/devices');
  await phone.sees('Your session has ended. Sign in again.');
  await demote();
  await phone.signIn(colleague);
  await forgets(phone, 'feeCents');
});

test('a removal from an event takes its statistics off the screen and out of storage', async () => {
  const { phone, unassign } = await colleagueOn('promoter', 'statistics', 'Soria');
  await unassign();
  await phone.sees('Event not found');
  await forgets(phone, 'Soria');
});

test('a removal while the app was closed does too, even if they cannot be asked for', async () => {
  const { phone, unassign } = await colleagueOn('promoter', 'statistics', 'Soria');
  await phone.page.goto('about:blank');
  await unassign();
  await phone.page.route('**/statistics?*', (route) => route.abort());
  await phone.open('events');
  await phone.sees('No events yet');
  await forgets(phone, 'Soria');
});
