import { t } from '@event-sales/core/language';
import { formatMoney } from '@event-sales/core/money';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, FittedText, LiveMark, Pill, Text } from '../../../components';
import { inline, space } from '../../../theme';
import Pulse from './Pulse';
import RecentChange from './RecentChange';

// Until it has been measured.
const USUAL_WIDTH = 240;

/** The top card of an event or a channel: its revenue, how fresh it is, and what follows. */
const RevenueCard = ({ figures, isLive, isFinal, picture, children }) => {
  const [width, setWidth] = useState(USUAL_WIDTH);
  const title = figures.ownSales ? t('Your sales') : t('Revenue');
  const revenue = formatMoney(figures.revenueCents, figures);
  return (
    <Card hero style={styles.card}>
      <View style={styles.head}>
        {picture}
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || USUAL_WIDTH)}
        >
          <View style={styles.top}>
            <Text variant="detail" tone="muted">
              {title}
            </Text>
            <View style={styles.fill}>
              <RecentChange figures={figures} />
            </View>
            {isFinal ? <Pill label={t('Final')} tone="text" /> : <LiveMark isLive={isLive} />}
          </View>
          <View accessible role="group" aria-label={`${title}: ${revenue}`} style={inline}>
            <Pulse value={figures.revenueCents}>
              <FittedText variant="hero" width={width}>
                {revenue}
              </FittedText>
            </Pulse>
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { ...inline, gap: space.md },
  top: { ...inline, flexWrap: 'wrap', columnGap: space.sm },
  fill: { flex: 1 },
});

export default RevenueCard;
