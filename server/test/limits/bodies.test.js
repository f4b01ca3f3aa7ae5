import assert from 'node:assert/strict';
import { request } from 'node:http';
import { connect } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { once } from 'node:events';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertRefused } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createOrganization } from '../support/world.js';

const [KB, MB] = [1024, 1024 ** 2];
let shop, organizer, event;
const server = useTestServer({
  async setUp(ready) {
    const organization = await createOrganization(ready);
    ({ shop, organizer } = organization);
    event = await organization.createEvent({ capacity: 100_000 });
  },
});

/** Sends `body` as it is. With none, it sends only the headers and waits for the answer. */
async function sendRaw({ token }, route, body, headers) {
  const [method, path] = route.split(' ');
  const outgoing = request(server.url + path, {
    method,
    agent: false,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
  });
  if (body === undefined) outgoing.flushHeaders();
  else outgoing.end(body);
  const [response] = await once(outgoing, 'response');
  const reply = { status: response.statusCode, body: await json(response) };
  outgoing.destroy();
  return reply;
}
const postSale = (...sent) => sendRaw(shop, 'POST /shop/sales', ...sent);

test('a body at its route’s limit is taken, and a larger one refused before it is sent', async () => {
  for (const [caller, route, body, bytes, limit] of [
    [organizer, 'PUT /profile', {}, 256 * KB, '256 KB'],
    [shop, 'POST /shop/sales/batch', { sales: [] }, 2 * MB, '2 MB'],
    [organizer, `PUT /events/${event.id}/images`, { images: [] }, 22.5 * MB, '22.5 MB'],
  ]) {
    assert.equal((await sendRaw(caller, route, JSON.stringify(body).padEnd(bytes))).status, 200);
    const refusal = await sendRaw(caller, route, undefined, { 'content-length': bytes + 1 });
    assertRefused(refusal, 413, `The request is over this route's limit of ${limit}`);
  }
});

test('a body of no declared length has the same limit', async () => {
  const refusal = await postSale(' '.repeat(256 * KB + 1), { 'transfer-encoding': 'chunked' });
  assertRefused(refusal, 413, /256 KB/);
});

test('a full batch of sales with every field fits, and one of too many tickets does not', async () => {
  const details = { feeCents: 10, sellerCode: 'ABCD2345', device: 'android', alreadyPaid: true };
  const sales = Array.from({ length: 1000 }, (_, index) =>
    event.sale({
      ...details,
      reference: `${index}`.padEnd(200, 'ñ'),
      buyerProvince: 'ñ'.repeat(80),
    }),
  );
  assert.equal((await shop.post('/shop/sales/batch', { sales })).status, 201);

  const crowds = Array.from({ length: 51 }, () => event.sale({ quantity: 1000 }));
  const refusal = await shop.post('/shop/sales/batch', { sales: crowds });
  assertRefused(refusal, 413, 'A batch can hold at most 50,000 tickets');
});

test('the entries past a list’s limit are not examined', async () => {
  const sales = [...Array(1000).fill(event.sale()), ...Array(400_000).fill({})];
  const refusal = await shop.post('/shop/sales/batch', { sales });
  assertRefused(refusal, 413, 'sales can hold at most 1,000');
});

test('a body that is not JSON in UTF-8 is refused, never misread', async () => {
  const sale = JSON.stringify(event.sale({ buyerProvince: 'Cádiz' }));
  for (const bytes of [Buffer.from(sale, 'latin1'), Buffer.from(sale, 'utf16le'), gzipSync(sale)]) {
    assertRefused(await postSale(bytes), 400, 'Send JSON as uncompressed UTF-8 text');
  }
  assertRefused(await postSale(sale.slice(0, 40)), 400, /not valid JSON/);
  assertRefused(await postSale(sale.replace('"quantity":1', '"quantity":1e999')), 400, /whole/);
  for (const type of ['application/x-www-form-urlencoded', 'text/plain', ';;', '']) {
    assertRefused(await postSale(sale, { 'content-type': type }), 400, /^Send JSON, with/);
  }
  assert.equal((await postSale(`\ufeff${sale}\r\n`)).status, 201);
});

test('odd credentials are refused like wrong ones', async () => {
  for (const authorization of ['', 'Bearer', 'Bearer undefined', 'Basic YTpi', 'Bearer ñ ñ']) {
    assertRefused(await postSale('{}', { authorization }), 401);
  }
  const cookie = { cookie: 'event_sales_session=%E0%A4%A; =;;"', 'x-session-cookie': '1' };
  assertRefused(await server.anonymous.post('/auth/refresh', {}, cookie), 401);
});

test('a request that cannot be read as HTTP is refused in the usual shape', async () => {
  const { status, body } = await postSale('{}', { cookie: 'x'.repeat(16 * KB) });
  assert.deepEqual(
    [status, body],
    [413, { code: 'too_large', message: 'The URL and headers are over the limit of 16 KB' }],
  );

  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.write('GET /events?when=last week HTTP/1.1\r\nHost: localhost\r\n\r\n');
  assert.match(await text(socket), /^HTTP\/1.1 400 .+\r\n\r\n\{"code":"invalid_input","message"/s);
});
