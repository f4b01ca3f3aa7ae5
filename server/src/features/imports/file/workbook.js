import readXlsxFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { importLimits } from '#core/imports';
import { formatCount } from '#core/money';
import { FileRefusal, tooLarge, tooManyCells, unreadable } from '../refusal.js';
import { ROWS_ABOVE_HEADER } from './table.js';

const ROW_WITH_VALUES = /<\/(?:\w+:)?c>(?:<[^<>]*\/>)*<\/(?:\w+:)?row>/g;
// The reader fills in every empty cell up to the farthest value.
const FAR_VALUE = /<(?:\w+:)?c r="(?:[A-Z]{3}\d+|[A-Z]+\d{6,})"[^<>]*(?<!\/)>/;

async function checkRows(sheet) {
  let rows = 0;
  for await (const chunk of sheet) {
    const xml = chunk.toString('latin1');
    if (FAR_VALUE.test(xml)) throw tooManyCells();
    rows += xml.match(ROW_WITH_VALUES)?.length ?? 0;
    if (rows > importLimits.workbookRows + ROWS_ABOVE_HEADER) {
      throw tooLarge(
        `This workbook has over ${formatCount(importLimits.workbookRows)} rows. Save it as CSV, which can have ${formatCount(importLimits.textRows)}`,
      );
    }
  }
}

// The reader unpacks everything into memory, so sizes are checked first, on a stream.
async function checkSize(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  let unpacked = 0;
  let isWorkbook = false;
  for await (const entry of archive.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > importLimits.unpackedBytes) {
      throw tooLarge('This workbook is too large to open. Save its sales as CSV');
    }
    isWorkbook ||= entry.fileName === 'xl/workbook.xml';
    await checkRows(await archive.openReadStreamPromise(entry));
  }
  if (!isWorkbook) {
    throw unreadable(
      'This is a ZIP archive or another kind of document. Choose a CSV or XLSX file, unpacking it first if need be',
    );
  }
}

// A date cell holds the wall clock as if it were UTC, and a time alone falls in 1899 or 1904.
function plainCell(cell) {
  if (!(cell instanceof Date)) return typeof cell === 'number' ? cell : String(cell ?? '');
  const [day, time] = new Date(Math.round(cell / 1000) * 1000).toISOString().split(/[T.]/);
  return cell.getUTCFullYear() <= 1904 ? time : `${day} ${time}`;
}

export async function readWorkbook(bytes) {
  try {
    await checkSize(bytes);
    const sheets = await readXlsxFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(plainCell)),
    }));
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw unreadable('This workbook is damaged. Export it again, or save it as CSV');
  }
}
