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
          title="Shop sales are on hold"
          subtitle={`A shop key of ${organizationName} is paused until you resume it.`}
          onPress={() => openInTab('Profile', 'Organization', { membershipId: id })}
        />
      </Card>
    ));

export default PausedKeys;
