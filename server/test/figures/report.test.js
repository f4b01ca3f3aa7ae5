import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { findSession } from '../../src/http/access.js';
import { assertRefused } from '../support/client.js';
import { sellLedger } from '../support/ledger.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

async function downloadCsv({ organizer }, event) {
  const response = await fetch(`${server.url}/events/${event.id}/report.csv`, {
    headers: { authorization: `Bearer ${organizer.token}` },
  });
  assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
  const bytes = Buffer.from(await response.arrayBuffer());
  assert.equal(bytes.subarray(0, 3).toString('hex'), 'efbbbf');
  return parse(bytes, { bom: true });
}

test('a type sold at two prices is one row, on screen and in the file', async () => {
  const norte = await createOrganization(server);
  const { event } = await sellLedger(norte);
  const { rows, total } = await norte.organizer.ok.get(`/events/${event.id}/report`);
  assert.deepEqual(
    rows.map((row) => Object.values(row).slice(1)),
    [
      ['General', 12, 23000, 825, 3000, 0, 19175],
      ['VIP', 5, 12000, 600, 0, 2, 11400],
    ],
  );
  assert.deepEqual(total, {
    sold: 17,
    grossCents: 35000,
    feeCents: 1425,
    refundCents: 3000,
    invitations: 2,
    netCents: 30575,
  });
  assert.deepEqual(await downloadCsv(norte, event), [
    [
      'Ticket type',
      'Sold',
      'Gross (EUR)',
      'Fees (EUR)',
      'Refunds (EUR)',
      'Invitations',
      'Net (EUR)',
    ],
    ['General', '12', '230.00', '8.25', '30.00', '0', '191.75'],
    ['VIP', '5', '120.00', '6.00', '0.00', '2', '114.00'],
  ]);
});

test('names stay one text cell, and amounts stay numbers in the currency’s units', async () => {
  const tokyo = await createOrganization(server, { currency: 'JPY', timezone: 'Asia/Tokyo' });
  const names = ['Señoras', 'VIP, "front"', '=1+1'];
  const event = await tokyo.createEvent({
    ticketTypes: names.map((name) => ({ name, priceCents: 1500 })),
  });
  await event.sell();
  await tokyo.refund(await event.sell({ type: '=1+1', feeCents: 75 }));
  assert.deepEqual((await downloadCsv(tokyo, event)).slice(1), [
    ['Señoras', '1', '1500', '0', '0', '0', '1500'],
    ['VIP, "front"', '0', '0', '0', '0', '0', '0'],
    ["'=1+1", '0', '1500', '75', '1500', '0', '-75'],
  ]);
});

test('promoters and sellers get no report or statement, from the API or the database', async () => {
  const norte = await createOrganization(server);
  const { event, ana } = await sellLedger(norte);
  const promoter = await norte.invite('promoter', { events: [event] });
  const [statement] = (await norte.organizer.ok.get(`/organizations/${norte.id}/statements`)).items;

  async function rowsSeenBy(person) {
    const session = await findSession(server.database, person.token);
    const { rows } = await server.database.asMember(session.id, ({ query }) =>
      query(`select from app.ledger union all select from app.described_statements`),
    );
    return rows.length;
  }
  assert.ok((await rowsSeenBy(norte.organizer)) > 0);
  for (const person of [promoter, ana]) {
    assertRefused(await person.get(`/events/${event.id}/report`), 403);
    assertRefused(await person.get(`/events/${event.id}/report.csv`), 403);
    assertRefused(await person.get(`/organizations/${norte.id}/statements`), 403);
    assertRefused(await person.get(`/statements/${statement.id}`), 404);
    assert.equal(await rowsSeenBy(person), 0);
  }
  const { organizer: rival } = await createOrganization(server);
  assertRefused(await rival.get(`/organizations/${norte.id}/statements`), 404);
  assertRefused(await rival.get(`/statements/${statement.id}`), 404);
});
