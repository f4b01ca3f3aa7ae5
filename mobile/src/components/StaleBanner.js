import { deviceZone, formatRecent } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectStale } from '../store/connectionSlice';
import { centered, space, tint } from '../theme';
import Icon from './Icon';
import Text from './Text';

const ZONE = deviceZone();

const selectWords = (state, shown) => {
  const isOffline = selectStale(state);
  if (!state.session.signedIn || !(isOffline || shown.some(({ failed }) => failed))) return null;
  const cause = isOffline ? 'Offline' : 'Could not update';
  const times = shown.map(({ readAt }) => readAt);
  const oldest = times.length > 0 ? Math.min(...times) : state.connection.syncedAt;
  return oldest ? `${cause} — showing data from ${formatRecent(oldest, ZONE)}` : cause;
};

/** Says when what is on screen may be out of date, and how old it is. */
const StaleBanner = ({ shown }) => {
  const words = useSelector((state) => selectWords(state, Object.values(shown)));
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

export default StaleBanner;
