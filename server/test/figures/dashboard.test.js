import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHANNELS } from '#core/channels';
import { sum } from '#core/figures';
import { pace } from '#core/pace';
import { DAY, HOUR, MINUTE } from '#core/time';
import { assertRefused } from '../support/client.js';
import { sellLedger } from '../support/ledger.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

let norte, event, ana, ben;
const server = useTestServer({
  async setUp() {
    norte = await createOrganization(server);
    ({ event, ana, ben } = await sellLedger(norte));
  },
});

const read = (person, path, { id } = event) => person.ok.get(`/events/${id}/${path}`);
const pair = ({ sold, revenueCents }) => [sold, revenueCents];
const named = (rows) => rows.map((row) => [row.name, ...pair(row)]);

test('the list, the summary and every part of the dashboard agree', async () => {
  const dashboard = await read(norte.organizer, 'dashboard');
  const { items } = await norte.organizer.ok.get('/events');
  const totals = [
    dashboard,
    await read(norte.organizer, 'summary'),
    items.find(({ id }) => id === event.id),
    dashboard.cumulative.at(-1),
    sum(dashboard.minutes),
  ];
  for (const total of totals) assert.deepEqual(pair(total), [17, 32000]);
  assert.deepEqual([dashboard.capacity, dashboard.seq, dashboard.ownSales], [100, 12, false]);
  assert.deepEqual(dashboard.channels, {
    online: { sold: 6, revenueCents: 13000 },
    link: { sold: 5, revenueCents: 12500 },
    generated: { sold: 4, revenueCents: 6500 },
    guest: { sold: 2, revenueCents: 0 },
  });
  assert.deepEqual(named(dashboard.ticketTypes), [
    ['General', 12, 20000],
    ['VIP', 5, 12000],
  ]);
  for (const channel of CHANNELS) {
    const detail = await read(norte.organizer, `channels/${channel}`);
    assert.deepEqual(pair(detail), pair(dashboard.channels[channel]));
    assert.deepEqual(pair(detail.cumulative.at(-1)), pair(detail));
  }
});

test('a channel ranks who sold it, those at zero included', async () => {
  const sellers = async (name) => named((await read(norte.organizer, `channels/${name}`)).sellers);
  assert.deepEqual(await sellers('generated'), [
    ['Ana', 3, 4500],
    ['Ben', 1, 2000],
  ]);
  assert.deepEqual(await sellers('guest'), [
    ['Ana', 2, 0],
    ['Ben', 0, 0],
  ]);
  assert.deepEqual(await sellers('online'), []);
});

test('a seller’s replies hold their own sales and nothing of anyone else’s', async () => {
  const hers = await read(ana, 'dashboard');
  assert.deepEqual([...pair(hers), hers.quotaUsed, hers.seq, hers.ownSales], [8, 9000, 5, 4, true]);
  const his = await read(ben, 'dashboard');
  assert.deepEqual([...pair(his), his.quotaUsed], [3, 10000, 1]);
  const parts = [his.ticketTypes, his.minutes, Object.values(his.channels)].map(sum);
  for (const total of [...parts, his.cumulative.at(-1), await read(ben, 'summary')]) {
    assert.deepEqual(pair(total), [3, 10000]);
  }
  for (const sales of [his.latestSales, (await read(ben, 'sales')).items]) {
    assert.deepEqual(
      sales.map(({ sellerName }) => sellerName),
      ['Ben', 'Ben'],
    );
  }
  const link = await read(ben, 'channels/link');
  assert.deepEqual([pair(link), link.sellers], [[2, 8000], []]);
});

test('an event that the reader may not see is not found', async () => {
  const strangers = [await norte.invite('promoter'), await norte.invite('seller')];
  for (const person of [...strangers, (await createOrganization(server)).organizer]) {
    for (const path of ['summary', 'dashboard', 'channels/link', 'sales', 'statistics', 'report']) {
      assertRefused(await person.get(`/events/${event.id}/${path}`), 404);
    }
  }
});

test('the feed shows what remains of a refunded or voided sale', async () => {
  const { latestSales } = await read(norte.organizer, 'dashboard');
  const reversed = latestSales.filter((sale) => sale.reversedQuantity > 0);
  assert.deepEqual(
    reversed.map((sale) => [sale.channel, sale.quantity, sale.amountCents, sale.reversedQuantity]),
    [
      ['online', 0, 0, 2],
      ['generated', 3, 4500, 1],
    ],
  );
});

test('sales page without loss when many share an instant, and filter by channel', async () => {
  const busy = await norte.createEvent({ capacity: 200 });
  const createdAt = fromNow(-HOUR);
  const sales = Array.from({ length: 120 }, () => busy.sale({ createdAt }));
  await norte.shop.ok.post('/shop/sales/batch', { sales });
  await busy.generate(norte.organizer);

  const pages = [await read(norte.organizer, 'sales', busy)];
  while (pages.at(-1).next) {
    pages.push(await read(norte.organizer, `sales?cursor=${pages.at(-1).next}`, busy));
  }
  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  assert.deepEqual([pages.length, ids.length, new Set(ids).size], [3, 121, 121]);
  const generated = await read(norte.organizer, 'sales?channel=generated', busy);
  assert.deepEqual(generated, { items: [pages[0].items[0]], next: null });
  for (const query of ['channel=door', 'cursor=YQpi']) {
    assertRefused(await norte.organizer.get(`/events/${busy.id}/sales?${query}`), 400);
  }
});

test('the step of the line widens with its range, and pace counts only what is recent', async () => {
  const slow = await norte.createEvent();
  const steps = [(await read(norte.organizer, 'dashboard', slow)).cumulativeStep];
  let dashboard;
  for (const age of [0, 30 * MINUTE, 8 * HOUR, 3 * DAY, 183 * DAY, 300 * DAY]) {
    await slow.sell({ createdAt: fromNow(-age) });
    dashboard = await read(norte.organizer, 'dashboard', slow);
    steps.push(dashboard.cumulativeStep);
    assert.deepEqual(pair(dashboard.cumulative.at(-1)), pair(dashboard));
  }
  assert.deepEqual(steps, ['minute', 'minute', 'minute', 'fiveMinutes', 'hour', 'day', 'week']);
  const { last15Minutes, lastHour } = pace(dashboard, Date.parse(dashboard.updatedAt));
  assert.deepEqual([last15Minutes.sold, lastHour.sold], [1, 2]);
});
