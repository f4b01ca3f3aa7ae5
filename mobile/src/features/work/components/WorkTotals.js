import { t } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, FittedText, LiveMark, Text, Tile } from '../../../components';
import { inline, size, space } from '../../../theme';
import { openBalancesOf } from '../balances';
import ChannelMix from './ChannelMix';

const MARGINS = 2 * (space.lg + space.xl);

const WorkTotals = ({ totals, money, isLive }) => {
  const { width } = useWindowDimensions();
  const open = openBalancesOf(totals, money);
  const balances =
    open.length > 0
      ? open
      : [{ title: t('Open balance'), tone: 'good', amount: formatMoney(0, money) }];
  return (
    <>
      <Card hero>
        <View>
          <View style={inline}>
            <Text variant="detail" tone="muted" style={styles.title}>
              {t('Your sales, all time')}
            </Text>
            <LiveMark isLive={isLive} />
          </View>
          <FittedText variant="hero" width={Math.min(width, size.column) - MARGINS}>
            {formatMoney(totals.revenueCents, money)}
          </FittedText>
          <Text variant="strong">{formatTickets(totals.sold)}</Text>
        </View>
        <ChannelMix figures={totals} />
      </Card>
      <View style={styles.tiles}>
        <Tile
          value={formatMoney(totals.commissionCents, money)}
          caption={t('Commission earned')}
          style={styles.tile}
        />
        {balances.map(({ title, tone, amount }) => (
          <Tile key={title} value={amount} caption={title} tone={tone} style={styles.tile} />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexBasis: 'auto', minWidth: '45%' },
});

export default WorkTotals;
