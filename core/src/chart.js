// What the dashboard's chart draws. `event` is a dashboard with its `timeline`; with a `channel`, it
// has that channel's `cumulative`. Points and bars are evenly spaced steps: `{ at, end }` in ms.
import { earlierChannels, samePoint } from './comparison.js';
import { NOTHING, byChannel, minus, sum } from './figures.js';
import { DAY } from './time.js';
import { bucketsIn, rangeStart } from './timeline.js';
import { STEPS, TREND_POINTS, stepAfter, stepStart } from './trend.js';

const MOST_BARS = 48;
/** A start further off than this, and than three times the sales so far, would squeeze the line. */
const NEAR_START = 14 * DAY;

const LINE_STEPS = { lastHour: 'minute', today: 'hour', last24Hours: 'hour', last7Days: 'hour' };
const BAR_STEPS = { ...LINE_STEPS, last7Days: 'day' };

const timeOf = ({ at }) => Date.parse(at);
const ofChannel = (rows, channel) => rows?.filter((row) => !channel || row.channel === channel);

function stepsBetween(first, last, step, timezone) {
  const steps = [];
  for (let at = stepStart(first, step, timezone); at <= last; at = steps.at(-1).end) {
    steps.push({ at, end: stepAfter(at, step, timezone) });
  }
  return steps;
}

const stepToFit = (span, most, finest) =>
  Object.keys(STEPS).find((step) => STEPS[step] >= STEPS[finest] && span / STEPS[step] < most) ??
  'fiftyTwoWeeks';

/** Looks up running totals, each of which holds from its `lengthMs` step's middle. */
function totalsReader(totals, lengthMs) {
  const middles = totals.map((total) => timeOf(total) + lengthMs / 2);
  let passed = 0;
  return (time) => {
    while (middles[passed] < time) passed += 1;
    return sum([totals[passed - 1] ?? NOTHING]);
  };
}

/** The clock counts as far as the event's end. */
const clockEdge = (event, now) => (now < Date.parse(event.endsAt) ? [now] : []);

function wholeLine(event, { now, comparison }) {
  const { cumulative, cumulativeStep, timezone } = event;
  const { earlier, lines } = comparison ?? {};
  const own = [...cumulative.map(timeOf), ...clockEdge(event, now)];
  const ofEarlier = [lines?.whole[0], lines?.whole.at(-1)]
    .filter(Boolean)
    .map((total) => samePoint(timeOf(total) + STEPS[lines.wholeStep] / 2, earlier, event));
  if (cumulative.length + ofEarlier.length === 0) return null;

  const times = [...own, ...ofEarlier];
  const [first, lastSale] = [Math.min(...times), Math.max(...times)];
  const start = Date.parse(event.startsAt);
  const isNear = start - lastSale <= Math.max(NEAR_START, 3 * (lastSale - first));
  const last = isNear ? Math.max(lastSale, start) : lastSale;
  const step = stepToFit(last - first, TREND_POINTS, cumulativeStep);
  const totalAt = totalsReader(cumulative, 0);
  const reached = clockEdge(event, now).length > 0 ? Math.max(...own) : last;
  const steps = stepsBetween(stepStart(first, step, timezone) - 1, last, step, timezone);
  return {
    step,
    points: steps.map((each) => ({
      ...each,
      total: each.at <= reached ? totalAt(each.end) : null,
    })),
  };
}

/** The steps from `first` to `last` with their rows. A sale dated a minute ahead is in the last. */
function fillSteps(rows, [first, last], step, timezone) {
  const steps = stepsBetween(first, last, step, timezone).map((each) => ({ ...each, rows: [] }));
  const byStart = new Map(steps.map((each) => [each.at, each]));
  for (const row of rows) {
    (byStart.get(stepStart(timeOf(row), step, timezone)) ?? steps.at(-1)).rows.push(row);
  }
  return steps;
}

function recentLine(event, { range, now }) {
  const { channel, timezone } = event;
  const buckets = ofChannel(bucketsIn(event, range, now), channel);
  if (!buckets) return null;
  const step = LINE_STEPS[range];
  const before = stepStart(rangeStart(range, now, timezone), step, timezone) - 1;
  let total = minus(sum([event]), sum(buckets));
  const points = fillSteps(buckets, [before, now], step, timezone).map(({ rows, ...each }) => {
    total = sum([total, ...rows]);
    return { ...each, total };
  });
  return { step, points };
}

function withEarlier({ step, points }, event, { range, now, comparison: { earlier, lines } }) {
  const totalAt =
    range === 'all'
      ? totalsReader(lines.whole, STEPS[lines.wholeStep])
      : totalsReader(lines[step], STEPS[step]);
  const channels = earlierChannels(earlier, event, now);
  const exact = channels && sum(Object.values(channels));
  // The two events' steps may not line up, but the figure for now is exact: the rest stay in order.
  const bounded = (total, pick) => ({
    sold: pick(total.sold, exact.sold),
    revenueCents: pick(total.revenueCents, exact.revenueCents),
  });
  const earlierTotal = ({ at, end }) => {
    const nearest = totalAt(samePoint(end, event, earlier));
    if (!exact) return nearest;
    if (at > now) return bounded(nearest, Math.max);
    return end > now ? exact : bounded(nearest, Math.min);
  };
  return { step, points: points.map((point) => ({ ...point, earlier: earlierTotal(point) })) };
}

/**
 * The running total over a range: `{ step, points }`, or null with nothing to draw. Each point has
 * the `total` at its end, which is null if it is still to come, and that of the `earlier` event.
 */
export function lineOf(event, view) {
  const line = (view.range === 'all' ? wholeLine : recentLine)(event, view);
  return line && view.comparison?.lines ? withEarlier(line, event, view) : line;
}

function wholeBars({ timeline, channel, ...event }, now) {
  const standing = (rows) =>
    ofChannel(rows, channel).filter(({ sold, revenueCents }) => sold || revenueCents);
  const spanOf = (rows) => {
    const times = [...rows.map(timeOf), ...clockEdge(event, now)];
    return [Math.min(...times), Math.max(...times)];
  };
  const days = standing(timeline.days);
  if (days.length === 0) return {};
  const [first, last] = spanOf(days);
  const step = stepToFit(last - first, MOST_BARS, 'hour');
  const rows = step === 'hour' ? standing(timeline.hours) : days;
  // The timeline holds hours only for the event's last week of sales.
  if (sum(rows).sold !== sum(days).sold || rows.length === 0) {
    return { step: 'day', rows: days, span: [first, last] };
  }
  return { step, rows, span: spanOf(rows) };
}

/** What each step of a range sold: `{ step, points }`, each with its `total` and `channels`. */
export function barsOf(event, { range, now }) {
  const buckets = ofChannel(bucketsIn(event, range, now), event.channel);
  if (!buckets) return null;
  const { step, rows, span } =
    range === 'all'
      ? wholeBars(event, now)
      : {
          step: BAR_STEPS[range],
          rows: buckets,
          span: [rangeStart(range, now, event.timezone), now],
        };
  if (!rows) return null;
  return {
    step,
    points: fillSteps(rows, span, step, event.timezone).map(({ rows: sold, ...each }) => ({
      ...each,
      total: sum(sold),
      channels: byChannel(sold),
    })),
  };
}

/** The price changes and the start that fall on the chart, each with its `place` in steps. */
export function marksOn({ points }, event) {
  const marks = [
    ...(event.timeline?.priceChanges ?? []).map((change) => ({ kind: 'price', ...change })),
    { kind: 'start', at: event.startsAt },
  ];
  return marks
    .flatMap((mark) => {
      const time = timeOf(mark);
      const index = points.findIndex(({ at, end }) => at <= time && time < end);
      if (index < 0) return [];
      const { at, end } = points[index];
      return { ...mark, place: index + (time - at) / (end - at) };
    })
    .sort((a, b) => a.place - b.place);
}
