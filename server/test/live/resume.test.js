import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import liveRoutes from '../../src/features/live/routes.js';
import { useTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { createOrganization } from '../support/world.js';

const server = useTestServer();

test('after missing notifications, readers fetch again and revoked ones are closed', async (t) => {
  // A second socket server on the same database, which hears nothing until it is told to resume.
  let listener;
  const listen = (subscriber) => {
    listener = subscriber;
    return () => {};
  };
  const app = Fastify()
    .decorate('settings', server.app.settings)
    .decorate('database', { ...server.database, listen });
  t.after(() => app.close());
  const deaf = { url: await app.register(liveRoutes).listen({ host: '127.0.0.1', port: 0 }) };

  const norte = await createOrganization(server);
  const event = await norte.createEvent();
  const seller = await norte.invite('seller', { events: [event] });
  const staying = await openSocket(deaf, norte.organizer, [event]);
  const leaving = await openSocket(deaf, seller, [event]);
  await event.sell();
  await seller.ok.post('/auth/logout');

  listener.onResume();
  assert.deepEqual(await staying.nextOf('resync'), { type: 'resync', eventId: event.id });
  assert.deepEqual([await leaving.closed, leaving.unread], [4401, []]);
});
