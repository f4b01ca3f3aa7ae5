import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OLDEST_APP } from '#core/releases';
import { useTestServer } from './support/server.js';
import { createOrganization } from './support/world.js';

const server = useTestServer();

test('a long reply is compressed only for a caller that asks', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await Promise.all([1, 2, 3, 4].map(() => createEvent()));
  for (const [asked, given] of [
    ['gzip, br', 'gzip'],
    ['identity', null],
  ]) {
    const reply = await fetch(`${server.url}/events`, {
      headers: { authorization: `Bearer ${organizer.token}`, 'accept-encoding': asked },
    });
    assert.equal(reply.headers.get('content-encoding'), given);
    assert.equal((await reply.json()).items.length, 4);
  }
});

test('every reply names the release, a refusal too', async () => {
  const { info } = await server.anonymous.ok.get('/openapi.json');
  for (const path of ['/health', '/profile', '/nothing-here']) {
    const { headers } = await server.anonymous.get(path);
    assert.equal(headers.get('event-sales-version'), info.version);
    assert.equal(headers.get('event-sales-oldest-app'), OLDEST_APP);
  }
});
