import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import fastq from 'fastq';
import { formatCount } from '#core/money';
import { ApiError } from '../http/errors.js';
import { inChunks } from './chunks.js';

export const WORKBOOK_ROWS = 50_000;

async function sendSheet(worker, { name, columns, rows }) {
  worker.postMessage({ sheet: { name, columns } });
  let count = 0;
  for await (const chunk of inChunks(rows)) {
    count += chunk.length;
    if (count > WORKBOOK_ROWS) {
      const message = `An Excel file can hold at most ${formatCount(WORKBOOK_ROWS)} rows. Export this as CSV`;
      throw new ApiError(413, 'too_large', message);
    }
    worker.postMessage({ rows: chunk.map((row) => columns.map(({ key }) => row[key] ?? null)) });
  }
}

async function writeInWorker({ sheets, book }) {
  const worker = new Worker(new URL('workbook-worker.js', import.meta.url), { workerData: book });
  async function send() {
    for (const sheet of sheets) await sendSheet(worker, sheet);
    worker.postMessage({ end: true });
  }
  try {
    const [[bytes]] = await Promise.all([once(worker, 'message'), send()]);
    return bytes;
  } finally {
    await worker.terminate();
  }
}

// A workbook is built whole in memory and takes seconds, so they go one at a time, off this thread.
const queue = fastq.promise(writeInWorker, 1);

export const toWorkbook = (sheets, book) => queue.push({ sheets, book });
