import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { colors, inline, space } from '../theme';
import Text from './Text';

export const AmountLine = ({ label, value, total }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={[styles.line, total && styles.total]}
  >
    <Text variant={total ? 'strong' : 'detail'} tone={total ? 'text' : 'muted'}>
      {label}
    </Text>
    <Text variant={total ? 'strong' : 'label'} align="right" style={styles.value}>
      {value}
    </Text>
  </View>
);

/** From gross down to net, as the report and the statements both show it. */
const Amounts = ({ amounts, money, netLabel = t('Net'), children }) => (
  <View style={styles.lines}>
    {children}
    <AmountLine label={t('Gross')} value={formatMoney(amounts.grossCents, money)} />
    <AmountLine label={t('Fees')} value={formatMoney(amounts.feeCents, money)} />
    <AmountLine label={t('Refunds')} value={formatMoney(amounts.refundCents, money)} />
    <AmountLine total label={netLabel} value={formatMoney(amounts.netCents, money)} />
  </View>
);

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { ...inline, flexWrap: 'wrap', columnGap: space.md },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  value: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});

export default Amounts;
