import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countRowsRead } from '../support/rows-read.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const EVENTS = 30;

const server = useTestServer();

test('a sale reads no rows of other events, though the statistics know only one event', async () => {
  const { shop, createEvent, invite } = await createOrganization(server);
  const first = await createEvent();
  const { sellerCode } = await invite('seller', { events: [first] });
  await first.sell({ sellerCode });
  await server.sql('analyze');

  const events = await Promise.all(Array.from({ length: EVENTS }, () => createEvent()));
  const seller = await invite('seller', { events });
  const byLink = { sellerCode: seller.sellerCode, feeCents: 0, device: 'ios', alreadyPaid: false };
  await shop.ok.post('/shop/sales/batch', { sales: events.map((event) => event.sale(byLink)) });

  const rowsRead = await server.database.asOwner(({ query }) =>
    countRowsRead(query, '^(tallies|event_assignments)', () =>
      query('select private.record_shop_sales($1, $2, true)', [
        shop.keyId,
        JSON.stringify([events.at(-1).sale(byLink)]),
      ]),
    ),
  );
  assert.ok(rowsRead > 0 && rowsRead < EVENTS / 2, `The sale read ${rowsRead} rows`);
});
