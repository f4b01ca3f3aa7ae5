import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';

import { Row } from '../../../components';
import SellerRanking from './SellerRanking';

const TOP = 3;

const idleNote = (sellers) => {
  const idle = sellers.filter(({ sold }) => sold === 0).length;
  return (
    idle > 0 &&
    t('With nothing sold: {count, number} of {total, number}', {
      count: idle,
      total: sellers.length,
    })
  );
};

const TopSellers = ({ view }) => {
  const navigation = useNavigation();
  const { sellers = [] } = view.ranking ?? {};
  if (sellers.length === 0) return null;
  return (
    <SellerRanking title={t('Ranking')} sellers={sellers} view={view} top={TOP}>
      <Row
        title={t('See the whole ranking')}
        subtitle={idleNote(sellers)}
        onPress={() => navigation.navigate('Ranking', { eventId: view.event.id })}
      />
    </SellerRanking>
  );
};

export default TopSellers;
