import { t, worded } from '@event-sales/core/language';
import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';

export const MEASURES = [
  worded({ value: 'sold', label: () => t('Tickets') }),
  worded({ value: 'revenueCents', label: () => t('Revenue') }),
];

export const formatMeasure = (value, measure, money) =>
  measure === 'sold' ? formatCount(value) : formatMoney(value, money);

/** "2 tickets, €30.00" */
export const describe = ({ sold, revenueCents }, money, separator = ', ') =>
  `${formatTickets(sold)}${separator}${formatMoney(revenueCents, money)}`;
