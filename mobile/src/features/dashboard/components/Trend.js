import { barsOf, lineOf } from '@event-sales/core/chart';
import { t, worded } from '@event-sales/core/language';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chips, IconButton, SectionHead, Segment, Text } from '../../../components';
import { inline, space } from '../../../theme';
import { withLanguage } from '../../../utils/language';
import { MEASURES } from '../../../utils/measures';
import SalesChart from './SalesChart';

const RANGES = [
  worded({ value: 'lastHour', label: () => t('1 h'), spoken: () => t('Chart the last hour') }),
  worded({
    value: 'last24Hours',
    label: () => t('24 h'),
    spoken: () => t('Chart the last 24 hours'),
  }),
  worded({ value: 'last7Days', label: () => t('7 d'), spoken: () => t('Chart the last 7 days') }),
  worded({ value: 'all', label: () => t('All'), spoken: () => t('Chart all time') }),
];

const Chart = ({ figures, comparison, now, range, asBars, measure }) => {
  const chart = (asBars ? barsOf : lineOf)(figures, { range, now, comparison });
  if (!chart) {
    const isKnown = range === 'all' && (!asBars || figures.timeline);
    return (
      <Text variant="detail" tone="muted">
        {isKnown ? t('The chart starts with the first sale.') : t('This chart has not loaded yet.')}
      </Text>
    );
  }
  return (
    <SalesChart
      chart={chart}
      figures={figures}
      earlier={comparison?.earlier}
      measure={measure}
      zoomed={range !== 'all'}
    />
  );
};

const Drawn = memo(withLanguage(Chart));

/** Sales over time, of an event or one channel. Without a `range` it offers a choice of them. */
const Trend = ({ range: givenRange, ...view }) => {
  const [measure, setMeasure] = useState('sold');
  const [chosenRange, setRange] = useState('all');
  const [wantsBars, setAsBars] = useState();
  // Under the figure of one period, a running total of all time would seem to contradict it.
  const asBars = wantsBars ?? (givenRange ?? 'all') !== 'all';
  const hasSales = view.figures.cumulative.length > 0 || !!view.comparison;
  return (
    <>
      <SectionHead title={t('Over time')} icon="chart-line">
        {hasSales && (
          <Segment
            label={t('Chart shows')}
            options={MEASURES}
            value={measure}
            onChange={setMeasure}
          />
        )}
      </SectionHead>
      <Card style={[styles.card, hasSales && styles.underControls]}>
        {hasSales && (
          <View style={styles.controls}>
            {givenRange ? (
              <Text variant="label" tone="muted" style={styles.fill}>
                {asBars ? t('Sold in each period') : t('Running total')}
              </Text>
            ) : (
              <Chips
                label={t('Chart range')}
                options={RANGES}
                value={chosenRange}
                onChange={setRange}
                style={styles.ranges}
              />
            )}
            <IconButton
              kind="raised"
              icon={asBars ? 'chart-line' : 'chart-bar-stacked'}
              label={asBars ? t('Show the running total') : t('Show bars by channel')}
              onPress={() => setAsBars(!asBars)}
            />
          </View>
        )}
        <Drawn {...view} range={givenRange ?? chosenRange} asBars={asBars} measure={measure} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs },
  underControls: { paddingTop: space.md },
  controls: { ...inline },
  fill: { flex: 1 },
  ranges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});

export default Trend;
