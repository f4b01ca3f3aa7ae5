import { Animated, StyleSheet, View } from 'react-native';

import { centered, colors, outline, radius, size } from '../theme';
import Touchable from './Touchable';
import { useSpring } from './useSpring';

const Toggle = ({ value, onChange, ...props }) => {
  const between = useSpring(value);
  return (
    <Touchable
      role="switch"
      aria-checked={!!value}
      onPress={() => onChange(!value)}
      style={styles.target}
      {...props}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[
            styles.thumb,
            value && styles.thumbOn,
            { transform: [{ translateX: between(2, 22) }] },
          ]}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { ...centered, minHeight: size.target },
  track: {
    ...outline,
    justifyContent: 'center',
    width: 48,
    height: 28,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
});

export default Toggle;
