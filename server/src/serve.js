import { startDatabase } from './database/index.js';

const DRAIN_MS = 10_000;
const STOP_MS = 20_000;

// Requests in flight get their answers; one that outlasts the deadline is cut off.
async function drain(app) {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close().finally(() => {
    clearInterval(closeIdle);
    clearTimeout(deadline);
  });
}

/**
 * Opens the database and listens. Resolves to `{app, database, address, close}`, where `address`
 * is where this process listens and `close` drains and shuts down.
 */
export async function startServer(settings) {
  let app;
  const forward =
    (level) =>
    (...entry) =>
      app?.log[level](...entry);
  const log = { warn: forward('warn'), error: forward('error') };

  // The embedded database starts in its own thread, so the routes are made ready meanwhile.
  const database = startDatabase({ ...settings, log });
  const building = import('./app.js').then(async ({ buildApp }) => {
    app = await buildApp({ settings, database });
    await app.ready();
  });

  const close = async () => {
    await Promise.allSettled([database.opened, building]);
    if (app) await drain(app);
    await database.close();
  };
  try {
    await Promise.all([database.opened, building]);
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is in use. Stop what uses it, or set another PORT.`);
  }
  return { app, database, address: app.listeningOrigin, close };
}

// Every acknowledged write is on disk already, so a stop that hangs can be cut short.
function abandon() {
  console.error('The database did not close in time. Stopping without it.');
  process.exit(1);
}

/** Runs `close` on SIGTERM or Ctrl-C, once: npm passes on a signal that the terminal also sent. */
export function closeOnSignal(close) {
  let closing;
  function stop() {
    setTimeout(abandon, STOP_MS);
    closing ??= close().then(() => process.exit(0));
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
