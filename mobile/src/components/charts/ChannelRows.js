import { formatCount, formatMoney } from '@event-sales/core/money';
import { useWindowDimensions } from 'react-native';

import { channelLooks, space } from '../../theme';
import { useRoom } from '../layout/room';
import RowGroup from '../RowGroup';
import ChannelRow from './ChannelRow';

const CHARACTER_WIDTH = 8;
const SHARE_WIDTH = 30;
// The margins, icon and chevron of a row.
const FRAME_WIDTH = 138;

/** The `rows` and `total` of a split, in columns as wide as the total needs. All take one layout. */
const ChannelRows = ({ rows, total, money, onOpen }) => {
  const width = useRoom();
  const { fontScale } = useWindowDimensions();
  const widthOf = (text) => text.length * CHARACTER_WIDTH * fontScale;
  const amountWidth = widthOf(formatMoney(total.revenueCents, money));
  const nameWidth = Math.max(...rows.map(({ channel }) => widthOf(channelLooks[channel].label)));
  const shareWidth = SHARE_WIDTH * fontScale;
  const room = width - FRAME_WIDTH - nameWidth - shareWidth;
  const cramped = amountWidth > room ? 'under' : 'stacked';
  const layout =
    widthOf(formatCount(total.sold)) + space.lg + amountWidth > room ? cramped : 'line';
  return (
    <RowGroup>
      {rows.map((row) => (
        <ChannelRow
          key={row.channel}
          row={row}
          money={money}
          amountWidth={layout === 'line' ? amountWidth : 0}
          shareWidth={shareWidth}
          layout={layout}
          onPress={() => onOpen(row.channel)}
        />
      ))}
    </RowGroup>
  );
};

export default ChannelRows;
