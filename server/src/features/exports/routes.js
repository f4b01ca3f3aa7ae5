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

// As text, since a Date would drop its microseconds.
async function booksInstant(request, organizationId, eventId) {
  const text = 'select app.books_instant($1, $2)::text as instant';
  return (await request.sql(text, [organizationId, eventId])).rows[0].instant;
}

async function readSalesBook(request) {
  const event = await withScope(request, readReport);
  const asOf = await booksInstant(request, event.organizationId, event.id);
  return salesBook(request, { ...event, asOf });
}

// The statement's events are listed after the instant, so that none is missing.
async function readStatementBook(request) {
  const asOf = await booksInstant(request, (await readStatement(request)).organizationId);
  return statementBook(request, { ...(await readStatement(request)), asOf });
}

export default async function exportRoutes(app) {
  addExport(app, {
    url: '/events/:id/report',
    summary: 'The financial report as a spreadsheet: a header and one row per ticket type',
    read: async (request) => reportBook(await withScope(request, readReport)),
  });

  addExport(app, {
    url: '/events/:id/sales',
    summary: 'Every sale as a spreadsheet, for organizers',
    read: readSalesBook,
  });

  addExport(app, {
    url: '/statements/:id/lines',
    summary: "Every line of a month's statement as a spreadsheet",
    read: readStatementBook,
  });
}
