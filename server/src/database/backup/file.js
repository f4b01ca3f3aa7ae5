// A backup is gzipped JSON lines: a header, then batches of `{table, rows}`. Each row is
// PostgreSQL's own text form of the record, which every version reads back exactly.
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

export const FORMAT = 'event-sales backup 1';

const damaged = (cause) =>
  new Error('This is not a complete Event Sales backup: it is cut short or damaged.', { cause });

async function* entriesOf(bytes) {
  // A failure on either side comes out of the loop below.
  const unzipped = pipeline(bytes, createGunzip(), () => {});
  let pending = '';
  try {
    for await (const text of unzipped.setEncoding('utf8')) {
      const lines = text.split('\n');
      lines[0] = pending + lines[0];
      pending = lines.pop();
      for (const line of lines) yield JSON.parse(line);
    }
  } catch (error) {
    // The file system's own errors, such as a full disk, say more than ours would.
    throw error.syscall ? error : damaged(error);
  }
}

/**
 * Reads a backup to its end and returns its header, or throws if any of it is missing.
 * `onHeader` and `onBatch` are awaited; `onProgress` gets the rows read and the total.
 */
export async function readBackup(bytes, { onHeader, onBatch, onProgress } = {}) {
  let header;
  let read = 0;
  for await (const entry of entriesOf(bytes)) {
    if (header) {
      await onBatch?.(entry);
      read += entry.rows.length;
      onProgress?.(read, header.rowCount);
    } else {
      if (entry?.format !== FORMAT) {
        throw new Error('This is not a backup that this release of Event Sales can read.');
      }
      header = entry;
      await onHeader?.(header);
    }
  }
  if (read !== header?.rowCount) throw damaged();
  return header;
}
