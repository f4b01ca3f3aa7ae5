import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { socketRules } from '#core/socket';
import { hashToken } from '../../src/http/tokens.js';
import { useTestServer } from '../support/server.js';
import { connectSocket, openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { createOrganization } from '../support/world.js';

const usualRules = { ...socketRules };
socketRules.heartbeatMs = 500;
after(() => Object.assign(socketRules, usualRules));

let norte, event;
const server = useTestServer({
  async setUp() {
    norte = await createOrganization(server);
    event = await norte.createEvent();
  },
});

function changeRules(t, rules) {
  const before = { ...socketRules };
  Object.assign(socketRules, rules);
  t.after(() => Object.assign(socketRules, before));
}

test('only a person’s access token opens the socket, and it must come first', async () => {
  await norte.organizer.ok.put('/profile', { followedEventId: event.id });
  const widget = await norte.organizer.ok.post('/profile/widget-token');
  const tokens = [widget.token, norte.shop.token, server.operator.token, 'wrong', '', 7, undefined];
  const openings = tokens.map((accessToken) => ({ type: 'auth', accessToken }));
  for (const opening of [...openings, { type: 'follow', eventId: event.id }, null]) {
    const live = await connectSocket(server);
    live.send(opening);
    assert.deepEqual([await live.closed, live.unread], [4401, []]);
  }
});

test('a socket that does not authenticate in time is closed', async (t) => {
  changeRules(t, { authenticateWithinMs: 50 });
  assert.equal(await (await connectSocket(server)).closed, 4401);
});

test('follows may come straight after auth, in any letter case', async () => {
  const live = await connectSocket(server);
  live.send({ type: 'auth', accessToken: norte.organizer.token });
  assert.deepEqual(await live.follow({ id: event.id.toUpperCase() }), { type: 'ready' });
  assert.equal((await live.nextOf('following')).eventId, event.id);
});

test('a sale made just before a socket joins its event is counted in `following`', async (t) => {
  const quiet = await norte.createEvent();
  const witness = await openSocket(server, norte.organizer, [quiet]);
  const live = await openSocket(server, norte.organizer);
  const { asMember } = server.database;
  async function readThenSell(...asked) {
    const result = await asMember(...asked);
    await quiet.sell();
    await witness.nextOf('sale');
    return result;
  }
  t.mock.method(server.database, 'asMember', readThenSell, { times: 1 });
  assert.equal((await live.follow(quiet)).seq, 1);
});

test('a socket that asks for batches hears the same sales, several to a message', async () => {
  const busy = await norte.createEvent();
  const plain = await openSocket(server, norte.organizer, [busy]);
  const batched = await openSocket(server, norte.organizer, [busy]);
  batched.send({ type: 'auth', accessToken: norte.organizer.token, batches: true });
  await batched.nextOf('ready');

  await busy.sell();
  assert.deepEqual(await batched.next(), await plain.next());
  const sales = Array.from({ length: 30 }, () => busy.sale());
  await norte.shop.ok.post('/shop/sales/batch', { sales });
  const unpacked = () => batched.unread.flatMap((message) => message.messages ?? message);
  await until(() => plain.unread.length === 30 && unpacked().length === 30);
  assert.deepEqual(unpacked(), plain.unread);
  assert.ok(batched.unread.some(({ type }) => type === 'batch'));
});

test('a socket ends with its token, unless it is given a newer one', async () => {
  const seller = await norte.invite('seller', { events: [event] });
  const { refreshToken } = seller;
  const { accessToken } = await server.anonymous.ok.post('/auth/refresh', { refreshToken });
  const [renewed, lapsed] = [
    await openSocket(server, seller, [event]),
    await openSocket(server, seller),
  ];
  await server.sql(
    `update private.access_tokens set expires_at = now() + interval '3 s' where token_hash = $1`,
    [hashToken(seller.token)],
  );
  for (const live of [renewed, lapsed]) live.send({ type: 'auth', accessToken: seller.token });
  await renewed.nextOf('ready');
  renewed.send({ type: 'auth', accessToken });

  assert.equal(await lapsed.closed, 4401);
  await event.generate(server.client(accessToken));
  assert.equal((await renewed.nextOf('sale')).seq, 1);
});

test('a token of someone else takes their rights, not the first person’s', async () => {
  const { organizer: rival } = await createOrganization(server);
  const live = await openSocket(server, norte.organizer, [event]);
  live.send({ type: 'auth', accessToken: rival.token });
  assert.deepEqual([(await live.next()).code, (await live.next()).type], ['not_found', 'ready']);
});

test('a message that makes no sense gets an error, and the socket goes on', async () => {
  const live = await openSocket(server, norte.organizer);
  for (const text of ['{', 'null', '[]', '{"type":"follow","eventId":{}}', '{"type":"toString"}']) {
    live.socket.send(text);
    assert.equal((await live.next()).code, 'invalid_message');
  }
  assert.equal((await live.follow(event)).type, 'following');
});

test('follows, message size and message rate are limited', async (t) => {
  changeRules(t, { follows: 1 });
  const second = await norte.createEvent();
  const live = await openSocket(server, norte.organizer, [event]);
  assert.equal((await live.follow(second)).code, 'too_many_follows');
  live.send({ type: 'unfollow', eventId: event.id });
  assert.equal((await live.follow(second)).type, 'following');
  live.socket.send('x'.repeat(socketRules.messageBytes + 1));
  assert.equal(await live.closed, 1009);

  const chatty = await openSocket(server, norte.organizer);
  for (let sent = 0; sent < 30_000; sent += 1) chatty.send({ type: 'unfollow', eventId: '' });
  assert.equal(await chatty.closed, 1008);
});

test('heartbeats can be seen, and a peer that answers no ping is cut off', async (t) => {
  const live = await openSocket(server, norte.organizer);
  await until(() => live.heartbeats >= 2);
  const dead = await openSocket(server, norte.organizer, [], { autoPong: false });
  changeRules(t, { silenceMs: 2000 });
  assert.equal(await dead.closed, 1006);
  assert.equal((await live.follow(event)).type, 'following');
});

test('a client that never reads is dropped, and the others hear everything', async (t) => {
  changeRules(t, { silenceMs: Infinity });
  const busy = await norte.createEvent();
  const reader = await openSocket(server, norte.organizer, [busy]);
  const upgrade = once(server.app.server, 'upgrade');
  const stalled = await openSocket(server, norte.organizer, [busy]);
  const [, stalledAtServer] = await upgrade;
  stalled.socket.pause();

  // Large messages fill the operating system's buffers quickly.
  let sent = 0;
  while (!stalledAtServer.destroyed && sent < 10_000) {
    await server.sql(
      `select private.announce(json_build_object('kind', 'changes', 'eventId', $1::text, 'items',
         json_build_array(json_build_object('type', 'sale', 'seq', seq, 'createdAt', now(),
           'ticketTypeName', repeat('x', 7000)))))
       from generate_series($2::int + 1, $2::int + 50) seq`,
      [busy.id, sent],
    );
    sent += 50;
    await until(() => reader.unread.length === sent);
  }
  assert.equal(stalledAtServer.destroyed, true);
  assert.ok(reader.unread.every(({ seq }, index) => seq === index + 1));
  stalled.socket.terminate();
});

test('a sale that offers an upgrade to HTTP/2 is recorded, not taken for a socket', async () => {
  const headers = {
    authorization: `Bearer ${norte.shop.token}`,
    'content-type': 'application/json',
    connection: 'Upgrade, HTTP2-Settings',
    upgrade: 'h2c',
    'http2-settings': '',
  };
  const sending = request(`${server.url}/shop/sales`, { method: 'POST', headers });
  const [reply] = await once(sending.end(JSON.stringify(event.sale({ quantity: 2 }))), 'response');
  assert.equal(reply.statusCode, 201);
  assert.equal((await json(reply)).tickets.length, 2);
});
