import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

test('the team sorts by its figures, for one event or between dates local to each event', async () => {
  const { id, organizer, invite, createEvent } = await createOrganization(server);
  const [madrid, lima] = [await createEvent(), await createEvent({ timezone: 'America/Lima' })];
  const [ana, ben] = await Promise.all([
    invite('seller', { displayName: 'Ana', events: [madrid] }),
    invite('seller', { displayName: 'Ben', events: [madrid, lima] }),
    invite('seller', { displayName: 'Abel' }),
  ]);
  const sell = (event, { sellerCode }, quantity, createdAt, amountCents = quantity * 100) =>
    event.sell({ sellerCode, quantity, createdAt, amountCents });
  await sell(madrid, ana, 1, '2025-09-30T23:59+02:00', 9000);
  await sell(madrid, ana, 2, '2025-10-01T00:00+02:00');
  await sell(madrid, ben, 8, '2025-11-01T00:00+01:00');
  await sell(lima, ben, 4, '2025-10-31T23:59-05:00');
  await madrid.generate(ana);

  const path = `/organizations/${id}/members?`;
  const listed = async (query) =>
    (await organizer.ok.get(path + query)).items.map((m) => `${m.displayName} ${m.sold}`).join();
  assert.equal(await listed(''), 'Abel 0,Ana 4,Ben 12');
  assert.equal(await listed('sort=sold'), 'Ben 12,Ana 4,Abel 0');
  assert.equal(await listed('sort=revenue'), 'Ana 4,Ben 12,Abel 0');
  assert.equal(await listed('sort=balance'), 'Ana 4,Abel 0,Ben 12');
  assert.equal(await listed(`eventId=${lima.id}`), 'Ben 4');
  const october = 'from=2025-10-01&to=2025-10-31';
  assert.equal(await listed(`sort=sold&${october}`), 'Ben 4,Ana 2,Abel 0');
  assert.equal(await listed(`sort=sold&${october}&eventId=${madrid.id}`), 'Ana 2,Ben 0');
  assert.equal(await listed('from=2025-11-01&search=ben'), 'Ben 8');
  assertRefused(await organizer.get(`${path}from=2025-10-02&to=2025-10-01`), 400);
  assertRefused(await organizer.get(`${path}from=2025-02-30`), 400);
});

test('a ranking is paged with nobody missed or repeated', async () => {
  const { id, organizer, createEvent, shop } = await createOrganization(server);
  const event = await createEvent({ capacity: 1000 });
  const sellers = await server.sql(
    `with sellers as (
       insert into app.memberships (organization_id, role)
       select $1, 'seller' from generate_series(1, 70) returning id, seller_code
     ), placed as (insert into app.event_assignments select $1, $2, id from sellers)
     select seller_code as "sellerCode" from sellers`,
    [id, event.id],
  );
  const sales = sellers.map((seller, place) =>
    event.sale({ ...seller, quantity: 1 + (place % 3) }),
  );
  await shop.ok.post('/shop/sales/batch', { sales });

  const path = `/organizations/${id}/members?sort=sold`;
  const first = await organizer.ok.get(path);
  const members = [
    ...first.items,
    ...(await organizer.ok.get(`${path}&cursor=${first.next}`)).items,
  ];
  assert.equal(new Set(members.map((member) => member.id)).size, 70);
  assert.deepEqual(
    members.map(({ sold }) => sold),
    sales.map(({ quantity }) => quantity).sort((a, b) => b - a),
  );
});

test('a ranking tells two people of one name apart', async () => {
  const { organizer, invite, createEvent } = await createOrganization(server);
  const events = [await createEvent()];
  const names = ['Ána Soler', 'ana soler', 'Ben'];
  const [first, second] = await Promise.all(
    names.map((displayName) => invite('seller', { displayName, events })),
  );
  for (const list of ['ranking', 'channels/link']) {
    const { sellers } = await organizer.ok.get(`/events/${events[0].id}/${list}`);
    const emails = names.map((wanted) => sellers.find(({ name }) => name === wanted).email);
    assert.deepEqual(emails, [first.email, second.email, null]);
  }
});
