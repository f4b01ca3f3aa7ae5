import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { PASSWORD, createOrganization } from '../support/world.js';

const server = useTestServer();

async function createTeam(fields) {
  const norte = await createOrganization(server);
  const [event, other] = [await norte.createEvent(fields), await norte.createEvent()];
  const invite = (role, displayName) => norte.invite(role, { displayName, events: [event, other] });
  const open = (person) => openSocket(server, person, [event, other]);
  // Messages keep their order, so what has not come before a later one of `other` never will.
  async function heardBy(live, seller) {
    await other.sell({ sellerCode: seller?.sellerCode });
    const heard = [await live.next()];
    while (heard.at(-1).eventId !== other.id) heard.push(await live.next());
    return heard.filter(({ eventId }) => eventId === event.id);
  }
  return { norte, event, other, invite, open, heardBy, ana: await invite('seller', 'Ana') };
}

const brief = (messages) => messages.map(({ type, seq }) => [type, seq].join(' ').trim());

test('a sale and its refund are announced with what is needed to merge them', async () => {
  const { norte, event, ana } = await createTeam();
  await event.sell();
  const live = await openSocket(server, norte.organizer);
  assert.deepEqual(await live.follow(event), { type: 'following', eventId: event.id, seq: 1 });

  const createdAt = '2026-05-01T10:00:00.250Z';
  const sale = await event.sell({ quantity: 2, sellerCode: ana.sellerCode, createdAt });
  await norte.refund(sale, { quantity: 1 });
  const announced = await live.nextOf('sale');
  assert.deepEqual(announced, {
    type: 'sale',
    eventId: event.id,
    seq: 2,
    saleId: sale.id,
    ticketTypeId: event.types.General.id,
    ticketTypeName: 'General',
    channel: 'link',
    quantity: 2,
    amountCents: 3000,
    createdAt,
    sellerId: ana.membershipId,
    sellerName: 'Ana',
  });
  const refund = { type: 'reversal', seq: 3, quantity: 1, amountCents: 1500 };
  assert.deepEqual(await live.next(), { ...announced, ...refund });
});

test('managers hear everything; a seller hears their own, counted from 1', async () => {
  const { norte, event, invite, open, heardBy, ana } = await createTeam();
  const [ben, promoter] = [await invite('seller'), await invite('promoter')];
  const sockets = await Promise.all([norte.organizer, promoter, ana, ben].map(open));
  await event.sell();
  await event.sell({ sellerCode: ben.sellerCode });
  await event.generate(promoter);
  const { tickets } = await event.generate(ana);
  await norte.organizer.ok.post(`/tickets/${tickets[0].id}/void`);

  const everything = ['sale 1', 'sale 2', 'sale 3', 'sale 4', 'reversal 5'];
  assert.deepEqual(brief(await heardBy(sockets[0])), everything);
  assert.deepEqual(brief(await heardBy(sockets[1])), everything);
  assert.deepEqual(brief(await heardBy(sockets[2], ana)), ['sale 1', 'reversal 2']);
  assert.deepEqual(brief(await heardBy(sockets[3], ben)), ['sale 1']);
});

test('of other people’s sales a seller hears only the sell-out, and nothing of a batch', async () => {
  const { norte, event, open, heardBy, ana } = await createTeam({ capacity: 1000 });
  const [hers, organizers] = [await open(ana), await open(norte.organizer)];
  const sales = Array.from({ length: 999 }, () => event.sale());
  await norte.shop.ok.post('/shop/sales/batch', { sales });
  assert.deepEqual(brief(await heardBy(hers, ana)), []);
  assert.deepEqual(brief(await heardBy(organizers)), ['resync']);
  await event.sell();
  assert.deepEqual(brief(await heardBy(hers, ana)), ['resync']);
});

test('an edit asks every reader to fetch again, and unfollow ends it all', async () => {
  const { norte, event, open, heardBy, other, ana } = await createTeam();
  const live = await open(ana);
  await norte.organizer.ok.patch(`/events/${event.id}`, { capacity: 50 });
  assert.deepEqual(await live.next(), { type: 'resync', eventId: event.id });
  live.send({ type: 'unfollow', eventId: event.id });
  await live.follow(other);
  await event.generate(ana);
  assert.deepEqual(await heardBy(live, ana), []);
});

test('nobody follows an event that they may not see', async () => {
  const { norte, event } = await createTeam();
  const { organizer: rival } = await createOrganization(server);
  for (const person of [rival, await norte.invite('promoter'), await norte.invite('seller')]) {
    const live = await openSocket(server, person);
    for (const id of [event.id, 'not an id']) {
      const refusal = { type: 'error', eventId: id, code: 'not_found', message: 'Event not found' };
      assert.deepEqual(await live.follow({ id }), refusal);
      await event.sell();
    }
    assert.deepEqual(live.unread, []);
  }
});

/** Commits a change of rights and a sale together, the closest that one can follow the other. */
const withSaleRightAfter = (event, sellerId, statement, values) =>
  server.database.asOwner(async ({ query }) => {
    await query(statement, values);
    const sale = { type: 'sale', seq: 1, sellerSeq: 1, sellerId, createdAt: new Date() };
    await query('select private.announce($1)', [
      { kind: 'changes', eventId: event.id, items: [sale] },
    ]);
  });

test('removal from an event silences it at once, and leaves the others', async () => {
  const { event, open, heardBy, ana } = await createTeam();
  const live = await open(ana);
  await withSaleRightAfter(
    event,
    ana.membershipId,
    'delete from app.event_assignments where event_id = $1 and membership_id = $2',
    [event.id, ana.membershipId],
  );
  assert.deepEqual(brief(await heardBy(live, ana)), ['error']);
});

test('a promoter made a seller hears only their own from that moment', async () => {
  const { event, invite, open } = await createTeam();
  const promoter = await invite('promoter');
  const live = await open(promoter);
  await withSaleRightAfter(
    event,
    null,
    `update app.memberships set role = 'seller' where id = $1`,
    [promoter.membershipId],
  );
  assert.deepEqual(brief([await live.next(), await live.next()]), ['resync', 'resync']);
  await event.sell();
  await event.generate(promoter);
  const { channel, seq } = await live.nextOf('sale');
  assert.deepEqual([channel, seq], ['generated', 1]);
});

test('a change that takes no rights away says so and loses no sale', async () => {
  const { event, open, ana } = await createTeam();
  const live = await open(ana);
  await withSaleRightAfter(
    event,
    ana.membershipId,
    `update app.profiles set notify_sales = not notify_sales where user_id = $1`,
    [ana.userId],
  );
  assert.deepEqual(await live.next(), { type: 'access' });
  assert.equal((await live.nextOf('sale')).seq, 1);
});

test('deactivation, sign-out and a password change elsewhere each close the socket', async () => {
  const { norte, event, invite, open } = await createTeam();
  const endings = [
    (person) => norte.organizer.ok.patch(`/memberships/${person.membershipId}`, { active: false }),
    (person) => person.ok.post('/auth/logout'),
    async ({ email }) => {
      const session = await server.anonymous.ok.post('/auth/login', { email, password: PASSWORD });
      const change = { currentPassword: PASSWORD, newPassword: 'another long password' };
      await server.client(session.accessToken).ok.put('/profile/password', change);
    },
  ];
  for (const end of endings) {
    const promoter = await invite('promoter');
    const live = await open(promoter);
    await end(promoter);
    await event.sell();
    assert.equal(await live.closed, 4401);
    assert.deepEqual(live.unread, []);
  }
});
