import { finished } from 'node:stream';
import { importLimits } from '#core/imports';
import { tooManyRequests } from '../../http/errors.js';
import { costly } from '../../http/rate-limit.js';
import { idParams } from '../../http/schemas.js';
import { findOrganizedEvent } from './queries.js';
import { createDraft } from './reviewing.js';
import * as schemas from './schemas.js';

const FILES_AT_ONCE = 4;

/** The one route that takes bytes instead of JSON, and so has a context of its own. */
export async function uploadRoute(app, { planner }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.decorateRequest('event', null);
  const uploads = new Set();

  // Before the body is read, so that only an organizer can take so much memory, and only so often.
  async function admit(request, reply) {
    const { session, params } = request;
    const own = [...uploads].filter((other) => other.session.userId === session.userId);
    if (own.length >= FILES_AT_ONCE) {
      throw tooManyRequests(`${FILES_AT_ONCE} files can be read at once`, '1 second');
    }
    uploads.add(request);
    finished(reply.raw, () => uploads.delete(request));
    request.event = await request.asMember(({ query }) => findOrganizedEvent(query, params.id));
  }

  app.post('/events/:id/imports', {
    config: costly,
    bodyLimit: importLimits.fileBytes,
    schema: {
      summary: "Preview a shop's CSV or XLSX export. The body is the file itself",
      params: idParams,
      querystring: schemas.upload,
      consumes: ['application/octet-stream'],
      body: { description: "The file's bytes" },
      response: { 201: schemas.details },
    },
    preParsing: admit,
    handler: async (request, reply) =>
      reply.code(201).send(await createDraft(request, request.event, planner)),
  });
}
