import { ApiError } from './errors.js';
import { described, object } from './schemas.js';

const CHANGED = 'Someone else changed this while you were editing';

export const expectedValues = (fields) =>
  described(
    object({}, fields),
    'What the sender last saw of the fields it changes. If one has moved since: 409 `edit_clash`',
  );

/** The body of a request that changes any of `fields`. */
export const editOf = (fields) => object({}, { ...fields, expected: expectedValues(fields) });

// As JSON, a stored Date equals the instant that a request gives.
const same = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/**
 * Gives an edit's changes, or refuses if one would replace a value that its sender never saw.
 * `stored` must have been read under the row's lock.
 */
export function changesTo(stored, { expected, ...changes }) {
  const clashes = Object.keys(expected ?? {}).filter(
    (field) =>
      field in changes &&
      !same(stored[field], expected[field]) &&
      !same(stored[field], changes[field]),
  );
  if (clashes.length === 0) return changes;
  const fields = Object.fromEntries(clashes.map((field) => [field, CHANGED]));
  throw new ApiError(409, 'edit_clash', CHANGED, fields);
}
