import { describeBalance } from '../settlement';

/** What is to be handed in and what is owed. They are settled by event, so they do not cancel out. */
export const openBalancesOf = ({ toHandInCents, owedCents }, money) =>
  [toHandInCents, -owedCents]
    .filter(Boolean)
    .map((balanceCents) => describeBalance({ balanceCents }, money, true));
