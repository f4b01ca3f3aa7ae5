import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time';
import { useTestServer } from '../support/server.js';
import { createOrganization, fromNow } from '../support/world.js';

const server = useTestServer();

test('the catalogue gives a price that is due before the timed job has stored it', async () => {
  const { organizer, shop, createEvent } = await createOrganization(server);
  const ticketTypes = ['Due', 'Later'].map((name) => ({ name, priceCents: 1500 }));
  const { types } = await createEvent({ ticketTypes });
  await (await createOrganization(server)).createEvent();
  for (const { id } of Object.values(types)) {
    const change = { newPriceCents: 2000, effectiveAt: fromNow(DAY) };
    await organizer.ok.post(`/ticket-types/${id}/price-changes`, change);
  }

  // Inside one transaction, the job cannot see that the change has come due.
  const { rows } = await server.database.asOwner(async ({ query }) => {
    await query(
      'update app.scheduled_price_changes set effective_at = now() where ticket_type_id = $1',
      [types.Due.id],
    );
    return query('select private.catalogue($1) as event', [shop.keyId]);
  });
  const prices = rows.map(({ event }) => event.ticketTypes.map(({ priceCents }) => priceCents));
  assert.deepEqual(prices, [[2000, 1500]]);
});
