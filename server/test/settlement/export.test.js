import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';
import { settleLedger } from './support.js';

const server = useTestServer();

test('the settlement exports with its signs, and a name stays text', async () => {
  const organization = await createOrganization(server);
  const { event, ana, ben } = await settleLedger(organization);
  await ben.ok.put('/profile', { displayName: '=Ben' });
  const csv = await organization.organizer.ok.get(
    `/events/${event.id}/settlement.csv?locale=es-ES`,
  );
  const rows = parse(csv, { delimiter: ';', bom: true, from: 2 });
  assert.deepEqual(rows.sort(), [
    ["'=Ben", ben.email, '3', '100,00', '20,00', '24,50', '0,00', '-4,50'],
    ['Ana', ana.email, '6', '90,00', '45,00', '9,00', '20,00', '16,00'],
  ]);

  const workbook = await fetch(`${server.url}/events/${event.id}/settlement.xlsx`, {
    headers: { authorization: `Bearer ${organization.organizer.token}` },
  });
  const [, payments] = await readExcelFile(Buffer.from(await workbook.arrayBuffer()));
  assert.deepEqual(payments.data[1].slice(1), ['Ana', ana.email, 20, 'Marta Ruiz', null]);
});
