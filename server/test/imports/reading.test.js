import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { importLimits } from '#core/imports';
import { FIRST_FILE, HEADER, lines, review, workbook } from './files.js';

const WHEN = '2026-03-13 21:05';
const ofTotals = (...totals) =>
  lines('Order;Date;Ticket;Total', ...totals.map((total, n) => `A${n};${WHEN};General;${total}`));
const ofDates = (...dates) =>
  lines('Order;Date;Ticket;Total', ...dates.map((date, n) => `A${n};${date};General;15`));

test('however a file was saved, it gives the same sales', async () => {
  const text = FIRST_FILE.replace('VIP', 'Anticipada Niño');
  const quoted = text.replace(/\d+,\d+ €/g, '"$&"').replaceAll(';', ',');
  const forms = {
    commas: quoted,
    tabs: text.replaceAll(';', '\t'),
    'byte-order mark': `\ufeff${text}`,
    'UTF-16': iconv.encode(text, 'utf16-le', { addBOM: true }),
    'UTF-16, big-endian': iconv.encode(text, 'utf16-be', { addBOM: true }),
    'Windows-1252': iconv.encode(text, 'windows-1252'),
    CRLF: text.replaceAll('\n', '\r\n'),
    CR: text.replaceAll('\n', '\r'),
    'a title': `sep=;\nSales report, March\nExported;15/03/2026\n\n${text}`,
    'blank rows': text.replaceAll('\n', '\n\n;;;;;\n'),
    'a repeated header': text.replace('A2;', `${HEADER}\nA2;`),
    'an unlabelled total': text.replace('Total;;;', ';;;'),
    'padded cells': text.replaceAll(';', ' ; '),
    Spanish: text.replace(
      HEADER,
      'Nº PEDIDO;fecha_de_compra;Tipo de entrada;Cant.;Importe (€);Estado',
    ),
  };
  for (const [form, file] of Object.entries(forms)) {
    const { figures, preview } = await review(file);
    assert.deepEqual(figures, [4, 8500, 2], form);
    assert.deepEqual(preview.newTicketTypes, ['Anticipada Niño'], form);
    assert.equal(preview.lastSaleAt, '2026-03-14T08:00:00.000Z', form);
  }
});

test('an accent far down a long file is still read', async () => {
  const text = `${ofTotals(...Array(4000).fill(15))}Z;${WHEN};Sesión de mañana;15\n`;
  for (const encoding of ['utf8', 'windows-1252']) {
    const { preview } = await review(iconv.encode(text, encoding));
    assert.deepEqual(preview.newTicketTypes, ['Sesión de mañana']);
  }
});

test('dates are read as people and shops write them', async () => {
  for (const written of [
    '2026-03-13T20:05:00Z',
    '2026-03-13T21:05:00.000+01:00',
    '2026-03-13 17:05:00-03:00',
    '2026-03-13 21:05 CET',
    '2026/03/13 21:05',
    '13.03.2026, 21:05',
    '13-03-26 21h05',
    '3/13/2026 9:05 PM',
    '13/3/2026 9:05 p. m.',
    'Mar 13, 2026 9:05pm',
    'Friday, March 13th, 2026 at 9:05 PM',
    'Fri Mar 13 2026 21:05:00 GMT+0100 (Central European Standard Time)',
    'viernes, 13 de marzo de 2026 a las 21:05 h',
    '13-Mar-26 21:05',
    '21:05 13/03/2026',
    '46094.8784722222',
    '1773432300',
  ]) {
    const { preview } = await review(ofDates(written));
    assert.equal(preview.firstSaleAt, '2026-03-13T20:05:00.000Z', written);
  }
  const split = await review(lines('Fecha;Hora;Entrada;Importe', '13/03/2026;12:05 AM;General;15'));
  assert.equal(split.preview.firstSaleAt, '2026-03-12T23:05:00.000Z');
});

test('a workbook’s date, time and number cells are read as they show', async () => {
  const time = new Date(Date.UTC(1899, 11, 30, 21, 5));
  const file = await workbook({
    Notes: [['Exported for the night']],
    Sales: [
      ['Order', 'Date', 'Time', 'Ticket', 'Qty', 'Total'],
      [1001, new Date('2026-03-04'), time, 'General', 2, 30.1],
      [1002, new Date('2026-03-05T10:00Z'), null, 'General', 1, 1.005],
    ],
  });
  const { figures, preview } = await review(file);
  assert.deepEqual(figures, [3, 3111, 0]);
  assert.equal(preview.firstSaleAt, '2026-03-04T20:05:00.000Z');
  assert.equal(preview.lastSaleAt, '2026-03-05T09:00:00.000Z');
});

test('day or month first is read from the whole column, and asked only if it matters', async () => {
  const first = async (file, answers) => (await review(file, { answers })).preview.firstSaleAt;
  assert.equal(await first(ofDates('03/04/2026 12:00', '13/04/2026')), '2026-04-03T10:00:00.000Z');
  assert.equal(await first(ofDates('03/04/2026 12:00', '04/13/2026')), '2026-03-04T11:00:00.000Z');
  assert.equal(await first(ofDates('04/04/2026 12:00')), '2026-04-04T10:00:00.000Z');

  const open = ofDates('03/04/2026 12:00');
  const { asked, figures, ready } = await review(open);
  assert.deepEqual([asked, figures, ready], [['dateOrder'], [0, 0, 0], false]);
  assert.equal(await first(open, { dateOrder: 'mdy' }), '2026-03-04T11:00:00.000Z');
  assert.deepEqual((await review(ofDates('13/04/2026', '04/13/2026'))).asked, ['dateOrder']);
});

test('amounts are read with either decimal mark and any way of naming the currency', async () => {
  for (const written of [
    '1500.5',
    '1.500,50',
    '1,500.50',
    '1 500,50 €',
    "EUR 1'500.50",
    '1500,5 euros',
  ]) {
    assert.deepEqual((await review(ofTotals(written))).figures, [1, 150_050, 0], written);
  }
  assert.deepEqual((await review(ofTotals('Gratis', '15,-'))).figures, [2, 1500, 0]);
  const yen = await review(ofTotals('¥1,500', '1.500'), { currency: 'JPY', currencyDigits: 0 });
  assert.deepEqual(yen.figures, [2, 3000, 0]);
  assert.deepEqual((await review(ofTotals('$15'), { currency: 'MXN' })).figures, [1, 1500, 0]);
});

test('the decimal mark is read from the whole column, or asked', async () => {
  assert.deepEqual((await review(ofTotals('1.500', '15,50'))).figures, [2, 151_550, 0]);
  assert.deepEqual((await review(ofTotals('1.500', '15.50'))).figures, [2, 1700, 0]);
  const { questions } = await review(ofTotals('1.500', '15'));
  assert.deepEqual(
    questions[0].options.map(({ detail }) => detail),
    ['€1.50', '€1,500.00'],
  );
  const answers = { decimalMark: 'comma' };
  assert.deepEqual((await review(ofTotals('1.500', '15'), { answers })).figures, [2, 151_500, 0]);
});

test('another currency is refused, by sign, by column or by header', async () => {
  for (const file of [
    ofTotals('$15.00'),
    lines('Date;Ticket;Total;Currency', `${WHEN};General;15;usd`),
    lines('Date;Ticket;Total (USD)', `${WHEN};General;15`),
  ]) {
    await assert.rejects(review(file), { code: 'wrong_currency' });
  }
  const { problems } = await review(ofTotals('15 €', '£15'));
  assert.deepEqual(problems, [{ row: 3, message: '“Total” is in £, not EUR' }]);
});

test('an order’s total repeated on its rows counts once, and equal prices each count', async () => {
  const twice = (header, total) =>
    lines(`Order;Date;Ticket;${header}`, ...Array(2).fill(`A1;${WHEN};General;${total}`));
  assert.deepEqual((await review(twice('Total', 31))).figures, [2, 3100, 0]);
  assert.deepEqual((await review(twice('Total', 15))).figures, [2, 3000, 0]);
  assert.deepEqual((await review(twice('Order total', 31), { types: [] })).figures, [2, 3100, 0]);
  assert.deepEqual((await review(twice('Total', 31), { types: [] })).asked, ['amountCovers']);
});

test('an amount on one row of an order is its total, unless the gap looks like a mistake', async () => {
  const once = (total) =>
    lines('Order;Date;Ticket;Total', `A1;${WHEN};General;${total}`, 'A1;;VIP;');
  assert.deepEqual((await review(once(55))).figures, [2, 5500, 0]);
  assert.deepEqual((await review(once(15))).problems, [{ row: 3, message: '“Total” is empty' }]);
});

test('ids and counts that a spreadsheet has formatted keep their values', async () => {
  const rows = [`1 001;${WHEN};General;2.0e+00;3e+01;Paid`, `1002.0;${WHEN};General;2,00;30;Paid`];
  const { added } = await review(lines(HEADER, ...rows));
  const read = added.map(({ order, quantity, amount }) => [order, quantity, amount].join());
  assert.deepEqual(read, ['1001,2,3000', '1002,2,3000']);
  assert.equal((await review(lines(HEADER, `A1;${WHEN};General;two;30;Paid`))).ready, false);
});

test('a Price beside a quantity is for one ticket or the row, as prices show, or it asks', async () => {
  const priced = (price) => lines('Date;Ticket;Qty;Price', `${WHEN};General;2;${price}`);
  assert.deepEqual((await review(priced(15))).figures, [2, 3000, 0]);
  assert.deepEqual((await review(priced(30))).figures, [2, 3000, 0]);
  assert.deepEqual((await review(priced(30), { types: [] })).asked, ['priceCovers']);
});

test('an unknown or missing status is asked about', async () => {
  const file = FIRST_FILE.replace('Pending', 'Disputed').replace('15,00 €;Paid', '15,00 €');
  assert.deepEqual((await review(file)).asked, ['status.', 'status.disputed']);
  const answers = { 'status.': 'unpaid', 'status.disputed': 'paid' };
  assert.deepEqual((await review(file, { answers })).figures, [4, 8500, 2]);
});

test('a file of several events, or of several nights of one, asks which', async () => {
  const file = lines(
    'Event;Event date;Date;Ticket;Total',
    `Viernes;2026-03-20;${WHEN};General;15`,
    `VIERNES ;2026-03-20;${WHEN};VIP;40`,
    `Viernes;2026-03-27;${WHEN};General;oops`,
  );
  const [{ id, options }] = (await review(file)).questions;
  assert.deepEqual([id, options.length], ['event', 2]);
  const chosen = await review(file, { answers: { event: options[0].value } });
  assert.deepEqual([chosen.figures, chosen.ready], [[2, 5500, 0], true]);
});

test('a row that cannot be read is named, and blocks until it is left out', async () => {
  const file = lines(
    HEADER,
    `A1;${WHEN};General;1;15;Paid`,
    '',
    'A2;31/02/2026;General;1;15;Paid',
    `A3;${WHEN};General;1,5;15;Paid`,
    `A4;${WHEN};General;1;-15;Paid`,
    'A5;2031-01-01;General;1;15;Paid',
    `1,23457E+11;${WHEN};General;1;15;Paid`,
    `A7;${WHEN};General;1;;Paid`,
    `A8;${WHEN};General;1;15;Paid;50`,
  );
  const blocked = await review(file);
  assert.equal(blocked.ready, false);
  assert.deepEqual(
    blocked.problems.map(({ row, message }) => `${row}: ${message.split('. ')[0]}`),
    [
      '4: “31/02/2026” under “Date” cannot be read',
      '5: “1,5” under “Qty” cannot be read',
      '6: Its amount is negative',
      '7: “2031-01-01” is in the future',
      '8: A spreadsheet has cut “1,23457E+11” under “Order” short',
      '9: “Total” is empty',
      '10: It has more cells than there are headers',
    ],
  );
  const left = await review(file, { answers: { problems: 'skip' } });
  assert.deepEqual([left.figures, left.ready], [[1, 1500, 7], true]);
});

test('a file with no header, or with unknown ones, asks for its columns', async () => {
  const rows = [`A1;${WHEN};General;15`, `A2;${WHEN};General;15`];
  const bare = await review(lines(...rows));
  assert.deepEqual(bare.asked, ['column.date', 'column.amount']);
  assert.deepEqual(bare.samples['Column 1'], ['A1', 'A2']);
  const mapping = { date: 'Kiedy', amount: 'Kwota', ticketType: 'Bilet' };
  const named = await review(lines('Nr;Kiedy;Bilet;Kwota', ...rows), { mapping });
  assert.deepEqual(named.figures, [2, 3000, 0]);
});

test('a status or a count under an unknown header is not passed over', async () => {
  const file = lines(
    'Date;Ticket;Total;Pax;Cobro',
    `${WHEN};VIP;80;2;Pagado`,
    `${WHEN};VIP;40;1;Pendiente`,
  );
  assert.deepEqual((await review(file)).asked, ['column.quantity']);
  assert.deepEqual((await review(file, { mapping: { quantity: 'Pax' } })).figures, [2, 8000, 1]);
  assert.deepEqual((await review(file, { mapping: { quantity: null } })).figures, [1, 8000, 1]);
});

test('identical rows with no ids all count, and a repeated ticket id counts once', async () => {
  const twins = lines('Date;Ticket;Price', ...Array(3).fill(`${WHEN};General;15`));
  assert.deepEqual((await review(twins)).figures, [3, 4500, 0]);
  const pasted = lines('Ticket ID;Date;Ticket;Price', ...Array(3).fill(`T1;${WHEN};General;15`));
  assert.deepEqual((await review(pasted)).figures, [1, 1500, 2]);
});

test('tickets refunded, money alone and rows made in the app are told apart', async () => {
  const { figures } = await review(
    lines(
      'Line id,Date,Ticket type,Status,Quantity,Amount,Refunded tickets,Refunded amount',
      `1,${WHEN},General,Partially refunded,3,45.00,1,10.00`,
      `2,${WHEN},General,Partially refunded,1,15.00,0,15.00`,
      `3,${WHEN},General,Refunded,2,30.00,2,30.00`,
      `4,${WHEN},General,Generated,4,60.00,0,0.00`,
    ),
  );
  assert.deepEqual(figures, [3, 3500, 1]);
});

test('what is no sales file is refused with its cause', async () => {
  const book = await workbook({
    Sales: [
      ['Date', 'Total'],
      [WHEN, 15],
    ],
  });
  const renamed = book.toString('latin1').replaceAll('xl/workbook.xml', 'xl/exported.csv');
  for (const [file, cause] of [
    ['%PDF-1.7\n', /is a PDF/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /has a password/],
    [book.subarray(0, -40), /damaged/],
    [Buffer.from(renamed, 'latin1'), /ZIP archive/],
    [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /not a CSV or XLSX/],
    [await workbook({ Wide: [Array(800).fill(1)] }), /too many cells/],
    ['', /no rows/],
    [HEADER, /no rows/],
    [FIRST_FILE.replace(';VIP', ';"VIP'), /quotation mark in row 3/],
    ['a;b\n'.repeat(importLimits.textRows + 100), /over 250,000 rows/],
    [`${'a;'.repeat(600)}\n`.repeat(2), /over 500 columns/],
  ]) {
    await assert.rejects(review(file), cause);
  }
});
