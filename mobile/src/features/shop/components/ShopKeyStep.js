import { t } from '@event-sales/core/language';

import { useProfile } from '../../../api/profileApi';
import { Row, RowGroup } from '../../../components';
import { openInTab } from '../../../services/navigation';

const ShopKeyStep = ({ connection: { organizationId, hasKey } }) => {
  const membership = useProfile()?.memberships.find((one) => one.organizationId === organizationId);
  return (
    <RowGroup title={t('1. Get a key')}>
      <Row
        icon="key-variant"
        title={hasKey ? t('Your shop keys') : t('Make a shop key')}
        subtitle={t('A key is shown once. Use it in place of $SHOP_KEY below.')}
        disabled={!membership}
        onPress={() => openInTab('Profile', 'Organization', { membershipId: membership.id })}
      />
    </RowGroup>
  );
};

export default ShopKeyStep;
