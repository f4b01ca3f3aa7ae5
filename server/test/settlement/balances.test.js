import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isReopened } from '#core/settlement';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { createOrganization } from '../support/world.js';
import {
  figuresOf,
  historyOf,
  pay,
  refundLinkSale,
  rowOf,
  setTerms,
  settleLedger,
  settlementOf,
  tryPay,
  trySetTerms,
} from './support.js';

const server = useTestServer();

/** Ana holds €45 of an event that Diego promotes. */
async function anaHolds45() {
  const organization = await createOrganization(server);
  const event = await organization.createEvent();
  const [ana, diego] = await Promise.all([
    organization.invite('seller', { events: [event], displayName: 'Ana' }),
    organization.invite('promoter', { events: [event], displayName: 'Diego' }),
  ]);
  const { tickets } = await event.generate(ana, { quantity: 3 });
  return { organization, organizer: organization.organizer, event, ana, diego, tickets };
}

test('the ledger settles as worked out by hand, for the organizer and for each seller', async () => {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const { event, ana, ben } = await settleLedger(organization);

  for (const reader of [organizer, ana]) {
    assert.deepEqual(await figuresOf(reader, event, ana), [4500, 900, 2000, 1600]);
  }
  for (const reader of [organizer, ben]) {
    assert.deepEqual(await figuresOf(reader, event, ben), [2000, 2450, 0, -450]);
  }
  assert.equal((await organizer.ok.get(`/events/${event.id}/report`)).total.netCents, 30575);

  await refundLinkSale(server, organization, ben);
  assert.deepEqual(await figuresOf(ben, event, ben), [2000, 550, 0, 1450]);
});

test('commission is rounded once on the totals, half up', async () => {
  const { organizer, event, organization } = await anaHolds45();
  const ben = await organization.invite('seller', { events: [event] });
  await setTerms(organizer, event, 12.5);
  for (const amountCents of [3, 3, 3, 3]) await event.sell({ amountCents, ...codeOf(ben) });
  assert.equal((await rowOf(organizer, event, ben)).commissionCents, 2);
  assertRefused(await trySetTerms(organizer, event, 12.345), 400, /2 decimals/);
  assertRefused(await trySetTerms(organizer, event, 101), 400);
});
const codeOf = ({ sellerCode }) => ({ sellerCode });

test('a change of role, a removal or a deactivation alters no balance', async () => {
  const { organizer, event, ana, diego } = await anaHolds45();
  await event.generate(diego, { quantity: 2 });
  await setTerms(organizer, event, 10);
  const pathOf = ({ membershipId }) => `/memberships/${membershipId}`;

  for (const change of [
    () => organizer.ok.patch(pathOf(ana), { role: 'promoter' }),
    () => organizer.ok.patch(pathOf(diego), { role: 'seller' }),
    () => setTerms(organizer, event, 50).then(() => setTerms(organizer, event, 10)),
    () => organizer.ok.delete(`${pathOf(ana)}/assignments/${event.id}`),
    () => organizer.ok.patch(pathOf(ana), { active: false }),
  ]) {
    await change();
    assert.deepEqual(await figuresOf(organizer, event, ana), [4500, 450, 0, 4050]);
    assert.deepEqual(await figuresOf(organizer, event, diego), [3000, 0, 0, 3000]);
  }
});

test('the event’s terms cover what someone sold as a seller, and their own terms all of it', async () => {
  const { organizer, event, ana, diego } = await anaHolds45();
  const { tickets } = await event.generate(diego, { quantity: 20 });
  await setTerms(organizer, event, 10, 50);
  await organizer.ok.patch(`/memberships/${diego.membershipId}`, { role: 'seller' });
  await organizer.ok.patch(`/memberships/${ana.membershipId}`, { role: 'promoter' });
  for (const person of [diego, ana]) await event.generate(person);
  await organizer.ok.post(`/tickets/${tickets[0].id}/void`);
  assert.deepEqual(await figuresOf(organizer, event, diego), [30_000, 200, 0, 29_800]);
  assert.deepEqual(await figuresOf(organizer, event, ana), [6000, 600, 0, 5400]);
  await setTerms(organizer, event, 10, 0, diego);
  assert.deepEqual(await figuresOf(diego, event, diego), [30_000, 3000, 0, 27_000]);
});

test('own terms stand in for the event’s until they are taken away, and each change is kept', async () => {
  const { organizer, event, ana, diego } = await anaHolds45();
  await setTerms(diego, event, 0, 200, ana);
  await setTerms(organizer, event, 10);
  await setTerms(organizer, event, 10);
  assert.deepEqual(await figuresOf(ana, event, ana), [4500, 600, 0, 3900]);

  await organizer.ok.delete(`/events/${event.id}/commission/${ana.membershipId}`);
  assert.deepEqual(await figuresOf(ana, event, ana), [4500, 450, 0, 4050]);
  const { termChanges } = await historyOf(ana, event, ana);
  assert.deepEqual(
    termChanges.map((one) => [one.own, one.percent, one.perTicketCents, one.recordedBy]),
    [
      [true, null, null, 'Marta Ruiz'],
      [false, 10, 0, 'Marta Ruiz'],
      [true, 0, 200, 'Diego'],
    ],
  );
});

test('a payment that is sent again with its key counts once', async () => {
  const { organizer, event, ana } = await anaHolds45();
  const send = (amount) =>
    tryPay(organizer, event, ana, amount, { expectedPaidCents: 0 }, { 'idempotency-key': 'one' });
  const replies = await Promise.all([send(2000), send(2000)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 201]);
  assert.equal(replies[0].body.id, replies[1].body.id);
  assertRefused(await send(2500), 409);
  assert.deepEqual(await figuresOf(organizer, event, ana), [4500, 0, 2000, 2500]);
});

test('of two managers who settle one person at once, the second is told', async () => {
  for (const [amount, fields] of [[4500], [2000, { expectedPaidCents: 0 }]]) {
    const { organizer, event, ana, diego } = await anaHolds45();
    const replies = await Promise.all(
      [organizer, diego].map((manager) => tryPay(manager, event, ana, amount, fields)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
    const [first, refused] = replies[0].status === 201 ? ['Marta Ruiz', 1] : ['Diego', 0];
    assertRefused(replies[refused], 409, new RegExp(`^${first} has just recorded a payment`));
    assert.equal((await rowOf(organizer, event, ana)).paidCents, amount);
  }
});

test('a mistaken payment is corrected once, by its opposite', async () => {
  const { organizer, event, ana, diego } = await anaHolds45();
  const { id } = await pay(diego, event, ana, 4000, { note: ' At the bar ' });
  const correct = (amount) => tryPay(organizer, event, ana, amount, { correctsPaymentId: id });
  assertRefused(await correct(-400), 400);
  assert.equal((await correct(-4000)).status, 201);
  assertRefused(await correct(-4000), 409, /corrected already/);
  assertRefused(await tryPay(organizer, event, ana, 0), 400);

  const { payments } = await historyOf(ana, event, ana);
  assert.deepEqual(
    payments.map((one) => [one.amountCents, one.balanceAfterCents, one.note, one.recordedBy]),
    [
      [-4000, 4500, null, 'Marta Ruiz'],
      [4000, 500, 'At the bar', 'Diego'],
    ],
  );
});

test('the unsettled come first, and a void reopens a settled balance', async () => {
  const { organization, organizer, event, ana, tickets } = await anaHolds45();
  await organization.invite('seller', { events: [event], displayName: 'Abel' });
  await event.generate(organizer);
  await pay(organizer, event, ana, 4500);
  const listed = async () =>
    (await settlementOf(organizer, event)).items.map((row) => [row.displayName, isReopened(row)]);
  assert.deepEqual(await listed(), [
    ['Marta Ruiz', false],
    ['Ana', false],
    ['Abel', false],
  ]);

  await organizer.ok.post(`/tickets/${tickets[0].id}/void`);
  assert.deepEqual((await listed())[0], ['Ana', true]);
  assert.deepEqual(await figuresOf(organizer, event, ana), [3000, 0, 4500, -1500]);
});

test('a promoter settles with others on their own events, and never with themselves', async () => {
  const { organization, organizer, event, ana, diego } = await anaHolds45();
  const other = await organization.createEvent();
  assertRefused(await tryPay(diego, other, ana, 100), 404);
  assertRefused(await trySetTerms(diego, other, 10), 404);
  assertRefused(await tryPay(diego, event, diego, 100), 403);
  assertRefused(await trySetTerms(diego, event, 90, 0, diego), 403);
  await setTerms(organizer, event, 1, 0, diego);
  assertRefused(await diego.delete(`/events/${event.id}/commission/${diego.membershipId}`), 403);

  await setTerms(diego, event, 10);
  await organizer.ok.patch(`/memberships/${ana.membershipId}`, { role: 'promoter' });
  assertRefused(await trySetTerms(ana, event, 90), 403, /your own sales/);

  const { organizer: stranger } = await createOrganization(server);
  assertRefused(await tryPay(organizer, event, stranger, 100), 404);
});

test('the database shows a seller only their own money, and lets nobody rewrite it', async () => {
  const organization = await createOrganization(server);
  const { event, ana, ben } = await settleLedger(organization);
  await pay(organization.organizer, event, ben, -450);
  assert.equal((await settlementOf(ana, event)).items.length, 1);
  assertRefused(await ana.get(`/events/${event.id}/settlement/${ben.membershipId}`), 404);
  assert.deepEqual(await ana.ok.get('/balances'), { totals: [], items: [], next: null });

  async function sqlAs({ userId }, statement) {
    const [{ id }] = await server.sql('select id from private.sessions where user_id = $1', [
      userId,
    ]);
    return (await server.database.asMember(id, ({ query }) => query(statement))).rows;
  }
  for (const table of ['balances', 'payments', 'commission_terms']) {
    const read = `select membership_id from app.${table} where membership_id = '${ben.membershipId}'`;
    assert.equal((await sqlAs(ben, read)).length, 1);
    assert.deepEqual(await sqlAs(ana, read), []);
    for (const write of [
      `delete from app.${table}`,
      `update app.${table} set event_id = event_id`,
    ]) {
      await assert.rejects(sqlAs(organization.organizer, write), { code: '42501' });
    }
  }
});

test('a payment reaches the managers and that seller at once, and no other seller', async () => {
  const { organization, organizer, event, ana, diego } = await anaHolds45();
  const ben = await organization.invite('seller', { events: [event] });
  const sockets = await Promise.all(
    [diego, ana, ben].map((one) => openSocket(server, one, [event])),
  );
  await pay(organizer, event, ana, 1000);
  await event.generate(ben);
  const heard = await Promise.all(sockets.map(async (live) => (await live.next()).type));
  assert.deepEqual(heard, ['resync', 'resync', 'sale']);
  for (const { socket } of sockets) socket.close();
});

test('an open settlement is told to fetch again when a new seller first earns', async () => {
  const { organization, organizer, event } = await anaHolds45();
  await setTerms(organizer, event, 10);
  const live = await openSocket(server, organizer, [event]);
  const ben = await organization.invite('seller', { events: [event] });
  for (const quantity of [1, 2]) await event.generate(ben, { quantity });
  for (const type of ['resync', 'sale', 'sale']) assert.equal((await live.next()).type, type);
  live.socket.close();
});

test('open balances add up by currency, over the events that the reader manages', async () => {
  const { organization, organizer, event, ana, diego } = await anaHolds45();
  const second = await organization.createEvent();
  await organizer.ok.put(`/memberships/${ana.membershipId}/assignments/${second.id}`);
  await setTerms(organizer, second, 10);
  await second.sell(codeOf(ana));
  const abroad = await createOrganization(server, { currency: 'GBP' });
  const gig = await abroad.createEvent();
  await abroad.invite('promoter', { events: [gig], email: organizer.email });
  await gig.generate(abroad.organizer);

  const totalsFor = async (reader) =>
    (await reader.ok.get('/balances')).totals.map((one) => Object.values(one).join(' '));
  assert.deepEqual(await totalsFor(organizer), ['EUR 2 4500 150 2', 'GBP 2 1500 0 1']);
  assert.deepEqual(await totalsFor(diego), ['EUR 2 4500 0 1']);
  await pay(diego, event, ana, 4500);
  assert.deepEqual(await totalsFor(diego), []);
  const { items } = await organizer.ok.get('/balances');
  assert.deepEqual(
    items.map(({ id }) => id),
    [gig.id, second.id],
  );
});
