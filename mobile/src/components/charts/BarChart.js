import { t } from '@event-sales/core/language';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart as SvgBars } from 'react-native-svg-charts';

import { colors, inline, space, tint } from '../../theme';
import IconButton from '../IconButton';
import Text from '../Text';
import { stepKeys } from './stepKeys';

const FEWEST_SLOTS = 7;

const valueOf = ({ item }) => item.value;

/** `bars` are `{ value, name, tick, reading }`. One is selected and read out above the chart. */
const BarChart = ({ title, step, bars, selected, onSelect, formatValue }) => {
  const highest = Math.max(...bars.map(({ value }) => value));
  const data = bars.map(({ value }, index) => ({
    value,
    svg: { fill: index === selected ? colors.accent : tint('accent', 0.55) },
  }));
  const ticks = new Set([bars[0], bars.at(-1)]);
  const spoken = bars.map(({ name, value }) => `${name}: ${formatValue(value)}`).join('; ');

  return (
    <>
      <View style={inline}>
        <IconButton
          icon="chevron-left"
          label={t('Previous {step}', { step })}
          disabled={selected === 0}
          onPress={() => onSelect(selected - 1)}
        />
        <View accessible aria-live="polite" style={styles.fill}>
          <Text variant="caption" tone="muted" align="center">
            {bars[selected].name}
          </Text>
          <Text variant="strong" align="center">
            {bars[selected].reading}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('Next {step}', { step })}
          disabled={selected === bars.length - 1}
          onPress={() => onSelect(selected + 1)}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${spoken}`}
        tabIndex={0}
        onKeyDown={stepKeys(selected, bars.length, onSelect)}
        style={styles.figure}
      >
        <Text variant="caption" tone="muted">
          {formatValue(highest)}
        </Text>
        <View style={styles.frame}>
          <View
            style={[styles.plot, { width: `${Math.min(1, bars.length / FEWEST_SLOTS) * 100}%` }]}
          >
            <SvgBars
              style={styles.fill}
              data={data}
              yAccessor={valueOf}
              yMin={0}
              yMax={highest || 1}
              spacingInner={0.25}
              spacingOuter={0.125}
            />
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.columns]}>
              {bars.map((_bar, index) => (
                <Pressable
                  key={index}
                  tabIndex={-1}
                  style={[styles.fill, index === selected && styles.selected]}
                  onPress={() => onSelect(index)}
                  onHoverIn={() => onSelect(index)}
                />
              ))}
            </View>
          </View>
        </View>
        <View style={[styles.ticks, bars.length < FEWEST_SLOTS && styles.fewTicks]}>
          {[...ticks].map(({ name, tick }, index) => (
            <Text key={name} variant="caption" tone="muted">
              {index > 0 && bars.length < FEWEST_SLOTS ? ` – ${tick}` : tick}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  figure: { gap: space.xs },
  frame: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  plot: { height: 140 },
  columns: { flexDirection: 'row' },
  selected: { backgroundColor: tint('accent', 0.1) },
  ticks: { ...inline, justifyContent: 'space-between' },
  fewTicks: { justifyContent: 'center' },
});

export default BarChart;
