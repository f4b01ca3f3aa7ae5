import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '#core/language';
import { openBooks } from '../support/books.js';
import { sellLedger } from '../support/ledger.js';
import { useTestServer } from '../support/server.js';
import { draftOf, importFile } from './importing.js';

let books, event, sellers;
const server = useTestServer({
  async setUp() {
    books = await openBooks(server);
    ({ event, ...sellers } = await sellLedger(books, { soldAt: '2026-03-04T20:00Z' }));
    const sell = (details) => event.sell({ quantity: 3, feeCents: 99, ...details });
    const details = { source: '=news', buyerProvince: 'Cádiz', device: 'ios' };
    await books.refund(await sell(details), { amountCents: 500 });
    await books.refund(await sell({ amountCents: 123400 }), { quantity: 1 });
    await books.refund(await sell(), { quantity: 3, amountCents: 4000 });
    await books.refund(await sell(), { quantity: 1, amountCents: 0 });
    await books.refund(await sell(), { amountCents: 4500 });
    await books.refund(await sell({ amountCents: 0 }));
    await books.withdraw(await sell());
  },
});

async function exportOf({ id }, file, language) {
  const headers = { authorization: `Bearer ${books.organizer.token}`, 'accept-language': language };
  return (await fetch(`${server.url}/events/${id}/${file}`, { headers })).arrayBuffer();
}

async function shopFiguresOf({ id }) {
  const read = (path) => books.organizer.ok.get(`/events/${id}/${path}`);
  const { channels, devices, provinces } = await read('statistics');
  const { feeCents, refundCents } = (await read('report')).total;
  const { sellers: byLink } = await read('channels/link');
  const credited = byLink.map(({ name, sold, revenueCents }) => [name, sold, revenueCents]);
  return [
    channels.online,
    credited,
    feeCents,
    refundCents,
    devices,
    provinces,
    await read('sources'),
  ];
}

const EXPORTS = ['sales.csv', 'sales.csv?locale=es', 'sales.xlsx'].flatMap((file) =>
  Object.keys(LANGUAGES).map((language) => [file, language]),
);

for (const [file, language] of EXPORTS) {
  test(`our own ${file} in ${language} imports to the same shop figures, and adds nothing to its own event`, async () => {
    const { organizer } = books;
    const ticketTypes = Object.values(event.types).map(({ name, priceCents }) => ({
      name,
      priceCents,
    }));
    const copy = await books.createEvent({ ticketTypes });
    for (const { membershipId } of Object.values(sellers)) {
      await organizer.ok.put(`/memberships/${membershipId}/assignments/${copy.id}`, {});
    }
    await importFile(organizer, copy, await exportOf(event, file, language));
    assert.deepEqual(await shopFiguresOf(copy), await shopFiguresOf(event));

    for (const own of [event, copy]) {
      const { preview, questions } = await draftOf(
        organizer,
        own,
        await exportOf(own, file, language),
      );
      assert.deepEqual([questions, preview.sold, preview.revenueCents], [[], 0, 0]);
    }
  });
}
