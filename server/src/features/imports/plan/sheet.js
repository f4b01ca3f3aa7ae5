import { importFields } from '#core/imports';
import { columnsOf, mapColumns, signatureOf } from '../columns/mapping.js';
import { tidy } from '../columns/words.js';
import { tableOf } from '../file/table.js';
import { unreadable } from '../refusal.js';

/** A question with an id like "column.date" is answered with a header, or with this. */
const NO_COLUMN = '';
const IDENTIFYING = 'order line barcode date ticketType quantity amount unitPrice'.split(' ');

function rank({ mapping }) {
  const holdsSales = mapping.date && (mapping.amount || mapping.unitPrice);
  return holdsSales ? 1 + Boolean(mapping.ticketType) : 0;
}

/** The sheet that lists sales in the most detail. If several do, the organizer is asked. */
export function chooseTable(sheets, interview) {
  const tables = sheets
    .map(tableOf)
    .filter(({ lines, headers }) => lines.length > 0 && headers.length > 1)
    .map((table) => {
      const columns = columnsOf(table);
      const signature = signatureOf(table.headers);
      return { ...table, columns, signature, mapping: mapColumns(columns, {}) };
    });
  if (tables.length === 0)
    throw unreadable('This file has no rows of sales under a row of headers');
  if (tables.length === 1) return tables[0];

  const best = tables.filter((table) => rank(table) === Math.max(...tables.map(rank)));
  const chosen = interview.ask({
    id: 'sheet',
    label: 'Sheet',
    message: 'Which sheet holds the sales?',
    options: tables.map(({ name }) => ({ value: name, label: name })),
    assumed: best.length === 1 ? best[0].name : undefined,
    remember: false,
  });
  return tables.find(({ name }) => name === chosen);
}

/** A table whose cells are read by field. `layout` tells one kind of export from another. */
export function mapTable(table, corrections) {
  const mapping = mapColumns(table.columns, corrections);
  const column = Object.fromEntries(
    Object.entries(mapping).map(([field, wanted]) => [
      field,
      table.columns.find(({ header }) => header === wanted),
    ]),
  );
  const places = new Map(Object.entries(column).map(([field, found]) => [field, found?.index]));
  const cell = ({ cells }, field, place = places.get(field)) =>
    place >= 0 ? (cells[place] ?? '') : '';
  return {
    ...table,
    mapping,
    column,
    layout: signatureOf(IDENTIFYING.map((field) => field + mapping[field])),
    cell,
    text(line, field, length) {
      const written = cell(line, field);
      return written === '' ? '' : tidy(written, length);
    },
  };
}

/** The question of which column holds a field. Its answer becomes a correction of the mapping. */
export const columnQuestion = (sheet, field, message, noneLabel) => ({
  id: `column.${field}`,
  label: importFields[field],
  message,
  options: [
    ...(noneLabel ? [{ value: NO_COLUMN, label: noneLabel }] : []),
    ...sheet.headers.map((header) => ({ value: header, label: header })),
  ],
});
