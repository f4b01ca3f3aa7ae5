import { t } from '@event-sales/core/language';
import { standingOf, totalsOf } from '@event-sales/core/settlement';
import { StyleSheet, View } from 'react-native';

import { Card, LiveMark, ProgressBar, Text } from '../../../components';
import { inline, space } from '../../../theme';
import BalanceFigures from './BalanceFigures';
import StillOpen from './StillOpen';

const progressOf = (settled, open) => {
  if (open > 0)
    return t('{count, number} of {total, number} settled', {
      count: settled,
      total: settled + open,
    });
  return settled > 0 ? t('Everyone is settled') : t('Nothing to settle yet');
};

const Totals = ({ event, isLive }) => {
  const totals = totalsOf(event.items);
  const settled = event.items.filter((balance) => standingOf(balance) === 'settled').length;
  return (
    <Card hero role="group" aria-label={t('Totals')}>
      <View style={styles.top}>
        <Text variant="detail" tone="muted" style={styles.progress}>
          {progressOf(settled, totals.open)}
        </Text>
        <LiveMark isLive={isLive} />
      </View>
      <StillOpen totals={totals} money={event} variant="title" />
      <ProgressBar value={settled} max={settled + totals.open} tone="good" />
      <BalanceFigures of={totals} money={event} />
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { ...inline, gap: space.sm },
  progress: { flex: 1 },
});

export default Totals;
