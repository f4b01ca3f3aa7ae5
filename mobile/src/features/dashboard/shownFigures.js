import { availability } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatCount } from '@event-sales/core/money';
import { split } from '@event-sales/core/split';
import { formatDateTime } from '@event-sales/core/time';

import { eventState } from '../../components';
import { leadLook } from '../../utils/leads';
import { joined } from '../../utils/lists';
import { leadWords } from './leadWords';

export const whenAndWhere = ({ startsAt, timezone, venue }) =>
  joined(formatDateTime(startsAt, timezone), venue);

const badgeOf = ({ event, isFinal }) => {
  if (isFinal && event.status !== 'cancelled') return { label: t('Final'), tone: 'text' };
  const { left, label } = availability(event);
  return eventState(event) ?? (left === 0 ? { label, tone: 'accent' } : undefined);
};

const leadOf = (view) => {
  const words = leadWords(view);
  return words && { ...leadLook(words.difference), words: words.tickets };
};

/** What a picture or a wall says to other people. It holds neither money nor the target. */
export const shownFigures = (view) => {
  const { event } = view;
  const channels = split(event.channels, 'sold').rows.map(({ channel, sold, share }) => ({
    channel,
    sold,
    share,
  }));
  return {
    sold: formatCount(event.sold),
    outOf: event.ownSales
      ? t('{sold, plural, other {sold by me}}', { sold: event.sold })
      : t('of {capacity, number} sold', { capacity: event.capacity }),
    badge: badgeOf(view),
    lead: leadOf(view),
    channels,
    seats: {
      max: event.ownSales ? event.sold : event.capacity,
      parts: channels.map(({ channel, sold }) => ({ tone: channel, value: sold })),
    },
  };
};
