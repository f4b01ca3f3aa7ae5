import { idParams, integer, listOf, object, string, uuid } from '../../http/schemas.js';
import { withScope } from '../dashboard/parts.js';
import { heading } from '../dashboard/schemas.js';
import { reportCsv } from './csv.js';
import { REPORT_FIGURES, readReport } from './queries.js';

const figures = Object.fromEntries(REPORT_FIGURES.map((figure) => [figure, integer]));

const report = object({
  ...heading,
  rows: listOf(object({ ticketTypeId: uuid, ticketTypeName: string, ...figures })),
  total: object(figures),
});

const csv = {
  description: 'UTF-8 with a byte-order mark: a header and one row per ticket type',
  content: { 'text/csv': { schema: string } },
};

export default async function reportRoutes(app) {
  app.get(
    '/events/:id/report',
    {
      schema: {
        summary: 'The financial report by ticket type, for organizers',
        params: idParams,
        response: { 200: report },
      },
    },
    (request) => withScope(request, readReport),
  );

  app.get(
    '/events/:id/report.csv',
    {
      schema: { summary: 'The same for a spreadsheet', params: idParams, response: { 200: csv } },
    },
    async (request, reply) => {
      const text = reportCsv(await withScope(request, readReport));
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', 'attachment; filename="financial-report.csv"');
      return text;
    },
  );
}
