import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { startMailbox } from '../server/test/support/mailbox.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const mailbox = await startMailbox();
const { server, openPhone } = useApp({ env: { SMTP_URL: mailbox.url } });
after(() => mailbox.close());

const NEW_PASSWORD = 'a whole new password';
const mailedLink = async (address) => /http\S+/.exec((await mailbox.next(address)).text)[0];
const login = (email, password = PASSWORD, deviceName) =>
  server.anonymous.post('/auth/login', { email, password, deviceName });

async function openAsOrganizer(path) {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  return { organization, organizer, phone: await openPhone(organizer, { path }) };
}

test('an edited name shows on the profile, and leaving unsaved asks first', async () => {
  const { phone } = await openAsOrganizer('profile');
  await phone.sees('2 signed in');
  await phone.assertAccessible();
  await phone.tap('Edit profile');
  await phone.fill({ Name: '  ' });
  await phone.tap('Save');
  await phone.sees('Enter your name');
  await phone.fill({ Name: 'Marta Ruiz Peña' });
  await phone.screenshot('edit-profile');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.role('button', 'Edit profile').waitFor();
  await phone.sees('Marta Ruiz Peña');
  await phone.sees('MP');
});

test('a new email needs the password, and holds once its mailed link is used', async () => {
  const { phone } = await openAsOrganizer('profile/email');
  const email = uniqueEmail();
  await phone.fill({ 'New email': email, 'Current password': 'not the password' });
  await phone.tap('Change email');
  await phone.sees('This is not your current password');
  await phone.screenshot('change-email');
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Change email');
  await phone.sees(`To switch to ${email}, open the link sent there.`);
  assert.equal((await login(email)).status, 401);

  await phone.open(await mailedLink(email));
  await phone.tap('Confirm');
  await phone.tap('Done');
  await phone.tab('Profile');
  await phone.sees(email);
});

test('changing the password signs out the other devices and not this one', async () => {
  const { phone, organizer } = await openAsOrganizer('profile/password');
  await phone.fill({ 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  await phone.setOffline(true);
  await phone.sees('You are offline. This needs a connection.');
  assert.ok(await phone.role('button', 'Change password').isDisabled());
  await phone.screenshot('change-password-offline');
  await phone.setOffline(false);
  await phone.tap('Change password');
  await phone.sees('1 signed in');
  assert.equal((await organizer.get('/profile')).status, 401);
  assert.equal((await login(organizer.email, NEW_PASSWORD)).status, 200);
});

test('a forgotten password is reset by a mailed link that works once', async () => {
  const { organizer } = await createOrganization(server);
  await mailbox.next(organizer.email);
  const phone = await openPhone();
  await phone.tap('Forgot your password?');
  await phone.fill({ 'Your email': organizer.email });
  await phone.tap('Send the link');
  await phone.sees('Check your mail');
  const link = await mailedLink(organizer.email);
  await phone.open(link);
  await phone.fill({ 'New password': NEW_PASSWORD });
  await phone.tap('Save the password');
  await phone.sees('Password changed. Sign in with it.');
  await phone.open(link);
  await phone.sees('This link does not work');
  assert.equal((await login(organizer.email, NEW_PASSWORD)).status, 200);
});

test('one device, then all the others, lose access at once', async () => {
  const { organizer } = await createOrganization(server);
  const tablet = server.client((await login(organizer.email, PASSWORD, 'iPad')).body.accessToken);
  const phone = await openPhone(organizer, { path: 'profile/devices' });
  await phone.sees('This browser');
  await phone.screenshot('devices');
  await phone.tap('Sign out iPad');
  await phone.tap('Sign out');
  await phone.lacks('iPad');
  assert.equal((await tablet.get('/profile')).status, 401);
  assert.equal((await organizer.get('/profile')).status, 200);
  await phone.tap('Sign out all other devices');
  await phone.tap('Sign them out');
  await phone.sees('You are not signed in anywhere else.');
  assert.equal((await organizer.get('/profile')).status, 401);
});

test('personal data is exported as a file', async () => {
  const { phone, organizer } = await openAsOrganizer('profile/data');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export my data');
  const { account, memberships } = await json(await (await download).createReadStream());
  assert.equal(account.email, organizer.email);
  assert.equal(memberships[0].organizationName, 'Norte Live');
  await phone.screenshot('your-data');
});

test('the last organizer is told what to do first, and can then delete the account', async () => {
  const { phone, organization, organizer } = await openAsOrganizer('profile/delete');
  await phone.sees('You are the only organizer of Norte Live');
  assert.equal(await phone.field('Current password').count(), 0);
  await phone.screenshot('delete-account');
  await organization.invite('organizer');
  await phone.page.reload();
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Delete my account');
  await phone.tap('Delete');
  await phone.sees('Your account has been deleted.');
  assert.equal(await phone.field('Email').inputValue(), '');
  assert.ok(!(await phone.stored()).includes(organizer.email));
  assert.equal((await login(organizer.email)).status, 401);
});
