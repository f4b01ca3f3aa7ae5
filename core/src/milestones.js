import { t } from './language.js';
import { formatMoney, formatRate, formatTickets } from './money.js';

/** "75% sold", "VIP sold out". `event` is a dashboard, which names the types and the currency. */
export function describeMilestone({ kind, value, ticketTypeId }, event) {
  if (kind === 'share') return t('{share} sold', { share: formatRate(value) });
  if (kind === 'sold_out') return t('Sold out');
  if (kind === 'ticket_target')
    return t('Target of {target} reached', { target: formatTickets(value) });
  if (kind === 'revenue_target')
    return t('Target of {target} reached', { target: formatMoney(value, event) });
  const type = event.ticketTypes.find(({ id }) => id === ticketTypeId);
  return type ? t('{name} sold out', { name: type.name }) : t('A ticket type sold out');
}

/** The milestones that some `sale` messages reached. */
export const milestonesIn = (changes) => changes.flatMap((change) => change.milestones ?? []);

/** Sales and milestones together, newest first. A milestone follows the sale that reached it. */
export const feedOf = (sales, milestones) =>
  [
    ...milestones
      .map((milestone) => ({ at: Date.parse(milestone.reachedAt), milestone }))
      .reverse(),
    ...sales.map((sale) => ({ at: Date.parse(sale.createdAt), sale })),
  ].sort((a, b) => b.at - a.at);
