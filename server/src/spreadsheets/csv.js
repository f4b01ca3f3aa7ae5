import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { formatDecimal } from '#core/money';
import { invalidField } from '../http/errors.js';
import { inChunks } from './chunks.js';
import { wallClockOf } from './wall-clock.js';

export function decimalMarkOf(locale = 'en') {
  try {
    const format = new Intl.NumberFormat(locale.replaceAll('_', '-'), { numberingSystem: 'latn' });
    return format.format(0.5).includes(',') ? ',' : '.';
  } catch {
    throw invalidField('locale', 'locale must be a language tag, such as es-ES');
  }
}

// A negative amount is a number, not a formula.
const bare = (value) => ({ value, quoted_string: false, escape_formulas: false });

const CELLS = {
  text: (text) => text,
  count: (count) => bare(String(count)),
  money: (cents, book) => bare(formatDecimal(cents, book).replace('.', book.decimalMark)),
  time: (instant, { timezone }) =>
    bare(wallClockOf(instant, timezone).toISOString().slice(0, 19).replace('T', ' ')),
};

/** Text such as `=1+1` gains a leading apostrophe, which keeps a spreadsheet from running it. */
async function* linesOf({ columns, rows }, book) {
  const options = {
    delimiter: book.decimalMark === ',' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { object: (cell) => cell },
  };
  const cellsOf = (row) =>
    columns.map(({ key, kind }) =>
      (row[key] ?? null) === null ? null : CELLS[kind](row[key], book),
    );

  yield stringify([columns.map(({ header }) => header)], { ...options, bom: true });
  for await (const chunk of inChunks(rows)) yield stringify(chunk.map(cellsOf), options);
}

export const toCsv = ([sheet], book) => Readable.from(linesOf(sheet, book), { objectMode: false });
