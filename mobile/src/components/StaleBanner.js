import { t } from '@event-sales/core/language';
import { deviceZone, formatRecent } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { useStaleness } from '../sync';
import { centered, space, tint } from '../theme';
import Icon from './Icon';
import Text from './Text';

const offline = (time) => (time ? t('Offline — showing data from {time}', { time }) : t('Offline'));
const WORDS = {
  offline,
  failed: (time) => t('Could not update — showing data from {time}', { time }),
  notLive: offline,
};

/** Says when what is on screen may be out of date, and how old it is. */
const StaleBanner = ({ shown }) => {
  const stale = useStaleness(shown);
  if (!stale) return null;
  const words = WORDS[stale.cause](stale.readAt && formatRecent(stale.readAt, deviceZone()));
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <View style={styles.words}>
        <Text variant="label" tone="warning">
          {words}
        </Text>
        {stale.cause === 'notLive' && (
          <Text variant="caption" tone="warning">
            {t('Live updates are reconnecting. You can still save changes.')}
          </Text>
        )}
      </View>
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
