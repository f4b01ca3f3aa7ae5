import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { targetProgress } from '@event-sales/core/target';
import { StyleSheet } from 'react-native';

import { Card, Row } from '../../../components';
import { space } from '../../../theme';

const progressWords = (event, now, format) => {
  const { missing, perDay } = targetProgress(event, now);
  if (missing === 0) return t('Reached');
  const amount = format(missing);
  if (salesAreOver(event)) return t('Missed by {amount}', { amount });
  if (perDay === null) return t('{amount} to go', { amount });
  return t('{amount} to go: {rate} a day would reach it by the start', {
    amount,
    rate: format(perDay),
  });
};

const Target = ({ view: { event, now }, onEdit }) => {
  if (!event.target) return null;
  const { measure, amount } = event.target;
  const format = measure === 'sold' ? formatTickets : (cents) => formatMoney(cents, event);
  return (
    <Card style={styles.card}>
      <Row
        icon={event[measure] >= amount ? 'check-circle' : 'bullseye-arrow'}
        tone="good"
        title={t('Target: {amount}', { amount: format(amount) })}
        subtitle={progressWords(event, now, format)}
        onPress={onEdit}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default Target;
