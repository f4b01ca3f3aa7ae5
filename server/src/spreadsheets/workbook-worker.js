import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import writeExcelFile from 'write-excel-file/node';
import { formatDecimal } from '#core/money';
import { wallClockOf } from './wall-clock.js';

const MONEY_FORMAT = `#,##${formatDecimal(0, workerData)}`;
const WIDTHS = { text: 20, count: 10, money: 14, time: 20 };

const CELLS = {
  // Formatted as text, it stays text when the cell is edited.
  text: (value) => ({ value, type: String, format: '@' }),
  count: (count) => count,
  money: (cents) => ({ value: Number(formatDecimal(cents, workerData)), format: MONEY_FORMAT }),
  time: (instant) => ({
    value: wallClockOf(instant, workerData.timezone),
    format: 'yyyy-mm-dd hh:mm:ss',
  }),
};

const headed = ({ name, columns }) => ({
  sheet: name,
  stickyRowsCount: 1,
  columns: columns.map(({ kind, header }) => ({
    width: Math.max(WIDTHS[kind], header.length + 2),
  })),
  data: [columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }))],
});

const sheets = [];
let columns;
const cellOf = (value, index) => (value === null ? null : CELLS[columns[index].kind](value));

for await (const [{ sheet, rows = [], end }] of on(parentPort, 'message')) {
  if (end) break;
  if (sheet) {
    ({ columns } = sheet);
    sheets.push(headed(sheet));
  }
  sheets.at(-1).data.push(...rows.map((row) => row.map(cellOf)));
}
parentPort.postMessage(await writeExcelFile(sheets).toBuffer());
