import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import Ajv from 'ajv';
import WebSocket from 'ws';
import { cannedScript } from '../stand-ins/canned.js';
import { describeRealRoutes, startFakeApi } from '../stand-ins/fake-api.js';
import { createClient } from './support/client.js';
import { useTestServer } from './support/server.js';
import { until } from './support/until.js';
import { createOrganization } from './support/world.js';

const server = useTestServer();
const fake = await startFakeApi({ script: cannedScript.map((step) => ({ ...step, afterMs: 0 })) });
const client = createClient(fake.url);
after(fake.close);

test('the fake API answers every real route with what its schema allows', async () => {
  const ajv = new Ajv({ strict: false, validateFormats: false });
  for (const { method, path, status, schema } of await describeRealRoutes()) {
    const reply = await client[method](path.replace(/\{\w+\}/g, 'any'));
    assert.equal(reply.status, status, path);
    if (schema) assert.ok(ajv.validate(schema, reply.body), `${path}: ${ajv.errorsText()}`);
  }
  assert.equal((await client.ok.get('/events')).items[0].name, 'Noche Eléctrica');
});

test('it refuses or hangs on demand', async () => {
  for (const status of [401, 403, 409]) {
    await client.ok.put(`/failure/${status}`);
    assert.equal((await client.get('/events')).status, status);
  }
  await client.ok.put('/failure/timeout');
  const signal = AbortSignal.timeout(200);
  await assert.rejects(fetch(`${fake.url}/events`, { signal }), { name: 'TimeoutError' });
  await client.ok.put('/failure/none');
  assert.equal((await client.get('/events')).status, 200);
});

async function shapesHeard(url, { accessToken, eventId, sell }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const heard = [];
  socket.on('message', (text) => heard.push(JSON.parse(text)));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', accessToken }));
  socket.send(JSON.stringify({ type: 'follow', eventId }));
  const first = (type) => until(() => heard.find((message) => message.type === type));
  const following = await first('following');
  await sell?.();
  const messages = [await first('ready'), following, await first('sale')];
  socket.close();
  return messages.map((message) =>
    Object.fromEntries(Object.entries(message).map(([name, value]) => [name, typeof value])),
  );
}

test('the emitter’s messages have the fields of the real socket’s', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const reader = { accessToken: organizer.token, eventId: event.id };
  assert.deepEqual(
    await shapesHeard(fake.url, reader),
    await shapesHeard(server.url, { ...reader, sell: event.sell }),
  );
});
