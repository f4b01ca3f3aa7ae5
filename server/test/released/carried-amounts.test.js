import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { migrate, migrationNames } from '../../src/database/migrate.js';
import { loadZoneRules } from '../../src/database/zone-rules.js';
import { assertSoundBooks } from '../support/books.js';
import { scratchDatabase, withOwner } from '../support/database.js';

const OF_RELEASE = migrationNames().indexOf('0074_rights_version') + 1;
// The organization, its event, the ticket type and the shop key all have this id.
const id = randomUUID();
const refund = {
  reference: 'R1',
  saleReference: 'A',
  quantity: 1,
  refundedAt: '2026-01-20T12:00Z',
};

async function tradeAcrossAnInvoice({ query }) {
  const sell = (reference, createdAt) => {
    const what = { eventId: id, ticketTypeId: id, quantity: 2, amountCents: 3000, feeCents: 150 };
    const sale = { ...what, reference, createdAt, device: 'ios', alreadyPaid: true };
    return query('select private.record_shop_sales($1, $2, true)', [id, JSON.stringify([sale])]);
  };
  await query(`
    insert into app.organizations (id, name, timezone) values ('${id}', 'Norte', 'Europe/Madrid');
    insert into app.shop_keys (id, organization_id, name) values ('${id}', '${id}', 'Shop');
    insert into app.events (id, organization_id, name, starts_at, ends_at, timezone, capacity)
    values ('${id}', '${id}', 'Jazz', '2026-12-01', '2026-12-02', 'Atlantic/Azores', 100);
    insert into app.ticket_types (id, organization_id, event_id, name, price_cents)
    values ('${id}', '${id}', '${id}', 'General', 1500)`);
  await sell('A', '2026-01-10T12:00Z');
  await query(`update app.statement_months set status = 'invoiced'`);
  await sell('late', '2026-01-11T12:00Z');
  await sell('B', '2026-02-10T12:00Z');
  await sell('in a repeated hour', '2026-10-25T00:30Z');
  await query('select private.record_refund($1, $2, $3, $4, null, $5)', [
    id,
    ...Object.values(refund),
  ]);
}

test('what 0.2.0 carried past an invoice is named, and its refunds still repeat', async (t) => {
  const { env, remove } = await scratchDatabase();
  t.after(remove);
  await withOwner(env, async (connection) => {
    const rowsOf = async (...statement) =>
      (await connection.query(...statement)).rows.map(Object.values);
    await migrate(connection, { count: OF_RELEASE });
    await tradeAcrossAnInvoice(connection);
    await migrate(connection);
    await loadZoneRules(connection);

    await assertSoundBooks({ database: { asOwner: (work) => work(connection) } });
    const february = `select dated_month, shop_gross_cents, fee_cents, refund_cents
      from app.ledger where month = '2026-02-01' order by 1`;
    assert.deepEqual(await rowsOf(february), [
      ['2026-01-01', 3000, 150, 1500],
      ['2026-02-01', 3000, 150, 0],
    ]);
    const again = 'select repeated, refusal from private.record_refunds($1, $2)';
    assert.deepEqual(await rowsOf(again, [id, JSON.stringify([refund])]), [[true, null]]);
  });
});
