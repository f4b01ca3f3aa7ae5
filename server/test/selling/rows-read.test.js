import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSession } from '../../src/http/access.js';
import { countRowsRead } from '../support/rows-read.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const EVENTS = 30;
const BY_EVENT = '^(tallies|event_assignments)';

let shop, seller, events, byLink;
// The database's statistics date from when there was only one event.
const server = useTestServer({
  async setUp() {
    const { createEvent, invite, ...organization } = await createOrganization(server);
    ({ shop } = organization);
    const first = await createEvent();
    const { sellerCode } = await invite('seller', { events: [first] });
    await first.sell({ sellerCode });
    await server.sql('analyze');

    events = await Promise.all(Array.from({ length: EVENTS }, () => createEvent()));
    seller = await invite('seller', { events });
    byLink = { sellerCode: seller.sellerCode, feeCents: 0, device: 'ios', alreadyPaid: false };
    await shop.ok.post('/shop/sales/batch', { sales: events.map((event) => event.sale(byLink)) });
  },
});

test('a sale reads no rows of other events', async () => {
  const rowsRead = await server.database.asOwner(({ query }) =>
    countRowsRead(query, BY_EVENT, () =>
      query('select private.record_shop_sales($1, $2, true)', [
        shop.keyId,
        JSON.stringify([events.at(-1).sale(byLink)]),
      ]),
    ),
  );
  assert.ok(rowsRead > 0 && rowsRead < EVENTS / 2, `The sale read ${rowsRead} rows`);
});

test('a list of events looks each one’s figures up by their whole key', async () => {
  const session = await findSession(server.database, seller.token);
  const rowsRead = await server.database.asMember(session.id, async ({ query }) => {
    // As in tables too large to scan.
    await query('set local enable_seqscan = off');
    return countRowsRead(query, BY_EVENT, () =>
      query('select * from app.my_events where id = any(array(select unnest($1::uuid[])))', [
        events.map(({ id }) => id),
      ]),
    );
  });
  assert.ok(rowsRead > 0 && rowsRead < EVENTS * 6, `The list read ${rowsRead} rows`);
});
