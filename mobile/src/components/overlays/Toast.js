import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '../../services/overlays';
import { colors, inline, outline, radius, size, space } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

const ABOVE_TAB_BAR = 76;

const Toast = ({ toast, atTop }) => {
  const { top, bottom } = useSafeAreaInsets();
  const isGood = toast.tone === 'good';
  useEffect(() => {
    const timer = setTimeout(hideToast, isGood ? 3000 : 6000);
    return () => clearTimeout(timer);
  }, [toast, isGood]);
  return (
    <View
      style={[styles.place, atTop ? { top: top + space.lg } : { bottom: bottom + ABOVE_TAB_BAR }]}
    >
      <View role="status" style={styles.toast}>
        <Icon name={isGood ? 'check-circle' : 'alert-circle'} size={20} tone={toast.tone} />
        <Text variant="label" style={styles.words}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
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
