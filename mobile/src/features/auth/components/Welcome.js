import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { CHANNELS } from '@event-sales/core/channels';
import { colors, radius, space } from '../../../theme';

const BAR_HEIGHTS = { online: 64, link: 46, generated: 32, guest: 20 };

/** The app's name under four rising bars, one for each sales channel. */
const Welcome = () => (
  <View style={styles.welcome}>
    <View aria-hidden style={styles.bars}>
      {CHANNELS.map((channel) => (
        <View
          key={channel}
          style={[styles.bar, { height: BAR_HEIGHTS[channel], backgroundColor: colors[channel] }]}
        />
      ))}
    </View>
    <Text role="heading" aria-level={1} variant="hero" maxFontSizeMultiplier={1.3}>
      Event Sales
    </Text>
    <Text tone="muted">{t('Tickets and revenue, as they happen.')}</Text>
  </View>
);

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: space.lg },
  bars: {
    flexDirection: 'row-reverse',
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    gap: 6,
    marginBottom: space.lg,
  },
  bar: { width: 16, borderRadius: radius.xs },
});

export default Welcome;
