import { formatMoney } from '@event-sales/core/money';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Card, FittedText, LiveMark, Text } from '../../../components';
import { inline, size, space } from '../../../theme';
import Pulse from './Pulse';
import RecentChange from './RecentChange';

const MARGINS = 2 * (space.lg + space.xl);

/** The top card of an event or a channel: its revenue, how fresh it is, and what follows. */
const RevenueCard = ({ figures, isLive, children }) => {
  const { width } = useWindowDimensions();
  const title = figures.ownSales ? 'Your sales' : 'Revenue';
  const revenue = formatMoney(figures.revenueCents, figures);
  return (
    <Card hero style={styles.card}>
      <View style={styles.top}>
        <Text variant="detail" tone="muted">
          {title}
        </Text>
        <View style={styles.change}>
          <RecentChange figures={figures} />
        </View>
        <LiveMark isLive={isLive} />
      </View>
      <View accessible role="group" aria-label={`${title}: ${revenue}`} style={inline}>
        <Pulse value={figures.revenueCents}>
          <FittedText variant="hero" width={Math.min(width, size.column) - MARGINS}>
            {revenue}
          </FittedText>
        </Pulse>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.lg },
  top: { ...inline, gap: space.sm },
  change: { flex: 1 },
});

export default RevenueCard;
