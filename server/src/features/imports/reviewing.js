import { randomUUID } from 'node:crypto';
import { importFields } from '#core/imports';
import { invalidField } from '../../http/errors.js';
import { localeOf } from '../../language/locales.js';
import { draftAt } from './drafts.js';
import { draftReply, fileIsGone, findImport } from './queries.js';

/** Reads an uploaded file into a draft. One that is refused leaves nothing behind. */
export async function createDraft(request, event, planner) {
  const file = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  const { review, packed } = await planner.plan(event, { file, region: localeOf(request).region });
  const id = randomUUID();
  const draft = draftAt(request.server.database, id);
  await request.sql('select app.add_import_draft($1, $2)', [draft.hash, event.id]);
  const parts = await draft.writeFile(packed);
  const notes = { name: request.query.name, parts, mapping: {}, answers: {}, review };
  await draft.writeNotes(notes);
  return draftReply(id, event.id, notes);
}

/** Plans a draft again, against the event as it is now. */
export async function planDraft({ event, draft, notes }, planner, options) {
  const packed = notes && (await draft.readFile(notes.parts));
  if (!packed) throw fileIsGone();
  return planner.plan(event, {
    packed,
    mapping: notes.mapping,
    answers: notes.answers,
    ...options,
  });
}

// The answer to a question about a column is a correction of the mapping.
function correctionsIn({ mapping = {}, answers = {} }, { columns }) {
  const corrected = { ...mapping };
  for (const field of Object.keys(importFields)) {
    if (`column.${field}` in answers) corrected[field] = answers[`column.${field}`] || null;
    if (corrected[field] && !columns.includes(corrected[field])) {
      throw invalidField(`mapping.${field}`, `The file has no column “${corrected[field]}”`);
    }
  }
  return corrected;
}

function checkAnswers(answers, { questions, choices }) {
  for (const { id, answer } of [...questions, ...choices]) {
    if (id in answers && answers[id] !== answer && !id.startsWith('column.')) {
      throw invalidField(`answers.${id}`, `“${answers[id]}” is not one of the options`);
    }
  }
}

/** Applies the organizer's corrections and answers, and previews the draft again. */
export async function correctDraft(request, planner) {
  const found = await findImport(request);
  if (!found.notes) throw fileIsGone();
  const { body } = request;
  const earlier = body.answers?.sheet ? {} : found.notes.mapping;
  const choices = {
    mapping: { ...earlier, ...correctionsIn(body, found.reply) },
    answers: { ...found.notes.answers, ...body.answers },
  };
  const { review } = await planDraft(found, planner, {
    ...choices,
    region: localeOf(request).region,
  });
  checkAnswers(body.answers ?? {}, review);
  const notes = { ...found.notes, ...choices, review };
  await found.draft.writeNotes(notes);
  return draftReply(found.reply.id, found.event.id, notes);
}
