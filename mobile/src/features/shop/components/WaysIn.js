import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Row, RowGroup, SectionHead } from '../../../components';
import { space } from '../../../theme';

/** For the organizer of an event with no shop sales: the two ways to bring them in. */
const WaysIn = ({ event: { id: eventId, role, status, channels } }) => {
  const navigation = useNavigation();
  const hasShopSales = channels.online.sold + channels.link.sold > 0;
  if (role !== 'organizer' || status === 'cancelled' || hasShopSales) return null;
  return (
    <>
      <SectionHead icon="storefront" title={t('Bring in your shop’s sales')} />
      <Card style={styles.card}>
        <RowGroup>
          <Row
            icon="file-import"
            title={t('Import a file')}
            subtitle={t('The orders that any ticket shop exports, as CSV or Excel')}
            onPress={() => navigation.navigate('Imports', { eventId })}
          />
          <Row
            icon="connection"
            title={t('Connect your shop')}
            subtitle={t('For a programmer: each sale arrives as it happens')}
            onPress={() => navigation.navigate('ConnectShop', { eventId })}
          />
        </RowGroup>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default WaysIn;
