import { t } from '@event-sales/core/language';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '../../../components';
import { useOffline } from '../../../sync';
import { centered, colors, size, space } from '../../../theme';
import { useLatest } from '../../../utils/useLatest';
import { describeCheckIn, describeTurnout, holderOf } from '../../tickets';

const ADMITTED_SHOWS_MS = 3000;

const Line = (props) => <Text tone="onAccent" align="center" variant="heading" {...props} />;

/** Covers the door's screen. It stays until Next, unless everyone on the order is now in. */
const Verdict = ({ verdict, timezone, door, onParty }) => {
  const { order, checkIn, admits, retry } = verdict;
  const othersWait = !!order && order.admitted < order.quantity;
  const offline = useOffline();
  const dismiss = useLatest(door.dismiss);
  useEffect(() => {
    if (!verdict.admits || othersWait) return undefined;
    const timer = setTimeout(dismiss, ADMITTED_SHOWS_MS);
    return () => clearTimeout(timer);
  }, [verdict, othersWait, dismiss]);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors[verdict.tone] }]}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="always"
    >
      <View accessible role="alert" style={styles.words}>
        <Icon name={verdict.icon} size={96} tone="onAccent" />
        <Line variant="hero">{verdict.title}</Line>
        {admits > 1 && (
          <Line variant="title">{t('{count, number} people', { count: admits })}</Line>
        )}
        {order && <Line variant="title">{holderOf(order)}</Line>}
        {order && <Line>{order.ticketTypeName}</Line>}
        {order?.quantity > 1 && <Line>{describeTurnout(order.admitted, order.quantity)}</Line>}
        {!admits && checkIn && <Line>{describeCheckIn(checkIn, timezone)}</Line>}
        {!!verdict.advice && <Line>{verdict.advice}</Line>}
      </View>
      <View style={styles.buttons}>
        {retry && (
          <Button kind="secondary" label={t('Try again')} onPress={() => door.admit(retry)} />
        )}
        {!verdict.isPending && <Button kind="secondary" label={t('Next')} onPress={door.dismiss} />}
        {othersWait && (
          <Button
            kind="secondary"
            label={t('Admit more of this party')}
            onPress={() => onParty(order)}
          />
        )}
        {admits && (
          <Button
            kind="secondary"
            icon="undo"
            label={t('Undo')}
            disabled={offline}
            onPress={() => door.undo(verdict)}
          />
        )}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { ...centered, flexGrow: 1, gap: space.xxxl, padding: space.xxl },
  words: { alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  buttons: { gap: space.sm, width: '100%', maxWidth: size.column },
});

export default Verdict;
