import { describeMilestone } from '@event-sales/core/milestones';
import { formatCount, formatMoney, formatTickets } from '@event-sales/core/money';

/** The words of each alert. With `hideAmounts`, none of them names any money. */
export const wordingFor = (event, { hideAmounts }) => {
  const totals = ({ sold, revenueCents }) =>
    hideAmounts
      ? formatTickets(sold)
      : `${formatTickets(sold)}, ${formatMoney(revenueCents, event)}`;

  return {
    sale: ({ quantity, ticketTypeName, amountCents }) =>
      hideAmounts
        ? `New sale: ${formatCount(quantity)} × ${ticketTypeName}`
        : `New sale: ${formatCount(quantity)} × ${ticketTypeName} — ${formatMoney(amountCents, event)}`,
    rush: (figures) => `More sales: ${totals(figures)}`,
    away: (figures) => `While you were away: ${totals(figures)}`,
    digest: (figures) => `Since your last alert: ${totals(figures)}`,
    milestone: (milestone) =>
      hideAmounts && milestone.kind === 'revenue_target'
        ? 'Revenue target reached'
        : describeMilestone(milestone, event),
  };
};
