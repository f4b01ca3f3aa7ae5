import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { backupLines } from '../../database/backup/dump.js';
import { string } from '../../http/schemas.js';
import { verifyRollups } from './verification.js';

async function* verificationLines(connection) {
  for await (const step of verifyRollups(connection)) yield `${JSON.stringify(step)}\n`;
}

export default async function upkeepRoutes(app) {
  // The database is read as fast as the caller takes the answer, and no further once they leave.
  const streamSurvey = ({ url, summary, type, lines, createBody }) =>
    app.get(
      url,
      {
        config: { access: 'operator' },
        exposeHeadRoute: false,
        schema: { summary, response: { 200: { content: { [type]: { schema: string } } } } },
      },
      async (_request, reply) => {
        const body = createBody();
        // A failure to start is an ordinary error reply; a later one cuts the answer short.
        await new Promise((started, failed) => {
          const send = (connection) => {
            started();
            return pipeline(lines(connection), body);
          };
          app.database.survey(send).catch(failed);
        });
        return reply.type(type).send(body);
      },
    );

  streamSurvey({
    url: '/operator/backup',
    summary: 'The whole database at one instant, as a file for `event-sales restore`',
    type: 'application/gzip',
    lines: backupLines,
    createBody: () => createGzip({ level: 3 }),
  });

  streamSurvey({
    url: '/operator/verification',
    summary: 'Recompute every rollup from the sales: JSON lines of `done, total, differences`',
    type: 'application/x-ndjson',
    lines: verificationLines,
    createBody: () => new PassThrough(),
  });
}
