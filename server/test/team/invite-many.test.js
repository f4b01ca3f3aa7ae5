import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { quotasOf, tryAccept, tryInvite, twoEvents } from '../accounts/support.js';
import { assertRefused } from '../support/client.js';
import { startMailbox } from '../support/mailbox.js';
import { useTestServer } from '../support/server.js';
import { uniqueEmail } from '../support/world.js';

const mailbox = await startMailbox();
const server = useTestServer({ env: { SMTP_URL: mailbox.url } });
after(() => mailbox.close());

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

test('each person of a list is mailed their own link, and a repeat mails nobody again', async (t) => {
  const { organization, organizer } = await twoEvents(server);
  const people = Array.from({ length: 5 }, () => ({ email: uniqueEmail() }));
  const { mock: mails } = t.mock.method(server.app.mailer, 'send');
  const send = () =>
    organizer.ok.post(`/organizations/${organization.id}/invitations/batch`, {
      people,
      role: 'seller',
    });
  for (const { email, invitationLink } of (await send()).items) {
    assert.ok((await mailbox.next(email)).text.includes(invitationLink));
  }
  assert.ok((await send()).items.every(({ mailed }) => mailed));
  assert.equal(mails.callCount(), people.length);
});

test('one sender has at most 2,000 unused invitations', async () => {
  const { organization, organizer } = await twoEvents(server);
  await server.sql(
    `insert into private.invitations (token_hash, organization_id, email, role, sender_id)
     select uuid_send(gen_random_uuid()), $1, n || '@example.com', 'seller', $2
     from generate_series(1, 1999) n`,
    [organization.id, organizer.membershipId],
  );
  assert.equal((await tryInvite(organizer, organization)).status, 201);
  assertRefused(await tryInvite(organizer, organization), 429, /2,000 unused/);
});
