import assert from 'node:assert/strict';
import { listTables } from '../../src/database/backup/tables.js';
import { pay, setTerms } from '../settlement/support.js';
import { createOrganization } from './world.js';

/** An organization with sales in every channel, a refund, a void and awkward text. */
export async function tradingOrganization(server) {
  const organization = await createOrganization(server, { name: 'Sala "Ñ" (1,2) \\ 🎟' });
  const event = await organization.createEvent({
    description: 'Doors at nine\n\tNULL, {} and \u2028 stay as typed',
    timezone: 'Asia/Kolkata',
  });
  const seller = await organization.invite('seller', { events: [event] });
  const createdAt = '2026-09-30T22:15:00.123Z';
  const sale = await event.sell({ quantity: 3, feeCents: 225, buyerProvince: 'Cádiz', createdAt });
  await event.sell({ quantity: 2, sellerCode: seller.sellerCode, device: 'ios' });
  assert.equal((await organization.refund(sale, { quantity: 1 })).status, 201);
  const { tickets } = await event.generate(seller, { quantity: 2 });
  await event.generate(seller, { kind: 'invitation' });
  await organization.organizer.ok.post(`/tickets/${tickets[0].id}/void`);
  await setTerms(organization.organizer, event, 12.5, 50);
  await pay(organization.organizer, event, seller, 500, { note: 'At the "door"' });
  return { ...organization, event, seller };
}

/** Every row of every table, and the keys and triggers that guard them. */
export async function contents(connection) {
  const column = async (sql) =>
    (await connection.query({ text: sql, rowMode: 'array' })).rows.flat().sort();
  const all = {
    keys: await column(`SELECT conname FROM pg_constraint WHERE contype = 'f' AND convalidated`),
    triggers: await column(
      `SELECT tgname FROM pg_trigger WHERE NOT tgisinternal AND tgenabled = 'O'`,
    ),
  };
  for (const { name } of await listTables(connection)) {
    all[name] = await column(`SELECT to_jsonb(t.*)::text FROM ${name} t`);
  }
  return all;
}
