import { t } from '@event-sales/core/language';

import { membershipsAs, useProfile } from '../../../api/profileApi';
import { Card, Row } from '../../../components';
import { openInTab } from '../../../services/navigation';

/** While a shop's key is paused its sales are missing from every figure, so the list says so. */
const PausedKeys = () =>
  membershipsAs(useProfile(), 'organizer')
    .filter(({ hasPausedKeys }) => hasPausedKeys)
    .map(({ id, organizationName }) => (
      <Card key={id} stripe="warning">
        <Row
          icon="key-variant"
          tone="warning"
          title={t('Shop sales are on hold')}
          subtitle={t('A shop key of {name} is paused until you resume it.', {
            name: organizationName,
          })}
          onPress={() => openInTab('Profile', 'Organization', { membershipId: id })}
        />
      </Card>
    ));

export default PausedKeys;
