import { CHANNELS } from '@event-sales/core/channels';
import { StyleSheet } from 'react-native';
import { StackedBarChart } from 'react-native-svg-charts';

import { channelLooks } from '../../theme';
import Plot, { PLOT_INSET } from './Plot';

const COLORS = CHANNELS.map((channel) => channelLooks[channel].color);
const EMPTY = Object.fromEntries(CHANNELS.map((channel) => [channel, 0]));
const GAP = 0.25;
// Fewer bars than this keep the width that they would have among so many.
const FEWEST_SLOTS = 7;

const heightOf = (bar) => CHANNELS.reduce((total, channel) => total + bar[channel], 0);

/** Each of `bars` has a value for every channel. The remaining props are a Plot's. */
const StackedBars = ({ bars, ...plot }) => {
  const highest = Math.max(1, ...bars.map(heightOf));
  const spare = Array(Math.floor(Math.max(0, FEWEST_SLOTS - bars.length) / 2)).fill(EMPTY);
  return (
    <Plot {...plot} margin={0.5 + spare.length} highest={highest}>
      <StackedBarChart
        style={styles.chart}
        data={[...spare, ...bars, ...spare]}
        keys={CHANNELS}
        colors={COLORS}
        gridMin={0}
        gridMax={highest}
        spacingInner={GAP}
        spacingOuter={GAP / 2}
        contentInset={PLOT_INSET}
      />
    </Plot>
  );
};

const styles = StyleSheet.create({ chart: { flex: 1 } });

export default StackedBars;
