import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../server/test/support/until.js';
import { createOrganization } from '../server/test/support/world.js';
import { useApp } from './support/app.js';

const { server, openPhone } = useApp();

const untilStored = (phone, words) => until(async () => (await phone.stored()).includes(words));

async function signOut(phone) {
  await phone.tab('Profile');
  await phone.tapRow('Sign out');
  await phone.tap('Sign out');
  await phone.role('button', 'Sign in').waitFor();
}

test('an ended session returns to Sign in, and keeps its cache for that person only', async () => {
  const { organizer: marta } = await createOrganization(server);
  const { organizer: luis } = await createOrganization(server, {
    name: 'Costa Club',
    displayName: 'Luis',
  });
  const phone = await openPhone(marta, { path: 'profile' });
  const endSession = async () => {
    await untilStored(phone, 'lastUsedAt');
    await phone.open('about:blank');
    await marta.ok.delete('/profile/devices');
    await phone.open();
    await phone.sees('Your session has ended. Sign in again.');
  };
  await endSession();
  assert.equal(await phone.field('Email').inputValue(), marta.email);
  await phone.screenshot('session-ended');

  await phone.page.route('**/profile/devices', () => {});
  await phone.signIn(marta);
  await phone.tab('Profile');
  await phone.sees('2 signed in');

  await endSession();
  await phone.signIn(luis);
  await phone.tab('Profile');
  await phone.sees('Costa Club');
  await phone.sees('Where you are signed in');
  await untilStored(phone, 'Costa Club');
  assert.doesNotMatch(await phone.stored(), new RegExp(`Marta|Norte Live|${marta.email}`));
});

test('signing out offline clears the browser, and the server hears of it later', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer, { path: 'profile' });
  await untilStored(phone, 'Norte Live');
  await phone.setOffline(true);
  await signOut(phone);
  await until(async () => !(await phone.stored()).includes(organizer.email));
  assert.doesNotMatch(await phone.stored(), /Marta|Norte Live/);

  await phone.setOffline(false);
  await phone.open('profile');
  await phone.role('button', 'Sign in').waitFor();
  await until(async () => (await phone.page.context().cookies()).length === 0);
  assert.equal((await organizer.ok.get('/profile/devices')).items.length, 1);
});

test('a restart with the server unreachable shows the cache, and recovers by itself', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer, { path: 'profile' });
  await untilStored(phone, 'lastUsedAt');
  const isApi = (url) => !url.pathname.startsWith('/app/');
  await phone.page.route(isApi, (route) => route.abort());
  await phone.page.reload();
  await phone.sees('Marta Ruiz');
  await phone.sees(/^Offline — showing data from .*\d\d:\d\d$/);
  await phone.screenshot('profile-offline');

  await organizer.ok.put('/profile', { displayName: 'Marta Peña' });
  await phone.page.unroute(isApi);
  await phone.sees('Marta Peña');
  await phone.lacks(/^Offline/);
});

test('a sign-out in one tab signs out the other', async () => {
  const { organizer } = await createOrganization(server);
  const phone = await openPhone(organizer);
  const other = await phone.page.context().newPage();
  // A browser holds a hidden tab's timers, so that tab still has its cache to store.
  await other.addInitScript(() => (window.setInterval = () => 1));
  await other.goto(`${server.url}/app/profile`);
  await other.getByText('Marta Ruiz').waitFor();
  await signOut(phone);
  await other.getByRole('button', { name: 'Sign in' }).waitFor();
  assert.doesNotMatch(await phone.stored(), /Marta|Norte Live/);
});

test('the app contacts only its own server, and leaves no token where scripts can read it', async () => {
  const organization = await createOrganization(server);
  await (await organization.createEvent()).sell();
  const phone = await openPhone(null, { path: 'about:blank', bypassCSP: true });
  const hosts = new Set();
  const tokens = new Set();
  const logged = [];
  phone.page.on('console', (message) => logged.push(message.text()));
  phone.page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));
  phone.page.on('request', (request) => {
    hosts.add(new URL(request.url()).host);
    const [, token] = request.headers().authorization?.split(' ') ?? [];
    if (token) tokens.add(token);
  });
  await phone.open();
  await phone.signIn(organization.organizer);
  for (const tab of await phone.role('tab').all()) await tab.click();
  await untilStored(phone, 'lastUsedAt');

  assert.deepEqual([...hosts], [new URL(server.url).host]);
  const [cookie] = await phone.page.context().cookies();
  assert.ok(cookie.httpOnly);
  assert.ok(tokens.size > 0);
  const readable = (await phone.stored()) + logged.join();
  for (const token of [...tokens, cookie.value]) assert.ok(!readable.includes(token));
});
