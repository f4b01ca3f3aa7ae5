import { StyleSheet, View } from 'react-native';

import { colors, inline, outline, radius, size, space } from '../../theme';
import Text from '../Text';

/** A label above any control, with its error or hint below. */
const Field = ({ label, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    {children}
    {error ? (
      <Text role="alert" aria-live="polite" variant="detail" tone="error">
        {error}
      </Text>
    ) : (
      !!hint && (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      )
    )}
  </View>
);

export const boxStyle = ({ invalid, focused }) => [
  styles.box,
  focused && styles.focused,
  invalid && styles.invalid,
];

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    ...inline,
    ...outline,
    gap: space.sm,
    minHeight: size.control,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});

export default Field;
