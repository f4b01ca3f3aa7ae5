import moment from 'moment-timezone';
import { NOTHING, plus } from './figures.js';
import { t } from './language.js';
import {
  DAY,
  HOUR,
  MINUTE,
  formatClock,
  formatDate,
  formatDateTime,
  formatDay,
  formatWeekday,
} from './time.js';

export const TREND_POINTS = 200;

/** Each step holds a whole number of the one before, so a trend can always be made coarser. */
export const STEPS = {
  minute: MINUTE,
  fiveMinutes: 5 * MINUTE,
  hour: HOUR,
  day: DAY,
  week: 7 * DAY,
  fourWeeks: 28 * DAY,
  fiftyTwoWeeks: 364 * DAY,
};
const STEP_NAMES = Object.keys(STEPS);
const A_MONDAY = Date.UTC(1970, 0, 5);

/** When the step that holds `time` starts, by the local clock. */
export function stepStart(time, step, timezone) {
  const zone = moment.tz.zone(timezone);
  const wall = time - zone.utcOffset(time) * MINUTE;
  const elapsed = (wall - A_MONDAY) % STEPS[step];
  if (STEPS[step] < DAY) return time - elapsed;
  // The clocks may have changed since that midnight.
  return wall - elapsed + zone.parse(wall - elapsed) * MINUTE;
}

/** When the step after that one starts. Aiming at its middle finds it however long this one was. */
export const stepAfter = (time, step, timezone) =>
  stepStart(stepStart(time, step, timezone) + STEPS[step] * 1.5, step, timezone);

function group(entries, step, timezone) {
  const steps = new Map();
  for (const [time, figures] of entries) {
    const start = stepStart(time, step, timezone);
    steps.set(start, plus(steps.get(start) ?? NOTHING, figures));
  }
  return [...steps].sort(([a], [b]) => a - b);
}

const fits = (steps, step) =>
  steps.length === 0 || Math.round((steps.at(-1)[0] - steps[0][0]) / STEPS[step]) < TREND_POINTS;

/**
 * Adds `[milliseconds, figures]` entries to a trend. The result has the finest step, no finer than
 * the trend's own, that spans it in `TREND_POINTS`.
 */
export function addToTrend({ cumulative, cumulativeStep, timezone }, entries) {
  const last = cumulative.at(-1);
  const isInLast = ([time]) => stepStart(time, cumulativeStep, timezone) === Date.parse(last.at);
  // Nearly every live sale moves the last point alone.
  if (last && entries.every(isInLast)) {
    const moved = entries.reduce((point, [, figures]) => plus(point, figures), last);
    return { cumulativeStep, cumulative: [...cumulative.slice(0, -1), moved] };
  }

  const before = cumulative.map((point, index) => {
    const { sold, revenueCents } = cumulative[index - 1] ?? NOTHING;
    return [Date.parse(point.at), plus(point, { sold: -sold, revenueCents: -revenueCents })];
  });
  let step = cumulativeStep;
  let steps = group([...before, ...entries], step, timezone);
  while (!fits(steps, step)) {
    step = STEP_NAMES[STEP_NAMES.indexOf(step) + 1];
    steps = group(steps, step, timezone);
  }

  let total = NOTHING;
  return {
    cumulativeStep: step,
    cumulative: steps.map(([start, figures]) => {
      total = plus(total, figures);
      return { at: new Date(start).toISOString(), ...total };
    }),
  };
}

/** Names the point being scrubbed: "Tue 5 Jan, 21:05", "Tue 5 Jan" or "Week of 4 Jan". */
export function pointLabel(at, { cumulativeStep: step, timezone }, now) {
  if (STEPS[step] < DAY) return formatDateTime(at, timezone, now);
  if (step === 'day') return formatDay(at, timezone, now);
  const [weeks, date] = [STEPS[step] / STEPS.week, formatDate(at, timezone, now)];
  return weeks === 1
    ? t('Week of {date}', { date })
    : t('{weeks} weeks from {date}', { weeks, date });
}

/** The short form for an axis: "21:05", "Tue 21:00" or "5 Jan". */
export function axisLabel(at, { cumulativeStep: step, timezone }, now) {
  if (step === 'hour') return `${formatWeekday(at, timezone)} ${formatClock(at, timezone)}`;
  return STEPS[step] < HOUR ? formatClock(at, timezone) : formatDate(at, timezone, now);
}
