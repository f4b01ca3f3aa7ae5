import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import Fastify, { LogController } from 'fastify';
import { guardRoutes } from './http/access.js';
import { handleBrokenRequest } from './http/broken-requests.js';
import { compressReads } from './http/compression.js';
import { handleError, handleNotFound } from './http/errors.js';
import { readInput } from './http/input.js';
import { loggerOptions } from './http/logging.js';
import { describeRoutes } from './http/openapi.js';
import { writeOutput } from './http/output.js';
import { limitRates } from './http/rate-limit.js';
import { announceRelease } from './http/release.js';
import { takeTurns } from './http/turns.js';
import { UpgradesOnlyToWebSocket } from './http/upgrades.js';
import { serveWebApp } from './http/web-app.js';
import { allowJobs } from './jobs.js';

const BODY_BYTES = 256 * 1024;
// A shop's barcode is a part of a path.
const PATH_PART_LENGTH = 200;
const REQUEST_MS = 120_000;

/** The whole API, not yet listening. Every `routes.js` or `*-routes.js` under features/ is loaded. */
export async function buildApp({ settings, database }) {
  const app = Fastify({
    http: { IncomingMessage: UpgradesOnlyToWebSocket },
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_MS,
    // On a busy machine, loading the routes can take more than the usual 10 seconds.
    pluginTimeout: 0,
    routerOptions: { maxParamLength: PATH_PART_LENGTH },
    frameworkErrors: handleError,
    clientErrorHandler: handleBrokenRequest,
  });
  app.decorate('settings', settings);
  app.decorate('database', database);
  app.decorate('publicUrl', () => settings.publicUrl ?? app.listeningOrigin);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  announceRelease(app);
  readInput(app);
  writeOutput(app);
  allowJobs(app);
  takeTurns(app);
  guardRoutes(app);
  await compressReads(app);
  await limitRates(app);
  await describeRoutes(app);
  await app.register(serveWebApp);
  await app.register(autoload, {
    dir: fileURLToPath(new URL('features', import.meta.url)),
    matchFilter: /routes\.js$/,
    // A feature's index.js is what other features use, not a plugin.
    indexPattern: /^$/,
    dirNameRoutePrefix: false,
  });
  return app;
}
