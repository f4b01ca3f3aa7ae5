import { lineOf } from '@event-sales/core/chart';
import { t } from '@event-sales/core/language';
import { formatCount, formatTickets } from '@event-sales/core/money';
import { formatDay } from '@event-sales/core/time';
import { axisLabel, pointLabel } from '@event-sales/core/trend';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, TrendLine } from '../../../../components';
import { inline, space } from '../../../../theme';
import { WallText } from './WallText';

const LOWEST_READABLE = 100;

/** Tickets over all time, beside the earlier event's. It fills whatever room it is given. */
const WallChart = ({ view: { event, comparison, minute } }) => {
  const [height, setHeight] = useState(0);
  const [scrubbed, setScrubbed] = useState(null);
  const chart = lineOf(event, { range: 'all', now: minute, comparison });
  if (!chart) return null;

  const { points, step } = chart;
  const clock = { cumulativeStep: step, timezone: event.timezone };
  const values = points.filter(({ total }) => total).map(({ total }) => total.sold);
  const selected = Math.min(scrubbed ?? Infinity, values.length - 1);
  const { at, earlier } = points[selected];
  const reading = `${pointLabel(at, clock)}: ${formatTickets(values[selected])}`;
  return (
    <Card style={[styles.card, height < LOWEST_READABLE && styles.unseen]}>
      <View style={styles.ends}>
        <WallText variant="strong" units={1.4}>
          {reading}
        </WallText>
        {earlier && (
          <WallText tone="muted" units={1.4}>
            {`${t('{day} at that point', { day: formatDay(comparison.earlier.startsAt, comparison.earlier.timezone) })}: ${formatTickets(earlier.sold)}`}
          </WallText>
        )}
      </View>
      <View
        style={styles.room}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View style={StyleSheet.absoluteFill}>
          <TrendLine
            label={t('Sales so far')}
            tone="accent"
            height={height}
            count={points.length}
            values={values}
            others={earlier && points.map((point) => point.earlier.sold)}
            selected={selected}
            reading={reading}
            formatValue={formatCount}
            onScrub={setScrubbed}
          />
        </View>
      </View>
      <View style={styles.ends}>
        {[...new Set([points[0], points.at(-1)])].map((point, place) => (
          <WallText key={place} tone="muted" units={1.2}>
            {axisLabel(point.at, clock)}
          </WallText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.xs },
  unseen: { opacity: 0 },
  room: { flex: 1 },
  ends: { ...inline, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
});

export default WallChart;
