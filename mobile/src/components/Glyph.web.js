import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { StyleSheet, Text } from 'react-native';

/** The web build cuts the font and its map down to the icons that the source names. */
const Glyph = ({ name, size, color, style, ...props }) => {
  // Not translated: this fails any browser test, and leaves a person's screen working.
  if (name && !glyphs[name]) reportError(new Error(`The icon "${name}" is not in this build`));
  return (
    <Text {...props} style={[styles.glyph, { fontSize: size, color }, style]}>
      {glyphs[name] && String.fromCodePoint(glyphs[name])}
    </Text>
  );
};

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons', userSelect: 'none' },
});

export default Glyph;
