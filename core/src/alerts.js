import { formatClock } from './time.js';

export const ALERT_STYLES = ['each', 'summary', 'milestones'];
export const SUMMARY_MINUTES = [5, 15, 30, 60];

/** Quiet hours are `{ from: '23:00', until: '08:00' }` on the zone's wall clock, or null. */
export function isQuiet(quietHours, instant, zone) {
  if (!quietHours) return false;
  const { from, until } = quietHours;
  const clock = formatClock(instant, zone);
  return from < until ? clock >= from && clock < until : clock >= from || clock < until;
}
