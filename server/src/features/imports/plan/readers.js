import { formatMoney } from '#core/money';
import { canonicalZone, formatDate, MINUTE } from '#core/time';
import * as amounts from '../columns/amounts.js';
import { instantOf, readTime } from '../columns/dates.js';
import { stateOf, strongerState } from '../columns/statuses.js';
import { once, termKey, tidy } from '../columns/words.js';
import { groupBy } from './groups.js';
import { optionsOf } from './interview.js';
import { columnQuestion } from './sheet.js';

// Each reader first studies its whole column, asking what that leaves open, and then reads a line.
// For a line that cannot be read it gives null, and leaves the first cause in `line.problem`.

const EARLIEST = Date.UTC(2000, 0);
const MOST_UNKNOWN_STATUSES = 12;
const MONEY_FIELDS = ['amount', 'unitPrice', 'fee', 'secondFee', 'refund'];

export function fault(line, problem) {
  line.problem ??= problem;
  return null;
}

export function unreadCell(sheet, line, field) {
  const [header, text] = [sheet.mapping[field], sheet.text(line, field, 40)];
  return fault(line, text ? `“${text}” under “${header}” cannot be read` : `“${header}” is empty`);
}

function dateOrder(sheet, lines, interview) {
  const dates = lines.map(({ date }) => date).filter(Boolean);
  const possible = ['dmy', 'mdy'].filter((order) => dates.every((date) => date[order] !== null));
  if (possible.length === 1) return possible[0];
  const differing = lines.filter(({ date }) => date && date.dmy !== date.mdy);
  if (differing.length === 0) return 'dmy';

  const line = differing.find(({ date }) => date.dmy && date.mdy) ?? differing[0];
  const shown = (order) => (line.date[order] ? formatDate(line.date[order], 'UTC', 0) : undefined);
  return interview.ask({
    id: 'dateOrder',
    label: 'Dates',
    message: `In a date such as “${sheet.text(line, 'date')}”, does the day or the month come first?`,
    options: [
      { value: 'dmy', label: 'Day first', detail: shown('dmy') },
      { value: 'mdy', label: 'Month first', detail: shown('mdy') },
    ],
  });
}

/** Reads when a line was sold, in milliseconds. */
export function timeReader(sheet, lines, { timezone, now }, interview) {
  const order = dateOrder(sheet, lines, interview) ?? 'dmy';
  const clockOf = once(readTime);
  const timeOf = (line) => {
    const text = sheet.text(line, 'time');
    return text ? clockOf(text) : line.date;
  };
  const zones = new Set([
    timezone,
    'UTC',
    canonicalZone(interview.answerTo('timezone') ?? '') ?? timezone,
  ]);
  const zone =
    lines.some((line) => line.date && timeOf(line)?.offset === undefined) &&
    interview.ask({
      id: 'timezone',
      label: 'Time zone',
      message: 'Which time zone are the file’s times in?',
      options: [...zones].map((name) => ({ value: name, label: name })),
      assumed: sheet.column.date.isUtc || sheet.column.time?.isUtc ? 'UTC' : timezone,
    });

  return (line) => {
    if (!line.date?.[order]) return unreadCell(sheet, line, 'date');
    const time = timeOf(line);
    if (!time) return unreadCell(sheet, line, 'time');
    line.writtenMinute = Math.floor((line.date[order] + (time.clock ?? 0)) / MINUTE);
    const at = instantOf(line.date[order], time, zone);
    if (at >= EARLIEST && at <= now + MINUTE) return at;
    const written = sheet.text(line, 'date');
    if (at === null) return fault(line, `The time zone of “${written}” is not known`);
    return fault(line, at > now ? `“${written}” is in the future` : `“${written}” is before 2000`);
  };
}

/** Reads a line's cell of money in cents; null too if it is empty. */
export function moneyReader(sheet, lines, money, interview) {
  const { currency, currencyDigits } = money;
  const ownSigns = amounts.signsOf(currency);
  const numberOf = once((cell) => amounts.readNumber(typeof cell === 'number' ? cell : tidy(cell)));
  const cellsOf = (field) =>
    sheet.mapping[field] ? [...new Set(lines.map((line) => sheet.cell(line, field)))] : [];
  const columns = MONEY_FIELDS.map((field) => cellsOf(field).filter(numberOf));
  const inCents = once((value) => amounts.toCents(value, currencyDigits));

  const askMark = (cell) => {
    const detail = (mark) => formatMoney(inCents(numberOf(cell)[mark]), money);
    return interview.ask({
      id: 'decimalMark',
      label: 'Decimal mark',
      message: `In an amount such as “${tidy(cell)}”, which mark sets off the decimals?`,
      options: [
        { value: 'point', label: 'The point', detail: detail('point') },
        { value: 'comma', label: 'The comma', detail: detail('comma') },
      ],
    });
  };
  let ofFile = amounts.markShownBy(columns.flat().map(numberOf));
  const marks = {};
  columns.forEach((cells, at) => {
    const unclear = cells.find((cell) => amounts.dependsOnMark(numberOf(cell)));
    if (!unclear || currencyDigits === 0) return;
    marks[MONEY_FIELDS[at]] =
      amounts.markShownBy(cells.map(numberOf)) ?? (ofFile ??= askMark(unclear) ?? 'point');
  });

  const signOf = once((cell) => tidy(cell, 20).toUpperCase().replace(/[. ]/g, ''));
  return (line, field) => {
    if (!sheet.mapping[field]) return null;
    const number = numberOf(sheet.cell(line, field));
    if (!number) return sheet.text(line, field) ? unreadCell(sheet, line, field) : null;
    if (!ownSigns.has(number.sign) && !amounts.isCurrency(number.sign)) {
      return unreadCell(sheet, line, field);
    }
    // With no mark to go by, one reading exists or, where there are no decimals, the larger.
    const [a, b] = [number.point ?? number.comma, number.comma ?? number.point];
    const cents = inCents(number[marks[field]] ?? (Math.abs(a) > Math.abs(b) ? a : b));
    if (!(Math.abs(cents) <= amounts.MOST_CENTS)) return unreadCell(sheet, line, field);

    const stated =
      (field === 'fee' && sheet.cell(line, 'feeCurrency')) || sheet.cell(line, 'currency');
    const signs = [signOf(stated), number.sign, sheet.column[field].currency ?? ''];
    const foreign = cents !== 0 && signs.find((sign) => !ownSigns.has(sign));
    if (!foreign) return cents;
    if (field === 'amount' || field === 'unitPrice') line.foreignCurrency = foreign;
    return fault(line, `“${sheet.mapping[field]}” is in ${foreign}, not ${currency}`);
  };
}

const STATE_OPTIONS = optionsOf({
  paid: 'Paid',
  refunded: 'Refunded',
  cancelled: 'Cancelled',
  unpaid: 'Not paid',
});

function columnStates(sheet, lines, field, interview) {
  const header = sheet.mapping[field];
  const textOf = once((cell) => tidy(cell, 80));
  const texts = new Set(lines.map((line) => textOf(sheet.cell(line, field))));
  const states = new Map([...texts].map((text) => [text, stateOf(text, header)]));

  // A column that only marks exceptions, such as "voided", leaves paid rows empty.
  const marksPaid = field === 'status' && [...states.values()].includes('paid');
  const marked = lines.filter((line) => marksPaid && texts.has('') && sheet.text(line, field));
  const ofOrder = groupBy(marked, (line) => sheet.text(line, 'order'));
  const written = (line) => {
    const own = textOf(sheet.cell(line, field));
    const others = own ? undefined : ofOrder.get(sheet.text(line, 'order'));
    return others?.length === 1 ? textOf(sheet.cell(others[0], field)) : own;
  };
  states.set('', stateOf('no', header) ?? (marksPaid ? undefined : 'paid'));

  const unknown = groupBy(
    [...new Set(lines.map(written))].filter((text) => !states.get(text)),
    (text) => `${field}.${termKey(text) || text}`,
  );
  if (unknown.size > MOST_UNKNOWN_STATUSES) {
    const message = `“${header}” does not seem to say whether a sale is paid. Which column does?`;
    interview.ask(columnQuestion(sheet, field, message, 'None'));
    return () => 'paid';
  }
  for (const [id, [text, ...spellings]] of unknown) {
    const state = interview.ask({
      id,
      label: text ? `Status “${text}”` : 'No status',
      message: text
        ? `What does “${text}” under “${header}” mean?`
        : `Some rows have nothing under “${header}”. What are they?`,
      options: STATE_OPTIONS,
    });
    for (const spelling of [text, ...spellings]) states.set(spelling, state ?? 'paid');
  }
  return (line) => states.get(written(line));
}

/** Reads whether a line is paid, refunded, cancelled and so on. With no status, it is paid. */
export function stateReader(sheet, lines, interview) {
  const readers = ['status', 'secondStatus']
    .filter((field) => sheet.mapping[field])
    .map((field) => columnStates(sheet, lines, field, interview));
  return (line) => readers.reduce((state, read) => strongerState(state, read(line)), 'paid');
}
