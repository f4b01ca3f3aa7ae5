import { randomUUID } from 'node:crypto';
import { ApiError } from '../../http/errors.js';
import { fileIsGone, findImport } from './queries.js';
import { planDraft } from './reviewing.js';

const STAGED_AT_ONCE = 8;

function refuseUnlessReady({ ready, questions }) {
  if (questions.length) throw new ApiError(409, 'question_open', questions[0].message);
  if (ready) return;
  const message = 'Some rows cannot be read. Correct the file, or choose to leave them out';
  throw new ApiError(409, 'problem_open', message);
}

async function stage(database, steps) {
  const planId = randomUUID();
  for (let place = 0; place < steps.length; place += STAGED_AT_ONCE) {
    const some = `[${steps.slice(place, place + STAGED_AT_ONCE)}]`;
    await database.query('select private.stage_import_steps($1, $2, $3)', [planId, place, some], {
      lane: 'bulk',
    });
  }
  return planId;
}

async function begin(request, found, planner) {
  const { reply, event, draft, notes } = found;
  if (!notes) throw fileIsGone();
  refuseUnlessReady(notes.review);
  const { review, version, steps, plan, cancelled } = await planDraft(found, planner, {
    withSteps: true,
  });
  refuseUnlessReady(review);
  const planId = await stage(request.server.database, steps);
  const values = [reply.id, draft.hash, event.id, version, notes.name, planId, plan, cancelled];
  await request.sql('select app.begin_import($1, $2, $3, $4, $5, $6, $7, $8)', values);
}

/** Makes a draft a running import. Safe to repeat, even while the first call is under way. */
export async function confirmDraft(request, planner) {
  const found = await findImport(request);
  if (!found.draft) return;
  await begin(request, found, planner).catch(async (error) => {
    if ((await findImport(request)).draft) throw error;
  });
}
