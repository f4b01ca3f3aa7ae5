import { formatMoney, formatTickets } from '@event-sales/core/money';
import { deviceZone, formatRecent } from '@event-sales/core/time';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, FittedText, Text } from '../../../components';
import { useFreshness, useOffline } from '../../../sync';
import { space } from '../../../theme';
import { describe } from '../../../utils/measures';
import { useLiveTotals } from '../eventsApi';

const RANGES = Object.entries({
  today: 'Today',
  last24Hours: 'Last 24 h',
  last7Days: 'Last 7 days',
});
// Until it has been measured.
const USUAL_CELL = 96;

// The week's amount is the longest. The others take its type size.
const shareOfLongest = (line, range) => {
  const lengthOf = ({ revenueCents }) => formatMoney(revenueCents, line).length;
  return lengthOf(line[range]) / lengthOf(line.last7Days);
};

/** Recent sales over all the reader's events, one line for each currency. */
const Totals = () => {
  const query = useLiveTotals();
  useFreshness(query);
  const { currentData, fulfilledTimeStamp, error } = query;
  const isStale = useOffline() || !!error;
  const [width, setWidth] = useState(USUAL_CELL);
  if (!currentData) return null;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.line}>
        {RANGES.map(([range, caption]) => (
          <View
            key={range}
            style={styles.cell}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || USUAL_CELL)}
          >
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {caption}
            </Text>
          </View>
        ))}
      </View>
      {currentData.items.map((line) => (
        <View key={line.currency + line.currencyDigits} style={styles.line}>
          {RANGES.map(([range, caption]) => (
            <View
              key={range}
              accessible
              role="group"
              aria-label={`${caption}, all events: ${describe(line[range], line)}`}
              style={styles.cell}
            >
              <FittedText variant="heading" width={width * shareOfLongest(line, range)}>
                {formatMoney(line[range].revenueCents, line)}
              </FittedText>
              <Text variant="caption" tone="muted">
                {formatTickets(line[range].sold)}
              </Text>
            </View>
          ))}
        </View>
      ))}
      {isStale && (
        <Text variant="caption" tone="warning">
          {`As of ${formatRecent(fulfilledTimeStamp, deviceZone())}`}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1, justifyContent: 'flex-end' },
});

export default memo(Totals);
