import { t } from '@event-sales/core/language';
import { isReopened, standingOf } from '@event-sales/core/settlement';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Icon, Pill, Text, Touchable } from '../../../components';
import { useOffline } from '../../../sync';
import { inline, size, space } from '../../../theme';
import { markOf, nameOf } from '../../../utils/people';
import { describeBalance } from '../wording';
import BalanceFigures from './BalanceFigures';

const BalanceCard = ({ event, balance, isNamesake, onOpen, onSettle }) => {
  const offline = useOffline();
  const name = nameOf(balance);
  const { tone, sentence } = describeBalance(balance, event);
  const settles = !!onSettle && balance.balanceCents !== 0;
  return (
    <Card stripe={tone} role="group" aria-label={name} style={styles.card}>
      <View style={styles.top}>
        <Touchable onPress={onOpen} style={styles.person}>
          <Avatar name={name} photoPath={balance.photoPath} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            {isNamesake && (
              <Text variant="caption" tone="muted">
                {markOf(balance, event.timezone)}
              </Text>
            )}
            <View style={styles.standing}>
              <Text variant="label" tone={tone}>
                {sentence}
              </Text>
              {isReopened(balance) && <Pill label={t('Reopened')} tone="error" />}
              {!balance.active && <Pill label={t('Inactive|a member')} tone="muted" />}
            </View>
          </View>
          {!settles && <Icon name="chevron-right" size={20} tone="muted" />}
        </Touchable>
        {settles && (
          <Button
            compact
            kind="secondary"
            label={t('Settle')}
            aria-label={t('Settle with {name}', { name })}
            disabled={offline}
            onPress={onSettle}
          />
        )}
      </View>
      {standingOf(balance) !== 'nothing' && <BalanceFigures of={balance} money={event} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { ...inline, gap: space.sm },
  person: { ...inline, flex: 1, gap: space.md, minHeight: size.target },
  words: { flex: 1 },
  standing: { ...inline, flexWrap: 'wrap', columnGap: space.sm },
});

export default BalanceCard;
