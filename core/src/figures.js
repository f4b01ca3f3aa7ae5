import { CHANNELS } from './channels.js';

export const NOTHING = Object.freeze({ sold: 0, revenueCents: 0 });

/** `target` with the tickets and money of `figures` added. */
export const plus = (target, figures) => ({
  ...target,
  sold: target.sold + figures.sold,
  revenueCents: target.revenueCents + figures.revenueCents,
});

export const minus = (target, figures) =>
  plus(target, { sold: 0 - figures.sold, revenueCents: 0 - figures.revenueCents });

export function sum(rows) {
  const total = { sold: 0, revenueCents: 0 };
  for (const { sold, revenueCents } of rows) {
    total.sold += sold;
    total.revenueCents += revenueCents;
  }
  return total;
}

/** All four channels, each with the sum of its rows. */
export const byChannel = (rows) =>
  Object.fromEntries(
    CHANNELS.map((channel) => [channel, sum(rows.filter((row) => row.channel === channel))]),
  );

/** What a `sale` or `reversal` message does to any figure that counts it. */
export function effectOf({ type, quantity, amountCents }) {
  return type === 'sale'
    ? { sold: quantity, revenueCents: amountCents }
    : { sold: 0 - quantity, revenueCents: 0 - amountCents };
}

export const totalEffect = (changes) => sum(changes.map(effectOf));
