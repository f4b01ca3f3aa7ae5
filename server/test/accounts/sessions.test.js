import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';
import { assertSignedOut, signInAgain, statusesOf, tryLogin, tryRefresh } from './support.js';

const server = useTestServer();
const newPerson = async () => (await createOrganization(server)).organizer;
const WITH_COOKIE = { 'x-session-cookie': '1' };

test('sign-in ignores the case of an email and the spaces around it, but not a password’s', async () => {
  const { email } = await newPerson();
  assert.equal((await tryLogin(server, ` ${email.toUpperCase()} `)).status, 200);
  assertRefused(await tryLogin(server, email, `${PASSWORD} `), 401, 'Email or password incorrect');
});

test('an unknown email is answered and limited just like a wrong password', async () => {
  const answersFor = async (email) => {
    const answers = [];
    for (let guess = 0; guess < 11; guess += 1) {
      const { status, body } = await tryLogin(server, email, 'not the password');
      answers.push([status, body.code]);
    }
    return answers;
  };
  const known = await answersFor((await newPerson()).email);
  assert.deepEqual(known, [
    ...Array(10).fill([401, 'bad_credentials']),
    [429, 'too_many_attempts'],
  ]);
  assert.deepEqual(await answersFor(uniqueEmail()), known);
});

test('simultaneous guesses cannot pass the limit, which then stops the right password too', async () => {
  const { email } = await newPerson();
  const guesses = Array.from({ length: 25 }, (_, n) => tryLogin(server, email, `guess ${n}`));
  assert.deepEqual(await statusesOf(guesses), [...Array(10).fill(401), ...Array(15).fill(429)]);
  assertRefused(await tryLogin(server, email), 429, /Try again in \d+ minutes/);

  await server.sql('update private.password_failures set expires_at = now()');
  assert.equal((await tryLogin(server, email)).status, 200);
});

test('every route that tests a password shares the one limit', async () => {
  const person = await newPerson();
  const { invitationToken } = await server.operator.ok.post('/operator/organizations', {
    name: 'Sur',
    timezone: 'UTC',
    organizerEmail: person.email,
  });
  const attempts = (password) => [
    tryLogin(server, person.email, password),
    server.anonymous.post('/auth/accept-invitation', { token: invitationToken, password }),
    person.put('/profile/password', { currentPassword: password, newPassword: 'a new password' }),
    person.put('/profile/email', { currentPassword: password, email: uniqueEmail() }),
    person.post('/profile/delete', { currentPassword: password }),
  ];
  assert.deepEqual(await statusesOf(attempts('wrong')), [400, 400, 400, 401, 401]);
  assert.deepEqual(await statusesOf(attempts('wrong')), [400, 400, 400, 401, 401]);
  assert.deepEqual(await statusesOf(attempts(PASSWORD)), Array(5).fill(429));
});

test('forty sellers behind one address all sign in at once', async () => {
  const organization = await createOrganization(server);
  const sellers = await Promise.all(
    Array.from({ length: 40 }, () => organization.invite('seller')),
  );
  const signIns = sellers.map(({ email }) => tryLogin(server, email));
  assert.deepEqual(await statusesOf(signIns), Array(40).fill(200));
});

test('a refresh token works until its successor is first used', async () => {
  const first = await newPerson();
  const lost = await tryRefresh(server, first);
  const second = await tryRefresh(server, first);
  assert.deepEqual([lost.status, second.status], [200, 200]);

  const third = await tryRefresh(server, second.body);
  assertRefused(await tryRefresh(server, first), 401);
  assertRefused(await tryRefresh(server, lost.body), 401);
  await server.client(third.body.accessToken).ok.get('/profile');
  assert.equal((await tryRefresh(server, third.body)).status, 200);
});

test('an access token expires, and neither kind of token stands in for the other', async () => {
  const person = await newPerson();
  assertRefused(await server.client(person.refreshToken).get('/profile'), 401);
  assertRefused(await tryRefresh(server, { refreshToken: person.token }), 401);

  await server.sql(
    `update private.access_tokens set expires_at = now() where token_hash = sha256($1::text::bytea)`,
    [person.token],
  );
  assertRefused(await person.get('/profile'), 401);
  assert.equal((await tryRefresh(server, person)).status, 200);
});

test('signing out with either token ends that session only', async () => {
  const person = await newPerson();
  const [phone, tablet] = [await signInAgain(server, person), await signInAgain(server, person)];
  await phone.ok.post('/auth/logout');
  await server.anonymous.ok.post('/auth/logout', { refreshToken: tablet.refreshToken });

  await assertSignedOut(server, phone);
  await assertSignedOut(server, tablet);
  await person.ok.get('/profile');
  assertRefused(await server.anonymous.post('/auth/logout'), 401);
});

test('a browser gets its refresh token only in a cookie that scripts cannot read', async () => {
  const { email } = await newPerson();
  const { anonymous } = server;
  const login = await anonymous.post('/auth/login', { email, password: PASSWORD }, WITH_COOKIE);
  assert.deepEqual(Object.keys(login.body), ['accessToken']);
  const [cookie, ...attributes] = login.headers.get('set-cookie').split('; ');
  assert.ok(['HttpOnly', 'SameSite=Strict', 'Path=/auth'].every((a) => attributes.includes(a)));

  assertRefused(await anonymous.post('/auth/refresh', {}, { cookie }), 401);
  const headers = { ...WITH_COOKIE, cookie };
  const refreshed = await anonymous.ok.post('/auth/refresh', undefined, headers);
  assert.deepEqual(Object.keys(refreshed), ['accessToken']);

  const logout = await anonymous.post('/auth/logout', undefined, headers);
  assert.match(logout.headers.get('set-cookie'), /^event_sales_session=;/);
  assertRefused(await server.client(refreshed.accessToken).get('/profile'), 401);
});

test('someone with no active membership is told so, until they are reactivated', async () => {
  const { organizer, invite } = await createOrganization(server);
  const seller = await invite('seller');
  await organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false });

  const replies = [
    seller.get('/profile'),
    tryRefresh(server, seller),
    tryLogin(server, seller.email),
  ];
  for (const reply of await Promise.all(replies)) {
    assertRefused(reply, 403, 'This account has no professional access');
    assert.equal(reply.body.code, 'no_professional_access');
  }
  assertRefused(await tryLogin(server, seller.email, 'not the password'), 401);

  await organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: true });
  assert.equal((await tryLogin(server, seller.email)).status, 200);
});

test('the clean-up forgets a session that was left unused, and keeps the others', async () => {
  const person = await newPerson();
  const idle = await signInAgain(server, person, 'Old phone');
  await server.sql(
    `update private.refresh_tokens set expires_at = now() where token_hash = sha256($1::text::bytea)`,
    [idle.refreshToken],
  );
  assertRefused(await tryRefresh(server, idle), 401);
  await server.database.query('select private.forget_expired()');

  const { items } = await person.ok.get('/profile/devices');
  assert.deepEqual(
    items.map(({ current }) => current),
    [true],
  );
});
