import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSales } from '../../src/features/dashboard/replies.js';
import { findEvent } from '../../src/features/events/event.js';
import { findSession } from '../../src/http/access.js';
import { manyOrders } from '../imports/files.js';
import { openEvent, undo } from '../imports/importing.js';
import { countRowsRead } from '../support/rows-read.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test('the newest sales are found without stepping over those of an undone import', async () => {
  const { organizer, event, bring } = await openEvent(server);
  const { id } = await event.sell({ createdAt: '2024-06-01T20:00Z' });
  await undo(organizer, await bring(manyOrders(300)));

  const session = await findSession(server.database, organizer.token);
  const rowsRead = await server.database.asMember(session.id, ({ query }) =>
    countRowsRead(
      query,
      '^sales($|_event)',
      async () => {
        const { items } = await listSales(query, await findEvent(query, event.id), {});
        assert.deepEqual(
          items.map((sale) => sale.id),
          [id],
        );
      },
      'fetched',
    ),
  );
  assert.ok(rowsRead > 0 && rowsRead < 10, `${rowsRead} rows`);
});
