import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';
import { GENERAL, lines, VIP } from './files.js';
import { headlineOf, importFile } from './importing.js';

const SEED = 20_260_313;
const EXPORTS = [0, 1, 2];
const server = useTestServer();

// Each step of an order's life happens before one of the exports, or after them all.
const moment = fc.integer({ min: 0, max: EXPORTS.length });
const ticket = fc.record({
  type: fc.constantFrom(GENERAL, VIP),
  endsAt: fc.oneof(moment, fc.constant(Infinity)),
  end: fc.constantFrom('Refunded', 'Cancelled'),
  goodwillAt: fc.oneof(moment, fc.constant(Infinity)),
});
const order = fc.record({
  minute: fc.integer({ min: 10, max: 12 }),
  placedAt: fc.integer({ min: 0, max: 2 }),
  paidAt: moment,
  tickets: fc.array(ticket, { minLength: 1, maxLength: 4 }),
});

function ticketsAt(orders, now) {
  return orders.flatMap(({ minute, placedAt, paidAt, tickets }, index) =>
    (placedAt > now && index > 0 ? [] : tickets).map(({ type, endsAt, end, goodwillAt }, place) => {
      const price = type.priceCents / 100;
      const status = paidAt > now ? 'Pending' : endsAt > now ? 'Paid' : end;
      const refund = { Paid: goodwillAt > now ? 0 : 5, Refunded: price }[status] ?? 0;
      const date = `2026-03-13 21:${minute}`;
      return {
        order: `A${index}`,
        id: `T${index}-${place}`,
        date,
        type: type.name,
        price,
        status,
        refund,
      };
    }),
  );
}

const HEADERS = {
  ...{ order: 'Order', id: 'Ticket ID', date: 'Date', type: 'Ticket' },
  ...{ price: 'Price', status: 'Status', refund: 'Refunded amount' },
};
const COMMON = ['date', 'type', 'price', 'status', 'refund'];
const LAYOUTS = {
  'ticket ids': ['order', 'id', ...COMMON],
  'order ids': ['order', ...COMMON],
  'no ids': COMMON,
};

for (const [name, fields] of Object.entries(LAYOUTS)) {
  test(`exports with ${name}, in any order, end on the newest one’s figures (seed ${SEED})`, async () => {
    const { organizer, createEvent } = await createOrganization(server);
    const property = fc.asyncProperty(
      fc.array(order, { minLength: 6, maxLength: 14 }),
      fc.shuffledSubarray(EXPORTS, { minLength: EXPORTS.length }),
      fc.infiniteStream(fc.nat()),
      async (orders, sequence, places) => {
        const event = await createEvent({ ticketTypes: [GENERAL, VIP] });
        const promised = [0, 0];
        for (const now of sequence) {
          const rows = ticketsAt(orders, now)
            .map((row) => [places.next().value, fields.map((field) => row[field]).join()])
            .sort(([a], [b]) => a - b)
            .map(([, row]) => row);
          const header = fields.map((field) => HEADERS[field]).join();
          const { preview } = await importFile(organizer, event, lines(header, ...rows));
          promised[0] += preview.sold;
          promised[1] += preview.revenueCents;
        }
        const paid = ticketsAt(orders, EXPORTS.at(-1)).filter(({ status }) => status === 'Paid');
        const revenue = paid.reduce((sum, { price, refund }) => sum + (price - refund) * 100, 0);
        assert.deepEqual(await headlineOf(organizer, event), [paid.length, revenue]);
        assert.deepEqual(promised, [paid.length, revenue]);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 8, endOnFailure: true });
  });
}
