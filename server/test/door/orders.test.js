import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { assertRefused } from '../support/client.js';
import { startMailbox } from '../support/mailbox.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { until } from '../support/until.js';
import { fromNow } from '../support/world.js';
import { createNight, verdictOf } from './support.js';

const server = useTestServer();
const namesOf = (orders) => orders.map(({ holderName }) => holderName);

test('a search takes a name, email, code, barcode or reference, however it is typed', async () => {
  const { event, organizer, find, createEvent, path } = await createNight(server);
  const holder = { holderName: 'Seán O’Brien-Muñoz', holderEmail: 'sob.77@example.com' };
  const sale = await event.sell({
    ...holder,
    quantity: 2,
    barcodes: ['Bar/1', 'Bar/2'],
    reference: 'WEB-1001',
  });
  await event.generate(organizer, { holderName: 'Søren Groß', holderEmail: undefined });
  await (await createEvent()).sell(holder);
  const { code } = sale.tickets[1];
  const typedCode = `${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase();
  for (const typed of [
    'SEAN',
    "o'brien",
    'obrien',
    'O Brien',
    'munoz se',
    'SOB.77@example.com',
    typedCode,
    'Bar/2',
    'web-1001',
  ]) {
    assert.deepEqual(namesOf(await find(organizer, typed)), [holder.holderName], typed);
  }
  assert.deepEqual(namesOf(await find(organizer, 'soren gross')), ['Søren Groß']);
  for (const typed of ['sean smith', '%', "'", '\\ & ! :*'])
    assert.deepEqual(await find(organizer, typed), [], typed);
  const { items } = await organizer.ok.get(`${path}/tickets?search=Bar/2`);
  assert.deepEqual(
    items.map((ticket) => [ticket.code, ticket.status]),
    [[code, 'valid']],
  );
});

test('an imported order is found by its number, and admitted by its barcode', async () => {
  const { organizer, dani, find, admit, path } = await createNight(server);
  const file =
    'Order,Date,Ticket,Total,Holder name,Barcode\nA17,2026-03-13 21:05,General,15,Iván Soto,998877';
  const { id } = await organizer.ok.post(`${path}/imports`, Buffer.from(file));
  await organizer.ok.post(`/imports/${id}/confirm`);
  const order = await until(async () => (await find(organizer, '#a17'))[0]);
  assert.equal(order.reference, 'A17');
  assert.equal((await admit(dani, { code: '998877' })).body.holderName, 'Iván Soto');
});

test('the list and a search page without loss', async () => {
  const { organizer, addGuests, path } = await createNight(server);
  const guests = Array.from({ length: 70 }, (_, place) => ({
    name: `Guest ${place}`,
    quantity: 1,
  }));
  await addGuests(organizer, guests);
  for (const search of ['', 'guest']) {
    const first = await organizer.ok.get(`${path}/orders?search=${search}`);
    const second = await organizer.ok.get(`${path}/orders?search=${search}&cursor=${first.next}`);
    assert.deepEqual(
      namesOf([...first.items, ...second.items]).sort(),
      guests.map(({ name }) => name).sort(),
    );
    assert.equal(second.next, null);
  }
});

test('a seller lists their own orders, with no code or email of their link’s buyers', async () => {
  const { event, organizer, ana, find } = await createNight(server);
  await event.sell({
    sellerCode: ana.sellerCode,
    holderName: 'Leo Vega',
    holderEmail: 'buyer@example.com',
  });
  const [{ code }] = (await event.generate(ana)).tickets;
  await event.generate(organizer);
  const shown = (order) => [order.holderName, order.holderEmail, order.tickets[0].code];
  for (const search of ['', 'vega']) {
    assert.deepEqual((await find(ana, search)).map(shown).sort(), [
      ['Leo Vega', null, null],
      ['Lucía Vega', 'lucia@example.com', code],
    ]);
  }
  assert.deepEqual(await find(ana, 'buyer'), []);
});

test('voiding an order leaves whoever is in already', async () => {
  const { event, organizer, ana, admit, path } = await createNight(server);
  const { orderId } = await event.generate(ana, { quantity: 3 });
  await admit(organizer, { orderId });
  await organizer.ok.post(`${path}/orders/${orderId}/void`);
  assertRefused(await organizer.post(`${path}/orders/${orderId}/void`), 409);
  const { sold, revenueCents, quotaUsed } = await ana.ok.get(path);
  assert.deepEqual([sold, revenueCents, quotaUsed], [1, 1500, 1]);
  assertRefused(await organizer.post(`${path}/orders/${(await event.sell()).id}/void`), 409);
});

test('erased holders are gone from the database, and figures and tickets stay', async () => {
  const { id, event, organizer, shop, find, admit, path } = await createNight(server);
  const sale = event.sale({ holderName: 'Iván Soto', holderEmail: 'ivan@example.com' });
  const { id: orderId, tickets } = await shop.ok.post('/shop/sales', sale);
  await event.generate(organizer, { quantity: 2 });
  await organizer.ok.delete(`${path}/orders/${orderId}/holder`);
  assert.equal((await shop.post('/shop/sales', sale)).status, 200);
  assert.deepEqual(await find(organizer, 'ivan'), []);
  assert.deepEqual(namesOf(await find(organizer, '')), ['Lucía Vega', null]);
  assert.equal(verdictOf(await admit(organizer, tickets[0])), 201);

  assertRefused(await organizer.delete(`${path}/holders`), 409);
  await organizer.ok.patch(path, { startsAt: fromNow(-2 * DAY), endsAt: fromNow(-DAY) });
  const { rows } = await organizer.ok.get(`${path}/report`);
  await organizer.ok.delete(`${path}/holders`);
  assert.deepEqual(
    await server.sql(
      'select distinct holder_name, holder_email from app.tickets where organization_id = $1',
      [id],
    ),
    [{ holder_name: null, holder_email: null }],
  );
  assert.deepEqual((await organizer.ok.get(`${path}/report`)).rows, rows);
});

test('the door list is by name, with no void order', async () => {
  const { event, organizer, ana, addGuests, refund, path } = await createNight(server);
  await addGuests(
    ana,
    ['Zoe', 'Álvaro', 'bea'].map((name) => ({ name, quantity: 2 })),
  );
  await refund(await event.sell({ holderName: 'Carla' }));
  const reply = await fetch(`${server.url}${path}/door-list.csv`, {
    headers: { authorization: `Bearer ${organizer.token}` },
  });
  const [, ...lines] = (await reply.text()).trim().split('\r\n');
  assert.deepEqual(
    lines.map((line) => line.replaceAll('"', '').split(',', 6).join()),
    ['Álvaro', 'bea', 'Zoe'].map((name) => `${name},2,0,General,Guests,Ana`),
  );
});

test('valid tickets are mailed to their holder, unless the event is cancelled', async (t) => {
  const mailbox = await startMailbox();
  const mailing = await startTestServer({ SMTP_URL: mailbox.url });
  t.after(() => Promise.all([mailing.close(), mailbox.close()]));
  const { event, organizer, ana, dani, path } = await createNight(mailing, { venue: 'Sala Norte' });
  const { orderId, tickets } = await event.generate(ana, { quantity: 2 });
  const send = (person) => person.post(`${path}/orders/${orderId}/mail`);
  await organizer.ok.post(`/tickets/${tickets[0].id}/void`);
  assertRefused(await send(dani), 403);
  assert.notEqual((await send(ana)).body.mailed, false);
  const { text, attachments } = await mailbox.next('lucia@example.com');
  assert.match(text, new RegExp(`Sala Norte[^]*${tickets[1].code}`));
  assert.ok(!text.includes(tickets[0].code));
  assert.deepEqual(
    attachments.map(({ filename }) => filename),
    [`${tickets[1].code}.png`],
  );
  await organizer.ok.patch(path, { status: 'cancelled' });
  assert.equal(verdictOf(await send(ana)), 'event_cancelled');
});
