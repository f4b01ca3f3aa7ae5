import { StyleSheet, View } from 'react-native';

import { centered, colors, fonts, radius, tint } from '../theme';
import Text from './Text';

const initialsOf = (name) => {
  const letters = name
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => [...word][0]);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};

const Avatar = ({ name, size = 40 }) => (
  <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
    <Text
      tone="accent"
      allowFontScaling={false}
      style={{ fontFamily: fonts.bold, fontSize: size * 0.38, lineHeight: size * 0.5 }}
    >
      {initialsOf(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  disc: {
    ...centered,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.round,
    backgroundColor: tint('accent', 0.2),
  },
});

export default Avatar;
