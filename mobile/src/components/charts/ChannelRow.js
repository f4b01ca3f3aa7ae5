import { formatCount, formatMoney, formatRate } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { channelLooks, inline, size, space } from '../../theme';
import { describe } from '../../utils/measures';
import Icon from '../Icon';
import LeadMark from '../LeadMark';
import Text from '../Text';
import Touchable from '../Touchable';

/** `stacked` puts the amount under the count, where one line cannot hold both. */
const ChannelRow = ({ row, money, amountWidth, stacked, onPress }) => {
  const { label, icon } = channelLooks[row.channel];
  const tone = row.sold > 0 ? 'text' : 'muted';
  return (
    <Touchable
      label={`${label}: ${describe(row, money)}, ${formatRate(row.share)}${row.lead ? `, ${row.lead.words}` : ''}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={20} tone={row.channel} />
      <View style={styles.figures}>
        <View>
          <Text variant="label">{label}</Text>
          {row.lead && <LeadMark {...row.lead} />}
        </View>
        <View style={stacked ? styles.stack : styles.pair}>
          <Text variant="label" tone={tone}>
            {formatCount(row.sold)}
          </Text>
          <Text variant="detail" tone={tone} align="right" style={{ minWidth: amountWidth }}>
            {formatMoney(row.revenueCents, money)}
          </Text>
        </View>
      </View>
      <Text variant="caption" tone="muted" align="right" style={styles.share}>
        {formatRate(row.share)}
      </Text>
      <Icon name="chevron-right" size={16} tone="muted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { ...inline, gap: space.sm, minHeight: size.target, paddingVertical: space.xs },
  figures: {
    ...inline,
    flex: 1,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  pair: { ...inline, gap: space.lg },
  stack: { alignItems: 'flex-end', flexGrow: 1 },
  share: { minWidth: 30 },
});

export default ChannelRow;
