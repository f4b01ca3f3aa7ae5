import { gunzipSync, gzipSync } from 'node:zlib';
import { inLocale, localeFor } from '../../language/locales.js';
import { readSheets } from './file/sheets.js';
import { cancelledPage, readKnown } from './plan/known.js';
import { planImport } from './plan/plan.js';
import { stepsOf } from './plan/steps.js';
import { FileRefusal } from './refusal.js';

async function study({ file, packed, known, withSteps, region, ...request }) {
  const sheets = file
    ? await readSheets(Buffer.from(file.buffer, file.byteOffset, file.length))
    : JSON.parse(gunzipSync(packed));
  const toKeep = file && gzipSync(JSON.stringify(sheets), { level: 1 });
  // The amounts and dates that a question shows are written as its reader writes them.
  const { review, changes, ...plan } = inLocale(localeFor(region), () =>
    planImport({ ...request, sheets, known: readKnown(known) }),
  );
  if (!withSteps || !review.ready) return { review, packed: toKeep };
  return {
    review,
    steps: stepsOf(changes),
    cancelled: cancelledPage(changes.cancelled, plan.layout),
    plan: { ...plan, mapping: review.mapping, preview: review.preview, newTypes: changes.newTypes },
  };
}

/** Runs in a thread of its own. Takes a `file`'s bytes, or the sheets that it `packed` from them. */
export default (task) =>
  study(task).catch((error) => {
    if (!(error instanceof FileRefusal)) throw error;
    return { refusal: [error.status, error.code, error.message] };
  });
