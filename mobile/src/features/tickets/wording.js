import { formatCount } from '@event-sales/core/money';
import { formatDateTime, formatRecent } from '@event-sales/core/time';

export const joined = (...parts) => parts.filter(Boolean).join(' · ');

export const typeLabel = ({ channel, ticketTypeName }) =>
  channel === 'guest' ? `${ticketTypeName} invitation` : ticketTypeName;

export const holderOf = ({ holderName }) => holderName || 'No name';

export const describeTurnout = (admitted, expected) =>
  `${formatCount(admitted)} of ${formatCount(expected)} in`;

export const describeCheckIn = ({ at, by }, timezone) =>
  by
    ? `Let in at ${formatRecent(at, timezone)} by ${by}`
    : `Let in at ${formatRecent(at, timezone)} by the shop's scanner`;

/** What the holder needs at the door, as text. */
export const describeCodes = (event, order, codes) =>
  [
    event.name,
    joined(formatDateTime(event.startsAt, event.timezone), event.venue),
    joined(typeLabel(order), order.holderName),
    '',
    ...codes,
  ].join('\n');
