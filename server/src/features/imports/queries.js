import { ApiError, forbidden, notFound } from '../../http/errors.js';
import { pageOf, readCursor } from '../../http/paging.js';
import { findEvent } from '../events/index.js';
import { draftAt } from './drafts.js';
import { emptyReview } from './plan/preview.js';

const PAGE = 20;

const SUMMARY = `id, event_id as "eventId", name, status, preview,
  status = 'running' and goal <> 'done' as undoing,
  case when status = 'running' then 100 * work_done / greatest(work, 1) else 100 end as percent,
  (select display_name from app.members m where m.id = membership_id) as "importedBy",
  (select display_name from app.members m where m.id = undone_by_membership_id) as "undoneBy",
  created_at as "importedAt", undone_at as "undoneAt"`;

export async function findOrganizedEvent(query, id) {
  const event = await findEvent(query, id);
  if (event.role !== 'organizer') throw forbidden('Only an organizer can import sales');
  return event;
}

export async function listImports(query, eventId, cursor) {
  await findOrganizedEvent(query, eventId);
  const { rows } = await query(
    `select ${SUMMARY} from app.imports
     where event_id = $1 and ($2::timestamptz is null or (created_at, id) < ($2, $3::uuid))
     order by created_at desc, id desc limit ${PAGE + 1}`,
    [eventId, ...readCursor(cursor, 2)],
  );
  return pageOf(rows, PAGE, ({ importedAt, id }) => [importedAt, id]);
}

/** A draft in the shape of an import. One whose file is lost has failed, and added nothing. */
export const draftReply = (id, eventId, notes) => ({
  ...{ id, eventId, name: notes?.name ?? '', status: notes ? 'draft' : 'failed' },
  ...{ undoing: false, percent: 0 },
  ...{ importedBy: null, importedAt: null, undoneBy: null, undoneAt: null },
  ...(notes?.review ?? emptyReview()),
});

/** The request's import as its `reply`. A draft also gives its `event`, `draft` and `notes`. */
export async function findImport(request, isSecondLook) {
  const { id } = request.params;
  const draft = draftAt(request.server.database, id);
  const { stored, event } = await request.asMember(
    async ({ query }) => {
      const found = await query(`select ${SUMMARY}, mapping from app.imports where id = $1`, [id]);
      if (found.rows.length) return { stored: found.rows[0] };
      const { rows } = await query('select app.import_draft_event($1) as id', [draft.hash]);
      if (!rows[0].id) throw notFound('Import');
      return { event: await findEvent(query, rows[0].id) };
    },
    { snapshot: true },
  );
  if (stored) {
    const columns = Object.values(stored.mapping).filter(Boolean);
    return { reply: { ...emptyReview(), ...stored, columns } };
  }
  const notes = await draft.readNotes();
  // It may have been confirmed this very moment.
  if (!notes && !isSecondLook) return findImport(request, true);
  return { reply: draftReply(id, event.id, notes), event, draft, notes };
}

export const fileIsGone = () =>
  new ApiError(
    409,
    'wrong_status',
    'This file is no longer waiting to be imported. Choose it again',
  );
