import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';

import { Row } from '../../../components';
import { openBalancesOf } from '../balances';
import { useWork } from '../workApi';

/** Opens Your work. Given a membership, it also says what is open there. */
const WorkRow = ({ membership }) => {
  const navigation = useNavigation();
  const { totals } = useWork(membership?.id);
  const open = totals ? openBalancesOf(totals, membership) : [];
  return (
    <Row
      icon="wallet"
      title={t('Your work')}
      subtitle={
        open.map(({ sentence }) => sentence).join(' · ') ||
        t('Your own sales, commission and balance')
      }
      onPress={() => navigation.navigate('YourWork', { membershipId: membership?.id })}
    />
  );
};

export default WorkRow;
