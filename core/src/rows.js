// What the merges share: adding live changes to rows of figures.
import { effectOf, plus } from './figures.js';
import { MINUTE } from './time.js';

/** Adds each of `additions` to the row with its key, or makes it a row. Other rows stay as they are. */
export function addToRows(rows, additions, keyOf) {
  const merged = new Map(rows.map((row) => [keyOf(row), row]));
  for (const addition of additions) {
    const key = keyOf(addition);
    merged.set(key, merged.has(key) ? plus(merged.get(key), addition) : addition);
  }
  return [...merged.values()];
}

export const bucketKey = (row) => row.at + row.channel;

/** The changes summed by minute and channel. A rush makes only a few such rows to place in time. */
export const byMinute = (changes) =>
  addToRows(
    [],
    changes.map((change) => ({
      at: Math.floor(Date.parse(change.createdAt) / MINUTE) * MINUTE,
      channel: change.channel,
      ...effectOf(change),
    })),
    bucketKey,
  );
