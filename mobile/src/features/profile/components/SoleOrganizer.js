import { Button, Card, Row, Text } from '../../../components';
import { openInTab } from '../../../services/navigation';

/** Why the only organizer cannot delete their account yet, and the two ways out. */
const SoleOrganizer = ({ organizationName }) => (
  <Card>
    <Row
      icon="account-key"
      tone="warning"
      title={`You are the only organizer of ${organizationName}`}
    />
    <Text variant="detail" tone="muted">
      Before you delete your account, make someone else an organizer. If the organization has
      stopped for good, ask whoever runs this server to close it.
    </Text>
    <Button
      kind="secondary"
      icon="account-group"
      label="Open Team"
      onPress={() => openInTab('Team', 'Team')}
    />
  </Card>
);

export default SoleOrganizer;
