import { until } from '../support/until.js';
import { createOrganization } from '../support/world.js';
import { GENERAL, VIP } from './files.js';

export const upload = (person, event, file) =>
  person.post(`/events/${event.id}/imports?name=orders.csv`, Buffer.from(file));

/** A file's draft, with any `corrections` made. */
export async function draftOf(person, event, file, corrections) {
  const draft = await person.ok.post(
    `/events/${event.id}/imports?name=orders.csv`,
    Buffer.from(file),
  );
  return corrections ? person.ok.patch(`/imports/${draft.id}`, corrections) : draft;
}

/** An import, once it has stopped running. */
export const settled = (person, { id }, options) =>
  until(async () => {
    const record = await person.ok.get(`/imports/${id}`);
    return record.status !== 'running' && record;
  }, options);

export async function importFile(person, ...details) {
  const { id } = await draftOf(person, ...details);
  return settled(person, await person.ok.post(`/imports/${id}/confirm`));
}

export const undo = async (person, { id }) =>
  settled(person, await person.ok.post(`/imports/${id}/undo`));

/** `[sold, revenueCents]` */
export async function headlineOf(person, event) {
  const { sold, revenueCents } = await person.ok.get(`/events/${event.id}/summary`);
  return [sold, revenueCents];
}

/** An event with General and VIP, and short ways to import into it and read its figures. */
export async function openEvent(server, details) {
  const organization = await createOrganization(server);
  const { organizer } = organization;
  const event = await organization.createEvent({ ticketTypes: [GENERAL, VIP], ...details });
  async function books() {
    const { total } = await organizer.ok.get(`/events/${event.id}/report`);
    return [total.grossCents, total.refundCents, total.feeCents];
  }
  return {
    ...organization,
    event,
    books,
    preview: (...file) => draftOf(organizer, event, ...file),
    bring: (...file) => importFile(organizer, event, ...file),
    headline: () => headlineOf(organizer, event),
  };
}

export const change = ({ preview }) => [preview.sold, preview.revenueCents, preview.skippedRows];

/** Holds the next import after its first step while `meanwhile` runs, and resolves to its result. */
export function betweenSteps(t, { database }, meanwhile) {
  const { query } = database;
  let steps = 0;
  return new Promise((resolve) => {
    const watching = t.mock.method(database, 'query', async (statement, ...rest) => {
      if (/advance_import/.test(statement) && ++steps === 2) {
        watching.mock.restore();
        const result = meanwhile();
        resolve(result);
        await result;
      }
      return query(statement, ...rest);
    });
  });
}
