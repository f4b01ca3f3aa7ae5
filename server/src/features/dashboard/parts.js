import { CHANNELS } from '#core/channels';
import { findEvent } from '../events/index.js';

/** Runs `read(query, scope)` for the route's event in one snapshot, so figures and `seq` agree. */
export const withScope = (request, read) =>
  request.asMember(async ({ query }) => read(query, await findEvent(query, request.params.id)), {
    snapshot: true,
  });

/** Writes an instant in a part as replies do. */
export const isoText = (column) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Joins queries into one prepared statement, since a round trip costs more than any of them does.
 * In each, $1 is the event, $2 the audience and $3 the channels, and `values` follow from $4.
 * The reader resolves to each part's rows under its key.
 */
export function readerOf(name, parts) {
  const columns = Object.entries(parts).map(
    ([key, rows]) => `(select coalesce(json_agg(part), '[]') from (${rows}) part) as "${key}"`,
  );
  const text = `with types as (select $1::uuid, $2::uuid, $3::app.channel[]) select ${columns}`;
  return async (query, { id, audience }, { channels = CHANNELS, values = [] } = {}) => {
    const { rows } = await query({ name, text, values: [id, audience, channels, ...values] });
    return rows[0];
  };
}
