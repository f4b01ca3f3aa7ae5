import { setTimeout as sleep } from 'node:timers/promises';
import plugin from 'fastify-plugin';
import { MINUTE } from '#core/time';
import { ApiError } from '../../http/errors.js';
import { costly } from '../../http/rate-limit.js';
import { cursor, idParams, noContent, object, page } from '../../http/schemas.js';
import { confirmDraft } from './confirming.js';
import { translateDraft } from './language.js';
import { createPlanner } from './planner.js';
import { findImport, listImports } from './queries.js';
import { correctDraft } from './reviewing.js';
import { createRunner } from './runner.js';
import * as schemas from './schemas.js';
import { uploadRoute } from './upload.js';

// A short import is answered when it is done. A long one is answered as running, and goes on.
const REPLY_WITHIN_MS = 2000;
const STALLED_SECONDS = 5;
const WITHOUT_FIGURES = ['/profile', '/imports/:id'];

const about = (summary, rest) => ({
  summary,
  params: idParams,
  response: { 200: schemas.details },
  ...rest,
});

function keepImportsGoing(app, runner) {
  let interrupted = [];
  app.addHook('onListen', async () => {
    interrupted = runner.resume(0).catch(() => []);
  });
  app.repeat(STALLED_SECONDS * 1000, () => runner.resume(STALLED_SECONDS));
  app.repeat(MINUTE, () => app.database.query('select private.drop_abandoned_imports()'));

  // After a crash, shops sell at once, but an organization's people wait until its import is whole.
  app.addHook('preHandler', async ({ session, routeOptions }) => {
    if (!session || WITHOUT_FIGURES.includes(routeOptions.url)) return;
    for (const { readers, end } of await interrupted) {
      if (readers.includes(session.userId)) await end;
    }
  });
}

async function importRoutes(app) {
  const planner = createPlanner(app.database);
  const runner = createRunner(app);
  app.addHook('onClose', () => Promise.all([runner.close(), planner.close()]));
  keepImportsGoing(app, runner);
  app.addHook('onRoute', (route) => {
    if (route.url.includes('/imports')) route.preSerialization = translateDraft;
  });
  await app.register(uploadRoute, { planner });

  const replyOf = async (request) => (await findImport(request)).reply;
  async function runAndReply(request) {
    const patience = sleep(REPLY_WITHIN_MS, null, { ref: false });
    await Promise.race([runner.finish(request.params.id), patience]);
    return replyOf(request);
  }

  app.get('/events/:id/imports', {
    schema: about("An event's imports, the latest first", {
      querystring: object({}, { cursor }),
      response: { 200: page(schemas.summary) },
    }),
    handler: (request) =>
      request.asMember(({ query }) => listImports(query, request.params.id, request.query.cursor)),
  });

  app.get('/imports/:id', { schema: about('An import, or its draft'), handler: replyOf });

  app.patch('/imports/:id', {
    config: costly,
    schema: about("Correct a draft's columns, or answer its questions", {
      body: schemas.corrections,
    }),
    handler: (request) => correctDraft(request, planner),
  });

  app.delete('/imports/:id', {
    schema: about('Discard a draft', { response: { 204: noContent } }),
    async handler(request, reply) {
      const { draft } = await findImport(request);
      if (!draft) throw new ApiError(409, 'wrong_status', 'This file is imported. Undo it instead');
      await draft.drop();
      return reply.code(204).send();
    },
  });

  app.post('/imports/:id/confirm', {
    config: costly,
    schema: about('Import a draft. Safe to repeat; 409 while a question or a problem is open'),
    async handler(request) {
      await confirmDraft(request, planner);
      return runAndReply(request);
    },
  });

  app.post('/imports/:id/undo', {
    schema: about('Withdraw the sales that an import added. Safe to repeat'),
    async handler(request) {
      const { draft } = await findImport(request);
      if (draft) throw new ApiError(409, 'wrong_status', 'This file has not been imported');
      await request.sql('select app.undo_import($1)', [request.params.id]);
      return runAndReply(request);
    },
  });
}

// Not encapsulated, so that its hook sees every feature's requests.
export default plugin(importRoutes);
