import { addExport, eventInFileName } from '../../spreadsheets/index.js';
import { readStatement } from '../billing/index.js';
import { withScope } from '../dashboard/index.js';
import { readReport } from '../report/index.js';
import { reportColumns, salesBook } from './event-sales.js';
import { statementBook } from './statement-lines.js';

const reportBook = (report) => ({
  ...report,
  fileName: `${eventInFileName(report)} report`,
  sheets: [{ name: 'Report', columns: reportColumns(report), rows: report.rows }],
});

export default async function exportRoutes(app) {
  addExport(app, {
    url: '/events/:id/report',
    summary: 'The financial report as a spreadsheet: a header and one row per ticket type',
    read: async (request) => reportBook(await withScope(request, readReport)),
  });

  addExport(app, {
    url: '/events/:id/sales',
    summary: 'Every sale as a spreadsheet, for organizers',
    read: async (request) => salesBook(request, await withScope(request, readReport)),
  });

  addExport(app, {
    url: '/statements/:id/lines',
    summary: "Every line of a month's statement as a spreadsheet",
    read: async (request) => statementBook(request, await readStatement(request)),
  });
}
