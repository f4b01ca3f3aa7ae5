import { formatCount, formatMoney } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';

const LOOKS = {
  running: { label: 'Importing', tone: 'accent' },
  undoing: { label: 'Undoing', tone: 'warning' },
  done: { label: 'Imported', tone: 'good' },
  failed: { label: 'Failed', tone: 'error' },
  undone: { label: 'Undone', tone: 'muted' },
};

export const statusLook = ({ status, undoing }) => LOOKS[undoing ? 'undoing' : status];

export const whatIsNew = ({ newTickets, newCents }, money) => {
  const amount = formatMoney(newCents, money);
  if (newTickets === 0 && newCents === 0) return 'No new tickets';
  return newTickets === 1
    ? `1 new ticket, ${amount}`
    : `${formatCount(newTickets)} new tickets, ${amount}`;
};

export const whoAndWhen = (name, at, { timezone }) =>
  `${name ?? 'A former organizer'} · ${formatDateTime(at, timezone)}`;
