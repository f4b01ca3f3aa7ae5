import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';

export const MEASURES = [
  { value: 'sold', label: 'Tickets' },
  { value: 'revenueCents', label: 'Revenue' },
];

export const formatMeasure = (value, measure, money) =>
  measure === 'sold' ? formatCount(value) : formatMoney(value, money);

/** "2 tickets, €30.00" */
export const describe = ({ sold, revenueCents }, money, separator = ', ') =>
  `${formatTickets(sold)}${separator}${formatMoney(revenueCents, money)}`;
