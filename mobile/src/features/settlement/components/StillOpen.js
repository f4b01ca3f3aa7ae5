import { t, worded } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components';
import { inline, space } from '../../../theme';

const SIDES = [
  worded({
    field: 'toCollectCents',
    caption: () => t('To collect'),
    icon: 'arrow-bottom-left',
    tone: 'warning',
  }),
  worded({
    field: 'toPayCents',
    caption: () => t('To pay out'),
    icon: 'arrow-top-right',
    tone: 'link',
  }),
];

/** What is owed each way, side by side. One person's debt does not pay another, so neither is netted. */
const StillOpen = ({ totals, money, variant = 'figure' }) => (
  <View style={styles.sides}>
    {SIDES.map(({ field, caption, icon, tone }) => {
      const amount = formatMoney(totals[field], money);
      return (
        <View
          key={field}
          accessible
          role="group"
          aria-label={`${caption}: ${amount}`}
          style={styles.side}
        >
          <Text variant={variant} tone={totals[field] ? 'text' : 'faint'}>
            {amount}
          </Text>
          <View style={styles.caption}>
            <Icon name={icon} size={14} tone={tone} />
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          </View>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  side: { minWidth: '50%', paddingRight: space.sm },
  caption: { ...inline, gap: space.xs },
});

export default StillOpen;
