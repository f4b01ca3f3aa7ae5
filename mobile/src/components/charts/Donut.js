import { t } from '@event-sales/core/language';
import { formatRate } from '@event-sales/core/money';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-svg-charts';

import { centered, channelLooks, colors } from '../../theme';
import { formatMeasure } from '../../utils/measures';
import FittedText from '../FittedText';
import Text from '../Text';

const DIAMETER = 132;
const RING = 16;
const HOLE = DIAMETER - 2 * RING;
const EMPTY_RING = [{ key: 'none', value: 1, svg: { fill: colors.track } }];

const inGivenOrder = () => 0;

const Donut = ({ rows, total, measure, money, onOpen }) => {
  const slices = rows
    .filter((row) => row[measure] > 0)
    .map(({ channel, [measure]: value }) => ({
      key: channel,
      value,
      svg: { fill: channelLooks[channel].color, onPress: () => onOpen(channel) },
    }));
  const figure = formatMeasure(total[measure], measure, money);
  const tickets = t('{count, plural, one {ticket} other {tickets}}', { count: total.sold });
  const unit = measure === 'sold' ? tickets : t('revenue');
  const shares = rows.map(
    ({ channel, share }) => `${channelLooks[channel].label} ${formatRate(share)}`,
  );

  return (
    <View accessible role="img" aria-label={`${figure} ${unit}: ${shares.join(', ')}`}>
      <PieChart
        style={styles.chart}
        data={slices.length > 0 ? slices : EMPTY_RING}
        sort={inGivenOrder}
        innerRadius={HOLE / 2}
        padAngle={slices.length > 1 ? 0.04 : 0}
      />
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <FittedText variant="title" width={HOLE - RING}>
          {figure}
        </FittedText>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
          {unit}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER },
  middle: { ...centered, pointerEvents: 'none' },
});

export default Donut;
