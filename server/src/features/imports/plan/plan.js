import { importLimits } from '#core/imports';
import { formatCount } from '#core/money';
import { nameKey, tidy } from '../columns/words.js';
import { FileRefusal, tooLarge } from '../refusal.js';
import { sumOf } from './groups.js';
import { identify, isNew, recognize } from './identity.js';
import { createInterview, optionsOf } from './interview.js';
import { linesOfEvent, saleLines } from './lines.js';
import { knownPrices, settleAmounts } from './money.js';
import { matchSellers, matchTypes } from './names.js';
import { emptyReview, previewOf } from './preview.js';
import { missingSales, refundsOfKnown, wholeRefund } from './refunds.js';
import { readRows } from './rows.js';
import { chooseTable, columnQuestion, mapTable } from './sheet.js';
import {
  askForQuantity,
  countTickets,
  itemized,
  settleRefund,
  withoutAddOns,
  withoutRepeats,
} from './tickets.js';

const PROBLEMS_NAMED = 100;
const SAMPLES = 3;

const isUnpaid = ({ state }) => state === 'unpaid' || state === 'madeInApp';

function askForNeededColumns(sheet, interview) {
  const { date, amount, unitPrice } = sheet.mapping;
  if (!date)
    interview.ask(columnQuestion(sheet, 'date', 'Which column has the date of each sale?'));
  if (!amount && !unitPrice) {
    const message =
      'Which column has what was paid? If none does, export your shop’s report of purchases or orders instead.';
    interview.ask(columnQuestion(sheet, 'amount', message));
  }
}

function refuseOtherCurrency(rows, { currency }) {
  const foreign = rows.find((row) => row.foreignCurrency)?.foreignCurrency;
  if (foreign && !rows.some((row) => row.amount || row.unitPrice)) {
    const message = `This file is in ${foreign}, and this organization sells in ${currency}`;
    throw new FileRefusal(400, 'wrong_currency', message);
  }
}

/** The file's sales, and the rows that are none. Undefined while it is unclear which rows to read. */
function readSales(reading) {
  const { sheet, event, interview } = reading;
  askForNeededColumns(sheet, interview);
  const allLines = saleLines(sheet);
  const lines = interview.questions.length === 0 && linesOfEvent(sheet, allLines, interview);
  if (!lines) return;

  const rows = withoutRepeats(readRows(sheet, { lines, allLines }, event, interview), reading);
  refuseOtherCurrency(rows, event);
  const listed = new Map(event.ticketTypes.map((type) => [nameKey(type.name), type.priceCents]));
  if (event.ticketTypes.length === 1) listed.set('', event.ticketTypes[0].priceCents);
  const priced = { ...reading, pricesOf: knownPrices(rows, (key) => listed.get(key)) };
  askForQuantity(rows, priced);
  settleAmounts(rows, priced);

  const paid = rows.filter((row) => !isUnpaid(row));
  for (const row of paid) if (!row.problem) settleRefund(row, sheet);
  const readable = paid.filter(({ problem }) => !problem);
  return {
    sales: itemized(withoutAddOns(readable), priced),
    unpaid: rows.filter(isUnpaid),
    unread: paid.filter(({ problem }) => problem),
    repeatedRows: lines.length - rows.length,
    totalsRows: sheet.lines.length - allLines.length,
  };
}

function missingRefunds(missing, interview) {
  if (missing.length === 0) return [];
  const answer = interview.ask({
    id: 'missing',
    label: 'Sales not in this file',
    message: 'An earlier file had sales that this one lacks. What became of them?',
    options: optionsOf({ keep: 'Keep them', refunded: 'They were refunded' }),
    assumed: 'keep',
    remember: false,
  });
  return answer === 'refunded' ? missing.map(wholeRefund) : [];
}

function compare({ sales, unpaid, unread, ...counts }, known, reading) {
  const { sheet, interview } = reading;
  const types = matchTypes(sales, reading);
  countTickets(sales, types.get('')?.priceCents, reading);
  const allRows = sales.concat(unpaid, unread);
  identify(allRows);
  recognize(sales, known, sheet.layout);

  const added = sales.filter((row) => isNew(row) && row.wasPaid);
  // A cancelled row may never have been paid. It is noted, so that an older export cannot add it.
  const cancelled = sales.filter((row) => isNew(row) && !row.wasPaid);
  const missing = missingSales(known, allRows, sheet.layout);
  matchSellers(added, reading);
  const appRows = unpaid.filter(({ state }) => state === 'madeInApp').length;
  return {
    ...counts,
    sales,
    added,
    cancelled,
    missing,
    types,
    present: sales.filter((row) => !isNew(row)),
    refunds: refundsOfKnown(sales).concat(missingRefunds(missing, interview)),
    newTypes: [...new Set(added.map((row) => types.get(row.typeKey)))].filter(
      (type) => type?.isNew,
    ),
    appRows,
    unpaidRows:
      unpaid.length - appRows + sales.filter((row) => !row.wasPaid && !row.sale?.id).length,
    unreadRows: unread.length,
  };
}

function leavesOut(unread, interview) {
  const question = {
    id: 'problems',
    label: 'Rows that cannot be read',
    message: 'Some rows cannot be read. Import the rest without them?',
    options: optionsOf({ block: 'Do not import yet', skip: 'Leave them out' }),
    assumed: 'block',
    remember: false,
  };
  return unread.length === 0 || interview.ask(question) === 'skip';
}

/**
 * Works out what a file would do to an event. It reads no database: `event` has the ticket types,
 * sellers and remembered layouts, and `known` the shop sales so far. Gives the `review` that the
 * organizer sees and, once nothing is left open, the `changes` and what to remember.
 */
export function planImport({ sheets, event, known, mapping = {}, answers = {} }) {
  const interview = createInterview(answers);
  const { questions, choices } = interview;
  const review = { ...emptyReview(), questions, choices };

  const table = chooseTable(sheets, interview);
  if (!table) return { review };
  const remembered = event.layouts[table.signature];
  interview.recall(remembered?.answers ?? {});
  const corrections = { ...remembered?.mapping, ...mapping };
  const sheet = mapTable(table, corrections);
  const samplesOf = ({ values }) => values.slice(0, SAMPLES).map((value) => tidy(value, 60));
  review.columns = sheet.headers;
  review.samples = Object.fromEntries(sheet.columns.map((one) => [one.header, samplesOf(one)]));
  review.mapping = sheet.mapping;

  const reading = { sheet, event, interview, corrections };
  const read = readSales(reading);
  if (!read) return { review };
  const changes = compare(read, known, reading);
  if (questions.length > 0) return { review };
  if (sumOf(changes.added, ({ quantity }) => quantity) > importLimits.tickets) {
    throw tooLarge(`An import can add at most ${formatCount(importLimits.tickets)} tickets`);
  }

  review.preview = previewOf(changes);
  review.problems = read.unread
    .slice(0, PROBLEMS_NAMED)
    .map(({ number, problem }) => ({ row: number, message: problem }));
  review.ready = leavesOut(read.unread, interview);
  const lessons = {
    mapping: corrections,
    answers: { ...remembered?.answers, ...interview.lessons },
  };
  return { review, changes, lessons, layout: sheet.layout, signature: table.signature };
}
