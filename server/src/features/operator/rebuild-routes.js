import { Readable } from 'node:stream';
import { string } from '../../http/schemas.js';
import { rebuildRollups } from './rebuilding.js';

const TYPE = 'application/x-ndjson';

export default async function rebuildRoutes(app) {
  app.post('/operator/rebuilds', {
    config: { access: 'operator' },
    schema: {
      summary: 'Rebuild every rollup from the sales: JSON lines of `done, total, event, mended`',
      response: { 200: { content: { [TYPE]: { schema: string } } } },
    },
    handler: (_request, reply) =>
      reply
        .type(TYPE)
        .send(
          Readable.from(rebuildRollups(app.database)).map((step) => `${JSON.stringify(step)}\n`),
        ),
  });
}
