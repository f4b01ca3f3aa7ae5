import { formatMoney, formatTickets } from '@event-sales/core/money';
import { periodLabel } from '@event-sales/core/periods';
import { useMemo, useState } from 'react';

import { BarChart, Card, SectionHead } from '../../../components';

const SalesBars = ({ statistics }) => {
  const { period } = statistics;
  const [chosen, setChosen] = useState();
  const bars = useMemo(
    () =>
      statistics.bars.map(({ start, sold, revenueCents }) => ({
        value: sold,
        name: periodLabel(start, period, 'long'),
        tick: periodLabel(start, period, 'short'),
        reading: `${formatTickets(sold)} · ${formatMoney(revenueCents, statistics)}`,
      })),
    [statistics, period],
  );
  const title = `Tickets by ${period}`;
  return (
    <>
      <SectionHead icon="chart-bar" title={title} />
      <Card>
        <BarChart
          title={title}
          step={period}
          bars={bars}
          selected={Math.min(chosen ?? Infinity, bars.length - 1)}
          onSelect={setChosen}
          formatValue={formatTickets}
        />
      </Card>
    </>
  );
};

export default SalesBars;
