import { importLimits } from '#core/imports';
import { limits } from '#core/limits';
import { formatCount } from '#core/money';
import { dependsOnMark, readNumber } from '../columns/amounts.js';
import { nameKey, once, tidy } from '../columns/words.js';
import { isBlank } from '../file/table.js';
import { fault, moneyReader, stateReader, timeReader, unreadCell } from './readers.js';

const ID_LENGTH = 200;
// What a spreadsheet leaves of a long number: 1.23457E+24.
const MANGLED = /^\d([.,]\d+)?e\+\d+$/i;
// What it makes of a short one: 1,001 or 1001.0.
const FORMATTED = /^([1-9]\d{0,2}([., ]\d{3})+|\d+[.,]0)$/;

/** "#1001" and "1001" are one order. */
const orderKey = (text) => text.replace(/^# ?/, '').toLowerCase();

function readId(sheet, line, field) {
  const text = sheet.text(line, field);
  const cell = sheet.cell(line, field);
  if (MANGLED.test(text) || (typeof cell === 'number' && cell >= 1e15)) {
    fault(
      line,
      `A spreadsheet has cut “${text}” under “${sheet.mapping[field]}” short. Import the file as your shop exported it`,
    );
  }
  if (text.length > ID_LENGTH) unreadCell(sheet, line, field);
  return FORMATTED.test(text) ? text.replace(/[.,]0$|\D/g, '') : text;
}

function readCount(sheet, line, field) {
  const text = sheet.text(line, field);
  if (/^\d\d?$/.test(text)) return Number(text);
  const { point, comma, sign } = readNumber(text) ?? {};
  const count = point ?? comma;
  if (sign || !Number.isInteger(count) || count < 0 || dependsOnMark({ point, comma })) {
    return unreadCell(sheet, line, field);
  }
  if (count <= importLimits.rowTickets) return count;
  return fault(line, `A row can have at most ${formatCount(importLimits.rowTickets)} tickets`);
}

/**
 * Reads `lines` into rows; one that cannot be read has a `problem`. Dates and decimal marks are
 * judged from `allLines`. Money is as written: `amount` may still be that of a whole order.
 */
export function readRows(sheet, { lines, allLines }, event, interview) {
  const soldAt = timeReader(sheet, allLines, event, interview);
  const cents = moneyReader(sheet, allLines, event, interview);
  const state = stateReader(sheet, lines, interview);
  const nameOf = once((cell) => tidy(cell, limits.nameLength).trim());
  const name = (line, field) => nameOf(sheet.cell(line, field));
  const keyOf = once(nameKey);
  const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);
  const width = sheet.headers.length;

  return lines.map((line) => {
    if (line.cells.length > width && !line.cells.slice(width).every(isBlank)) {
      fault(line, 'It has more cells than there are headers');
    }
    const type = joined(' – ', sheet.text(line, 'ticketType'), name(line, 'variation'));
    const orderName = readId(sheet, line, 'order');
    const row = {
      number: line.number,
      cells: line.cells,
      state: state(line),
      at: soldAt(line),
      orderName,
      order: orderKey(orderName),
      line: readId(sheet, line, 'line'),
      addOnTo: sheet.text(line, 'addOnTo'),
      barcode: readId(sheet, line, 'barcode'),
      type,
      typeKey: keyOf(type),
      quantity: (sheet.mapping.quantity && readCount(sheet, line, 'quantity')) ?? 1,
      amount: cents(line, 'amount'),
      unitPrice: cents(line, 'unitPrice'),
      // Some shops write what they take off as negative.
      fee: Math.abs(cents(line, 'fee')) + Math.abs(cents(line, 'secondFee')),
      refund: Math.abs(cents(line, 'refund')),
      refundedTickets: sheet.text(line, 'refundedTickets')
        ? readCount(sheet, line, 'refundedTickets')
        : null,
      sellers: [sheet.text(line, 'seller'), sheet.text(line, 'secondSeller')].filter(Boolean),
      source: name(line, 'source'),
      province: name(line, 'province'),
      device: keyOf(name(line, 'device')),
      holderName: joined(' ', sheet.text(line, 'holderName'), sheet.text(line, 'holderSurname')),
      holderEmail: sheet.text(line, 'holderEmail', limits.emailLength).toLowerCase(),
    };
    row.writtenMinute = line.writtenMinute;
    row.problem = line.problem;
    row.foreignCurrency = line.foreignCurrency;
    return row;
  });
}
