import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quotasOf, twoEvents } from '../server/test/accounts/support.js';
import { until } from '../server/test/support/until.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

test('an event’s team is ticked, taken whole and given quotas in place', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const seller = (displayName, more) => organization.invite('seller', { displayName, ...more });
  const [ana, ben, namesake] = await Promise.all([
    seller('Ana Soler', { events: [a], quota: 3 }),
    seller('Ben Castro'),
    seller('Cris Gil', { email: 'cris.gil@example.com' }),
    seller('Cris Gil', { email: 'cristina@example.com' }),
    organization.invite('promoter', { displayName: 'Diego Santos' }),
  ]);
  const phone = await openPhone(organizer, { path: `events/${a.id}/team` });
  await phone.sees(namesake.email);
  await phone.tap('Ben Castro', 'checkbox');
  await phone.sees('Sellers on this event: 2 of 4');
  await phone.screenshot('event-team');
  await phone.assertAccessible();
  await phone.tap('Add all sellers');
  await until(async () => 'A' in (await quotasOf(organizer, namesake.membershipId)));
  await phone.tap('Quota for all');
  await phone.tap('Save');
  await phone.lacks('Save');
  assert.deepEqual(await quotasOf(organizer, ana.membershipId), { A: 3 });

  await phone.tap('Quota for all');
  await phone.fill({ Quota: '20' });
  await phone.tap('Save');
  await phone.tap('Ben Castro: Quota 20');
  await phone.fill({ Quota: '5' });
  await organizer.ok.put(`/memberships/${ben.membershipId}/assignments/${a.id}`, { quota: 7 });
  await phone.tap('Save');
  await phone.sees('Someone else has changed this to “7”');
  await phone.tap('Save');
  await phone.tap('Ana Soler', 'checkbox');
  await phone.tap('Remove');
  await until(async () => (await ana.get(`/events/${a.id}`)).status === 404);
  assert.deepEqual(await quotasOf(organizer, ben.membershipId), { A: 5 });
  assert.deepEqual(await quotasOf(organizer, namesake.membershipId), { A: 20 });
});

test('Team says that an event is cancelled, and offers no quota for it', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  await organization.invite('seller', { displayName: 'Ana', events: [a], quota: 3 });
  await organizer.ok.patch(`/events/${a.id}`, { status: 'cancelled' });
  const phone = await openPhone(organizer, { path: `events/${a.id}/team` });
  await phone.sees('This event is cancelled.');
  assert.equal(await phone.text(/Quota/).count(), 0);

  await phone.tab('Team');
  await phone.tapRow('Ana');
  await phone.role('group', 'A').getByText('Cancelled').waitFor();
  assert.equal(await phone.text('0 of 3').count(), 0);
  assert.equal(await phone.role('button', 'Edit the quota for A').count(), 0);
});
