import { Card, Pill, Row, Text } from '../../../components';
import { roleNames, roleRights } from '../../../utils/roles';

const InvitationCard = ({ invitation: { organizationName, role, email } }) => (
  <Card hero>
    <Row
      icon="domain"
      title={organizationName}
      subtitle={`Invites ${email}`}
      right={<Pill label={roleNames[role]} />}
    />
    <Text variant="detail" tone="muted">
      {roleRights[role]}
    </Text>
  </Card>
);

export default InvitationCard;
