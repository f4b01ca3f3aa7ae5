import { NOTHING, plus, totalEffect } from '@event-sales/core/figures';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { startTransition, useEffect, useState } from 'react';

import { Text } from '../../../components';
import { useLiveChanges } from '../../../sync';

const SHOWN_MS = 3000;

/** "+€40.00" for a moment after sales land. Those that follow closely add to it. */
const RecentChange = ({ figures }) => {
  const [change, setChange] = useState(NOTHING);
  useLiveChanges(figures.id, (batch) => {
    const counted = batch.filter(({ channel }) => !figures.channel || channel === figures.channel);
    if (counted.length === 0) return;
    startTransition(() => setChange((before) => plus(before, totalEffect(counted))));
  });
  useEffect(() => {
    const timer = setTimeout(() => setChange(NOTHING), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [change]);

  const amount = change.revenueCents || change.sold;
  if (amount === 0) return null;
  const size = Math.abs(amount);
  return (
    <Text variant="label" tone={amount > 0 ? 'good' : 'error'} numberOfLines={1}>
      {amount > 0 ? '+' : '−'}
      {change.revenueCents ? formatMoney(size, figures) : formatTickets(size)}
    </Text>
  );
};

export default RecentChange;
