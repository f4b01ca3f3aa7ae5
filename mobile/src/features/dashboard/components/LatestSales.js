import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, RowGroup, SectionHead } from '../../../components';
import { space } from '../../../theme';
import { useThrottled } from '../useThrottled';
import SaleRow from './SaleRow';

const SHOWN = 5;
// Any faster, the rows cannot be read.
const READING_MS = 1000;

// Keyed by place: a rush replaces all five at once, and new text is cheaper than new rows.
const Rows = memo(({ event, now }) => (
  <RowGroup>
    {event.latestSales.slice(0, SHOWN).map((sale, place) => (
      <SaleRow key={place} sale={sale} event={event} now={now} />
    ))}
  </RowGroup>
));

const LatestSales = ({ event, now, onSeeAll }) => {
  const listed = useThrottled(event, READING_MS);
  if (listed.latestSales.length === 0) return null;
  return (
    <>
      <SectionHead title="Latest sales" icon="lightning-bolt" />
      <Card style={styles.card}>
        <Rows event={listed} now={now} />
      </Card>
      <Button kind="secondary" label="See all sales" onPress={onSeeAll} />
    </>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default LatestSales;
