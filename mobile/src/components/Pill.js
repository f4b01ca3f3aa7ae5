import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, inline, radius, space, tint } from '../theme';
import Text from './Text';

const Pill = ({ label, tone = 'accent', solid, dot, style }) => (
  <View style={[styles.pill, { backgroundColor: solid ? colors[tone] : tint(tone) }, style]}>
    {dot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
    <Text variant="badge" tone={solid ? 'onAccent' : tone} maxFontSizeMultiplier={1.5}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    ...inline,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});

export default memo(Pill);
