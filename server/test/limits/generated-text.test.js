import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CLOSE_UNAUTHORIZED } from '#core/socket';
import { formats } from '../../src/http/formats.js';
import { openBooks } from '../support/books.js';
import { useTestServer } from '../support/server.js';
import { connectSocket, openSocket } from '../support/socket.js';

const server = useTestServer();

const samplesOf = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 2027, numRuns });
const scrapsOf = (...pieces) =>
  fc
    .array(fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...pieces) }, fc.fullUnicode()), {
      minLength: 1,
    })
    .map((scraps) => scraps.join(''));

test('each format gives any text a spelling or none, and the database takes every instant', async () => {
  const dates = fc
    .tuple(
      fc.constantFrom('2027-02-28', '2027-02-29', '2028-02-29', '2999-12-31', '2027-13-01'),
      fc.constantFrom('', 'T23:59', ' 24:00', 't00:00:60', 'T12:30:15.1234567'),
      fc.constantFrom('', 'Z', 'z', '+01', '-2359', '+24:00', '+05:45'),
    )
    .map((parts) => parts.join(''));
  const texts = samplesOf(
    fc.oneof(dates, scrapsOf(...'@.:/-9 ', 'https://', 'example.com', 'Europe/Madrid', '23', '30')),
    500,
  );
  const cleanedBy = ({ clean }) => texts.map((text) => clean(text)).filter(Boolean);
  for (const format of Object.values(formats)) {
    for (const text of cleanedBy(format)) assert.equal(typeof text, 'string');
  }
  const instants = cleanedBy(formats['date-time']);
  const [{ stored }] = await server.sql('select $1::timestamptz[] as stored', [instants]);
  assert.ok(instants.length > 20);
  assert.deepEqual(
    stored.map((instant) => instant.toISOString()),
    instants,
  );
});

test('a code is known however it is typed, and any other text admits nobody', async () => {
  const { event, organizer, shop, read } = await openBooks(server);
  const { tickets } = await event.sell({ quantity: 15, holderName: 'Ana Soler' });
  const checkIn = (code) => organizer.post(`/events/${event.id}/check-ins`, { code });

  for (const text of samplesOf(scrapsOf(...`\\'"%_:*&|!()<>#- \0ß’`, 'ana', 'O1L'), 60)) {
    const inUrl = encodeURIComponent(text);
    assert.match(String((await checkIn(text)).status), /^40[04]$/, text);
    assert.match(String((await shop.post(`/shop/tickets/${inUrl}/use`)).status), /^40[04]$/, text);
    const search = await organizer.get(`/events/${event.id}/orders?search=${inUrl}`);
    assert.match(String(search.status), /^[24]00$/, text);
  }
  assert.equal((await read('arrivals')).admitted, 0);

  const slip = fc.constantFrom(
    (sign) => sign.toLowerCase(),
    (sign) => `${sign} `,
    (sign) => `-${sign}`,
    (sign) => ({ 0: 'o', 1: 'l' })[sign] ?? sign,
  );
  const typists = samplesOf(fc.array(slip, { minLength: 10, maxLength: 10 }), tickets.length);
  for (const [place, { code }] of tickets.entries()) {
    await checkIn([...code].map((sign, at) => typists[place][at](sign)).join(''));
  }
  assert.equal((await read('arrivals')).admitted, tickets.length);
});

test('no socket message brings a server error, or stops the sales that follow it', async () => {
  const { event, organizer } = await openBooks(server);
  const field = fc.oneof(fc.fullUnicodeString(), fc.uuid(), fc.jsonValue({ maxDepth: 1 }));
  const messagesOf = (...types) =>
    fc.oneof(
      fc
        .record(
          { type: fc.oneof(fc.constantFrom(...types), field), eventId: field, accessToken: field },
          { requiredKeys: ['type'] },
        )
        .map((message) => JSON.stringify(message)),
      fc.json({ maxDepth: 2 }),
      fc.uint8Array(),
    );

  for (const message of samplesOf(messagesOf('auth'), 30)) {
    const stranger = await connectSocket(server);
    stranger.socket.send(message);
    assert.equal(await stranger.closed, CLOSE_UNAUTHORIZED);
  }

  const live = await openSocket(server, organizer, [event]);
  for (const message of samplesOf(messagesOf('follow', 'unfollow'), 600)) live.socket.send(message);
  live.send({ type: 'follow', eventId: event.id });
  await live.nextOf('following');
  const sale = await event.sell();
  assert.equal((await live.nextOf('sale')).saleId, sale.id);
});
