import { leadOver } from '@event-sales/core/comparison';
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
  if (!sold) return 'Where that one ended has not loaded yet';
  const [tickets, revenue] = [formatTickets(sold.final), formatMoney(revenueCents.final, event)];
  if (Date.parse(earlier.endsAt) > now) return `That one now stands at ${tickets} and ${revenue}`;
  return isFinal
    ? `That one sold ${tickets} for ${revenue}`
    : `That one ended at ${tickets} and ${revenue}`;
};

/** An event against the `previous` figures of the earlier one, in sentences. */
export const leadWords = (event, previous, comparison, { isFinal, now }) => {
  const { earlier } = comparison;
  const day = formatLongDay(earlier.startsAt, earlier.timezone, now);
  const tickets = leadOver(event.sold, previous.sold);
  const revenue = leadOver(event.revenueCents, previous.revenueCents);
  const count = formatCount(Math.abs(tickets.difference));
  const amount = formatMoney(Math.abs(revenue.difference), event);
  const ending = endingOf(event, comparison, { isFinal, now });

  if (isFinal) {
    return {
      difference: tickets.difference,
      tickets: withChange(tickets, [
        `${count} fewer than ${day}`,
        `As many as ${day}`,
        `${count} more than ${day}`,
      ]),
      revenue: withChange(revenue, [
        `${amount} less revenue`,
        'The same revenue',
        `${amount} more revenue`,
      ]),
      ending,
    };
  }
  return {
    difference: tickets.difference,
    tickets: withChange(tickets, [
      `${count} behind ${day} at this point`,
      `Level with ${day} at this point`,
      `${count} ahead of ${day} at this point`,
    ]),
    revenue: withChange(revenue, [
      `${amount} behind in revenue`,
      'Level in revenue',
      `${amount} ahead in revenue`,
    ]),
    ending,
  };
};
