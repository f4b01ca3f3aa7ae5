import { t } from '@event-sales/core/language';
import { describeMilestone, feedOf } from '@event-sales/core/milestones';
import { formatAgo } from '@event-sales/core/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, RowGroup, SectionHead } from '../../../components';
import { space } from '../../../theme';
import { withLanguage } from '../../../utils/language';
import { useThrottled } from '../../../utils/useThrottled';
import SaleRow from './SaleRow';

const SALES_SHOWN = 5;
// They stay when newer sales have passed them, or a rush would hide one within a second.
const MILESTONES_SHOWN = 3;
// Any faster, the rows cannot be read.
const READING_MS = 1000;

// Keyed by place: a rush replaces all five at once, and new text is cheaper than new rows.
const Feed = ({ event, now }) => {
  const { latestSales, milestones = [] } = event;
  const sales = latestSales.slice(0, SALES_SHOWN);
  const shown = milestones.filter(
    ({ reachedAt }, place) =>
      place >= milestones.length - MILESTONES_SHOWN || reachedAt >= sales.at(-1).createdAt,
  );
  return (
    <RowGroup>
      {feedOf(sales, shown).map(({ sale, milestone, at }, place) =>
        sale ? (
          <SaleRow key={place} sale={sale} event={event} now={now} />
        ) : (
          <Row
            key={place}
            icon="flag-checkered"
            tone="good"
            title={describeMilestone(milestone, event)}
            subtitle={t('Milestone · {time}', { time: formatAgo(at, event.timezone, now) })}
          />
        ),
      )}
    </RowGroup>
  );
};

const Rows = memo(withLanguage(Feed));

const LatestSales = ({ view: { event, now } }) => {
  const navigation = useNavigation();
  const listed = useThrottled(event, READING_MS);
  if (listed.latestSales.length === 0) return null;
  return (
    <>
      <SectionHead title={t('Latest sales')} icon="lightning-bolt" />
      <Card style={styles.card}>
        <Rows event={listed} now={now} />
      </Card>
      <Button
        kind="secondary"
        label={t('See all sales')}
        onPress={() => navigation.navigate('Sales', { eventId: event.id })}
      />
    </>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default LatestSales;
