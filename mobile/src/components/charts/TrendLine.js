import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Polyline, Stop } from 'react-native-svg';
import { AreaChart } from 'react-native-svg-charts';

import { colors } from '../../theme';
import Plot, { PLOT_INSET } from './Plot';

// The chart hands `x`, `y` and `line` to its children.
const Drawing = ({ x, y, line, data, others, selected, color, fillId }) => {
  const dot = (values, radius, fill) =>
    values[selected] !== undefined && (
      <Circle
        cx={x(selected)}
        cy={y(values[selected])}
        r={radius}
        fill={fill}
        stroke={colors.card}
        strokeWidth={2}
      />
    );
  return (
    <G>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.32} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {others.length > 0 && (
        <Polyline
          points={others.map((value, index) => `${x(index)},${y(value)}`).join(' ')}
          fill="none"
          stroke={colors.faint}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      <Path d={line} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      {dot(others, 4, colors.faint)}
      {dot(data, 5, color)}
    </G>
  );
};

/**
 * A line of `values`, and a quieter one of `others` that may run on past it. With `zoomed` it starts
 * at its lowest value instead of zero. The remaining props are a Plot's.
 */
const TrendLine = ({ values, others = [], zoomed, goal, tone, ...plot }) => {
  const fillId = useId().replace(/\W/g, '');
  const { count } = plot;
  const lowest = zoomed ? Math.min(...values, ...others) : 0;
  const highest = Math.max(lowest + 1, ...values, ...others, zoomed ? 0 : (goal?.value ?? 0));
  const isInView = goal?.value >= lowest && goal.value <= highest;
  return (
    <Plot {...plot} lowest={lowest} highest={highest} goal={isInView && goal}>
      <AreaChart
        style={styles.chart}
        data={values}
        xMin={0}
        xMax={count - 1}
        start={lowest}
        yMin={lowest}
        yMax={highest}
        contentInset={PLOT_INSET}
        svg={{ fill: `url(#${fillId})` }}
      >
        <Drawing others={others} selected={plot.selected} color={colors[tone]} fillId={fillId} />
      </AreaChart>
    </Plot>
  );
};

const styles = StyleSheet.create({ chart: { flex: 1 } });

export default TrendLine;
