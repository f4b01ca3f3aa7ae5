import { availability } from '@event-sales/core/availability';
import { CHANNELS } from '@event-sales/core/channels';
import { formatCount } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Pill, ProgressBar, Text } from '../../../components';
import { channelLooks, inline, space } from '../../../theme';
import Pulse from './Pulse';
import RevenueCard from './RevenueCard';

const ALERT_TONES = { soldOut: 'accent', oversold: 'error' };

const Headline = ({ event, isLive }) => {
  const { state, label } = availability(event);
  const [sold, capacity] = [event.sold, event.capacity].map(formatCount);
  const rest = event.ownSales ? `sold by you · capacity ${capacity}` : `/ ${capacity} sold`;
  const parts = CHANNELS.map((tone) => ({ tone, value: event.channels[tone].sold }));
  const byChannel = parts.map(({ tone, value }) => `${channelLooks[tone].label} ${value}`);

  return (
    <RevenueCard figures={event} isLive={isLive}>
      <View style={styles.line}>
        <View
          accessible
          role="group"
          aria-label={event.ownSales ? `${sold} ${rest}` : `${sold} of ${capacity} sold`}
          style={styles.sold}
        >
          <Pulse value={event.sold}>
            <Text variant="figure">{sold}</Text>
          </Pulse>
          <Text variant="detail" tone="muted">
            {rest}
          </Text>
        </View>
        {state === 'available' && (
          <Text variant="detail" tone="muted">
            {label}
          </Text>
        )}
        {state in ALERT_TONES && <Pill solid label={label} tone={ALERT_TONES[state]} />}
      </View>
      <ProgressBar
        height={10}
        max={event.capacity}
        parts={parts}
        label={`Seats by channel: ${byChannel.join(', ')}`}
      />
    </RevenueCard>
  );
};

const styles = StyleSheet.create({
  line: { ...inline, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  sold: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: space.xs,
  },
});

export default Headline;
