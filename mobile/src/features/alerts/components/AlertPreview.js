import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { centered, colors, inline, radius, space } from '../../../theme';
import { wordingFor } from '../wording';

const exampleOf = (event, settings) => {
  const words = wordingFor(event, settings);
  const priceCents = 15 * 10 ** event.currencyDigits;
  if (settings.alertStyle === 'summary') {
    return words.digest({ sold: 12, revenueCents: 12 * priceCents });
  }
  if (settings.alertStyle === 'milestones') {
    return words.milestone(event.ownSales ? { kind: 'sold_out' } : { kind: 'share', value: 75 });
  }
  return words.sale({ quantity: 2, ticketTypeName: t('General'), amountCents: 2 * priceCents });
};

/** An alert as these settings would word it. `event` needs only a currency. */
const AlertPreview = ({ event, settings }) => (
  <Card hero accessible aria-live="polite" style={styles.card}>
    <View style={styles.mark}>
      <Icon name="bell-ring" size={22} tone="onAccent" />
    </View>
    <View style={styles.words}>
      <Text variant="overline" tone="muted">
        {t('Example')}
      </Text>
      <Text variant="label">{exampleOf(event, settings)}</Text>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { ...inline, padding: space.lg },
  mark: {
    ...centered,
    width: 40,
    height: 40,
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
  },
  words: { flex: 1, gap: 2 },
});

export default AlertPreview;
