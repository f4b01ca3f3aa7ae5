import { readFileSync } from 'node:fs';
import writeXlsxFile from 'write-excel-file/node';
import { readSheets } from '../../src/features/imports/file/sheets.js';
import { planImport } from '../../src/features/imports/plan/plan.js';

export const GENERAL = { name: 'General', priceCents: 1500 };
export const VIP = { name: 'VIP', priceCents: 4000 };

export const lines = (...rows) => `${rows.join('\n')}\n`;
export const sample = (name) => readFileSync(new URL(`samples/${name}.csv`, import.meta.url));

export const HEADER = 'Order;Date;Ticket;Qty;Total;Status';
export const FIRST_FILE = lines(
  HEADER,
  'A1;13/03/2026 21:05;General;2;30,00 €;Paid',
  'A1;13/03/2026 21:05;VIP;1;40,00 €;Paid',
  'A2;14/03/2026 09:00;General;1;15,00 €;Paid',
  'A3;14/03/2026 09:30;General;1;15,00 €;Pending',
  'Total;;;5;100,00 €;',
);
export const LATER_FILE = lines(
  HEADER,
  'A1;13/03/2026 21:05;General;2;30,00 €;Paid',
  'A1;13/03/2026 21:05;VIP;1;40,00 €;Paid',
  'A2;14/03/2026 09:00;General;1;15,00 €;Refunded',
  'A3;14/03/2026 09:30;General;1;15,00 €;Paid',
  'A4;15/03/2026 18:00;VIP;2;80,00 €;Paid',
);

/** So many orders of one General ticket at €15, a minute apart. */
export function manyOrders(count) {
  const at = (index) => new Date(Date.UTC(2025, 0, 1, 0, index)).toISOString();
  const rows = Array.from({ length: count }, (_, n) => `B${n};${at(n)};General;1;15,00;Paid`);
  return `${HEADER}\n${rows.join('\n')}`;
}

/** An XLSX file from `{name: rows}`. */
export function workbook(sheets) {
  const cellOf = (value) => (value instanceof Date ? { value, format: 'dd/mm/yyyy hh:mm' } : value);
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map(cellOf)),
    })),
  ).toBuffer();
}

/** Plans a file for an event with no sales yet, with no server: the review, and the rows to add. */
export async function review(file, { mapping, answers, types = [GENERAL, VIP], ...details } = {}) {
  const event = {
    timezone: 'Europe/Madrid',
    currency: 'EUR',
    currencyDigits: 2,
    now: Date.UTC(2026, 11, 1),
    ticketTypes: types.map((type) => ({ id: type.name, ...type })),
    sellers: [],
    layouts: {},
    ...details,
  };
  const sheets = await readSheets(Buffer.from(file));
  const plan = planImport({ sheets, event, known: [], mapping, answers });
  const asked = plan.review.questions.map(({ id }) => id);
  const { sold, revenueCents, skippedRows } = plan.review.preview;
  const figures = [sold, revenueCents, skippedRows];
  return { ...plan.review, asked, figures, added: plan.changes?.added };
}
