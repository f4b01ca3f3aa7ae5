import { addPeriods, periodLabel, periodStart } from '@event-sales/core/periods';
import { localDate } from '@event-sales/core/time';

export const SORTS = [
  { value: 'name', label: 'Name', icon: 'sort-alphabetical-ascending' },
  { value: 'sold', label: 'Most tickets', icon: 'ticket-confirmation' },
  { value: 'revenue', label: 'Most revenue', icon: 'cash-multiple' },
  { value: 'balance', label: 'Largest balance', icon: 'hand-coin' },
];

export const SCOPES = [
  { value: 'all', label: 'All' },
  { value: 'month', label: 'This month' },
  { value: 'event', label: 'Event' },
  { value: 'dates', label: 'Dates' },
];

/** The first and last day of the month that is `monthsBack` before this one. */
export const monthDates = (zone, monthsBack = 0) => {
  const from = addPeriods(periodStart(localDate(Date.now(), zone), 'month'), -monthsBack, 'month');
  return { from, to: addPeriods(addPeriods(from, 1, 'month'), -1, 'day') };
};

export const describeDates = ({ from, to }) =>
  `${periodLabel(from, 'day', 'long')} to ${periodLabel(to, 'day', 'long')}`;
