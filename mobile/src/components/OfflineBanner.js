import { deviceZone, formatRecent } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectStale } from '../store/connectionSlice';
import { centered, space, tint } from '../theme';
import Icon from './Icon';
import Text from './Text';

const ZONE = deviceZone();

const selectBanner = (state) => {
  if (!state.session.signedIn || !selectStale(state)) return null;
  const { syncedAt } = state.connection;
  return syncedAt ? `Offline — showing data from ${formatRecent(syncedAt, ZONE)}` : 'Offline';
};

const OfflineBanner = () => {
  const words = useSelector(selectBanner);
  if (!words) return null;
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <Text variant="label" tone="warning" style={styles.words}>
        {words}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: tint('warning'),
  },
  words: { flexShrink: 1 },
});

export default OfflineBanner;
