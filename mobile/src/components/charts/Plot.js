import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWide } from '../../services/panes';
import { colors, tint } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import { spreadMarks } from './spreadMarks';
import { stepKeys } from './stepKeys';

const HEIGHTS = { narrow: 168, wide: 260 };
export const PLOT_INSET = { top: 36, bottom: 6, left: 6, right: 6 };
// How much of the height a level's label takes.
const LABEL_SHARE = 0.14;
const MARK_SIZE = 16;
const STEPPING = [{ name: 'increment' }, { name: 'decrement' }];

/** Round values (1, 2 or 5 and zeros apart) above `lowest`, two to four of them. */
const levelsBetween = (lowest, highest) => {
  const half = Math.max(1, (highest - lowest) / 2);
  const power = 10 ** Math.floor(Math.log10(half));
  const step = [5, 2, 1].map((lead) => lead * power).find((round) => round <= half);
  const first = Math.floor(lowest / step) + 1;
  const length = Math.floor(highest / step) - first + 1;
  return Array.from({ length }, (_, place) => (first + place) * step);
};

const Caption = (props) => (
  <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3} {...props} />
);

/**
 * The frame of a chart of `count` evenly spaced steps: its levels, `marks` (`{ place, icon }`), `goal`
 * and cursor. It calls `onScrub` with the step under the finger, the mouse or the arrow keys, and
 * with null when they leave. `margin` is the room before the first step and after the last, in steps.
 */
const Plot = ({
  count,
  margin = 0,
  lowest = 0,
  highest,
  marks = [],
  goal,
  height,
  children,
  ...cursor
}) => {
  const { selected, onScrub, formatValue, label, reading } = cursor;
  const [width, setWidth] = useState(0);
  const usualHeight = HEIGHTS[useWide() ? 'wide' : 'narrow'];
  const span = count - 1 + 2 * margin;
  const fieldWidth = width - PLOT_INSET.left - PLOT_INSET.right;
  const select = (index) => onScrub(Math.max(0, Math.min(count - 1, Math.round(index))));
  const selectAt = (x) => select(((x - PLOT_INSET.left) / fieldWidth) * span - margin);
  const follow = ({ nativeEvent }) => selectAt(nativeEvent.locationX);
  const hover = ({ nativeEvent }) =>
    nativeEvent.pointerType !== 'touch' && selectAt(nativeEvent.offsetX);
  const across = (place) => ({ left: `${((place + margin) / span) * 100}%` });
  const up = (value) => ({ bottom: `${((value - lowest) / (highest - lowest)) * 100}%` });
  const shifts = spreadMarks(
    marks.map(({ place, icon }) => ({ icon, x: (place / (span || 1)) * fieldWidth })),
    MARK_SIZE,
  );
  const levels = levelsBetween(lowest, highest);
  const isClearOfGoal = (level) =>
    !goal || level >= goal.value || (goal.value - level) / (highest - lowest) > LABEL_SHARE;

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={selected}
      aria-valuetext={reading}
      accessibilityActions={STEPPING}
      onAccessibilityAction={({ nativeEvent }) =>
        select(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      tabIndex={0}
      onKeyDown={stepKeys(selected, count, onScrub)}
      onBlur={() => onScrub(null)}
      onPointerMove={hover}
      onPointerLeave={() => onScrub(null)}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={() => onScrub(null)}
      onResponderTerminate={() => onScrub(null)}
    >
      <View style={[styles.untouched, { height: height ?? usualHeight }]}>
        <View style={styles.field}>
          {[lowest, ...levels].map((level) => (
            <View key={level} style={[styles.level, styles.ruled, up(level)]} />
          ))}
          {marks.map(({ place, icon }, index) => (
            <View key={index} style={[styles.upright, styles.mark, across(place)]}>
              {shifts[index] !== null && (
                <View style={[styles.markIcon, { marginLeft: shifts[index] }]}>
                  <Icon name={icon} size={MARK_SIZE} tone="muted" />
                </View>
              )}
            </View>
          ))}
          <View style={[styles.upright, styles.cursor, across(selected)]} />
          {goal && <View style={[styles.level, styles.goal, up(goal.value)]} />}
        </View>
        {children}
        <View style={styles.field}>
          {levels.filter(isClearOfGoal).map((level) => (
            <Caption key={level} style={[styles.level, up(level)]}>
              {formatValue(level)}
            </Caption>
          ))}
          {goal && (
            <Caption tone="good" align="center" style={[styles.level, up(goal.value)]}>
              {goal.label}
            </Caption>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  untouched: { pointerEvents: 'none', userSelect: 'none' },
  field: { position: 'absolute', ...PLOT_INSET },
  level: { position: 'absolute', left: 0, right: 0 },
  ruled: { height: 1, backgroundColor: tint('text', 0.08) },
  goal: { height: 1, backgroundColor: tint('good', 0.7) },
  upright: { position: 'absolute', top: -MARK_SIZE, bottom: 0, width: 1 },
  mark: { backgroundColor: colors.border },
  markIcon: { position: 'absolute', top: -MARK_SIZE, left: -MARK_SIZE / 2, width: MARK_SIZE },
  cursor: { backgroundColor: tint('text', 0.4) },
});

export default Plot;
