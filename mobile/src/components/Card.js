import { StyleSheet, View } from 'react-native';

import { colors, outline, radius, space, tint } from '../theme';
import Touchable from './Touchable';

const Card = ({ hero, stripe, current, onPress, label, style, ...props }) => {
  const look = [
    styles.card,
    hero && styles.hero,
    current && styles.current,
    stripe && [styles.striped, { borderLeftColor: colors[stripe] }],
    style,
  ];
  return onPress ? (
    <Touchable label={label} aria-current={current} onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
};

const styles = StyleSheet.create({
  card: {
    ...outline,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  hero: { borderColor: tint('accent', 0.3), padding: space.xl },
  current: { borderColor: colors.accent, backgroundColor: colors.sheet },
  striped: { borderLeftWidth: 4, borderRadius: radius.md, padding: space.md },
});

export default Card;
