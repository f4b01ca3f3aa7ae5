import { StyleSheet, View } from 'react-native';

import { centered, colors, fonts, radius, tint } from '../theme';
import StoredImage from './StoredImage';
import Text from './Text';

const initialsOf = (name) => {
  const letters = name
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => [...word][0]);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};

/** A person's photo, over the initials that stand in while it loads or if there is none. */
const Avatar = ({ name, photoPath, size = 40 }) => (
  <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
    <Text
      tone="accent"
      allowFontScaling={false}
      style={{ fontFamily: fonts.bold, fontSize: size * 0.38, lineHeight: size * 0.5 }}
    >
      {initialsOf(name)}
    </Text>
    {!!photoPath && (
      <StoredImage key={photoPath} path={photoPath} style={StyleSheet.absoluteFill} />
    )}
  </View>
);

const styles = StyleSheet.create({
  disc: {
    ...centered,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.round,
    backgroundColor: tint('accent', 0.2),
  },
});

export default Avatar;
