import { CHANNELS } from '@event-sales/core/channels';
import { marksOn } from '@event-sales/core/chart';
import { t } from '@event-sales/core/language';
import { formatDateTime, formatDay } from '@event-sales/core/time';
import { axisLabel, pointLabel } from '@event-sales/core/trend';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackedBars, Text, TrendLine } from '../../../components';
import { channelLooks, inline } from '../../../theme';
import { describe, formatMeasure } from '../../../utils/measures';
import { describePriceChange } from '../../events';
import ChartKey from './ChartKey';
import ChartReading from './ChartReading';

// With fewer steps, the nearest point may lie visibly off the middle.
const FEWEST_FOR_MIDDLE_TICK = 12;
const MARKS_NAMED = 3;

const markLook = (mark, event) =>
  mark.kind === 'start'
    ? {
        icon: 'flag-variant',
        words: t('Start: {date}', { date: formatDateTime(mark.at, event.timezone) }),
      }
    : { icon: 'tag', words: describePriceChange(mark, event) };

const nearest = (marks, place) => {
  const byDistance = [...marks].sort(
    (a, b) => Math.abs(a.place - place) - Math.abs(b.place - place),
  );
  return marks.filter((mark) => byDistance.indexOf(mark) < MARKS_NAMED);
};

/** Draws core's line or bars, and reads out the latest step or the one under the finger. */
const SalesChart = ({ chart, figures, earlier, measure, zoomed }) => {
  const [scrubbed, setScrubbed] = useState(null);
  const [readingHeight, setReadingHeight] = useState(0);
  const { points, step } = chart;
  const last = points.length - 1;
  const reached = points.filter(({ total }) => total);
  const selected = Math.min(scrubbed ?? reached.length - 1, last);
  const { at, total, channels, earlier: earlierTotal } = points[selected];
  const clock = { cumulativeStep: step, timezone: figures.timezone };
  const formatValue = (value) => formatMeasure(value, measure, figures);

  const readings = (separator) => [
    {
      when: pointLabel(at, clock),
      figures: total ? describe(total, figures, separator) : t('Still to come'),
    },
    ...(earlierTotal
      ? [
          {
            quiet: true,
            when: t('{day} at that point', { day: formatDay(earlier.startsAt, earlier.timezone) }),
            figures: describe(earlierTotal, figures, separator),
          },
        ]
      : []),
  ];
  const mix = (channels && !figures.channel ? CHANNELS : []).map((channel) => ({
    icon: channelLooks[channel].icon,
    tone: channel,
    words: `${channelLooks[channel].label} ${formatValue(channels[channel][measure])}`,
  }));
  const spoken = readings(', ').map((reading) => `${reading.when}: ${reading.figures}`);
  // A line's point is the end of its step, and a bar's is the middle.
  const marks = marksOn(chart, figures)
    .map((mark) => ({ ...markLook(mark, figures), place: mark.place - (channels ? 0.5 : 1) }))
    .filter(({ place }) => channels || place >= 0);
  const plot = {
    count: points.length,
    selected,
    onScrub: setScrubbed,
    marks,
    formatValue,
    reading: [...spoken, ...mix.map(({ words }) => words)].join('. '),
  };
  const { target } = figures;
  const ticks = last >= FEWEST_FOR_MIDDLE_TICK ? [0, Math.round(last / 2), last] : [0, last];

  return (
    <>
      {/* It does not shrink in a drag, or a reading that wraps would shake the chart under the finger. */}
      <View
        style={{ minHeight: scrubbed === null ? 0 : readingHeight }}
        onLayout={({ nativeEvent }) => setReadingHeight(nativeEvent.layout.height)}
      >
        {readings(' · ').map((reading, place) => (
          <ChartReading key={place} {...reading} />
        ))}
      </View>
      {channels ? (
        <StackedBars
          {...plot}
          label={t('Sales by channel')}
          bars={points.map((point) =>
            Object.fromEntries(CHANNELS.map((key) => [key, point.channels[key][measure]])),
          )}
        />
      ) : (
        <TrendLine
          {...plot}
          label={t('Sales so far')}
          values={reached.map((point) => point.total[measure])}
          others={earlierTotal && points.map((point) => point.earlier[measure])}
          goal={
            target?.measure === measure
              ? {
                  value: target.amount,
                  label: t('Target {amount}', { amount: formatValue(target.amount) }),
                }
              : undefined
          }
          zoomed={zoomed}
          tone={figures.channel ?? 'accent'}
        />
      )}
      <View style={[styles.axis, last === 0 && styles.alone]}>
        {[...new Set(ticks)].map((index) => (
          <Text key={index} variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {axisLabel(points[index].at, clock)}
          </Text>
        ))}
      </View>
      <ChartKey entries={mix} />
      <ChartKey entries={nearest(marks, selected)} />
    </>
  );
};

const styles = StyleSheet.create({
  axis: { ...inline, justifyContent: 'space-between' },
  alone: { justifyContent: 'center' },
});

export default SalesChart;
