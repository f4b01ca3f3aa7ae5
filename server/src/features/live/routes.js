import { WebSocketServer } from 'ws';
import { socketRules } from '#core/socket';
import { localeOf } from '../../language/locales.js';
import { Hub } from '../../live/hub.js';

// A phone that has lost its signal never answers a close, and must not hold up a shutdown.
const CLOSE_WITHIN_MS = 1000;

export default async function liveRoutes(app) {
  const hub = new Hub(app);
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/live',
    clientTracking: false,
    maxPayload: socketRules.messageBytes,
    closeTimeout: CLOSE_WITHIN_MS,
  });
  // These are the peer's faults, and `ws` has already closed with the code that says so.
  const noteFault = (err) => app.log.debug({ err }, 'A socket broke the protocol');

  // Straight to `ws`: through the router, every socket would keep its request and reply in memory.
  // The token comes in the first message, since a URL ends up in logs.
  app.server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, (socket) =>
      hub.accept(socket.on('error', noteFault), stream, localeOf(request)),
    ),
  );

  app.addHook('preClose', async () => {
    hub.close();
    sockets.close();
  });
}
