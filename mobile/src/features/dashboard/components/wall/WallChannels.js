import { formatCount, formatMoney, formatRate } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { Card, Icon } from '../../../../components';
import { channelLooks, inline, space } from '../../../../theme';
import { WallText, useWall } from './WallText';

const WallChannels = ({ event, figures, showsMoney }) => {
  const { unit, isUpright } = useWall();
  const tile = [styles.tile, { flexBasis: isUpright ? '40%' : 0, padding: 1.4 * unit }];
  return (
    <View style={[styles.tiles, { gap: 1.4 * unit }]}>
      {figures.channels.map(({ channel, sold, share }) => (
        <Card
          key={channel}
          accessible
          style={[tile, { borderTopColor: channelLooks[channel].color }]}
        >
          <View style={styles.name}>
            <Icon name={channelLooks[channel].icon} size={2 * unit} tone={channel} />
            <WallText variant="strong" units={1.7}>
              {channelLooks[channel].label}
            </WallText>
          </View>
          <View style={styles.figures}>
            <WallText variant="figure" units={3.6}>
              {formatCount(sold)}
            </WallText>
            <WallText tone="muted" units={1.7}>
              {showsMoney
                ? formatMoney(event.channels[channel].revenueCents, event)
                : formatRate(share)}
            </WallText>
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, gap: 0, borderTopWidth: 3 },
  name: { ...inline, gap: space.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});

export default WallChannels;
