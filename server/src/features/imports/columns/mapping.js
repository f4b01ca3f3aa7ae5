import { createHash } from 'node:crypto';
import { companionOf, importFields } from '#core/imports';
import { readNumber } from './amounts.js';
import { readDate, readTime } from './dates.js';
import { isFlag, isYes, stateOf } from './statuses.js';
import { headerSays, readHeader, synonyms } from './synonyms.js';
import { termKey, tidy } from './words.js';

const VALUES_JUDGED = 30;

/** A table's columns, each with its first few different `values`. */
export function columnsOf({ headers, lines }) {
  return headers.map((header, index) => {
    const seen = new Set();
    for (let at = 0; at < lines.length && seen.size < VALUES_JUDGED; at++) {
      seen.add(lines[at].cells[index]);
    }
    const values = [...seen].map((cell) => tidy(cell, 100)).filter(Boolean);
    return { header, index, values, ...readHeader(header) };
  });
}

const some =
  (test) =>
  ({ values }) =>
    values.some(test);
const most = (values, test) => values.filter(test).length * 2 > values.length;
const alsoNames = (field, { term }) => synonyms[field].includes(term);
const isId = (column) =>
  !alsoNames('holderName', column) ||
  most(column.values, (value) => /^(\S*\d\S*|[\d ]+)$/.test(value));

function isStatus(column) {
  const { header, values } = column;
  if (alsoNames('amount', column) || alsoNames('refund', column)) {
    return values.every(isFlag) && values.some((value) => isYes(value) || !readNumber(value));
  }
  const mayBeOther = alsoNames('province', column) || /type|tipo/.test(column.term);
  return !mayBeOther || values.some((value) => stateOf(value, header));
}

function namesStates({ values }) {
  const states = values.map((value) => stateOf(value, ''));
  return states.includes('paid') && most(states, Boolean);
}

// One header can mean several things: "Estado" is a status or a province, "Name" an order or a
// person, "Paid" an amount or a yes. The values decide.
const fits = {
  status: isStatus,
  secondStatus: isStatus,
  order: isId,
  line: isId,
  date: some(readDate),
  time: some(readTime),
  quantity: (column) => !alsoNames('ticketType', column) || column.values.some(Number),
  amount: some(readNumber),
  unitPrice: some(readNumber),
  secondFee: (_column, mapping) => !headerSays.wholeFee(mapping.fee),
  holderSurname: (_column, mapping) => headerSays.firstName(mapping.holderName),
};

function guess(columns) {
  const mapping = {};
  const free = new Set(columns);
  for (const [field, known] of Object.entries(synonyms)) {
    if (field in companionOf && !mapping[companionOf[field]]) continue;
    const [best] = [...free]
      .filter((column) => known.includes(column.term) && (fits[field]?.(column, mapping) ?? true))
      .sort((a, b) => known.indexOf(a.term) - known.indexOf(b.term));
    mapping[field] = best?.header;
    free.delete(best);
  }
  // Missing a status would count refunds as sales, so it is also known by its values alone.
  mapping.status ??= [...free].find(namesStates)?.header;
  return mapping;
}

/** Each field's header or null: as guessed, but for the organizer's `corrections`. */
export function mapColumns(columns, corrections) {
  const headerLike = (wanted) =>
    columns.find(({ header }) => header === wanted) ??
    columns.find(({ header }) => termKey(header) === termKey(wanted));
  const chosen = Object.fromEntries(
    Object.entries(corrections).map(([field, to]) => [field, to && headerLike(to)?.header]),
  );
  const guessed = guess(columns);
  const isMoved = (field) => field in chosen && chosen[field] !== guessed[field];
  const stands = (field) =>
    !isMoved(companionOf[field]) && !Object.values(chosen).includes(guessed[field]);
  return Object.fromEntries(
    Object.keys(importFields).map((field) => [
      field,
      (field in chosen ? chosen[field] : stands(field) && guessed[field]) || null,
    ]),
  );
}

/** A short name for a set of headers, whatever their order or spelling. */
export const signatureOf = (headers) =>
  createHash('sha256').update(headers.map(termKey).sort().join()).digest('base64url').slice(0, 16);
