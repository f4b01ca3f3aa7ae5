import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { milestonesSeen, selectSeenMilestones } from './alertsSlice';
import { HISTORY_AFTER_MS } from './pushGateway';

const keyOf = ({ kind, value, ticketTypeId }) => [kind, value, ticketTypeId].join();

// A seller is not told the event's total, only whether it has sold out.
const milestonesOf = ({ ownSales, soldOut, updatedAt, milestones }) => {
  if (!ownSales) return milestones;
  return soldOut ? [{ kind: 'sold_out', reachedAt: updatedAt }] : [];
};

/**
 * Calls `onReached(event, milestone)` once for each milestone since this phone began to follow the
 * event. They are read from its dashboard, which also holds those that no message told.
 */
export const useMilestones = (event, onReached) => {
  const store = useStore();
  useEffect(() => {
    const reached = event && milestonesOf(event);
    if (!reached) return;
    const { id, ownSales, updatedAt } = event;
    const seen = selectSeenMilestones(store.getState());
    if (seen?.id !== id || seen.ownSales !== ownSales) {
      const since = Date.parse(updatedAt) - HISTORY_AFTER_MS;
      store.dispatch(milestonesSeen({ id, ownSales, since, keys: reached.map(keyOf) }));
      return;
    }
    const fresh = reached.filter((milestone) => !seen.keys.includes(keyOf(milestone)));
    if (fresh.length === 0) return;
    store.dispatch(milestonesSeen({ ...seen, keys: [...seen.keys, ...fresh.map(keyOf)] }));

    const isOvertaken = ({ kind, value }) =>
      kind === 'share' &&
      fresh.some(
        (other) => other.kind === 'sold_out' || (other.kind === kind && other.value > value),
      );
    fresh
      .filter(
        (milestone) => Date.parse(milestone.reachedAt) >= seen.since && !isOvertaken(milestone),
      )
      .forEach((milestone) => onReached(event, milestone));
  }, [event, onReached, store]);
};
