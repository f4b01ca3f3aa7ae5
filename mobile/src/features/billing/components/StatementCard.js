import { t, worded } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { formatMonth } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { Amounts, Card, Icon, Pill, Text, useIsOpenBeside } from '../../../components';
import { inline, space } from '../../../theme';

const STATUSES = {
  open: worded({ label: () => t('Open|a statement'), tone: 'accent' }),
  invoiced: worded({ label: () => t('Invoiced'), tone: 'warning' }),
  paid: worded({ label: () => t('Paid'), tone: 'good' }),
};

const StatementCard = ({ statement, onPress, children }) => {
  const month = formatMonth(statement.month);
  const status = STATUSES[statement.status];
  const payout = formatMoney(statement.netCents, statement);
  const current = useIsOpenBeside('statementId', statement.id);
  const look = onPress
    ? {
        onPress,
        current,
        stripe: status.tone,
        label: t('{month}, {status}, net payout {payout}', { month, status: status.label, payout }),
      }
    : { hero: true, role: 'group', 'aria-label': month };
  return (
    <Card {...look}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.month}>
          {month}
        </Text>
        <Pill {...status} />
        {onPress && <Icon name="chevron-right" size={20} tone="muted" />}
      </View>
      <Amounts amounts={statement} money={statement} netLabel={t('Net payout')} />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  head: { ...inline, gap: space.sm },
  month: { flex: 1 },
});

export default StatementCard;
