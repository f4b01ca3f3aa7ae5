import { axisLabel, linePoints, pointLabel } from '@event-sales/core/trend';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SectionHead, Segment, Text, TrendLine } from '../../../components';
import { inline, space } from '../../../theme';
import { describe, formatMeasure, MEASURES } from '../../../utils/measures';

// With fewer steps, the nearest point may lie visibly off the middle.
const FEWEST_FOR_MIDDLE_TICK = 12;

const Chart = ({ figures, points, measure }) => {
  const [scrubbed, setScrubbed] = useState(null);
  const last = points.length - 1;
  const selected = Math.min(scrubbed ?? last, last);
  const when = pointLabel(points[selected].at, figures);
  const ticks = last >= FEWEST_FOR_MIDDLE_TICK ? [0, Math.round(last / 2), last] : [0, last];

  return (
    <>
      <View>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
        <Text variant="strong">{describe(points[selected], figures, ' · ')}</Text>
      </View>
      <TrendLine
        values={points.map((point) => point[measure])}
        selected={selected}
        onScrub={setScrubbed}
        tone={figures.channel ?? 'accent'}
        formatValue={(value) => formatMeasure(value, measure, figures)}
        label="Sales so far"
        reading={`${when}: ${describe(points[selected], figures)}`}
      />
      <View style={styles.axis}>
        {ticks.map((index) => (
          <Text key={index} variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {axisLabel(points[index].at, figures)}
          </Text>
        ))}
      </View>
    </>
  );
};

/** The cumulative line of an event or of one of its channels. */
const Trend = ({ figures }) => {
  const [measure, setMeasure] = useState('sold');
  const { cumulative, cumulativeStep, timezone } = figures;
  const points = useMemo(
    () => linePoints({ cumulative, cumulativeStep, timezone }),
    [cumulative, cumulativeStep, timezone],
  );
  return (
    <>
      <SectionHead title="Sales so far" icon="chart-line">
        {points.length > 0 && (
          <Segment label="Line shows" options={MEASURES} value={measure} onChange={setMeasure} />
        )}
      </SectionHead>
      <Card style={styles.card}>
        {points.length > 0 ? (
          <Chart figures={figures} points={points} measure={measure} />
        ) : (
          <Text variant="detail" tone="muted">
            The line starts with the first sale.
          </Text>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs },
  axis: { ...inline, justifyContent: 'space-between' },
});

export default Trend;
