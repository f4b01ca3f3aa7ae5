import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  invite,
  quotasOf,
  tokenIn,
  tryAccept,
  twoEvents,
} from '../server/test/accounts/support.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

async function startInvitation(phone, email, eventName) {
  await phone.tap('Invite');
  await phone.fill({ Email: email });
  await phone.tap('Add an event');
  await phone.page.getByRole('radio', { name: new RegExp(`^${eventName} `) }).click();
}

async function createAndCopy(phone) {
  await phone.tap('Create invitation');
  await phone.role('img', 'QR code of the invitation link').waitFor();
  await phone.tap('Copy link');
  await phone.sees('Link copied');
  await phone.screenshot('team-link');
  await phone.tap('Done');
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

test('inviting one email to two events gives one member with both quotas', async () => {
  const { organization, organizer } = await twoEvents(server);
  const email = uniqueEmail();
  const phone = await openPhone(organizer);
  await phone.tab('Team');
  await phone.sees('Invite your first seller.');
  await phone.screenshot('team-empty');

  await startInvitation(phone, email, 'A');
  await phone.fill({ 'Quota for A': '3' });
  await phone.screenshot('team-invite');
  const first = await createAndCopy(phone);
  await startInvitation(phone, email.toUpperCase(), 'B');
  await phone.fill({ 'Quota for B': '5' });
  const second = await createAndCopy(phone);

  const invited = await openPhone(null, { path: first });
  await invited.fill({ 'Your name': 'Ana Soler', 'Choose a password': PASSWORD });
  await invited.tap('Join');
  await invited.role('tab', 'Profile').waitFor();
  assert.equal(await invited.role('tab', 'Team').count(), 0);
  await tryAccept(server, { invitationToken: tokenIn(second) });

  await phone.tab('Profile');
  await phone.tab('Team');
  await phone.tapRow('Ana Soler');
  await phone.role('group', 'A').getByText('0 of 3').waitFor();
  await phone.role('group', 'B').getByText('0 of 5').waitFor();
  const { items } = await organizer.ok.get(`/organizations/${organization.id}/members`);
  assert.equal(items.length, 1);
  assert.deepEqual(await quotasOf(organizer, items[0].id), { A: 3, B: 5 });
});

test('bad input is named at its field, and leaving the form asks first', async () => {
  const phone = await openPhone((await twoEvents(server)).organizer, { path: 'team' });
  await startInvitation(phone, 'ana', 'A');
  await phone.fill({ 'Quota for A': '2.5' });
  await phone.tap('Create invitation');
  await phone.sees('Enter an email address like name@example.com');
  await phone.sees('Enter a whole number');
  await phone.assertAccessible();

  await phone.tap('Back');
  await phone.tap('Keep editing');
  assert.equal(await phone.field('Quota for A').inputValue(), '2.5');

  await phone.setOffline(true);
  await phone.sees('You are offline. This needs a connection.');
  assert.ok(await phone.role('button', 'Create invitation').isDisabled());
});

test('a revoked invitation leaves the list and stops working', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const email = 'ben.castro@example.com';
  const assignments = [{ eventId: a.id, quota: 4 }];
  const sent = await invite(organizer, organization, { email, assignments });
  const phone = await openPhone(organizer, { path: 'team' });
  await phone.tap('Invited', 'radio');
  await phone.sees(/Seller · A \(quota 4\)/);
  await phone.screenshot('team-invited');

  await phone.tap(`Revoke the invitation for ${email}`);
  await phone.tap('Revoke');
  await phone.sees('No pending invitations');
  assert.equal((await tryAccept(server, sent)).status, 401);
});

test('someone who manages two organizations invites to each with their rights there', async () => {
  const { organization: north, organizer } = await twoEvents(server);
  const south = await createOrganization(server, { name: 'Costa Club' });
  await south.invite('promoter', { email: organizer.email });
  const phone = await openPhone(organizer, { path: 'team' });

  await phone.tap('Invite');
  await phone.fill({ Email: uniqueEmail() });
  await phone.tap('Role: Seller');
  await phone.page.getByRole('radio', { name: /^Promoter/ }).click();
  await createAndCopy(phone);
  const { items } = await organizer.ok.get(`/organizations/${north.id}/invitations`);
  assert.deepEqual(
    items.map(({ role }) => role),
    ['promoter'],
  );

  await phone.tap('Organization: Norte Live');
  await phone.page.getByRole('radio', { name: /^Costa Club/ }).click();
  await phone.sees('Figures cover your own events.');
  await phone.tap('Invite');
  await phone.sees('Invite to the team');
  assert.equal(await phone.role('button', 'Role: Seller').count(), 0);
});

test('25 sellers take one form, which says what happened to each even after a lost reply', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const member = await organization.invite('seller', { events: [a], quota: 3, displayName: 'Ana' });
  const entries = Array.from({ length: 25 }, (_, n) =>
    n % 2 ? `Seller ${n} <seller${n}@example.com>; ` : `SELLER${n}@example.com,\n`,
  );
  const phone = await openPhone(organizer, { path: `events/${a.id}/team` });
  await phone.tap('Invite sellers');
  await phone.fill({
    Email: `${entries.join('')}${member.email} ben@example`,
    'Quota for A': '20',
  });
  await phone.sees(/Is on A already, with a quota of 3\./);
  await phone.screenshot('invite-list');

  await phone.loseReply('**/invitations/batch');
  await phone.tap('Invite 25 people');
  await phone.role('alert').first().waitFor();
  await phone.tap('Invite 25 people');
  await phone.sees(/^25 of 27 invited/);
  await phone.sees('This is not an email address.');
  await phone.screenshot('invite-results');
  const { items } = await organizer.ok.get(`/organizations/${organization.id}/invitations`);
  assert.deepEqual(
    items.map(({ assignments }) => assignments[0].quota),
    Array(25).fill(20),
  );

  await phone.tap('Done');
  await phone.tab('Team');
  await phone.tap('Invited', 'radio');
  await phone.tap(`Show the link for ${items[0].email}`);
  const invitationToken = tokenIn(await phone.text(/#token=/).textContent());
  assert.equal((await tryAccept(server, { invitationToken })).status, 200);
});

test('the form offers a member no role or quota that would not apply', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const ana = await organization.invite('seller', { events: [a], quota: 3, displayName: 'Ana' });
  const gone = await organization.invite('seller');
  await organizer.ok.patch(`/memberships/${gone.membershipId}`, { active: false });
  const phone = await openPhone(organizer, { path: 'team' });
  const refuses = async (reason) => {
    await phone.sees(reason);
    await phone.page.getByRole('button', { name: 'Create invitation', disabled: true }).waitFor();
    assert.equal(await phone.field('Quota for A').count(), 0);
  };

  await startInvitation(phone, organizer.email, 'A');
  await refuses(/This is your own address/);
  await phone.fill({ Email: gone.email });
  await refuses(/Is deactivated/);
  await phone.fill({ Email: ana.email });
  await refuses(/with a quota of 3/);
  await phone.tap('Role: Seller');
  await phone.page.getByRole('radio', { name: /^Organizer/ }).click();
  await refuses(/Is a seller already/);
  await phone.tapRow('Is a seller already');
  await phone.sees('0 of 3');
});

test('an invitation to a former email reaches the account, sent before the change or after', async () => {
  const { organizer: person } = await createOrganization(server);
  async function inviteFrom(name) {
    const organization = await createOrganization(server, { name });
    return (await invite(organization.organizer, organization, { email: person.email }))
      .invitationLink;
  }
  const [before, email] = [await inviteFrom('Costa Club'), uniqueEmail()];
  await person.ok.put('/profile/email', { email, currentPassword: PASSWORD });

  const phone = await openPhone(null, { path: before });
  await phone.fill({ "Your account's email": email, 'Your password': PASSWORD });
  await phone.tap('Join');
  await phone.sees('You have joined Costa Club');

  await phone.open(await inviteFrom('Sala Sur'));
  await phone.tap('I have an account with another email');
  await phone.fill({ 'Your password': PASSWORD });
  await phone.screenshot('invitation-other-email');
  await phone.tap('Join');
  await phone.sees('You have joined Sala Sur');
  assert.equal((await person.ok.get('/profile')).memberships.length, 3);
});
