import { t, worded } from '@event-sales/core/language';
import { channelsIn } from '@event-sales/core/pace';
import { formatRecent } from '@event-sales/core/time';

const LOOKS = {
  all: worded({
    label: () => t('All time'),
    empty: () => t('No sales yet. Each one shows here as it happens.'),
  }),
  today: worded({ label: () => t('Today'), empty: () => t('No sales today.') }),
  last24Hours: worded({
    label: () => t('Last 24 h'),
    empty: () => t('No sales in the last 24 hours.'),
  }),
  lastHour: worded({ label: () => t('Last hour'), empty: () => t('No sales in the last hour.') }),
};

export const RANGES = Object.entries(LOOKS).map(([value, look]) =>
  worded({ value, label: () => look.label }),
);

/** The range that a screen's address names. */
export const rangeOf = ({ params }) => (Object.hasOwn(LOOKS, params.range) ? params.range : 'all');

export const labelOf = (range) => LOOKS[range].label;

export const noSalesIn = (range) => LOOKS[range].empty;

/** The four channels over a range. Null if sales in it may be missing: unknown is not zero. */
export const knownChannels = ({ event, now, isCurrent }, range) =>
  range === 'all' || isCurrent ? channelsIn(event, range, now) : null;

export const whyUnknown = ({ event, now, knownUntil, isCurrent }) =>
  isCurrent
    ? t('This period has not loaded yet.')
    : t('Not known: these figures reach until {time}.', {
        time: formatRecent(knownUntil, event.timezone, now),
      });
