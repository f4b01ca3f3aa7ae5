import { importLimits } from '#core/imports';
import { looksLikeDate } from '../columns/dates.js';
import { isKnownHeader } from '../columns/synonyms.js';
import { tidy } from '../columns/words.js';
import { tooLarge } from '../refusal.js';

export const ROWS_ABOVE_HEADER = 50;
const HEADER_LENGTH = 200;

export const isBlank = (cell) => cell === undefined || String(cell).trim() === '';

/** The row near the top with the most known headers, or else the first that is about full. */
export function findHeader(rows) {
  const top = rows.slice(0, ROWS_ABOVE_HEADER).map((row, index) => {
    const filled = row.slice(0, importLimits.columns + 1).filter((cell) => !isBlank(cell));
    const known = filled.some(looksLikeDate) ? 0 : filled.filter(isKnownHeader).length;
    return { index, width: filled.length, known: known > 1 ? known : 0 };
  });
  const most = (measure) => Math.max(...top.map((row) => row[measure]));
  const [known, width] = [most('known'), most('width')];
  const header = top.find((row) => (known ? row.known === known : row.width > width * 0.6));
  return header ?? { index: 0, width: 0, known: 0 };
}

// A column is chosen by its header, so each needs one of its own.
function nameColumns(cells) {
  const taken = new Set();
  return cells.map((cell, index) => {
    const written = tidy(cell, HEADER_LENGTH) || `Column ${index + 1}`;
    let header = written;
    for (let repeat = 2; taken.has(header); repeat++) header = `${written} (${repeat})`;
    taken.add(header);
    return header;
  });
}

/** A sheet's `headers`, and its `lines` as `{number, cells}`, numbered as a spreadsheet shows them. */
export function tableOf({ name, rows }) {
  const { index, known } = findHeader(rows);
  const top = rows[index] ?? [];
  if (top.length > importLimits.columns) {
    throw tooLarge(`This file has over ${importLimits.columns} columns. Export fewer`);
  }
  const hasHeader = known > 0 || !top.some(looksLikeDate);
  const repeatsHeader = (cells) =>
    hasHeader && top.every((header, at) => String(cells[at]).trim() === String(header).trim());

  const lines = [];
  for (let at = index; at < rows.length; at++) {
    const cells = rows[at];
    if (!cells.every(isBlank) && !repeatsHeader(cells)) lines.push({ number: at + 1, cells });
  }
  return { name, headers: nameColumns(hasHeader ? top : top.map(() => '')), lines };
}
