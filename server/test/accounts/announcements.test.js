import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { useTestServer } from '../support/server.js';
import { until } from '../support/until.js';
import { signInAgain, twoEvents } from './support.js';

const server = useTestServer();

/** What `action` announces. Notices arrive in order, so a marker on each side brackets them. */
async function announcedBy(action) {
  const heard = [];
  const stop = server.database.listen({ onMessage: (message) => heard.push(message) });
  const drain = async () => {
    const marker = { kind: 'access', userId: randomUUID() };
    await server.sql('select private.announce($1)', [marker]);
    await until(() => heard.some(({ userId }) => userId === marker.userId));
    return heard.splice(0).slice(0, -1);
  };
  await drain();
  await action();
  return drain().finally(stop);
}

test('every change to what a person may hear is announced, and a new name is not', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a] });
  const phone = await signInAgain(server, seller);
  const path = `/memberships/${seller.membershipId}`;
  assert.deepEqual(await announcedBy(() => seller.ok.put('/profile', { displayName: 'Ana' })), []);

  for (const change of [
    () => seller.ok.put('/profile', { followedEventId: a.id }),
    () => seller.ok.put('/profile', { notifySales: true }),
    () => phone.ok.post('/auth/logout'),
    () => organizer.ok.put(`${path}/assignments/${b.id}`),
    () => organizer.ok.delete(`${path}/assignments/${b.id}`),
    () => organizer.ok.patch(path, { role: 'promoter' }),
    () => organizer.ok.patch(path, { active: false }),
  ]) {
    assert.deepEqual(await announcedBy(change), [{ kind: 'access', userId: seller.userId }]);
  }
});

test('a quota change reaches that seller’s dashboards for the events it binds', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const { membershipId: audience } = await organization.invite('seller', { events: [a, b] });
  const resyncs = async (change) =>
    (await announcedBy(change)).filter(({ kind }) => kind === 'resync');

  assert.deepEqual(
    await resyncs(() =>
      organizer.ok.put(`/memberships/${audience}/assignments/${a.id}`, { quota: 3 }),
    ),
    [{ kind: 'resync', eventId: a.id, audience }],
  );
  assert.deepEqual(
    await resyncs(() => organizer.ok.patch(`/memberships/${audience}`, { generationQuota: 5 })),
    [{ kind: 'resync', eventId: b.id, audience }],
  );
});

test('the profile’s rightsVersion moves with each loss of rights, and with no gain', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a] });
  const path = `/memberships/${seller.membershipId}`;
  const version = async () => (await seller.ok.get('/profile')).rightsVersion;

  for (const [change, moves] of [
    [() => organizer.ok.put(`${path}/assignments/${b.id}`), false],
    [() => organizer.ok.delete(`${path}/assignments/${b.id}`), true],
    [() => organizer.ok.patch(path, { role: 'promoter' }), false],
    [() => organizer.ok.patch(path, { role: 'seller' }), true],
  ]) {
    const before = await version();
    await change();
    assert.equal((await version()) !== before, moves, String(change));
  }
});
