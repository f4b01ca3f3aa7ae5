import { t, worded } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';

const LOOKS = {
  running: worded({ label: () => t('Importing'), tone: 'accent' }),
  undoing: worded({ label: () => t('Undoing'), tone: 'warning' }),
  done: worded({ label: () => t('Imported'), tone: 'good' }),
  failed: worded({ label: () => t('Failed'), tone: 'error' }),
  undone: worded({ label: () => t('Undone|an import'), tone: 'muted' }),
};

export const statusLook = ({ status, undoing }) => LOOKS[undoing ? 'undoing' : status];

export const whatIsNew = ({ newTickets, newCents }, money) => {
  const amount = formatMoney(newCents, money);
  if (newTickets === 0 && newCents === 0) return t('No new tickets');
  return t('{count, plural, one {# new ticket} other {# new tickets}}, {amount}', {
    count: newTickets,
    amount,
  });
};

export const whoAndWhen = (name, at, { timezone }) =>
  `${name ?? t('A former organizer')} · ${formatDateTime(at, timezone)}`;
