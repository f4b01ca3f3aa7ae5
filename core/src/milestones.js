import { formatMoney, formatTickets } from './money.js';

/** "75% sold", "VIP sold out". `event` is a dashboard, which names the types and the currency. */
export function describeMilestone({ kind, value, ticketTypeId }, event) {
  if (kind === 'share') return `${value}% sold`;
  if (kind === 'sold_out') return 'Sold out';
  if (kind === 'ticket_target') return `Target of ${formatTickets(value)} reached`;
  if (kind === 'revenue_target') return `Target of ${formatMoney(value, event)} reached`;
  const type = event.ticketTypes.find(({ id }) => id === ticketTypeId);
  return type ? `${type.name} sold out` : 'A ticket type sold out';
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
