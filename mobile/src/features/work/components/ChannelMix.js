import { formatCount, formatTickets } from '@event-sales/core/money';
import { TEAM_CHANNELS } from '@event-sales/core/ranking';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '../../../components';
import { channelLooks, inline, space } from '../../../theme';

/** Tickets by the three channels that a person can sell through. */
const ChannelMix = ({ figures: { channels, sold } }) => (
  <View style={styles.mix}>
    <ProgressBar
      max={sold}
      parts={TEAM_CHANNELS.map((channel) => ({ value: channels[channel].sold, tone: channel }))}
    />
    <View style={styles.legend}>
      {TEAM_CHANNELS.map((channel) => {
        const { icon, label } = channelLooks[channel];
        const count = channels[channel].sold;
        return (
          <View
            key={channel}
            accessible
            role="group"
            aria-label={`${label}: ${formatTickets(count)}`}
            style={styles.entry}
          >
            <Icon name={icon} size={16} tone={channel} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant="label" tone={count > 0 ? 'text' : 'muted'}>
              {formatCount(count)}
            </Text>
          </View>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  mix: { gap: space.sm },
  legend: { ...inline, flexWrap: 'wrap', columnGap: space.lg },
  entry: { ...inline, gap: space.xs },
});

export default ChannelMix;
