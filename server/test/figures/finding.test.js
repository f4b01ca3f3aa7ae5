import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

test('events are found by words of their name or venue, however they are typed', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await createEvent({ name: 'Noche Eléctrica', venue: 'Sala Norte' });
  await createEvent({ name: '100% Jazz', venue: 'Patio Ñandú' });
  await createEvent({ name: 'Ночь', venue: '' });
  const found = async (words) =>
    (await organizer.ok.get(`/events?search=${encodeURIComponent(words)}`)).items.map(
      ({ name }) => name,
    );
  assert.deepEqual(await found('  ELECTRICA   norte '), ['Noche Eléctrica']);
  assert.deepEqual(await found('ÑANDU'), ['100% Jazz']);
  assert.deepEqual(await found('%'), ['100% Jazz']);
  assert.deepEqual(await found('Ночь'), ['Ночь']);
  assert.deepEqual(await found('jazz norte'), []);
  assert.equal((await found(' ')).length, 3);
});

test('a sale’s detail has its reference, tickets and reversals, and is the seller’s only if theirs', async () => {
  const { organizer, createEvent, invite, refund } = await createOrganization(server);
  const event = await createEvent();
  const ana = await invite('seller', { events: [event], displayName: 'Ana' });
  const online = await event.sell();
  const linked = await event.sell({ quantity: 3, amountCents: 10_000, sellerCode: ana.sellerCode });
  await refund(linked, { codes: [linked.tickets[1].code] });
  const { tickets } = await event.generate(ana);
  await organizer.ok.post(`/tickets/${tickets[0].id}/void`);
  const pathOf = (sale) => `/events/${event.id}/sales/${sale.id}`;

  const sale = await ana.ok.get(pathOf(linked));
  assert.deepEqual(
    [sale.reference, sale.channel, sale.sellerName, sale.originalAmountCents, sale.amountCents],
    [linked.reference, 'link', 'Ana', 10_000, 6667],
  );
  assert.deepEqual(
    sale.tickets.map(({ status, code }) => code ?? status),
    ['valid', 'void', 'valid'],
  );
  const inShort = ({ reversals }) => reversals.map((r) => [r.kind, r.amountCents, r.byName]);
  assert.deepEqual(inShort(sale), [['refund', 3333, null]]);

  const [made] = (await organizer.ok.get(`/events/${event.id}/sales?channel=generated`)).items;
  const generated = await organizer.ok.get(pathOf(made));
  assert.deepEqual(generated.tickets, [
    { status: 'void', code: tickets[0].code, holderName: 'Lucía Vega' },
  ]);
  assert.deepEqual(inShort(generated), [['void', 1500, 'Marta Ruiz']]);

  assert.equal((await ana.get(pathOf(online))).status, 404);
  const other = await createEvent();
  assert.equal((await organizer.get(`/events/${other.id}/sales/${online.id}`)).status, 404);
});

test('a sale’s detail tells two sellers of one name apart', async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const ana = await invite('seller', { events: [event], displayName: 'Ana Díaz' });
  const { id } = await event.sell({ sellerCode: ana.sellerCode });
  const emailOnSale = async () =>
    (await organizer.ok.get(`/events/${event.id}/sales/${id}`)).sellerEmail;
  assert.equal(await emailOnSale(), null);
  await invite('seller', { events: [event], displayName: 'ana diaz' });
  assert.equal(await emailOnSale(), ana.email);
});
