import { StyleSheet } from 'react-native';

import { centered, colors, outline, radius, size, space, tint } from '../theme';
import Icon from './Icon';
import { Spinner } from './paper';
import Text from './Text';
import Touchable from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'text', danger: 'error', quiet: 'accent' };

const Button = ({ label, icon, kind = 'primary', compact, busy = false, style, ...props }) => (
  <Touchable
    label={label}
    aria-busy={busy}
    style={[styles.button, styles[kind], compact && styles.compact, style]}
    {...props}
    onPress={busy ? undefined : props.onPress}
  >
    {busy && <Spinner aria-hidden size={18} color={colors[TONES[kind]]} />}
    {!busy && icon && <Icon name={icon} size={20} tone={TONES[kind]} />}
    <Text
      variant={compact ? 'label' : 'strong'}
      tone={TONES[kind]}
      align="center"
      style={styles.label}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.accent },
  secondary: { ...outline, backgroundColor: colors.raised },
  danger: { borderWidth: 1, borderColor: tint('error', 0.3), backgroundColor: tint('error', 0.1) },
  label: { flexShrink: 1 },
});

export default Button;
