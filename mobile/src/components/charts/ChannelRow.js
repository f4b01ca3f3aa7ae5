import { formatCount, formatMoney, formatRate } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';

import { channelLooks, inline, size, space } from '../../theme';
import { describe } from '../../utils/measures';
import Icon from '../Icon';
import LeadMark from '../LeadMark';
import Text from '../Text';
import Touchable from '../Touchable';

/** The `layout` puts the count and amount in a `line`, `stacked`, or `under` the name. */
const ChannelRow = ({ row, money, amountWidth, shareWidth, layout, onPress }) => {
  const { label, icon } = channelLooks[row.channel];
  const tone = row.sold > 0 ? 'text' : 'muted';
  const isBeside = layout !== 'under';
  const share = (
    <Text variant="caption" tone="muted" align="right" style={{ minWidth: shareWidth }}>
      {formatRate(row.share)}
    </Text>
  );
  return (
    <Touchable
      label={`${label}: ${describe(row, money)}, ${formatRate(row.share)}${row.lead ? `, ${row.lead.words}` : ''}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={20} tone={row.channel} />
      <View style={[styles.fill, isBeside && styles.beside]}>
        <View style={isBeside && styles.name}>
          <Text variant="label">{label}</Text>
          {row.lead && <LeadMark {...row.lead} />}
        </View>
        <View style={styles[layout]}>
          <Text variant="label" tone={tone}>
            {formatCount(row.sold)}
          </Text>
          <Text variant="detail" tone={tone} align="right" style={{ minWidth: amountWidth }}>
            {formatMoney(row.revenueCents, money)}
          </Text>
          {!isBeside && share}
        </View>
      </View>
      {isBeside && share}
      <Icon name="chevron-right" size={16} tone="muted" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { ...inline, gap: space.sm, minHeight: size.target, paddingVertical: space.xs },
  fill: { flex: 1 },
  beside: { ...inline, justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  line: { ...inline, gap: space.lg },
  stacked: { alignItems: 'flex-end' },
  under: { ...inline, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});

export default ChannelRow;
