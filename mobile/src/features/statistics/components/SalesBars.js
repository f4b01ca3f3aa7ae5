import { t, worded } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { periodLabel } from '@event-sales/core/periods';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart, Button, Card, SectionHead } from '../../../components';
import { useOffline } from '../../../sync';
import { inline, space } from '../../../theme';
import { BARS_SHOWN } from '../statisticsApi';

const TITLES = worded({
  day: () => t('Tickets by day'),
  week: () => t('Tickets by week'),
  month: () => t('Tickets by month'),
});

const STEPS = worded({ day: () => t('day'), week: () => t('week'), month: () => t('month') });

const PageButton = ({ label, until, onPage }) => (
  <Button
    compact
    kind="secondary"
    label={label}
    style={styles.page}
    disabled={useOffline() || !until}
    onPress={() => onPage(until)}
  />
);

const SalesBars = ({ statistics, onPage }) => {
  const { period, earlier, later } = statistics;
  // By its date, since a sale dated earlier can add bars before it.
  const [chosenStart, setChosenStart] = useState();
  const bars = statistics.bars.slice(-BARS_SHOWN).map(({ start, sold, revenueCents }) => ({
    start,
    value: sold,
    name: periodLabel(start, period, 'long'),
    tick: periodLabel(start, period, 'short'),
    reading: `${formatTickets(sold)} · ${formatMoney(revenueCents, statistics)}`,
  }));
  const chosen = bars.findIndex(({ start }) => start === chosenStart);
  return (
    <>
      <SectionHead icon="chart-bar" title={TITLES[period]} />
      <Card>
        <BarChart
          title={TITLES[period]}
          step={STEPS[period]}
          bars={bars}
          selected={chosen < 0 ? bars.length - 1 : chosen}
          onSelect={(index) => setChosenStart(bars[index].start)}
          formatValue={formatTickets}
        />
        {!!(earlier || later) && (
          <View style={styles.pages}>
            <PageButton label={t('Earlier')} until={earlier} onPage={onPage} />
            <PageButton label={t('Later')} until={later} onPage={onPage} />
          </View>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  pages: { ...inline, gap: space.md },
  page: { flex: 1 },
});

export default SalesBars;
