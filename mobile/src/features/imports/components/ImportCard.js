import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, Text } from '../../../components';
import { inline, space } from '../../../theme';
import { statusLook, whatIsNew, whoAndWhen } from '../wording';
import Progress from './Progress';

const ImportCard = ({ record, event, onPress }) => {
  const look = statusLook(record);
  const { refundedCents } = record.preview;
  return (
    <Card stripe={look.tone} onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {record.name}
        </Text>
        <Pill {...look} />
      </View>
      <Text variant="label">{whatIsNew(record.preview, event)}</Text>
      {refundedCents > 0 && (
        <Text variant="detail">
          {t('{amount} refunded since', { amount: formatMoney(refundedCents, event) })}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {whoAndWhen(record.importedBy, record.importedAt, event)}
      </Text>
      <Progress record={record} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs },
  top: { ...inline, gap: space.sm },
  name: { flex: 1 },
});

export default ImportCard;
