import { DAY } from './time.js';

/** The figures that a target can be set in. */
export const TARGET_MEASURES = ['sold', 'revenueCents'];

/**
 * What an event lacks to reach its target, and the amount a day that would make it up by the start,
 * rounded up. `perDay` is null once the start is less than a day away.
 */
export function targetProgress(event, now) {
  const { measure, amount } = event.target;
  const missing = Math.max(0, amount - event[measure]);
  const timeLeft = Date.parse(event.startsAt) - now;
  return { missing, perDay: timeLeft >= DAY ? Math.ceil((missing * DAY) / timeLeft) : null };
}
