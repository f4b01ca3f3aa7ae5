import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, EventStatePill, Icon, Row, Touchable } from '../../../components';
import { colors, inline, size, space } from '../../../theme';
import { describeBalance } from '../../settlement';
import Figures from './Figures';
import { BalanceLine } from './MemberCard';

const lookOf = (event, money) => {
  if (event.balanceCents) return describeBalance(event, money);
  return event.balanceCents === 0
    ? { tone: 'good', sentence: t('Settled') }
    : { tone: 'muted', sentence: t('Commission and balance') };
};

const MemberEventCard = ({ member, event, controls }) => {
  const navigation = useNavigation();
  const quota = event.assigned && !salesAreOver(event) ? event.quotaInForce : null;
  return (
    <Card role="group" aria-label={event.name} style={styles.card}>
      <Row
        title={event.name}
        subtitle={formatDateTime(event.startsAt, event.timezone)}
        right={
          <>
            <EventStatePill event={event} />
            {controls}
          </>
        }
      />
      <Figures of={event} currency={member} quota={quota} />
      <Touchable
        style={styles.balance}
        onPress={() =>
          navigation.navigate('Balance', { eventId: event.eventId, membershipId: member.id })
        }
      >
        <BalanceLine {...lookOf(event, member)} />
        <Icon name="chevron-right" size={20} tone="muted" />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingBottom: space.xs },
  balance: {
    ...inline,
    justifyContent: 'space-between',
    minHeight: size.target,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default MemberEventCard;
