import { formatCount, formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Pill, Row, Text } from '../../../components';
import { useOffline } from '../../../sync';
import { inline, space } from '../../../theme';

const TicketTypeCard = ({ type, event, onEdit, onSchedule }) => (
  <Card style={styles.card}>
    <Row
      title={type.name}
      subtitle={
        type.capacity === null ? 'No limit of its own' : `Capacity ${formatCount(type.capacity)}`
      }
      right={
        type.active ? <Pill label="Active" tone="good" /> : <Pill label="Inactive" tone="muted" />
      }
    />
    <Text variant="figure" tone={type.active ? 'accent' : 'muted'}>
      {formatMoney(type.priceCents, event)}
    </Text>
    <View style={styles.actions}>
      <Button
        compact
        kind="secondary"
        icon="pencil-outline"
        label="Edit"
        aria-label={`Edit ${type.name}`}
        disabled={useOffline()}
        onPress={onEdit}
        style={styles.action}
      />
      <Button
        compact
        kind="secondary"
        icon="clock-outline"
        label="Scheduled changes"
        aria-label={`Scheduled changes for ${type.name}`}
        onPress={onSchedule}
        style={styles.action}
      />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  actions: { ...inline, flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  action: { flexGrow: 1 },
});

export default TicketTypeCard;
