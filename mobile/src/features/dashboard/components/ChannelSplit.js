import { channelsIn } from '@event-sales/core/pace';
import { split } from '@event-sales/core/split';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ChannelRows, Chips, Donut, SectionHead, Segment, Text } from '../../../components';
import { inline, space } from '../../../theme';
import { MEASURES } from '../../../utils/measures';

const RANGES = [
  { value: 'all', label: 'All time' },
  { value: 'today', label: 'Today' },
  { value: 'lastHour', label: 'Last hour' },
];
const NO_SALES = {
  all: 'No sales yet. Each one shows here as it happens.',
  today: 'No sales today.',
  lastHour: 'No sales in the last hour.',
};

const ChannelSplit = ({ event, now, onOpen }) => {
  const [measure, setMeasure] = useState('sold');
  const [range, setRange] = useState('all');
  const { total, rows } = split(channelsIn(event, range, now), measure);

  return (
    <>
      <SectionHead title="Channels" icon="chart-donut">
        <Segment label="Split by" options={MEASURES} value={measure} onChange={setMeasure} />
      </SectionHead>
      <Card style={styles.card}>
        <View style={styles.top}>
          <Donut rows={rows} total={total} measure={measure} money={event} onOpen={onOpen} />
          <Chips label="Period" options={RANGES} value={range} onChange={setRange} />
        </View>
        {total[measure] === 0 && (
          <Text variant="detail" tone="muted" align="center">
            {total.sold > 0 ? 'All of these tickets were free.' : NO_SALES[range]}
          </Text>
        )}
        <ChannelRows rows={rows} total={total} money={event} onOpen={onOpen} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.xs },
  top: { ...inline, flexWrap: 'wrap', justifyContent: 'space-around' },
});

export default ChannelSplit;
