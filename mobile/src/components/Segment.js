import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { centered, colors, outline, radius, size, space } from '../theme';
import { withLanguage } from '../utils/language';
import Text from './Text';
import Touchable from './Touchable';

const Segment = ({ label, options, value, onChange, style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={chosen}
          label={option.label}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.option, chosen && styles.chosen]}>
            <Text variant="label" tone={chosen ? 'onAccent' : 'muted'} align="center">
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    ...outline,
    flexDirection: 'row',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.target, padding: space.xs },
  option: { ...centered, flexGrow: 1, paddingHorizontal: space.md, borderRadius: radius.xl },
  chosen: { backgroundColor: colors.accent },
});

export default memo(withLanguage(Segment));
