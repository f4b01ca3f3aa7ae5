import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quotasOf, twoEvents } from '../server/test/accounts/support.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

async function teamWithAna() {
  const world = await twoEvents(server);
  const details = { events: [world.a], quota: 5, displayName: 'Ana Soler' };
  const ana = await world.organization.invite('seller', details);
  return { ...world, ana, path: `team/members/${ana.membershipId}` };
}

async function chooseOption(phone, title) {
  await phone.tap('Options');
  await phone.tapRow(title);
}

test('voiding a seller’s ticket lowers their figures on every screen', async () => {
  const { organizer, a, ana } = await teamWithAna();
  await a.sell({ quantity: 3, sellerCode: ana.sellerCode });
  const [{ code }] = (await a.generate(ana, { quantity: 2 })).tickets;
  const phone = await openPhone(organizer, { path: 'team' });
  await phone.sees('€75.00');
  await phone.assertAccessible();

  await phone.tapRow('Ana Soler');
  await phone.sees('2 of 5');
  await phone.tap('Generated tickets', 'radio');
  await phone.tap(`Void ticket ${code}`);
  await phone.tap('Void');
  await phone.sees('€60.00');
  await phone.role('button', `Void ticket ${code}`).waitFor({ state: 'detached' });
  await phone.screenshot('team-tickets');

  await phone.tap('Events', 'radio');
  await phone.sees('1 of 5');
  await phone.tap('Back');
  await phone.role('heading', 'Team').waitFor();
  await phone.sees('€60.00');
});

test('an organizer changes a seller’s events and quotas', async () => {
  const { organizer, ana, path } = await teamWithAna();
  const phone = await openPhone(organizer, { path });
  await phone.tap('Edit the quota for A');
  await phone.fill({ Quota: '1,200' });
  await phone.screenshot('team-quota');
  await phone.tap('Save');
  await phone.sees('0 of 1,200');

  await chooseOption(phone, 'Default quota');
  await phone.fill({ Quota: '8' });
  await phone.tap('Save');
  await phone.tap('Add to an event');
  await phone.page.getByRole('radio', { name: /^B / }).click();
  await phone.role('group', 'B').getByText('0 of 8').waitFor();
  await phone.screenshot('team-member');

  await phone.tap('Remove from A');
  await phone.tap('Remove');
  await phone.lacks('0 of 1,200');
  assert.deepEqual(await quotasOf(ana, ana.membershipId), { B: 8 });
});

test('an organizer deactivates, reactivates and promotes a seller', async () => {
  const { organizer, ana, path } = await teamWithAna();
  const phone = await openPhone(organizer, { path });
  await phone.sees('0 of 5');
  await phone.assertAccessible();
  await chooseOption(phone, 'Deactivate');
  await phone.sees('Deactivate Ana Soler?');
  await phone.tap('Deactivate');
  await phone.sees('Deactivated');
  assert.equal((await ana.get('/profile')).status, 403);

  await chooseOption(phone, 'Reactivate');
  await phone.sees('Active');
  await chooseOption(phone, 'Make promoter');
  await phone.tap('Change role');
  await phone.sees('Promoter');
  assert.equal((await ana.ok.get('/profile')).memberships[0].role, 'promoter');
});

test('a promoter sets quotas but has no options, and offline the figures stay readable', async () => {
  const { organization, a, path } = await teamWithAna();
  const phone = await openPhone(await organization.invite('promoter', { events: [a] }), { path });
  await phone.role('button', 'Edit the quota for A').waitFor();
  assert.equal(await phone.role('button', 'Options').count(), 0);

  await phone.setOffline(true);
  await phone.sees(/^Offline/);
  await phone.sees('0 of 5');
  assert.ok(await phone.role('button', 'Edit the quota for A').isDisabled());
});

test('a large team can be searched, on a narrow phone too', async () => {
  const { organization, organizer } = await teamWithAna();
  const names = ['María del Carmen Fernández-Villaverde de la Torre', ...'BCDEFGHI'];
  await Promise.all(names.map((displayName) => organization.invite('seller', { displayName })));
  const phone = await openPhone(organizer, { path: 'team', viewport: { width: 320, height: 640 } });
  await phone.sees('Ana Soler');
  await phone.screenshot('team-list');

  await phone.field('Search by name or email').pressSequentially('maria', { delay: 100 });
  await phone.lacks('Ana Soler');
  await phone.sees(names[0]);
  await phone.screenshot('team-search');
  await phone.fill({ 'Search by name or email': 'nobody' });
  await phone.sees('Nobody matches');
});

test('a seller’s totals follow sales while they show, in Team and in their Profile', async () => {
  const { organizer, a, ana, path } = await teamWithAna();
  await a.sell({ sellerCode: ana.sellerCode });
  const inTeam = [
    await openPhone(organizer, { path: 'team' }),
    await openPhone(organizer, { path }),
  ];
  const own = await openPhone(ana, { path: 'profile' });
  await own.tapRow('Norte Live');
  for (const phone of inTeam) await phone.sees('€15.00');
  await own.sees('1 sold · €15.00');
  await a.sell({ quantity: 2, sellerCode: ana.sellerCode });
  for (const phone of inTeam) {
    await phone.sees('€45.00');
    await phone.lacks('€15.00');
  }
  await own.sees('3 sold · €45.00');
  await own.lacks(/€15\.00/);
});

test('who sold most this month takes two taps, and Team narrows to an event or to dates', async () => {
  const { organization, organizer, a, b, ana } = await teamWithAna();
  const zoe = await organization.invite('seller', { events: [b], displayName: 'Zoe Marín' });
  await a.sell({ quantity: 9, sellerCode: ana.sellerCode, createdAt: '2025-03-14T12:00Z' });
  await b.sell({ quantity: 2, sellerCode: zoe.sellerCode });
  const phone = await openPhone(organizer);
  const card = (words) => phone.role('button', words);
  const topOf = async (words) => (await card(words).boundingBox()).y;

  await phone.tab('Team');
  await phone.tap('This month', 'radio');
  assert.ok((await topOf(/^Ana Soler.*€0\.00/)) > (await topOf(/^Zoe Marín.*€30\.00/)));
  await phone.screenshot('team-month');

  await phone.tap('Dates', 'radio');
  await phone.fill({ 'First day': '2025-03-01', 'Last day': '2025-03-14' });
  await phone.screenshot('team-dates');
  await phone.tap('Show');
  assert.ok((await topOf(/^Zoe Marín.*€0\.00/)) > (await topOf(/^Ana Soler.*€135\.00/)));

  await phone.tap('Event', 'radio');
  await phone.page.getByRole('radio', { name: /^B / }).click();
  await card(/^Zoe Marín.*€30\.00/).waitFor();
  await phone.lacks('Ana Soler');
});
