import { formatMoney, formatRate, formatTickets } from '@event-sales/core/money';
import { earningOf, standingOf } from '@event-sales/core/settlement';
import { formatDateTime } from '@event-sales/core/time';

import { nameOf } from '../../utils/people';

const STANDINGS = {
  owes: {
    tone: 'warning',
    theirs: { title: 'Owes', sentence: (amount) => `Owes ${amount}` },
    own: { title: 'You must hand in', sentence: (amount) => `You must hand in ${amount}` },
  },
  isOwed: {
    tone: 'link',
    theirs: { title: 'Is owed', sentence: (amount) => `Is owed ${amount}` },
    own: { title: 'You are owed', sentence: (amount) => `You are owed ${amount}` },
  },
  settled: { tone: 'good', theirs: { title: 'Settled' } },
  nothing: { tone: 'muted', theirs: { title: 'Nothing to settle' } },
};

/** `{ tone, title, amount, sentence }`. The words give the direction, so the amount has no sign. */
export const describeBalance = (balance, money, isOwn) => {
  const { tone, theirs, own = theirs } = STANDINGS[standingOf(balance)];
  const { title, sentence } = isOwn ? own : theirs;
  const amount = formatMoney(Math.abs(balance.balanceCents), money);
  return { tone, title, amount, sentence: sentence?.(amount) ?? title };
};

export const describeTerms = ({ percent, perTicketCents }, money) => {
  const [share, each] = [formatRate(percent), formatMoney(perTicketCents, money)];
  if (percent && perTicketCents) return `${share} of revenue plus ${each} a ticket`;
  if (percent) return `${share} of revenue`;
  return perTicketCents ? `${each} a ticket` : 'No commission';
};

export const describePayment = ({ amountCents }, money) => {
  const amount = formatMoney(Math.abs(amountCents), money);
  return amountCents > 0 ? `Handed in ${amount}` : `Was paid ${amount}`;
};

export const describeNewPayment = (person, amountCents, money) => {
  const [name, amount] = [nameOf(person), formatMoney(Math.abs(amountCents), money)];
  return amountCents > 0 ? `${name} handed in ${amount}` : `${name} was paid ${amount}`;
};

export const describeRecord = ({ recordedBy, recordedAt }, { timezone }) =>
  `${formatDateTime(recordedAt, timezone)} · Recorded by ${nameOf({ displayName: recordedBy })}`;

const commissionWorking = (balance, money) =>
  [
    balance.percent &&
      `${formatRate(balance.percent)} of ${formatMoney(earningOf(balance).revenueCents, money)}`,
    balance.perTicketCents &&
      `${formatTickets(earningOf(balance).sold)} × ${formatMoney(balance.perTicketCents, money)}`,
  ]
    .filter(Boolean)
    .join(' + ');

const paymentsWorking = ({ paidCents }) => {
  if (paidCents === 0) return '';
  return paidCents > 0 ? 'Handed in so far' : 'Paid out so far';
};

/** The lines that add up to a balance. */
export const workingOf = (balance, money) =>
  [
    ['Cash', balance.cashCents, 'From generated tickets'],
    ['Commission', -balance.commissionCents, commissionWorking(balance, money)],
    ['Payments', -balance.paidCents, paymentsWorking(balance)],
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
      [describePayment(payment, event), describeRecord(payment, event), payment.note]
        .filter(Boolean)
        .join(' · '),
    ),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim();
