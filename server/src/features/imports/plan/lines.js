import { formatCount } from '#core/money';
import { readDate } from '../columns/dates.js';
import { nameKey, once, tidy, wordsOf } from '../columns/words.js';
import { isBlank } from '../file/table.js';
import { groupBy } from './groups.js';
import { columnQuestion } from './sheet.js';

const MOST_EVENTS = 500;
const TOTALS = /^(grand |gran |sub ?)?(totals?|totale?s?|totaux|sum|suma|summe|gesamt)\b/;
const OF_THE_ORDER = `date time event eventDate currency status secondStatus seller secondSeller
  source province device holderName holderSurname holderEmail`.split(/\s+/);

/** A totals row, labelled or not, or a note under the table. None has a date of sale. */
function isSummary(sheet, line, isBelowSales) {
  const filled = line.cells.filter((cell) => !isBlank(cell));
  if (TOTALS.test(wordsOf(tidy(filled[0], 40)))) return true;
  const isNote = filled.length === 1 && /\p{L} +\S/u.test(filled[0]);
  const named = ['order', 'line', 'barcode', 'ticketType', 'date', 'status']
    .map((field) => sheet.text(line, field))
    .filter((text) => text && !TOTALS.test(wordsOf(text)));
  return isBelowSales && (isNote || named.length === 0);
}

// Some exports give an order's date, status and total on one of its lines only.
function fillFromOrder(sheet, lines) {
  const fields = OF_THE_ORDER.filter((field) => sheet.column[field]);
  const lacks = (line, field) => sheet.column[field] && isBlank(sheet.cell(line, field));
  const continues = (line) => lacks(line, 'date') || lacks(line, 'amount');
  if (!lines.some(continues)) return;
  for (const order of groupBy(lines, (line) => sheet.text(line, 'order')).values()) {
    const head = order.find((line) => !continues(line));
    for (const line of head ? order.filter(continues) : []) {
      for (const field of fields.filter((one) => lacks(line, one))) {
        line.cells[sheet.column[field].index] = sheet.cell(head, field);
      }
    }
  }
}

/** The lines of a sheet that stand for sales. */
export function saleLines(sheet) {
  for (const line of sheet.lines) line.date = readDate(sheet.text(line, 'date'));
  const last = sheet.lines.findLastIndex(({ date }) => date);
  const lines = sheet.lines.filter((line, at) => line.date || !isSummary(sheet, line, at > last));
  fillFromOrder(sheet, lines);
  for (const line of lines) line.date ??= readDate(sheet.text(line, 'date'));
  return lines;
}

/** Those of one event. Undefined until the organizer has said which, if there are several. */
export function linesOfEvent(sheet, lines, interview) {
  const keyOf = once(nameKey);
  const nameOf = (line) =>
    [sheet.text(line, 'event', 200), sheet.text(line, 'eventDate', 40)].filter(Boolean).join(' · ');
  const events = [...groupBy(lines, (line) => keyOf(nameOf(line)) || '—').values()];
  if (events.length <= 1) return lines;
  if (events.length > MOST_EVENTS) {
    const message = `“${sheet.mapping.event}” has ${formatCount(events.length)} different values. Which column names the event?`;
    return void interview.ask(columnQuestion(sheet, 'event', message, 'None: it is all one event'));
  }
  const names = events.map(([line]) => nameOf(line) || '—');
  const chosen = interview.ask({
    id: 'event',
    label: 'Event in the file',
    message: 'This file has sales of several events. Which one is this?',
    options: names.map((name) => ({ value: name, label: name })),
    remember: false,
  });
  return events[names.indexOf(chosen)];
}
