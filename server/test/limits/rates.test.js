import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#core/time';
import { COSTLY_CALLS_AN_HOUR, SIGN_IN_CALLS_A_MINUTE } from '../../src/http/rate-limit.js';
import { turnLimits } from '../../src/http/turns.js';
import { signInAgain, tryInvite } from '../accounts/support.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { until } from '../support/until.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer({ env: { TRUST_PROXY: '127.0.0.1' } });

// In this process, since a thousand sockets at once would pass some systems' limit on open files.
const inject = ({ token }, url, body) =>
  server.app.inject({
    url,
    method: body ? 'POST' : 'GET',
    body,
    headers: { authorization: `Bearer ${token}` },
  });

/** Runs `work` while no statement can read `table`. */
const whileLocked = (table, work) =>
  server.database.asOwner(({ query }) => query(`lock table ${table}`).then(work));

/** Sends `count` requests at once. `statuses` fills as they are answered. */
function flood(count, send) {
  const statuses = [];
  const note = (reply) => statuses.push(reply.statusCode) && reply;
  return { statuses, replies: Promise.all(Array.from({ length: count }, () => send().then(note))) };
}

test('a runaway client waits for itself, and is refused past its queue', async () => {
  const { organizer, invite } = await createOrganization(server);
  const seller = await invite('seller');
  const admitted = turnLimits.atOnce + turnLimits.waiting;
  let runaway, answeredBeforeSeller;

  await whileLocked('private.access_tokens', async () => {
    runaway = flood(admitted + 10, () => inject(organizer, '/profile/devices'));
    await until(() => runaway.statuses.length === 10);
    answeredBeforeSeller = inject(seller, '/profile/devices').then(() => runaway.statuses.length);
  });

  assert.ok((await answeredBeforeSeller) < admitted / 2);
  const refusal = (await runaway.replies).find(({ statusCode }) => statusCode === 429);
  assert.deepEqual(runaway.statuses, [...Array(10).fill(429), ...Array(admitted).fill(200)]);
  assert.equal(refusal.headers['retry-after'], '1');
  assert.match(refusal.json().message, /1,000 can wait for an answer at once/);
  await organizer.ok.get('/profile');
});

test('a shop’s single sales are never refused for their number', async () => {
  const { shop, organizer, createEvent } = await createOrganization(server);
  const count = 2 * turnLimits.waiting;
  const event = await createEvent({ capacity: count });
  const rush = flood(count, () => inject(shop, '/shop/sales', event.sale()));
  await rush.replies;
  assert.deepEqual(rush.statuses, Array(count).fill(201));
  assert.equal((await organizer.ok.get(`/events/${event.id}/summary`)).sold, count);
});

test('a shop’s other calls have a queue like anyone’s', async () => {
  const { shop } = await createOrganization(server);
  const reads = flood(2 * turnLimits.waiting, () => inject(shop, '/shop/events'));
  await reads.replies;
  assert.deepEqual([...new Set(reads.statuses)].sort(), [200, 429]);
});

test('each costly route has an hourly limit for each person, on all their devices', async () => {
  const organization = await createOrganization(server);
  const { organizer, createEvent, invite } = organization;
  const event = await createEvent();
  const colleague = await invite('organizer');
  const invitations = `/organizations/${organization.id}/invitations`;

  // The colleague's was the first. An empty body counts like any other, and is quicker.
  for (let sent = 2; sent < COSTLY_CALLS_AN_HOUR; sent += 1) {
    await inject(organizer, invitations, {});
  }
  assert.equal((await tryInvite(organizer, organization)).status, 201);
  const refusal = await tryInvite(await signInAgain(server, organizer), organization);
  assertRefused(refusal, 429, /2,000 of this kind are allowed in an hour\. Try again in \d+ \w+$/);
  assert.ok(refusal.headers.get('retry-after') > 1);
  assert.equal((await tryInvite(colleague, organization)).status, 201);

  for (const { headers } of [
    await organizer.put(`/events/${event.id}/images`, {}),
    await organizer.put('/profile/password', {}),
    await organizer.put('/profile/email', {}),
    await organizer.post('/profile/delete', {}),
  ]) {
    assert.equal(Number(headers.get('x-ratelimit-remaining')), COSTLY_CALLS_AN_HOUR - 1);
  }
});

test('calls to /auth/ are limited for each address behind the proxy', async (t) => {
  // However slow the machine, the calls fall in one minute.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const from = (address) => ({ 'x-forwarded-for': address });
  const ask = (address) => server.anonymous.get('/auth/options', undefined, from(address));
  for (let sent = 1; sent < SIGN_IN_CALLS_A_MINUTE; sent += 1) {
    await server.app.inject({ url: '/auth/options', headers: from('192.0.2.1') });
  }
  assert.equal((await ask('192.0.2.1')).status, 200);

  const refusal = await server.anonymous.post('/auth/login', {}, from('192.0.2.1'));
  assertRefused(refusal, 429, /1,800 are allowed in a minute from one address/);
  assert.equal(refusal.headers.get('retry-after'), '60');
  assert.equal((await ask('192.0.2.2')).status, 200);
  t.mock.timers.tick(MINUTE);
  assert.equal((await ask('192.0.2.1')).status, 200);
});
