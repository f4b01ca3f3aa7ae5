import { guestsLeft, quotaLeft, salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { isReopened } from '@event-sales/core/settlement';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Pill, ProgressBar, Skeleton, Text } from '../../../components';
import { useFreshness } from '../../../sync';
import { inline, space } from '../../../theme';
import { describeBalance, describeTerms, useSettlement } from '../../settlement';

const Quota = ({ event }) => {
  const left = quotaLeft(event);
  const { quotaUsed: used, quota } = event;
  return (
    <Card style={styles.card}>
      <View style={styles.spread}>
        <Text variant="strong">
          {left === null
            ? t('No quota limit')
            : t('{count, plural, one {# ticket} other {# tickets}} left to generate', {
                count: left,
              })}
        </Text>
        <Text variant="caption" tone="muted">
          {left === null
            ? t('{count, number} generated', { count: used })
            : t('{used, number} of {quota, number} used', { used, quota })}
        </Text>
      </View>
      {left !== null && <ProgressBar value={event.quotaUsed} max={event.quota} tone="generated" />}
      {guestsLeft(event) !== null && (
        <Text variant="caption" tone="muted">
          {t('Guest quota: {used, number} of {quota, number} used', {
            used: event.channels.guest.sold,
            quota: event.guestQuota,
          })}
        </Text>
      )}
    </Card>
  );
};

const Amount = ({ title, amount, tone = 'muted' }) => (
  <View style={styles.amount}>
    <Text variant="label" tone={tone}>
      {title}
    </Text>
    <Text variant="title">{amount}</Text>
  </View>
);

const Money = ({ eventId }) => {
  const navigation = useNavigation();
  const query = useSettlement(eventId);
  useFreshness(query);
  const event = query.currentData;
  // Just after a change of role, the reply may still be a manager's list of everyone.
  const balance = event?.ownSales && event.items[0];
  if (!balance) return query.isError ? null : <Skeleton blocks={[108]} />;

  const standing = describeBalance(balance, event, true);
  const earned = formatMoney(balance.commissionCents, event);
  return (
    <Card
      style={styles.card}
      label={`${t('You have earned {amount}.', { amount: earned })} ${standing.sentence}`}
      onPress={() =>
        navigation.navigate('Balance', { eventId, membershipId: balance.membershipId })
      }
    >
      <View style={styles.spread}>
        <Amount title={t('You have earned')} amount={earned} />
        <Amount {...standing} />
      </View>
      <View style={styles.foot}>
        <Text variant="caption" tone="muted" style={styles.terms}>
          {describeTerms(balance, event)}
        </Text>
        {isReopened(balance) && <Pill label={t('Reopened')} tone="error" />}
        <Icon name="chevron-right" size={20} tone="muted" />
      </View>
    </Card>
  );
};

/** A seller's quota, what they have earned, and what they must hand in. */
const SellerStanding = ({ event }) => (
  <>
    {!salesAreOver(event) && <Quota event={event} />}
    <Money eventId={event.id} />
  </>
);

const styles = StyleSheet.create({
  card: { gap: space.sm },
  spread: { ...inline, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  amount: { flexGrow: 1, minWidth: '45%' },
  foot: { ...inline, gap: space.sm },
  terms: { flex: 1 },
});

export default SellerStanding;
