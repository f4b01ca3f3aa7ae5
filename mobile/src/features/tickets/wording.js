import { t } from '@event-sales/core/language';
import { formatDateTime, formatRecent } from '@event-sales/core/time';

import { joined } from '../../utils/lists';
import { shownName } from '../../utils/people';

export const typeLabel = ({ channel, ticketTypeName }) =>
  channel === 'guest' ? t('{type} invitation', { type: ticketTypeName }) : ticketTypeName;

export const holderOf = ({ holderName }) => holderName || t('No name');

export const describeTurnout = (admitted, expected) =>
  t('{admitted, number} of {expected, number} in', { admitted, expected });

export const describeCheckIn = ({ at, by }, timezone) =>
  by
    ? t('Let in at {time} by {name}', { time: formatRecent(at, timezone), name: shownName(by) })
    : t("Let in at {time} by the shop's scanner", { time: formatRecent(at, timezone) });

/** What the holder needs at the door, as text. */
export const describeCodes = (event, order, codes) =>
  [
    event.name,
    joined(formatDateTime(event.startsAt, event.timezone), event.venue),
    joined(typeLabel(order), order.holderName),
    '',
    ...codes,
  ].join('\n');
