import { channelsIn } from '@event-sales/core/pace';
import { formatRecent } from '@event-sales/core/time';

const LOOKS = {
  all: { label: 'All time', empty: 'No sales yet. Each one shows here as it happens.' },
  today: { label: 'Today', empty: 'No sales today.' },
  last24Hours: { label: 'Last 24 h', empty: 'No sales in the last 24 hours.' },
  lastHour: { label: 'Last hour', empty: 'No sales in the last hour.' },
};

export const RANGES = Object.entries(LOOKS).map(([value, { label }]) => ({ value, label }));

/** The range that a screen's address names. */
export const rangeOf = ({ params }) => (Object.hasOwn(LOOKS, params.range) ? params.range : 'all');

export const labelOf = (range) => LOOKS[range].label;

export const noSalesIn = (range) => LOOKS[range].empty;

/** The four channels over a range. Null if sales in it may be missing: unknown is not zero. */
export const knownChannels = ({ event, now, isCurrent }, range) =>
  range === 'all' || isCurrent ? channelsIn(event, range, now) : null;

export const whyUnknown = ({ event, now, knownUntil, isCurrent }) =>
  isCurrent
    ? 'This period has not loaded yet.'
    : `Not known: these figures reach until ${formatRecent(knownUntil, event.timezone, now)}.`;
