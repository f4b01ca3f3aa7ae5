import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';

import { Card, EventStatePill, FigureLine, Icon, Pill, Text } from '../../../components';
import { inline, space } from '../../../theme';
import { openBalancesOf } from '../balances';
import ChannelMix from './ChannelMix';
import { figuresOf } from './WorkMonth';

const WorkedEvent = ({ event, money, onPress }) => {
  const [open] = openBalancesOf(event, money);
  return (
    <Card stripe={open?.tone ?? 'faint'} onPress={onPress}>
      <View style={styles.head}>
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={2}>
            {event.name ?? t('An event that you are no longer on')}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDateTime(event.startsAt, event.timezone)}
          </Text>
        </View>
        {event.status === 'cancelled' && <EventStatePill event={event} />}
        {onPress && <Icon name="chevron-right" size={20} tone="muted" />}
      </View>
      <FigureLine figures={figuresOf(event, money)} />
      <ChannelMix figures={event} />
      {open && <Pill tone={open.tone} label={open.sentence} style={styles.balance} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  head: { ...inline, gap: space.sm },
  name: { flex: 1 },
  balance: { alignSelf: 'flex-start' },
});

export default WorkedEvent;
