import { leadOver } from '@event-sales/core/comparison';
import { sum } from '@event-sales/core/figures';
import { t } from '@event-sales/core/language';
import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';
import { formatChange } from '@event-sales/core/shares';
import { formatLongDay } from '@event-sales/core/time';

import { bySign } from '../../utils/leads';

const withChange = ({ difference, changePercent }, sentences) => {
  const sentence = bySign(difference, sentences);
  return difference && changePercent !== null
    ? `${sentence} (${formatChange(changePercent)})`
    : sentence;
};

const endingOf = (event, { earlier, sold, revenueCents }, { isFinal, now }) => {
  if (!sold) return t('Where that one ended has not loaded yet');
  const [tickets, revenue] = [formatTickets(sold.final), formatMoney(revenueCents.final, event)];
  if (Date.parse(earlier.endsAt) > now)
    return t('That one now stands at {tickets} and {revenue}', { tickets, revenue });
  return isFinal
    ? t('That one sold {tickets} for {revenue}', { tickets, revenue })
    : t('That one ended at {tickets} and {revenue}', { tickets, revenue });
};

/** An event against the earlier one, in sentences. A cancelled event is compared with nothing. */
export const leadWords = ({ event, comparison, previous: channels, isFinal, now }) => {
  if (!channels || event.status === 'cancelled') return undefined;
  const previous = sum(Object.values(channels));
  const { earlier } = comparison;
  const day = formatLongDay(earlier.startsAt, earlier.timezone, now);
  const tickets = leadOver(event.sold, previous.sold);
  const revenue = leadOver(event.revenueCents, previous.revenueCents);
  const gap = formatCount(Math.abs(tickets.difference));
  const amount = formatMoney(Math.abs(revenue.difference), event);
  const ending = endingOf(event, comparison, { isFinal, now });

  if (isFinal) {
    return {
      difference: tickets.difference,
      tickets: withChange(tickets, [
        t('{gap} fewer than {day}', { gap, day }),
        t('As many as {day}', { day }),
        t('{gap} more than {day}', { gap, day }),
      ]),
      revenue: withChange(revenue, [
        t('{amount} less revenue', { amount }),
        t('The same revenue'),
        t('{amount} more revenue', { amount }),
      ]),
      ending,
    };
  }
  return {
    difference: tickets.difference,
    tickets: withChange(tickets, [
      t('{gap} behind {day} at this point', { gap, day }),
      t('Level with {day} at this point', { day }),
      t('{gap} ahead of {day} at this point', { gap, day }),
    ]),
    revenue: withChange(revenue, [
      t('{amount} behind in revenue', { amount }),
      t('Level in revenue'),
      t('{amount} ahead in revenue', { amount }),
    ]),
    ending,
  };
};
