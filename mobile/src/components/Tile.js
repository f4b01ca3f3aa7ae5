import { StyleSheet, View } from 'react-native';

import { colors, outline, radius, space } from '../theme';
import Text from './Text';

/** One figure over its caption. Tiles share the width of the row that holds them. */
const Tile = ({ value, caption, tone = 'accent', label = `${caption}: ${value}`, style }) => (
  <View
    accessible
    role="group"
    aria-label={label}
    style={[styles.tile, { borderTopColor: colors[tone] }, style]}
  >
    <Text variant="figure">{value}</Text>
    <Text variant="caption" tone="muted">
      {caption}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    ...outline,
    flex: 1,
    borderTopWidth: 3,
    borderRadius: radius.md,
    padding: space.md,
    backgroundColor: colors.card,
  },
});

export default Tile;
