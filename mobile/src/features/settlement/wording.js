import { t } from '@event-sales/core/language';
import { formatMoney, formatRate, formatTickets } from '@event-sales/core/money';
import { earningOf, standingOf } from '@event-sales/core/settlement';
import { formatDateTime } from '@event-sales/core/time';

import { joined } from '../../utils/lists';
import { nameOf } from '../../utils/people';

const standingsAt = (amount) => ({
  owes: {
    tone: 'warning',
    theirs: { title: t('Owes'), sentence: t('Owes {amount}', { amount }) },
    own: { title: t('You must hand in'), sentence: t('You must hand in {amount}', { amount }) },
  },
  isOwed: {
    tone: 'link',
    theirs: { title: t('Is owed'), sentence: t('Is owed {amount}', { amount }) },
    own: { title: t('You are owed'), sentence: t('You are owed {amount}', { amount }) },
  },
  settled: { tone: 'good', theirs: { title: t('Settled') } },
  nothing: { tone: 'muted', theirs: { title: t('Nothing to settle') } },
});

/** `{ tone, title, amount, sentence }`. The words give the direction, so the amount has no sign. */
export const describeBalance = (balance, money, isOwn) => {
  const amount = formatMoney(Math.abs(balance.balanceCents), money);
  const { tone, theirs, own = theirs } = standingsAt(amount)[standingOf(balance)];
  const { title, sentence = title } = isOwn ? own : theirs;
  return { tone, title, amount, sentence };
};

export const describeTerms = ({ percent, perTicketCents }, money) => {
  const [share, each] = [formatRate(percent), formatMoney(perTicketCents, money)];
  if (percent && perTicketCents)
    return t('{share} of revenue plus {each} a ticket', { share, each });
  if (percent) return t('{share} of revenue', { share });
  return perTicketCents ? t('{each} a ticket', { each }) : t('No commission');
};

export const describePayment = ({ amountCents }, money) => {
  const amount = formatMoney(Math.abs(amountCents), money);
  return amountCents > 0 ? t('Handed in {amount}', { amount }) : t('Was paid {amount}', { amount });
};

export const describeNewPayment = (person, amountCents, money) => {
  const [name, amount] = [nameOf(person), formatMoney(Math.abs(amountCents), money)];
  return amountCents > 0
    ? t('{name} handed in {amount}', { name, amount })
    : t('{name} was paid {amount}', { name, amount });
};

export const describeRecord = ({ recordedBy, recordedAt }, { timezone }) =>
  t('{date} · Recorded by {name}', {
    date: formatDateTime(recordedAt, timezone),
    name: nameOf({ displayName: recordedBy }),
  });

const commissionWorking = (balance, money) =>
  [
    balance.percent &&
      t('{part} of {whole}', {
        part: formatRate(balance.percent),
        whole: formatMoney(earningOf(balance).revenueCents, money),
      }),
    balance.perTicketCents &&
      `${formatTickets(earningOf(balance).sold)} × ${formatMoney(balance.perTicketCents, money)}`,
  ]
    .filter(Boolean)
    .join(' + ');

const paymentsWorking = ({ paidCents }) => {
  if (paidCents === 0) return '';
  return paidCents > 0 ? t('Handed in so far') : t('Paid out so far');
};

/** The lines that add up to a balance. */
export const workingOf = (balance, money) =>
  [
    [t('Cash'), balance.cashCents, t('From generated tickets')],
    [t('Commission'), -balance.commissionCents, commissionWorking(balance, money)],
    [t('Payments'), -balance.paidCents, paymentsWorking(balance)],
  ].map(([label, cents, detail], place) => ({
    label,
    value: `${place > 0 && cents > 0 ? '+' : ''}${formatMoney(cents, money)}`,
    detail,
  }));

/** A person's page as a message. */
export const balanceAsText = (event, balance, payments) =>
  [
    [nameOf(balance), `${event.name}, ${formatDateTime(event.startsAt, event.timezone)}`],
    workingOf(balance, event).map(({ label, value, detail }) =>
      detail ? `${label}: ${value} (${detail})` : `${label}: ${value}`,
    ),
    [describeBalance(balance, event).sentence],
    payments.map((payment) =>
      joined(describePayment(payment, event), describeRecord(payment, event), payment.note),
    ),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim();
