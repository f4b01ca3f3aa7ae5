import { Card, Pill, Row, Text } from '../../../components';
import { roleNames, roleRights } from '../../../utils/roles';

const ALREADY_A_MEMBER =
  'You are on this team already. This invitation can add events, and changes no role or quota that you have.';

const InvitationCard = ({ invitation: { organizationName, role, email, isMember } }) => (
  <Card hero>
    <Row
      icon="domain"
      title={organizationName}
      subtitle={`Invites ${email}`}
      right={<Pill label={roleNames[role]} />}
    />
    <Text variant="detail" tone="muted">
      {isMember ? ALREADY_A_MEMBER : roleRights[role]}
    </Text>
  </Card>
);

export default InvitationCard;
