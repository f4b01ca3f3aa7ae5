import { StyleSheet } from 'react-native';

import { Button, Card, RowGroup, SectionHead } from '../../../components';
import { space } from '../../../theme';
import SaleRow from './SaleRow';

const SHOWN = 5;

const LatestSales = ({ event, now, onSeeAll }) =>
  event.latestSales.length > 0 && (
    <>
      <SectionHead title="Latest sales" icon="lightning-bolt" />
      <Card style={styles.card}>
        <RowGroup>
          {/* Keyed by place: a rush replaces all five at once, and new text is cheaper than new rows. */}
          {event.latestSales.slice(0, SHOWN).map((sale, place) => (
            <SaleRow key={place} sale={sale} event={event} now={now} />
          ))}
        </RowGroup>
      </Card>
      <Button kind="secondary" label="See all sales" onPress={onSeeAll} />
    </>
  );

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default LatestSales;
