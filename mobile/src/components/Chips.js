import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { centered, radius, size, space, tint } from '../theme';
import { withLanguage } from '../utils/language';
import Text from './Text';
import Touchable from './Touchable';

/** A lighter choice than a Segment, laid out by `style`. */
const Chips = ({ label, options, value, onChange, style }) => (
  <View role="radiogroup" aria-label={label} style={style}>
    {options.map((option) => (
      <Touchable
        key={option.label}
        role="radio"
        label={option.spoken}
        aria-checked={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, option.value === value && styles.chosen]}>
          <Text variant="label" tone={option.value === value ? 'accent' : 'muted'}>
            {option.label}
          </Text>
        </View>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  target: { ...centered, minHeight: size.target, minWidth: size.target },
  chip: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.round },
  chosen: { backgroundColor: tint('accent') },
});

export default memo(withLanguage(Chips));
