import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invite, quotasOf, tryAccept, tryInvite, twoEvents } from '../accounts/support.js';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, PASSWORD, uniqueEmail } from '../support/world.js';

const server = useTestServer();
const pending = async ({ id, organizer }) =>
  (await organizer.ok.get(`/organizations/${id}/invitations`)).items;
const preview = ({ invitationToken: token }) =>
  server.anonymous.ok.post('/auth/invitation-preview', { token });

async function quotasAfter(invitation) {
  const seller = server.client((await tryAccept(server, invitation)).body.accessToken);
  return quotasOf(seller, (await seller.ok.get('/profile')).memberships[0].id);
}

/** Invites one new email to event A once for each quota. */
async function inviteWith({ organization, organizer, a }, ...quotas) {
  const [email, sent] = [uniqueEmail(), []];
  for (const quota of quotas) {
    sent.push(
      await invite(organizer, organization, { email, assignments: [{ eventId: a.id, quota }] }),
    );
  }
  return sent;
}

test('the latest quota stands whichever invitation is used, unless it was revoked', async () => {
  const world = await twoEvents(server);
  const [first] = await inviteWith(world, 3, 5);
  const listed = (await pending(world.organization)).map(({ assignments }) => assignments[0].quota);
  assert.deepEqual(listed, [5, 5]);
  assert.deepEqual(await quotasAfter(first), { A: 5 });

  const [kept, revoked] = await inviteWith(world, 3, 500);
  await world.organizer.ok.delete(`/invitations/${revoked.id}`);
  assert.deepEqual(await quotasAfter(kept), { A: 3 });
});

test('adding a seller to an event again with no quota erases none', async () => {
  const world = await twoEvents(server);
  const [, second] = await inviteWith(world, 3, null);
  assert.deepEqual(await quotasAfter(second), { A: 3 });

  const { organization, organizer, a } = world;
  const { membershipId, email } = await organization.invite('seller', { events: [a], quota: 4 });
  await organizer.ok.put(`/memberships/${membershipId}/assignments/${a.id}`, {});
  const assignments = [{ eventId: a.id, quota: null }];
  assert.deepEqual(
    await quotasAfter(await invite(organizer, organization, { email, assignments })),
    { A: 4 },
  );
});

test('an invitation to a member shows the role and quota that they will keep', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const { email } = await organization.invite('seller', { events: [a], quota: 3 });
  const assignments = [{ eventId: a.id, quota: 9 }];
  const sent = await invite(organizer, organization, { email, role: 'organizer', assignments });

  const { role, isMember } = await preview(sent);
  assert.deepEqual([role, isMember, sent.outcome], ['seller', true, 'other_role']);
  const [listed] = await pending(organization);
  assert.deepEqual([listed.role, listed.assignments[0].quota], ['seller', 3]);
});

test('the preview and the pending list give the guest quota and door duty that will hold', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const email = uniqueEmail();
  const placeOf = ({ quota, guestQuota, door }) => ({ quota, guestQuota, door });
  const place = { quota: null, guestQuota: 2, door: true };
  const sent = await invite(organizer, organization, {
    email,
    assignments: [{ eventId: a.id, ...place }],
  });
  assert.deepEqual((await pending(organization))[0].assignments.map(placeOf), [place]);

  const keptDespite = async (asked) => {
    const { items } = await organizer.ok.post(
      `/organizations/${organization.id}/invitations/preview`,
      {
        people: [{ email }],
        role: 'seller',
        assignments: [{ eventId: a.id, ...asked }],
      },
    );
    return items[0].keptQuotas.map(placeOf);
  };
  assert.deepEqual(await keptDespite({}), [place]);
  assert.deepEqual(await keptDespite({ guestQuota: 5, door: false }), []);
  await tryAccept(server, sent);
  assert.deepEqual(await keptDespite({ guestQuota: 5, door: false }), [place]);
});

test('an invitation that is sent again stays one, and both links open it', async () => {
  const organization = await createOrganization(server);
  const body = { email: uniqueEmail(), role: 'seller' };
  const send = () => tryInvite(organization.organizer, organization, body);
  const [lost, repeat] = [await send(), await send()];
  assert.deepEqual([lost.status, repeat.status, repeat.body.id], [201, 200, lost.body.id]);
  assert.equal((await pending(organization)).length, 1);
  assert.deepEqual(await preview(lost.body), await preview(repeat.body));

  await organization.organizer.ok.delete(`/invitations/${lost.body.id}`);
  for (const reply of [lost, repeat]) assertRefused(await tryAccept(server, reply.body), 401);
});

test('an invitation follows an account whose email changes before it is used', async () => {
  const [north, south] = [await createOrganization(server), await createOrganization(server)];
  const person = north.organizer;
  const sent = await invite(south.organizer, south, { email: person.email });
  const email = uniqueEmail();
  await person.ok.put('/profile/email', { email, currentPassword: PASSWORD });

  const offer = await preview(sent);
  assert.equal(offer.hasAccount, true);
  assert.ok(!JSON.stringify([offer, await pending(south)]).includes(email));
  assertRefused(await tryAccept(server, sent, { password: 'chosen by the inviter' }), 401);
  await tryAccept(server, sent);
  assert.equal((await person.ok.get('/profile')).memberships.length, 2);
});

test('an invitation to an address with no account can join the account that its holder has', async () => {
  const [north, south] = [await createOrganization(server), await createOrganization(server)];
  const person = north.organizer;
  const mine = { accountEmail: person.email };
  const ofAnother = await invite(south.organizer, south, {
    email: (await north.invite('seller')).email,
  });
  assertRefused(await tryAccept(server, ofAnother, mine), 400);

  const { body: sent } = await tryInvite(south.organizer, south);
  assertRefused(await tryAccept(server, sent, { ...mine, password: 'not her password' }), 401);
  assertRefused(await tryAccept(server, sent, { accountEmail: uniqueEmail() }), 401);
  assert.equal((await tryAccept(server, sent, mine)).status, 200);
  assert.equal((await person.ok.get('/profile')).memberships.length, 2);
});
