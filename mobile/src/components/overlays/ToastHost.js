import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWide } from '../../services/panes';
import { space } from '../../theme';
import { sharedValue } from '../../utils/sharedValue';
import Toast from './Toast';
import { toasts } from '../../services/overlays';

const ABOVE_TAB_BAR = 76;

const hosts = sharedValue([]);

/** A sheet covers the app, so each has a host of its own, and only the newest draws the toasts. */
const ToastHost = ({ atTop }) => {
  const id = useId();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = useWide() ? space.xxl : ABOVE_TAB_BAR;
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);
  const isNewest = hosts.use((ids) => ids.at(-1) === id);
  const shown = toasts.use();
  if (!isNewest || shown.length === 0) return null;
  return (
    <View style={[styles.place, atTop ? { top: top + space.lg } : { bottom: bottom + clearance }]}>
      {shown.map((toast) => (
        <Toast key={toast.id} toast={toast} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'none',
  },
});

export default ToastHost;
