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

/** An event against the `previous` figures of the earlier one, in sentences. */
export const leadWords = (event, previous, { earlier, sold, revenueCents }, { isFinal, now }) => {
  const day = formatLongDay(earlier.startsAt, earlier.timezone, now);
  const tickets = leadOver(event.sold, previous.sold);
  const revenue = leadOver(event.revenueCents, previous.revenueCents);
  const count = formatCount(Math.abs(tickets.difference));
  const amount = formatMoney(Math.abs(revenue.difference), event);
  const [finalSold, finalRevenue] = [
    formatTickets(sold.final),
    formatMoney(revenueCents.final, event),
  ];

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
      ending: `That one sold ${finalSold} for ${finalRevenue}`,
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
    ending:
      Date.parse(earlier.endsAt) <= now
        ? `That one ended at ${finalSold} and ${finalRevenue}`
        : `That one now stands at ${finalSold} and ${finalRevenue}`,
  };
};
