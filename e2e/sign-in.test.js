import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createOrganization, PASSWORD, uniqueEmail } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const invite = (organization, email, role = 'seller') =>
  organization.organizer.ok.post(`/organizations/${organization.id}/invitations`, { email, role });

test('the first-run link creates the organization and signs its organizer in', async () => {
  const phone = await openPhone(null, { path: await server.app.firstRunLink() });
  await phone.fill({
    'Organization name': 'Sakura Nights',
    Currency: 'xyz',
    'Your name': 'Aiko Mori',
    Email: 'aiko@example.com',
    Password: PASSWORD,
  });
  await phone.tap(/^Time zone/);
  await phone.fill({ Search: 'tokyo' });
  await phone.tap('Asia/Tokyo', 'radio');
  await phone.tap('Create the organization');
  await phone.sees(/currency must be a three-letter code/);
  await phone.screenshot('first-run');
  await phone.fill({ Currency: 'jpy' });
  await phone.tap('Create the organization');
  await phone.tab('Profile');
  await phone.sees('Aiko Mori');
  assert.deepEqual(await server.sql('select name, currency, timezone from app.organizations'), [
    { name: 'Sakura Nights', currency: 'JPY', timezone: 'Asia/Tokyo' },
  ]);
  assert.doesNotMatch(phone.page.url(), /token/);
});

test('a wrong password is refused, and the right one lasts through a restart', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone();
  await phone.sees('Event Sales');
  await phone.assertAccessible();
  await phone.submitSignIn({ email: organizer.email, password: 'not the password' });
  await phone.sees('Email or password incorrect');
  await phone.screenshot('sign-in');
  await phone.signIn({ email: ` ${organizer.email.toUpperCase()} ` });
  await phone.open('profile');
  await phone.sees('Marta Ruiz');
});

test('an account with no active membership is told so, and can export and delete its data', async () => {
  const organization = await createOrganization(server);
  const seller = await organization.invite('seller');
  await organization.organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false });
  const phone = await openPhone();
  await phone.submitSignIn(seller);
  await phone.sees('This account has no professional access');
  await phone.assertAccessible();
  await phone.screenshot('sign-in-no-access');

  const download = phone.page.waitForEvent('download');
  await phone.tap('Export my data');
  await phone.fill({ 'Your password': PASSWORD });
  await phone.tap('Export');
  const { account } = await json(await (await download).createReadStream());
  assert.equal(account.email, seller.email);

  await phone.lacks('Your password');
  await phone.tap('Delete my account');
  assert.equal(await phone.field('Your password').inputValue(), '');
  await phone.fill({ 'Your password': PASSWORD });
  await phone.loseReply('**/auth/delete-account');
  await phone.screenshot('sign-in-delete');
  await phone.tap('Delete');
  await phone.sees('Your account has been deleted.');
  await phone.lacks('This account has no professional access');
  await phone.screenshot('sign-in-deleted');
  await phone.submitSignIn(seller);
  await phone.sees('Email or password incorrect');
});

test('a pasted invitation makes an account, once, and its token stays out of addresses', async () => {
  const organization = await createOrganization(server);
  const { invitationLink, invitationToken } = await invite(organization, uniqueEmail());
  const phone = await openPhone();
  const requested = [];
  phone.page.on('request', (request) => requested.push(request.url()));
  await phone.tap('I have a link');
  await phone.fill({ Link: 'join us' });
  await phone.tap('Continue');
  await phone.sees(/Paste the whole link/);
  await phone.fill({ Link: `Join us: ${invitationLink}.` });
  await phone.tap('Continue');
  await phone.sees('Norte Live');
  await phone.page.reload();
  await phone.fill({ 'Your name': 'Ana Soler', 'Choose a password': 'short' });
  await phone.tap('Join');
  await phone.sees('Use at least 10 characters');
  await phone.screenshot('invitation');
  await phone.fill({ 'Choose a password': PASSWORD });
  await phone.tap('Join');
  await phone.tab('Profile');
  await phone.sees('Ana Soler');
  assert.ok(!requested.some((url) => url.includes(invitationToken)));

  await phone.open(invitationLink);
  await phone.sees('This link does not work');
  await phone.screenshot('used-link');
  await phone.tap('Back');
  await phone.role('tablist').waitFor();
});

test("accepting someone else's invitation replaces the signed-in person", async () => {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const { invitationLink } = await invite(organization, uniqueEmail());
  const phone = await openPhone(organizer, { path: invitationLink });
  await phone.sees(`Joining signs ${organizer.email} out here.`);
  await phone.fill({ 'Your name': 'Ben Ortiz', 'Choose a password': PASSWORD });
  const loggedOut = phone.page.waitForResponse('**/auth/logout');
  await phone.tap('Join');
  assert.equal((await loggedOut).status(), 204);
  await phone.role('tablist').waitFor();
  await phone.open('profile');
  await phone.sees('Ben Ortiz');
  assert.equal((await organizer.ok.get('/profile/devices')).items.length, 1);
  assert.ok(!(await phone.stored()).includes(organizer.email));
});

test("without mail, the operator's link resets a password", async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone();
  await phone.tap('Forgot your password?');
  await phone.sees(/Ask the operator/);
  await phone.screenshot('forgot-without-mail');

  const { link } = await server.operator.ok.post('/operator/reset-links', {
    email: organizer.email,
  });
  await phone.open(link);
  await phone.fill({ 'New password': 'a whole new password' });
  await phone.tap('Save the password');
  await phone.sees('Password changed. Sign in with it.');
  assert.equal(await phone.field('Email').inputValue(), organizer.email);
  await phone.signIn({ email: organizer.email, password: 'a whole new password' });
});
