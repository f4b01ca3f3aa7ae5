import { Pressable, StyleSheet } from 'react-native';

import { useSingleTap } from './useSingleTap';

const Touchable = ({ label, disabled = false, style, onPress, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    onPress={useSingleTap(onPress)}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
