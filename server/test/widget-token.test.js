import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from './support/server.js';
import { createOrganization } from './support/world.js';

const server = useTestServer();

test('of every route that takes a token, a widget’s opens only the summary', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await organizer.ok.put('/profile', { followedEventId: event.id });
  const widget = server.client((await organizer.ok.post('/profile/widget-token')).token);

  const { paths } = await server.anonymous.ok.get('/openapi.json');
  const notRefused = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      if (security.length === 0) continue;
      const { status } = await widget[method](path.replace(/\{\w+\}/g, event.id));
      if (status !== 401) notRefused.push(`${method} ${path} ${status}`);
    }
  }
  assert.deepEqual(notRefused, ['get /events/{id}/summary 200']);
});
