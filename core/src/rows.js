// What the merges share: adding live changes to rows of figures.
import { plus, totalEffect } from './figures.js';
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
export function byMinute(changes) {
  const groups = new Map();
  for (const change of changes) {
    const { createdAt, channel } = change;
    const minute = Math.floor(Date.parse(createdAt) / MINUTE);
    const key = minute + channel;
    if (!groups.has(key)) groups.set(key, { at: minute * MINUTE, channel, alike: [] });
    groups.get(key).alike.push(change);
  }
  return [...groups.values()].map(({ alike, ...row }) => ({ ...row, ...totalEffect(alike) }));
}
