import websocket from '@fastify/websocket';
import { socketRules } from '#core/socket';
import { Hub } from '../../live/hub.js';

// A phone that has lost its signal never answers a close, and must not hold up a shutdown.
const CLOSE_WITHIN_MS = 1000;

export default async function liveRoutes(app) {
  const hub = new Hub(app);
  app.addHook('onClose', async () => hub.close());

  await app.register(websocket, {
    options: { maxPayload: socketRules.messageBytes, closeTimeout: CLOSE_WITHIN_MS },
    // These are the peer's faults, and `ws` has already closed with the code that says so.
    errorHandler: (err) => app.log.debug({ err }, 'A socket broke the protocol'),
  });

  // The token comes in the first message, since a URL ends up in logs.
  app.get('/live', { websocket: true, config: { access: 'public' } }, (socket, request) =>
    hub.accept(socket, request.raw.socket),
  );
}
