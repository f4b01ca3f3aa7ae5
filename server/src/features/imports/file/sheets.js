import { unreadable } from '../refusal.js';
import { readText } from './text.js';

const startsWith = (bytes, signature) =>
  bytes.toString('latin1', 0, signature.length) === signature;

/** A file's sheets as `[{name, rows}]`. A cell is text, or a workbook's number. */
export async function readSheets(bytes) {
  if (startsWith(bytes, '%PDF')) {
    throw unreadable('This is a PDF. Export the orders from your shop as CSV or XLSX');
  }
  if (startsWith(bytes, '\xd0\xcf\x11\xe0')) {
    throw unreadable(
      'This workbook has a password, or is in the old XLS format. Save it as XLSX with no password, or as CSV',
    );
  }
  if (!startsWith(bytes, 'PK\x03\x04')) return [{ name: '', rows: readText(bytes) }];
  const { readWorkbook } = await import('./workbook.js');
  return readWorkbook(bytes);
}
