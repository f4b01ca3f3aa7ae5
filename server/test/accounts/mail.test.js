import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { startMailbox } from '../support/mailbox.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';
import { assertSignedOut, invite, tokenIn, tryAccept, tryLogin } from './support.js';

const mailbox = await startMailbox();
const server = useTestServer({
  env: { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://sales.example.com', LOG_LEVEL: 'silent' },
});
after(() => mailbox.close());

async function newPerson() {
  const { organizer } = await createOrganization(server);
  await mailbox.next(organizer.email);
  return organizer;
}
const forgot = (email, headers) =>
  server.anonymous.post('/auth/forgot-password', { email }, headers);
const changeEmail = (person, email) =>
  person.put('/profile/email', { email, currentPassword: PASSWORD });
const confirm = (mail) =>
  server.anonymous.post('/auth/confirm-email', { token: tokenIn(mail.text) });

test('an invitation is mailed with a link that works, and a name cannot add a recipient', async () => {
  assert.deepEqual(await server.anonymous.ok.get('/auth/options'), { mail: true });
  const organization = await createOrganization(server, { name: 'Norte\r\nBcc: x@example.com' });
  const email = uniqueEmail();
  const sent = await invite(organization.organizer, organization, { email });

  const mail = await mailbox.next(email);
  assert.equal(sent.mailed, true);
  assert.deepEqual([mail.recipients, mail.bcc], [[email], undefined]);
  assert.ok(mail.text.includes(sent.invitationLink));
  assert.equal((await tryAccept(server, { invitationToken: tokenIn(mail.text) })).status, 200);
});

test('an invitation that could not be mailed says so, and its link still works', async () => {
  const organization = await createOrganization(server);
  const sent = await invite(organization.organizer, organization, { email: 'ana@bounce.example' });
  assert.equal(sent.mailed, false);
  assert.equal((await tryAccept(server, sent)).status, 200);
});

test('a mailed reset link comes from PUBLIC_URL, works once and ends every session', async () => {
  const person = await newPerson();
  await forgot(person.email.toUpperCase(), { 'x-forwarded-host': 'elsewhere.example' });
  const { text } = await mailbox.next(person.email);
  assert.match(text, /^https:\/\/sales\.example\.com\/app\/reset-password#token=/m);

  const body = { token: tokenIn(text), password: 'a brand new password' };
  assert.deepEqual(await server.anonymous.ok.post('/auth/reset-password', body), {
    email: person.email,
  });
  assertRefused(await server.anonymous.post('/auth/reset-password', body), 401);
  await assertSignedOut(server, person);
  assertRefused(await tryLogin(server, person.email), 401);
  assert.equal((await tryLogin(server, person.email, body.password)).status, 200);
});

test('asking for a reset reveals no account and cannot flood a mailbox', async () => {
  const [person, last, stranger] = [await newPerson(), await newPerson(), uniqueEmail()];
  for (const email of [stranger, ...Array(6).fill(person.email), last.email]) {
    const { status, body } = await forgot(email);
    assert.deepEqual([status, body], [204, '']);
  }
  for (const { email } of [person, person, person, last]) await mailbox.next(email);

  const links = await server.sql('select from private.links where user_id = $1', [person.userId]);
  assert.equal(links.length, 3);
  assert.deepEqual(mailbox.to(stranger), []);
});

test('a new email counts only once it is confirmed, and only the newest request', async () => {
  const person = await newPerson();
  const [mistyped, wanted] = [uniqueEmail(), uniqueEmail()];
  await changeEmail(person, mistyped);
  const { body } = await changeEmail(person, wanted);
  assert.deepEqual([body.email, body.pendingEmail], [person.email, wanted]);
  assertRefused(await tryLogin(server, wanted), 401);

  assertRefused(await confirm(await mailbox.next(mistyped)), 401);
  const mail = await mailbox.next(wanted);
  assert.deepEqual((await confirm(mail)).body, { email: wanted });
  assertRefused(await confirm(mail), 401);

  const profile = await person.ok.get('/profile');
  assert.deepEqual([profile.email, profile.pendingEmail], [wanted, null]);
  assert.equal((await tryLogin(server, wanted)).status, 200);
  assertRefused(await tryLogin(server, person.email), 401);
});

test('an address in use is revealed only to whoever reads its mail', async () => {
  const [person, other] = [await newPerson(), await newPerson()];
  assert.equal((await changeEmail(person, other.email)).status, 200);
  assertRefused(
    await confirm(await mailbox.next(other.email)),
    409,
    'Another account uses this email',
  );
});

test('a confirmation that could not be sent is an error, and leaves nothing pending', async () => {
  const person = await newPerson();
  assertRefused(await changeEmail(person, 'marta@bounce.example'), 502, /could not be sent/);
  assert.equal((await person.ok.get('/profile')).pendingEmail, null);
});

test('changing the password cancels a pending change of email', async () => {
  const [person, email] = [await newPerson(), uniqueEmail()];
  await changeEmail(person, email);
  await person.ok.put('/profile/password', {
    currentPassword: PASSWORD,
    newPassword: 'another password',
  });
  assertRefused(await confirm(await mailbox.next(email)), 401);
});
