import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { importLimits } from '#core/imports';
import { formatCount } from '#core/money';
import { tooManyCells, tooManyRows, unreadable } from '../refusal.js';
import { findHeader, ROWS_ABOVE_HEADER } from './table.js';

const SAMPLE = 64 * 1024;
const SEPARATORS = [',', ';', '\t', '|'];

// Naming an encoding takes a third of a second a megabyte, so it is named from where accents begin.
function decode(bytes) {
  const start = Math.max(bytes.findIndex((byte) => byte > 127) - SAMPLE / 4, 0);
  return iconv.decode(bytes, chardet.detect(bytes.subarray(start, start + SAMPLE)));
}

/** The separator under which the header shows the most known columns, or else the most columns. */
function separatorOf(text) {
  const head = text.slice(0, SAMPLE);
  const tries = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(head, { delimiter, newline: '\n', preview: ROWS_ABOVE_HEADER });
    return { delimiter, ...findHeader(data) };
  });
  return tries.sort((a, b) => b.known - a.known || b.width - a.width)[0].delimiter;
}

function isTooWide(text, separator) {
  let cells = 0;
  for (let at = 0; at < text.length; at++) if (text[at] === separator) cells++;
  return cells > importLimits.cells;
}

/** The rows of a CSV or tab-separated file. */
export function readText(bytes) {
  const text = decode(bytes).replace(/\r\r\n|\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw unreadable('This is not a CSV or XLSX file. Export the orders from your shop as one');
  }
  const most = importLimits.textRows + ROWS_ABOVE_HEADER;
  const options = { delimiter: separatorOf(text), newline: '\n', fastMode: false };
  if (isTooWide(text, options.delimiter)) throw tooManyCells();
  const { data, errors } = Papa.parse(text, { ...options, preview: most + 1 });
  if (data.length > most) throw tooManyRows(importLimits.textRows);

  // A stray quotation mark matters only when it swallows the rows after it.
  const runOn = errors.find(({ row }) => data[row]?.some((cell) => cell.includes('\n')));
  if (runOn) {
    throw unreadable(
      `A quotation mark in row ${formatCount(runOn.row + 1)} is never closed. Correct it, or export the file again`,
    );
  }
  return data;
}
