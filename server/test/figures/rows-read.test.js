import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#core/time';
import { readComparison } from '../../src/features/comparison/replies.js';
import { listSales, readChannel, readDashboard } from '../../src/features/dashboard/replies.js';
import { readTimeline } from '../../src/features/dashboard/timeline.js';
import { findEvent } from '../../src/features/events/event.js';
import { readTotals } from '../../src/features/overview/totals.js';
import { listEventTickets, listMemberTickets } from '../../src/features/tickets/queries.js';
import { findSession } from '../../src/http/access.js';
import { countRowsRead } from '../support/rows-read.js';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const MADE_IN_APP = 300;

let event, duplicate, people;
const server = useTestServer({
  async setUp() {
    const { organizer, shop, createEvent, invite } = await createOrganization(server);
    event = await createEvent({ capacity: 10_000 });
    duplicate = await createEvent({ duplicatedFrom: event.id, ticketTypes: [] });
    const promoter = await invite('promoter', { events: [event, duplicate] });
    const seller = await invite('seller', { events: [event, duplicate] });
    people = { organizer, promoter, seller };
    for (let batch = 0; batch < 6; batch += 1) {
      const sales = Array.from({ length: 1000 }, (_, index) =>
        event.sale({
          createdAt: fromNow(-(batch * 1000 + index) * 5 * MINUTE),
          sellerCode: index % 2 ? seller.sellerCode : undefined,
        }),
      );
      await shop.ok.post('/shop/sales/batch', { sales });
    }
    for (let made = 0; made < MADE_IN_APP; made += 1) await event.generate(seller);
    await server.sql('analyze');
  },
});

/** Asserts for each role that `read(query)` takes under `most` rows from the matching relations. */
async function assertReadsUnder(most, relations, read) {
  for (const [role, { token }] of Object.entries(people)) {
    const session = await findSession(server.database, token);
    const rowsRead = await server.database.asMember(session.id, ({ query }) =>
      countRowsRead(query, relations, () => read(query)),
    );
    assert.ok(rowsRead > 0 && rowsRead < most, `The ${role} read ${rowsRead} rows`);
  }
}

const SALES = '^sales($|_event|_seller)';

test('a dashboard reads a small part of the rows that its sales made', () =>
  assertReadsUnder(600, `${SALES}|^sales_buckets`, async (query) => {
    const scope = await findEvent(query, event.id);
    await readDashboard(query, scope);
    await readChannel(query, scope, 'guest');
  }));

test('so do a comparison, a timeline and the totals of all events', async () => {
  const rollups = `${SALES}|^sales_buckets`;
  await assertReadsUnder(700, rollups, async (query) =>
    assert.equal((await readComparison(query, duplicate.id, {})).eventId, event.id),
  );
  await assertReadsUnder(600, rollups, async (query) =>
    readTimeline(query, await findEvent(query, event.id)),
  );
  await assertReadsUnder(150, rollups, readTotals);
});

test('a page of sales reads no more than a page from each channel', () =>
  assertReadsUnder(250, SALES, async (query) =>
    listSales(query, await findEvent(query, event.id), {}),
  ));

test('a page of tickets reads the sales of that page only', async () => {
  await assertReadsUnder(MADE_IN_APP, SALES, (query) => listEventTickets(query, event.id, {}));
  await assertReadsUnder(MADE_IN_APP, SALES, (query) =>
    listMemberTickets(query, people.seller.membershipId, {}),
  );
});

test('tickets made one at a time page without loss, by event and by member', async () => {
  const { seller, promoter } = people;
  for (const path of [`/events/${event.id}`, `/memberships/${seller.membershipId}`]) {
    const codes = [];
    let page = { next: '' };
    while (page.next !== null) {
      page = await promoter.ok.get(`${path}/tickets${page.next && `?cursor=${page.next}`}`);
      codes.push(...page.items.map(({ code }) => code));
    }
    assert.deepEqual([codes.length, new Set(codes).size], [MADE_IN_APP, MADE_IN_APP]);
  }
});
