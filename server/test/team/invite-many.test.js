import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quotasOf, tryAccept, twoEvents } from '../accounts/support.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { uniqueEmail } from '../support/world.js';

const server = useTestServer();

test('a list is answered person by person, as its preview said, and is safe to repeat', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const [onA, onBoth, promoter, gone] = await Promise.all([
    organization.invite('seller', { events: [a], quota: 3 }),
    organization.invite('seller', { events: [a, b], quota: 9 }),
    organization.invite('promoter'),
    organization.invite('seller'),
  ]);
  await organizer.ok.patch(`/memberships/${gone.membershipId}`, { active: false });
  const newcomer = { email: uniqueEmail(), name: 'Ana Soler' };
  const members = [onA, onBoth, promoter, gone, organizer].map(({ email }) => ({ email }));
  const body = {
    people: [newcomer, newcomer, ...members],
    role: 'seller',
    assignments: [a, b].map(({ id }) => ({ eventId: id, quota: 9 })),
  };
  const path = `/organizations/${organization.id}/invitations`;
  const send = async (to) => (await organizer.ok.post(`${path}/${to}`, body)).items;
  const pending = async () => (await organizer.ok.get(path)).items.length;
  const told = ({ outcome, keptQuotas }) => [outcome, ...keptQuotas.map(({ quota }) => quota)];

  const foreseen = (await send('preview')).map(told);
  assert.deepEqual(foreseen, [
    ...[['invited'], ['adds_events', 3], ['already_member', 9, 9]],
    ...[['other_role'], ['deactivated'], ['yourself']],
  ]);
  assert.equal(await pending(), 0);

  const [sent] = await Promise.all([send('batch'), send('batch')]);
  assert.deepEqual(sent.map(told), foreseen);
  assert.equal(await pending(), 2);

  const ana = server.client((await tryAccept(server, sent[0])).body.accessToken);
  assert.equal((await ana.ok.get('/profile')).displayName, 'Ana Soler');
  await tryAccept(server, sent[1]);
  assert.deepEqual(await quotasOf(organizer, onA.membershipId), { A: 3, B: 9 });
});

test('a promoter learns neither the name behind an email nor a quota on another event', async () => {
  const { organization, a, b } = await twoEvents(server);
  const promoter = await organization.invite('promoter', { events: [a] });
  const { email } = await organization.invite('seller', { events: [b], quota: 3 });
  const { items } = await promoter.ok.post(
    `/organizations/${organization.id}/invitations/preview`,
    {
      people: [{ email }],
      role: 'seller',
      assignments: [{ eventId: a.id }, { eventId: b.id }],
    },
  );
  const [{ outcome, displayName, membershipId, keptQuotas }] = items;
  assert.deepEqual(
    [outcome, displayName, membershipId, keptQuotas],
    ['adds_events', null, null, []],
  );
});

test('a lost link is replaced without revoking, and the invitation still works only once', async () => {
  const { organization, organizer } = await twoEvents(server);
  const sent = await organizer.ok.post(`/organizations/${organization.id}/invitations`, {
    email: uniqueEmail(),
    role: 'organizer',
  });
  const colleague = await organization.invite('organizer');
  assertRefused(await colleague.post(`/invitations/${sent.id}/links`), 404);

  const again = await organizer.ok.post(`/invitations/${sent.id}/links`);
  assert.equal((await tryAccept(server, again)).status, 200);
  assertRefused(await tryAccept(server, sent), 401);
});
