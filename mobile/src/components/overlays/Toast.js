import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, inline, outline, radius, size, space } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import { hideToast } from '../../services/overlays';

const Toast = ({ toast }) => {
  const isGood = toast.tone === 'good';
  useEffect(() => {
    const timer = setTimeout(() => hideToast(toast.id), isGood ? 3000 : 6000);
    return () => clearTimeout(timer);
  }, [toast, isGood]);
  return (
    <View role="status" style={styles.toast}>
      <Icon name={isGood ? 'check-circle' : 'alert-circle'} size={20} tone={toast.tone} />
      <Text variant="label" style={styles.words}>
        {toast.message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    ...inline,
    ...outline,
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.track,
  },
  words: { flexShrink: 1 },
});

export default Toast;
