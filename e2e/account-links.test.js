import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { invite, tryAccept } from '../server/test/accounts/support.js';
import { startMailbox } from '../server/test/support/mailbox.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const mailbox = await startMailbox();
const { server, openPhone } = useApp({ env: { SMTP_URL: mailbox.url } });
after(() => mailbox.close());

const NEW_PASSWORD = 'a whole new password';

async function tapWithLostReply(phone, route, button) {
  await phone.loseReply(`**/auth/${route}`);
  await phone.tap(button);
  await phone.sees(/Cannot reach the server/);
  await phone.tap(button);
}

async function assertUsedUp(phone, link) {
  await phone.open('about:blank');
  await phone.open(link);
  await phone.sees('This link does not work');
  assert.equal(await phone.role('textbox').count(), 0);
}

test('the first-run link offers UTC to a device in UTC, and survives a lost reply', async () => {
  const link = await server.app.firstRunLink();
  const phone = await openPhone(null, { path: link, timezoneId: 'UTC' });
  await phone.role('button', 'Time zone: UTC').waitFor();
  await phone.fill({
    'Organization name': 'Norte Live',
    'Your name': 'Marta Ruiz',
    Email: uniqueEmail(),
    Password: PASSWORD,
  });
  await tapWithLostReply(phone, 'first-run', 'Create the organization');
  await phone.role('tablist').waitFor();
  await assertUsedUp(phone, link);
});

test("an opened link's token stays in the fragment, through a reload", async () => {
  const organization = await createOrganization(server);
  const { invitationLink, invitationToken } = await invite(organization.organizer, organization);
  const phone = await openPhone(null, { path: invitationLink });
  const requested = [];
  phone.page.on('request', (request) => requested.push(request.url(), request.headers().referer));
  await phone.sees('Norte Live');
  await phone.page.reload();
  await phone.sees('Norte Live');
  assert.equal(phone.page.url(), invitationLink);
  assert.ok(!requested.join().includes(invitationToken));
});

test('joining survives a lost reply', async () => {
  const organization = await createOrganization(server);
  const { invitationLink } = await invite(organization.organizer, organization);
  const phone = await openPhone(null, { path: invitationLink });
  await phone.fill({ 'Your name': 'Ana Soler', 'Choose a password': PASSWORD });
  await tapWithLostReply(phone, 'accept-invitation', 'Join');
  await phone.tab('Profile');
  await phone.sees('Ana Soler');
});

test('an invitation that is used elsewhere while its form is open says so', async () => {
  const organization = await createOrganization(server);
  const sent = await invite(organization.organizer, organization);
  const phone = await openPhone(null, { path: sent.invitationLink });
  await phone.fill({ 'Your name': 'Ana Soler', 'Choose a password': PASSWORD });
  await tryAccept(server, sent);
  await phone.tap('Join');
  await phone.sees('This link does not work');
  await phone.tap('Go to Sign in');
  await phone.field('Password').waitFor();
});

test('Forgot password keeps the email, from Sign in and from an invitation', async () => {
  const [organization, { organizer }] = await Promise.all([
    createOrganization(server),
    createOrganization(server),
  ]);
  const { email } = organizer;
  const phone = await openPhone();
  await phone.submitSignIn({ email, password: 'not the password' });
  await phone.sees('Email or password incorrect');
  await phone.tap('Forgot your password?');
  assert.equal(await phone.field('Your email').inputValue(), email);
  assert.doesNotMatch(phone.page.url(), /example/);
  await phone.tap('Back');
  await phone.field('Password').waitFor();
  await phone.lacks('Email or password incorrect');

  await phone.open((await invite(organization.organizer, organization, { email })).invitationLink);
  await phone.tap('Forgot your password?');
  assert.equal(await phone.field('Your email').inputValue(), email);
});

test('a reset names its account and survives a lost reply, and its notice goes once used', async () => {
  const { email } = (await createOrganization(server)).organizer;
  const { link } = await server.operator.ok.post('/operator/reset-links', { email });
  const phone = await openPhone(null, { path: link });
  await phone.sees(new RegExp(email));
  await phone.fill({ 'New password': NEW_PASSWORD });
  await phone.screenshot('reset-password');
  await tapWithLostReply(phone, 'reset-password', 'Save the password');
  await phone.sees('Password changed. Sign in with it.');
  await phone.submitSignIn({ email });
  await phone.sees('Email or password incorrect');
  await phone.lacks('Password changed. Sign in with it.');
  await assertUsedUp(phone, link);
});

test('the confirm page names the new address, and survives a lost reply', async () => {
  const { organizer } = await createOrganization(server);
  const email = uniqueEmail();
  await organizer.ok.put('/profile/email', { email, currentPassword: PASSWORD });
  const [link] = /http\S+/.exec((await mailbox.next(email)).text);
  const phone = await openPhone(null, { path: link });
  await phone.sees(`From then on, you sign in with ${email}.`);
  await tapWithLostReply(phone, 'confirm-email', 'Confirm');
  await phone.sees('Email confirmed');
  await assertUsedUp(phone, link);
});
