import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { split } from '@event-sales/core/split';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ChannelRows, Chips, Donut, SectionHead, Segment, Text } from '../../../components';
import { centered, inline, space } from '../../../theme';
import { leadBetween } from '../../../utils/leads';
import { MEASURES } from '../../../utils/measures';
import { RANGES, knownChannels, noSalesIn, whyUnknown } from '../ranges';

const whyEmpty = (total, range, event) => {
  if (total.sold > 0) return t('All of these tickets were free.');
  if (range !== 'all') return noSalesIn(range);
  if (event.latestSales.length > 0) return t('Every ticket sold has been refunded or voided.');
  return salesAreOver(event) ? t('Nothing was sold.') : noSalesIn(range);
};

const ChannelSplit = ({ view }) => {
  const { event, previous, isFinal } = view;
  const navigation = useNavigation();
  const [measure, setMeasure] = useState('sold');
  const [chosenRange, setRange] = useState('all');
  const range = isFinal ? 'all' : chosenRange;
  const channels = knownChannels(view, range);
  const { total, rows } = channels ? split(channels, measure) : {};
  const withLead = (row) =>
    previous && range === 'all' && row[measure] + previous[row.channel][measure] > 0
      ? { ...row, lead: leadBetween(row, previous[row.channel], measure, event) }
      : row;
  const open = (channel) =>
    navigation.navigate('Channel', {
      eventId: event.id,
      channel,
      ...(range !== 'all' && { range }),
    });

  return (
    <>
      <SectionHead title={t('Channels')} icon="chart-donut">
        <Segment label={t('Split by')} options={MEASURES} value={measure} onChange={setMeasure} />
      </SectionHead>
      <Card style={styles.card}>
        <View style={styles.top}>
          {channels ? (
            <Donut rows={rows} total={total} measure={measure} money={event} onOpen={open} />
          ) : (
            <View style={styles.unknown}>
              <Text variant="detail" tone="muted" align="center">
                {whyUnknown(view)}
              </Text>
            </View>
          )}
          {!isFinal && (
            <Chips
              label={t('Period')}
              options={RANGES}
              value={range}
              onChange={setRange}
              style={styles.ranges}
            />
          )}
        </View>
        {total?.[measure] === 0 && (
          <Text variant="detail" tone="muted" align="center">
            {whyEmpty(total, range, event)}
          </Text>
        )}
        {channels && (
          <ChannelRows rows={rows.map(withLead)} total={total} money={event} onOpen={open} />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.md, paddingBottom: space.xs },
  top: { ...inline, flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: space.sm },
  unknown: { ...centered, width: 132, minHeight: 132 },
  ranges: {
    ...inline,
    flexGrow: 1,
    flexBasis: 96,
    maxWidth: 200,
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});

export default ChannelSplit;
