import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Pill, Row, Text } from '../../../components';
import { useOffline } from '../../../sync';
import { inline, space } from '../../../theme';

const pillOf = (type, event) => {
  if (!type.active) return { label: t('Inactive'), tone: 'muted' };
  return salesAreOver(event)
    ? { label: t('Off sale'), tone: 'muted' }
    : { label: t('Active'), tone: 'good' };
};

const TicketTypeCard = ({ type, event, menu, onEdit, onSchedule }) => (
  <Card style={styles.card}>
    <Row
      title={type.name}
      subtitle={
        type.capacity === null
          ? t('No limit of its own')
          : t('Capacity {capacity, number}', { capacity: type.capacity })
      }
      right={
        <View style={styles.corner}>
          {type.forSellers === false && <Pill label={t('Not for sellers')} tone="muted" />}
          <Pill {...pillOf(type, event)} />
          {menu}
        </View>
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
        label={t('Edit')}
        aria-label={t('Edit {name}', { name: type.name })}
        disabled={useOffline()}
        onPress={onEdit}
        style={styles.action}
      />
      <Button
        compact
        kind="secondary"
        icon="clock-outline"
        label={t('Scheduled changes')}
        aria-label={t('Scheduled changes for {name}', { name: type.name })}
        onPress={onSchedule}
        style={styles.action}
      />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  corner: { ...inline, gap: 0, marginRight: -space.md },
  actions: { ...inline, flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  action: { flexGrow: 1 },
});

export default TicketTypeCard;
