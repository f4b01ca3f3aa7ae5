import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { startMailbox } from '../support/mailbox.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { until } from '../support/until.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';
import { tokenIn } from './support.js';

const mailbox = await startMailbox();
const server = useTestServer({ env: { SMTP_URL: mailbox.url, LOG_LEVEL: 'silent' } });
after(() => mailbox.close());

const newPassword = 'a whole new password';
const post = (route, body) => server.anonymous.post(`/auth/${route}`, body);

async function newPerson() {
  const { organizer } = await createOrganization(server);
  await mailbox.next(organizer.email);
  return organizer;
}

async function askForEmail(person, email = uniqueEmail()) {
  await person.ok.put('/profile/email', { email, currentPassword: PASSWORD });
  return { email, token: tokenIn((await mailbox.next(email)).text) };
}

async function askForReset({ email }) {
  await post('forgot-password', { email });
  return tokenIn((await mailbox.next(email)).text);
}

test('the account is told by mail when its password is changed or reset', async () => {
  const person = await newPerson();
  await person.ok.put('/profile/password', { currentPassword: PASSWORD, newPassword });
  assert.equal((await mailbox.next(person.email)).subject, 'Your Event Sales password has changed');

  await post('reset-password', { token: await askForReset(person), password: PASSWORD });
  assert.equal((await mailbox.next(person.email)).subject, 'Your Event Sales password has changed');
});

test('the old address is told which address has replaced it', async () => {
  const person = await newPerson();
  const { email, token } = await askForEmail(person);
  await post('confirm-email', { token });
  const { subject, text } = await mailbox.next(person.email);
  assert.equal(subject, 'Your Event Sales email has changed');
  assert.ok(text.includes(email));
});

test('a link says whose it is before it is used, and is refused once it has been', async () => {
  const person = await newPerson();
  const { email, token } = await askForEmail(person);
  const confirmation = { token, kind: 'confirm_email' };
  assert.deepEqual((await post('link-preview', confirmation)).body, { email });
  assertRefused(await post('link-preview', { token, kind: 'reset_password' }), 401);
  await post('confirm-email', { token });
  assertRefused(await post('link-preview', confirmation), 401, /already used/);

  const reset = { token: await askForReset({ email }), kind: 'reset_password' };
  assert.deepEqual((await post('link-preview', reset)).body, { email });
  await post('reset-password', { token: reset.token, password: newPassword });
  assertRefused(await post('link-preview', reset), 401, /already used/);
});

test('a pending change of email can be cancelled, and outlives a request that fails', async () => {
  const person = await newPerson();
  const { email, token } = await askForEmail(person);
  await person.put('/profile/email', { email: 'marta@bounce.example', currentPassword: PASSWORD });
  assert.equal((await person.ok.get('/profile')).pendingEmail, email);

  assert.equal((await person.ok.delete('/profile/pending-email')).pendingEmail, null);
  assertRefused(await post('confirm-email', { token }), 401);
});

test('reset mails that cannot be sent do not use up the limit of three', async (context) => {
  const person = await newPerson();
  const links = () => server.sql('select from private.links where user_id = $1', [person.userId]);
  const { send } = server.app.mailer;
  const { mock } = context.mock.method(server.app.mailer, 'send', (_address, message) =>
    send('full@bounce.example', message),
  );
  for (const tries of [1, 2, 3]) {
    await post('forgot-password', { email: person.email });
    await until(() => mock.callCount() === tries);
  }
  mock.restore();
  await until(async () => (await links()).length === 0);
  const token = await askForReset(person);
  assert.equal((await post('reset-password', { token, password: newPassword })).status, 200);
});

test('while the mail server is down, no address is told that a link is coming', async (context) => {
  const closed = await startMailbox();
  await closed.close();
  const cutOff = await startTestServer({ SMTP_URL: closed.url, LOG_LEVEL: 'silent' });
  context.after(cutOff.close);
  const { organizer } = await createOrganization(cutOff);
  for (const email of [organizer.email, uniqueEmail()]) {
    const reply = await cutOff.anonymous.post('/auth/forgot-password', { email });
    assertRefused(reply, 502, /cannot send mail/);
  }
});
