import { t, worded } from '@event-sales/core/language';
import { formatMoney, formatTickets } from '@event-sales/core/money';
import { deviceZone, formatRecent } from '@event-sales/core/time';
import { memo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Card, FittedText, Text } from '../../../components';
import { useFreshness, useOffline } from '../../../sync';
import { space } from '../../../theme';
import { withLanguage } from '../../../utils/language';
import { describe } from '../../../utils/measures';
import { useLiveTotals } from '../eventsApi';

const CAPTIONS = worded({
  today: () => t('Today'),
  last24Hours: () => t('Last 24 h'),
  last7Days: () => t('Last 7 days'),
});
const NARROWEST_CELL = 76;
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
  const measure = ({ nativeEvent }) => setWidth(nativeEvent.layout.width || USUAL_CELL);
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  if (!currentData) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.cells}>
        {Object.entries(CAPTIONS).map(([range, caption], place) => (
          <View
            key={range}
            style={[styles.cell, { minWidth: NARROWEST_CELL * fontScale }]}
            onLayout={place === 0 ? measure : undefined}
          >
            <Text aria-hidden variant="caption" tone="muted">
              {caption}
            </Text>
            {currentData.items.map((line) => (
              <View
                key={line.currency + line.currencyDigits}
                accessible
                role="group"
                aria-label={t('{period}, all events: {figures}', {
                  period: caption,
                  figures: describe(line[range], line),
                })}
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
      </View>
      {isStale && (
        <Text variant="caption" tone="warning">
          {t('As of {time}', { time: formatRecent(fulfilledTimeStamp, deviceZone()) })}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flex: 1, gap: space.xs },
});

export default memo(withLanguage(Totals));
