import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';

/** Fills to `value` of `max`, or in several colours from `parts: [{ value, tone }]`. */
const ProgressBar = ({ value, max, tone = 'accent', parts = [{ value, tone }], ...look }) => {
  const { label, height = 6 } = look;
  const filled = parts.reduce((sum, part) => sum + part.value, 0);
  const whole = Math.max(max, filled, 1);
  const spoken = label ? { accessible: true, role: 'img', 'aria-label': label } : {};
  return (
    <View style={[styles.track, { height }]} {...spoken}>
      {parts
        .filter((part) => part.value > 0)
        .map((part, index) => (
          <View
            key={part.tone}
            style={[
              index > 0 && styles.parted,
              parts.length === 1 && styles.rounded,
              { width: `${(part.value / whole) * 100}%`, backgroundColor: colors[part.tone] },
            ]}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  rounded: { borderRadius: radius.round },
  parted: { borderLeftWidth: 1, borderLeftColor: colors.page },
});

export default ProgressBar;
