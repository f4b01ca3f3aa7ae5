import { formats } from '../../http/formats.js';
import { inGroups } from './groups.js';

const KEPT_LENGTH = 300;

// A refused body can hold anything.
const keptText = (value) =>
  ['string', 'number'].includes(typeof value)
    ? String(value)
        .slice(0, KEPT_LENGTH)
        .replace(/\p{Cc}/gu, ' ')
        .toWellFormed()
    : null;

function refusalOf(body, { code, message, fields = {} }) {
  const [, place = 0] = /^sales\.(\d+)/.exec(Object.keys(fields)[0]) ?? [];
  const { eventId, reference } = body?.sales?.[place] ?? body ?? {};
  return {
    eventId: formats.uuid.clean(keptText(eventId) ?? ''),
    reference: keptText(reference),
    code,
    message: keptText(message),
  };
}

/** An `onSend` hook that keeps why a sale was refused, for the organizer who is connecting a shop. */
export function createRefusalLog(database) {
  const note = inGroups(async (shopKeyId, refusals) => {
    const values = [shopKeyId, JSON.stringify(refusals)];
    await database.query('select private.note_refusals($1, $2)', values);
    return refusals;
  });

  return async ({ shopKeyId, body, log }, { statusCode }, payload) => {
    if (!shopKeyId || ![400, 404, 409, 413].includes(statusCode)) return;
    await note(shopKeyId, refusalOf(body, JSON.parse(payload))).catch((err) =>
      log.warn({ err }, 'A refused sale could not be noted'),
    );
  };
}
