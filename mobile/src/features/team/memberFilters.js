import { t, worded } from '@event-sales/core/language';
import { addPeriods, periodLabel, periodStart } from '@event-sales/core/periods';
import { localDate } from '@event-sales/core/time';

export const SORTS = [
  worded({ value: 'name', label: () => t('Name'), icon: 'sort-alphabetical-ascending' }),
  worded({ value: 'sold', label: () => t('Most tickets'), icon: 'ticket-confirmation' }),
  worded({ value: 'revenue', label: () => t('Most revenue'), icon: 'cash-multiple' }),
  worded({ value: 'balance', label: () => t('Largest balance'), icon: 'hand-coin' }),
];

export const SCOPES = [
  worded({ value: 'all', label: () => t('All') }),
  worded({ value: 'month', label: () => t('This month') }),
  worded({ value: 'event', label: () => t('Event') }),
  worded({ value: 'dates', label: () => t('Dates') }),
];

/** The first and last day of the month that is `monthsBack` before this one. */
export const monthDates = (zone, monthsBack = 0) => {
  const from = addPeriods(periodStart(localDate(Date.now(), zone), 'month'), -monthsBack, 'month');
  return { from, to: addPeriods(addPeriods(from, 1, 'month'), -1, 'day') };
};

export const describeDates = ({ from, to }) =>
  t('{from} to {to}', {
    from: periodLabel(from, 'day', 'long'),
    to: periodLabel(to, 'day', 'long'),
  });
