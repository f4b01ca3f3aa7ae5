import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, uniqueEmail } from '../support/world.js';
import {
  invite,
  quotasOf,
  statusesOf,
  tryAccept,
  tryInvite,
  tryLogin,
  twoEvents,
} from './support.js';

const server = useTestServer();
const on = (event, quota) => ({ assignments: [{ eventId: event.id, quota }] });
const pending = async (person, { id }) =>
  (await person.ok.get(`/organizations/${id}/invitations`)).items;

test('inviting one email to two events gives one membership with both', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const email = uniqueEmail();
  const first = await invite(organizer, organization, { email, ...on(a, 3) });
  const second = await invite(organizer, organization, { email: email.toUpperCase(), ...on(b, 5) });

  const seller = server.client((await tryAccept(server, first)).body.accessToken);
  const [{ id }] = (await seller.ok.get('/profile')).memberships;
  assert.deepEqual(await quotasOf(seller, id), { A: 3 });

  await tryAccept(server, second);
  assert.equal((await seller.ok.get('/profile')).memberships.length, 1);
  assert.deepEqual(await quotasOf(seller, id), { A: 3, B: 5 });
});

test('an invitation can be previewed, and works once even when opened twice at once', async () => {
  const organization = await createOrganization(server);
  const email = uniqueEmail();
  const sent = await invite(organization.organizer, organization, { email });
  assert.equal(sent.invitationLink, `${server.url}/app/invitation#token=${sent.invitationToken}`);
  assert.deepEqual(
    await server.anonymous.ok.post('/auth/invitation-preview', { token: sent.invitationToken }),
    {
      organizationName: 'Norte Live',
      role: 'seller',
      email,
      name: null,
      hasAccount: false,
      emailChanged: false,
      isMember: false,
    },
  );
  assertRefused(await tryLogin(server, email), 401);
  assertRefused(await tryAccept(server, sent, { password: 'too short' }), 400, /at least 10/);

  const attempts = Array.from({ length: 4 }, () => tryAccept(server, sent));
  assert.deepEqual(await statusesOf(attempts), [200, 401, 401, 401]);
});

test('an existing account joins only with its own password, and keeps its name', async () => {
  const [north, south] = [await createOrganization(server), await createOrganization(server)];
  const person = north.organizer;
  const sent = await invite(south.organizer, south, { email: person.email });

  assertRefused(await tryAccept(server, sent, { password: 'chosen by the inviter' }), 401);
  assert.equal((await person.ok.get('/profile')).memberships.length, 1);

  await tryAccept(server, sent, { displayName: 'Someone else' });
  const { displayName, memberships } = await person.ok.get('/profile');
  assert.equal(displayName, 'Marta Ruiz');
  assert.deepEqual(
    memberships.map(({ role }) => role),
    ['organizer', 'seller'],
  );
});

test('a second invitation changes no role or quota, and reactivates nobody', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a], quota: 3 });
  const again = () =>
    invite(organizer, organization, { email: seller.email, role: 'promoter', ...on(a, 9) });

  await tryAccept(server, await again());
  assert.equal((await seller.ok.get('/profile')).memberships[0].role, 'seller');
  assert.deepEqual(await quotasOf(seller, seller.membershipId), { A: 3 });

  await organizer.ok.patch(`/memberships/${seller.membershipId}`, { active: false });
  assertRefused(await tryAccept(server, await again()), 403, /deactivated/);
  assertRefused(await tryLogin(server, seller.email), 403);
});

test('a promoter invites only sellers, to their own events, and a seller nobody', async () => {
  const { organization, a, b } = await twoEvents(server);
  const promoter = await organization.invite('promoter', { events: [a] });
  const seller = await organization.invite('seller', { events: [a] });
  const outsider = await twoEvents(server);

  assert.equal((await tryInvite(promoter, organization, on(a, 2))).status, 201);
  assertRefused(await tryInvite(promoter, organization, on(b)), 404);
  assertRefused(await tryInvite(promoter, organization, { role: 'promoter' }), 403);
  assertRefused(await tryInvite(promoter, organization, { role: 'organizer' }), 403);
  assertRefused(await tryInvite(seller, organization, on(a)), 403);
  assertRefused(await tryInvite(outsider.organizer, organization), 404);
  assertRefused(await tryInvite(organization.organizer, organization, on(outsider.a)), 404);
  assert.equal((await pending(organization.organizer, organization)).length, 1);
});

test('a promoter’s invitation cannot give another promoter an event', async () => {
  const { organization, a } = await twoEvents(server);
  const promoter = await organization.invite('promoter', { events: [a] });
  const colleague = await organization.invite('promoter');
  const sent = await invite(promoter, organization, { email: colleague.email, ...on(a) });
  assertRefused(await tryAccept(server, sent), 403);
  assert.deepEqual(await quotasOf(colleague, colleague.membershipId), {});
});

test('an invitation is void for good once its sender has lost the right to send it', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const losses = [
    (path) => organizer.ok.patch(path, { active: false }),
    (path) => organizer.ok.patch(path, { role: 'seller' }),
    (path) => organizer.ok.delete(`${path}/assignments/${a.id}`),
  ];
  for (const lose of losses) {
    const promoter = await organization.invite('promoter', { events: [a] });
    const sent = await invite(promoter, organization, on(a));
    const path = `/memberships/${promoter.membershipId}`;
    await lose(path);
    assertRefused(await tryAccept(server, sent), 401, /no longer valid/);

    await organizer.ok.patch(path, { active: true, role: 'promoter' });
    await organizer.ok.put(`${path}/assignments/${a.id}`, {});
    assertRefused(await tryAccept(server, sent), 401, /no longer valid/);
  }
  assert.deepEqual(await pending(organizer, organization), []);
});

test('an earlier invitation does not undo a removal from an event', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a], quota: 3 });
  const assignments = [{ eventId: a.id }, { eventId: b.id, quota: 5 }];
  const sent = await invite(organizer, organization, { email: seller.email, assignments });

  await organizer.ok.delete(`/memberships/${seller.membershipId}/assignments/${a.id}`);
  await tryAccept(server, sent);
  assert.deepEqual(await quotasOf(seller, seller.membershipId), { B: 5 });
});

test('a spare invitation gives back no lost role, and brings nobody back', async () => {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const losses = [
    ({ membershipId }) => organizer.ok.patch(`/memberships/${membershipId}`, { role: 'seller' }),
    ({ membershipId }) => organizer.ok.patch(`/memberships/${membershipId}`, { active: false }),
    (colleague) => colleague.ok.post(`/organizations/${organization.id}/leave`),
  ];
  for (const lose of losses) {
    const colleague = await organization.invite('organizer');
    const { email } = colleague;
    const spare = await invite(organizer, organization, { email, role: 'organizer' });
    await lose(colleague);
    assertRefused(await tryAccept(server, spare), 401, /no longer valid/);
  }
});

test('a pending invitation is listed until it is revoked or seven days old', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const promoter = await organization.invite('promoter', { events: [a] });
  const revoked = await invite(organizer, organization, on(a, 4));

  const [listed] = await pending(organizer, organization);
  assert.deepEqual(listed.assignments, [
    { eventId: a.id, eventName: 'A', quota: 4, guestQuota: null, door: false },
  ]);
  assert.equal(Math.round((new Date(listed.expiresAt) - new Date(listed.createdAt)) / 3600e3), 168);
  assert.deepEqual(await pending(promoter, organization), []);
  assertRefused(await promoter.delete(`/invitations/${revoked.id}`), 404);
  await organizer.ok.delete(`/invitations/${revoked.id}`);

  const expired = await invite(organizer, organization);
  await server.sql('update private.invitations set expires_at = now() where id = $1', [expired.id]);
  for (const sent of [revoked, expired]) assertRefused(await tryAccept(server, sent), 401);
  assert.deepEqual(await pending(organizer, organization), []);
});

test('bad input is refused at its field, and stores nothing', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const twice = { assignments: [{ eventId: a.id }, { eventId: a.id, quota: 1 }] };
  const cases = { email: { email: 'ana' }, 'assignments.0.quota': on(a, -1), assignments: twice };
  for (const [field, input] of Object.entries(cases)) {
    const { status, body } = await tryInvite(organizer, organization, input);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
  assert.deepEqual(await pending(organizer, organization), []);
});
