import { invalidField } from './errors.js';

const SEPARATOR = '\n';
const asText = (value) => (value instanceof Date ? value.toISOString() : value);

/**
 * Turns rows that were read with `limit size + 1` into `{items, next}`. `keyOf(row)` gives the
 * values that the query sorts by.
 */
export function pageOf(rows, size, keyOf) {
  const items = rows.slice(0, size);
  if (rows.length <= size) return { items, next: null };
  const key = keyOf(items.at(-1)).map(asText).join(SEPARATOR);
  return { items, next: Buffer.from(key).toString('base64url') };
}

/** A list that is never long enough to page. */
export const wholeList = (items) => ({ items, next: null });

/** The `length` sort values in a cursor, as text; nulls for the first page. */
export function readCursor(cursor, length) {
  if (!cursor) return Array(length).fill(null);
  const key = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (key.length !== length) throw invalidField('cursor', 'cursor must be the next of a page');
  return key;
}
