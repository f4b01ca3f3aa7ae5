import { effectOf } from './figures.js';
import { t } from './language.js';

const HUNDREDTHS_OF_WHOLE = 10_000;

export const NO_TERMS = Object.freeze({ percent: 0, perTicketCents: 0 });
export const BALANCE_FIGURES = ['cashCents', 'commissionCents', 'paidCents', 'balanceCents'];

/** The sales that earn commission. The event's terms leave out those made as a manager. */
export const earningOf = ({ terms, sold, revenueCents, managerSold = 0, managerCents = 0 }) =>
  terms === 'event'
    ? { sold: sold - managerSold, revenueCents: revenueCents - managerCents }
    : { sold, revenueCents };

/** Rounded once, half up. The revenue is split so that no product outgrows a safe integer. */
export function commissionOf({ percent, perTicketCents, ...balance }) {
  const { sold, revenueCents } = earningOf(balance);
  const rate = Math.round(percent * 100);
  const rest = revenueCents % HUNDREDTHS_OF_WHOLE;
  const share =
    ((revenueCents - rest) / HUNDREDTHS_OF_WHOLE) * rate +
    Math.round((rest * rate) / HUNDREDTHS_OF_WHOLE);
  return share + sold * perTicketCents;
}

/** 'owes', 'isOwed', 'settled', or 'nothing' for someone with no cash, commission or payment. */
export function standingOf(balance) {
  if (balance.balanceCents !== 0) return balance.balanceCents > 0 ? 'owes' : 'isOwed';
  return BALANCE_FIGURES.some((figure) => balance[figure] !== 0) ? 'settled' : 'nothing';
}

/** Whether a sale, refund, void or change of terms has moved a balance since it was paid off. */
export const isReopened = ({ wasSettled, balanceCents }) => wasSettled && balanceCents !== 0;

/** Open balances, then settled ones, then the rest. Within each, the given order is kept. */
export function unsettledFirst(balances) {
  const having = (...standings) => balances.filter((one) => standings.includes(standingOf(one)));
  return [...having('owes', 'isOwed'), ...having('settled'), ...having('nothing')];
}

/** The sum of each figure. What is to be collected and what is to be paid are also kept apart. */
export function totalsOf(balances) {
  const total = (amountOf) => balances.reduce((sum, balance) => sum + amountOf(balance), 0);
  return {
    ...Object.fromEntries(BALANCE_FIGURES.map((figure) => [figure, total((one) => one[figure])])),
    toCollectCents: total(({ balanceCents }) => Math.max(balanceCents, 0)),
    toPayCents: total(({ balanceCents }) => Math.max(-balanceCents, 0)),
    open: total(({ balanceCents }) => (balanceCents === 0 ? 0 : 1)),
  };
}

export const EMPTY_BALANCE = Object.freeze({
  ...Object.fromEntries(BALANCE_FIGURES.map((figure) => [figure, 0])),
  ...{ sold: 0, revenueCents: 0, managerSold: 0, managerCents: 0 },
  ...{ terms: 'none', ...NO_TERMS, active: true, wasSettled: false },
});

const newcomer = ({ sellerId, sellerName }) => ({
  ...EMPTY_BALANCE,
  membershipId: sellerId,
  displayName: sellerName,
});

function afterChange(before, change, eventTerms) {
  const { sold, revenueCents } = effectOf(change);
  const sellsAsSeller = change.type === 'sale' && !change.byManager;
  const after = {
    ...before,
    ...(before.terms === 'none' && sellsAsSeller && { terms: 'event', ...eventTerms }),
    ...(change.byManager && {
      managerSold: before.managerSold + sold,
      managerCents: before.managerCents + revenueCents,
    }),
    sold: before.sold + sold,
    revenueCents: before.revenueCents + revenueCents,
    cashCents: before.cashCents + (change.channel === 'generated' ? revenueCents : 0),
  };
  const commissionCents = commissionOf(after);
  const balanceCents = after.cashCents - commissionCents - after.paidCents;
  return { ...after, commissionCents, balanceCents };
}

/** An event's settlement after some `sale` and `reversal` messages. */
export function mergeSettlement(settlement, changes) {
  const earning = changes.filter(({ channel }) => channel === 'link' || channel === 'generated');
  if (earning.length === 0) return settlement;
  const balances = new Map(settlement.items.map((balance) => [balance.membershipId, balance]));
  for (const change of earning) {
    const before = balances.get(change.sellerId) ?? newcomer(change);
    balances.set(change.sellerId, afterChange(before, change, settlement.terms));
  }
  return { ...settlement, items: [...balances.values()] };
}

/** Reads "10", "12,5" or "7.25 %". Gives `{ percent }`, or `{ error }` to show beside the field. */
export function parsePercent(text) {
  const typed = text
    .normalize('NFKC')
    .replace(/^\s*%|%\s*$/, '')
    .trim()
    .replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)?$/.test(typed) || Number(typed) > 100) {
    return { error: t('Enter a percentage from 0 to 100') };
  }
  if (/\.\d\d0*[1-9]/.test(typed)) return { error: t('A percentage has at most 2 decimals') };
  return { percent: Number(typed) };
}
