import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';
import { invite, quotasOf, tryAccept, twoEvents } from './support.js';

const server = useTestServer();
const pathOf = (person) => `/memberships/${person.membershipId}`;
const figuresOf = ({ sold, revenueCents, generated }) => [sold, revenueCents, generated];

async function everyPage(person, path) {
  const items = [];
  for (let query = ''; query !== null;) {
    const page = await person.ok.get(path + query);
    items.push(...page.items);
    query = page.next && `?cursor=${page.next}`;
  }
  return items;
}

test('a member’s figures cover the events that the reader manages', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const promoter = await organization.invite('promoter', { events: [a] });
  const ana = await organization.invite('seller', { events: [a, b], displayName: 'Ána' });
  await a.sell({ quantity: 3, sellerCode: ana.sellerCode });
  await a.sell({ quantity: 7 });
  await a.generate(ana, { quantity: 2 });
  await b.generate(ana, { quantity: 4, kind: 'invitation' });

  const listedFor = async (reader) => {
    const { items } = await reader.ok.get(`/organizations/${organization.id}/members?search=aNa`);
    return items.map(figuresOf);
  };
  assert.deepEqual(await listedFor(organizer), [[9, 7500, 6]]);
  assert.deepEqual(await listedFor(promoter), [[5, 7500, 2]]);
  assert.deepEqual(figuresOf(await ana.ok.get(pathOf(ana))), [9, 7500, 6]);
  assert.deepEqual(await quotasOf(promoter, ana.membershipId), { A: null });

  await organizer.ok.delete(`${pathOf(ana)}/assignments/${a.id}`);
  const { items } = await organizer.ok.get(`${pathOf(ana)}/events`);
  assert.deepEqual(items.map((event) => [event.name, event.assigned, ...figuresOf(event)]).sort(), [
    ['A', false, 5, 7500, 2],
    ['B', true, 4, 0, 4],
  ]);
});

test('sellers and other organizations cannot read the team', async () => {
  const organization = await createOrganization(server);
  const [seller, colleague] = [
    await organization.invite('seller'),
    await organization.invite('seller'),
  ];
  const { organizer: outsider } = await createOrganization(server);
  for (const list of ['members', 'invitations', 'assignable-events']) {
    assertRefused(await seller.get(`/organizations/${organization.id}/${list}`), 403);
    assertRefused(await outsider.get(`/organizations/${organization.id}/${list}`), 404);
  }
  for (const reader of [seller, outsider]) {
    assertRefused(await reader.get(pathOf(colleague)), 404);
    assertRefused(await reader.get(`${pathOf(colleague)}/events`), 404);
  }
});

test('the team and a member’s events are paged with nobody missed or repeated', async () => {
  const { id, organizer } = await createOrganization(server);
  await server.sql(
    `with people as (
       insert into private.accounts (email, password_hash)
       select gen_random_uuid() || '@example.com', '' from generate_series(1, 120) returning id
     ), named as (
       insert into app.profiles (user_id, display_name)
       select id, (array[E'Ál\\nvaro', 'bea', 'Bea'])[1 + row_number() over () % 3] from people
     ), events as (
       insert into app.events (organization_id, name, starts_at, ends_at, timezone, capacity)
       select $1, 'Night', now() + n % 2 * interval '1 day', now() + interval '2 days', 'UTC', 1
       from generate_series(1, 110) n returning id
     ), assigned as (insert into app.event_assignments select $1, id, $2 from events)
     insert into app.memberships (user_id, organization_id, role, active)
     select id, $1, 'seller', row_number() over () > 30 from people`,
    [id, organizer.membershipId],
  );
  const members = await everyPage(organizer, `/organizations/${id}/members`);
  assert.equal(new Set(members.map((member) => member.id)).size, 120);
  assert.deepEqual(
    members.map(({ active }) => active),
    [...Array(90).fill(true), ...Array(30).fill(false)],
  );

  const events = await everyPage(organizer, `${pathOf(organizer)}/events`);
  assert.deepEqual([events.length, new Set(events.map(({ eventId }) => eventId)).size], [110, 110]);
});

test('an event’s quota overrides the member’s own, and either can be lifted', async () => {
  const { organization, organizer, a, b } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a] });
  await organizer.ok.patch(pathOf(seller), { generationQuota: 10 });
  await organizer.ok.put(`${pathOf(seller)}/assignments/${b.id}`, { quota: 0 });
  await organizer.ok.put(`${pathOf(seller)}/assignments/${b.id}`);
  await organizer.ok.patch(pathOf(seller), { active: true });
  assert.deepEqual(await quotasOf(seller, seller.membershipId), { A: 10, B: 0 });

  await organizer.ok.put(`${pathOf(seller)}/assignments/${b.id}`, { quota: null });
  assert.deepEqual(await quotasOf(seller, seller.membershipId), { A: 10, B: 10 });
  await organizer.ok.patch(pathOf(seller), { generationQuota: null });
  assert.deepEqual(await quotasOf(seller, seller.membershipId), { A: null, B: null });
});

test('a promoter assigns sellers on their own events, and does nothing else to the team', async () => {
  const { organization, a, b } = await twoEvents(server);
  const promoter = await organization.invite('promoter', { events: [a] });
  const seller = await organization.invite('seller', { events: [b], quota: 1 });
  const assignment = (person, event) => `${pathOf(person)}/assignments/${event.id}`;

  const { items } = await promoter.ok.get(`/organizations/${organization.id}/assignable-events`);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['A'],
  );
  await promoter.ok.put(assignment(seller, a), { quota: 2 });
  assertRefused(await seller.put(assignment(seller, a), { quota: 99 }), 403);
  assertRefused(await promoter.delete(assignment(seller, b)), 404);
  assertRefused(await promoter.put(assignment(promoter, b)), 404);
  assertRefused(await promoter.put(assignment(await organization.invite('promoter'), a)), 403);
  for (const change of [{ active: false }, { role: 'organizer' }, { generationQuota: 5 }]) {
    assertRefused(await promoter.patch(pathOf(seller), change), 403);
    assertRefused(await seller.patch(pathOf(seller), change), 403);
  }
  assert.deepEqual(await quotasOf(seller, seller.membershipId), { A: 2, B: 1 });

  await promoter.ok.delete(assignment(seller, a));
  assert.deepEqual(await quotasOf(seller, seller.membershipId), { B: 1 });
});

test('the last organizer cannot step down, until there is another', async () => {
  const { id, organizer, invite } = await createOrganization(server);
  const seller = await invite('seller');
  const needsOne = /Norte Live needs an organizer/;
  assertRefused(await organizer.patch(pathOf(organizer), { active: false }), 409, needsOne);
  assertRefused(await organizer.patch(pathOf(organizer), { role: 'promoter' }), 409, needsOne);
  assertRefused(await organizer.post(`/organizations/${id}/leave`), 409, needsOne);

  await organizer.ok.patch(pathOf(seller), { role: 'organizer' });
  assert.equal((await seller.ok.get('/profile')).memberships[0].role, 'organizer');
  await organizer.ok.post(`/organizations/${id}/leave`);
});

test('organizers who all step down at once leave one in place', async () => {
  const { organizer, invite } = await createOrganization(server);
  const organizers = [
    organizer,
    ...(await Promise.all([1, 2, 3, 4, 5].map(() => invite('organizer')))),
  ];
  const replies = await Promise.all(
    organizers.map((person) => person.patch(pathOf(person), { role: 'seller' })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 204, 204, 204, 204, 409]);
  const profiles = await Promise.all(organizers.map((person) => person.ok.get('/profile')));
  assert.equal(profiles.filter(({ memberships }) => memberships[0].role === 'organizer').length, 1);
});

test('someone who left keeps their sales, and returns only by accepting an invitation', async () => {
  const { organization, organizer, a } = await twoEvents(server);
  const seller = await organization.invite('seller', { events: [a] });
  await a.generate(seller, { quantity: 2 });
  await seller.ok.post(`/organizations/${organization.id}/leave`);

  assertRefused(await seller.get('/profile'), 403);
  assertRefused(await organizer.patch(pathOf(seller), { active: true }), 409, /has left/);
  assertRefused(await organizer.put(`${pathOf(seller)}/assignments/${a.id}`), 409, /has left/);

  await tryAccept(server, await invite(organizer, organization, { email: seller.email }));
  const member = await organizer.ok.get(pathOf(seller));
  assert.deepEqual([member.active, member.left, member.sold], [true, false, 2]);
  assert.deepEqual(await quotasOf(seller, seller.membershipId), {});
});
