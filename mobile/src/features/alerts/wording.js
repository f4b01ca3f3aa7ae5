import { t } from '@event-sales/core/language';
import { describeMilestone } from '@event-sales/core/milestones';
import { formatMoney, formatTickets } from '@event-sales/core/money';

/** The words of each alert. With `hideAmounts`, none of them names any money. */
export const wordingFor = (event, { hideAmounts }) => {
  const totals = ({ sold, revenueCents }) =>
    hideAmounts
      ? formatTickets(sold)
      : `${formatTickets(sold)}, ${formatMoney(revenueCents, event)}`;

  return {
    sale: ({ quantity, ticketTypeName, amountCents }) =>
      hideAmounts
        ? t('New sale: {count, number} × {name}', { count: quantity, name: ticketTypeName })
        : t('New sale: {count, number} × {name} — {amount}', {
            count: quantity,
            name: ticketTypeName,
            amount: formatMoney(amountCents, event),
          }),
    rush: (figures) => t('More sales: {figures}', { figures: totals(figures) }),
    away: (figures) => t('While you were away: {figures}', { figures: totals(figures) }),
    digest: (figures) => t('Since your last alert: {figures}', { figures: totals(figures) }),
    milestone: (milestone) =>
      hideAmounts && milestone.kind === 'revenue_target'
        ? t('Revenue target reached')
        : describeMilestone(milestone, event),
  };
};
