import { formatCount, formatMoney } from '@event-sales/core/money';
import { useWindowDimensions } from 'react-native';

import { useRoom } from '../layout/room';
import RowGroup from '../RowGroup';
import ChannelRow from './ChannelRow';

const CHARACTER_WIDTH = 8;
// The margins, icon, name, share and chevron of a row.
const WIDTH_BESIDE_FIGURES = 240;

/** The `rows` and `total` of a split, in columns as wide as the total needs. */
const ChannelRows = ({ rows, total, money, onOpen }) => {
  const width = useRoom();
  const { fontScale } = useWindowDimensions();
  const widthOf = (text) => text.length * CHARACTER_WIDTH * fontScale;
  const amountWidth = widthOf(formatMoney(total.revenueCents, money));
  const stacked = amountWidth + widthOf(formatCount(total.sold)) > width - WIDTH_BESIDE_FIGURES;
  return (
    <RowGroup>
      {rows.map((row) => (
        <ChannelRow
          key={row.channel}
          row={row}
          money={money}
          amountWidth={stacked ? 0 : amountWidth}
          stacked={stacked}
          onPress={() => onOpen(row.channel)}
        />
      ))}
    </RowGroup>
  );
};

export default ChannelRows;
