import { barsOf, lineOf } from '@event-sales/core/chart';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chips, IconButton, SectionHead, Segment, Text } from '../../../components';
import { inline, space } from '../../../theme';
import { MEASURES } from '../../../utils/measures';
import SalesChart from './SalesChart';

const RANGES = [
  { value: 'lastHour', label: '1 h', spoken: 'Chart the last hour' },
  { value: 'last24Hours', label: '24 h', spoken: 'Chart the last 24 hours' },
  { value: 'last7Days', label: '7 d', spoken: 'Chart the last 7 days' },
  { value: 'all', label: 'All', spoken: 'Chart all time' },
];

const Drawn = memo(({ figures, comparison, now, range, asBars, measure }) => {
  const chart = (asBars ? barsOf : lineOf)(figures, { range, now, comparison });
  if (!chart) {
    const isKnown = range === 'all' && (!asBars || figures.timeline);
    return (
      <Text variant="detail" tone="muted">
        {isKnown ? 'The chart starts with the first sale.' : 'This chart has not loaded yet.'}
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
});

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
      <SectionHead title="Over time" icon="chart-line">
        {hasSales && (
          <Segment label="Chart shows" options={MEASURES} value={measure} onChange={setMeasure} />
        )}
      </SectionHead>
      <Card style={[styles.card, hasSales && styles.underControls]}>
        {hasSales && (
          <View style={styles.controls}>
            {givenRange ? (
              <Text variant="label" tone="muted" style={styles.fill}>
                {asBars ? 'Sold in each period' : 'Running total'}
              </Text>
            ) : (
              <Chips
                label="Chart range"
                options={RANGES}
                value={chosenRange}
                onChange={setRange}
                style={styles.ranges}
              />
            )}
            <IconButton
              kind="raised"
              icon={asBars ? 'chart-line' : 'chart-bar-stacked'}
              label={asBars ? 'Show the running total' : 'Show bars by channel'}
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
