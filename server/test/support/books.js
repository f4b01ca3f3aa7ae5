import assert from 'node:assert/strict';
import { verifyRollups } from '../../src/features/operator/verification.js';
import { createOrganization } from './world.js';

/** An organization with one event, and readers of its figures as short lists. */
export async function openBooks(server, eventOptions) {
  const organization = await createOrganization(server);
  const event = await organization.createEvent(eventOptions);
  const { get } = organization.organizer.ok;
  const read = (path) => get(`/events/${event.id}/${path}`);
  const amountsOf = (row) => [row.grossCents, row.feeCents, row.refundCents, row.netCents];
  const statements = async () => (await get(`/organizations/${organization.id}/statements`)).items;
  return {
    ...organization,
    event,
    read,
    statements,
    withdraw: ({ reference }) =>
      organization.shop.post('/shop/withdrawals', { saleReference: reference }),
    headline: () => read('summary').then(({ sold, revenueCents }) => [sold, revenueCents]),
    report: async () => amountsOf((await read('report')).total),
    months: async () =>
      Object.fromEntries((await statements()).map((one) => [one.month, amountsOf(one)])),
  };
}

/** What `event-sales verify` checks, for a server in this process. */
export const assertSoundBooks = (server) =>
  server.database.asOwner(async (connection) => {
    for await (const { differences } of verifyRollups(connection)) {
      assert.deepEqual(differences, []);
    }
  });

/** Leaves a batch as a crash would: stored, with none of its tickets made. */
export async function storeWithoutTickets(server, shop, sales) {
  const filled = sales.map((sale) => ({
    ...sale,
    feeCents: 0,
    device: 'other',
    alreadyPaid: false,
  }));
  const { rows } = await server.database.query(
    'select id from private.record_shop_sales($1, $2, true)',
    [shop.keyId, JSON.stringify(filled)],
  );
  return rows;
}
