import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { AreaChart } from 'react-native-svg-charts';

import { colors, tint } from '../../theme';
import Text from '../Text';

const HEIGHT = 156;
const INSET = { top: 20, bottom: 6, left: 6, right: 6 };
const STEPPING = [{ name: 'increment' }, { name: 'decrement' }];

/** The largest round number (1, 2 or 5 and zeros) that is at most half of `highest`. */
const gridStep = (highest) => {
  const half = Math.max(1, highest / 2);
  const power = 10 ** Math.floor(Math.log10(half));
  return [5, 2, 1].map((lead) => lead * power).find((step) => step <= half);
};

// The chart hands `x`, `y` and `line` to its children.
const Drawing = ({ x, y, line, data, levels, selected, color, fillId }) => (
  <G>
    <Defs>
      <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={color} stopOpacity={0.32} />
        <Stop offset="1" stopColor={color} stopOpacity={0.02} />
      </LinearGradient>
    </Defs>
    {[0, ...levels].map((level) => (
      <Line key={level} x1="0" x2="100%" y1={y(level)} y2={y(level)} stroke={tint('text', 0.08)} />
    ))}
    <Path d={line} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
    <Line x1={x(selected)} x2={x(selected)} y1={0} y2={y(0)} stroke={tint('text', 0.35)} />
    <Circle
      cx={x(selected)}
      cy={y(data[selected])}
      r={5}
      fill={color}
      stroke={colors.card}
      strokeWidth={2}
    />
  </G>
);

/** Calls `onScrub` with the index under the finger, and with null when it lifts. */
const TrendLine = ({ values, selected, onScrub, tone, formatValue, label, reading }) => {
  const [width, setWidth] = useState(0);
  const fillId = useId().replace(/\W/g, '');
  const last = values.length - 1;
  const highest = Math.max(1, ...values);
  const step = gridStep(highest);
  const levels = Array.from({ length: Math.floor(highest / step) }, (_, at) => (at + 1) * step);
  const select = (index) => onScrub(Math.max(0, Math.min(last, Math.round(index))));
  const follow = ({ nativeEvent }) =>
    select(((nativeEvent.locationX - INSET.left) / (width - INSET.left - INSET.right)) * last);
  const rise = (level) => INSET.bottom + (level / highest) * (HEIGHT - INSET.top - INSET.bottom);

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={selected}
      aria-valuetext={reading}
      accessibilityActions={STEPPING}
      onAccessibilityAction={({ nativeEvent }) =>
        select(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={() => onScrub(null)}
      onResponderTerminate={() => onScrub(null)}
    >
      <View style={styles.untouched}>
        <AreaChart
          style={styles.chart}
          data={values}
          yMin={0}
          yMax={highest}
          contentInset={INSET}
          svg={{ fill: `url(#${fillId})` }}
        >
          <Drawing levels={levels} selected={selected} color={colors[tone]} fillId={fillId} />
        </AreaChart>
        {levels.map((level) => (
          <Text
            key={level}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            style={[styles.level, { bottom: rise(level) }]}
          >
            {formatValue(level)}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  untouched: { pointerEvents: 'none', userSelect: 'none' },
  chart: { height: HEIGHT },
  level: { position: 'absolute', left: 0 },
});

export default TrendLine;
