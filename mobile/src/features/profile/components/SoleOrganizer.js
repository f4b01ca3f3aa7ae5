import { t } from '@event-sales/core/language';

import { Button, Card, Row, Text } from '../../../components';
import { openInTab } from '../../../services/navigation';

/** Why the only organizer cannot delete their account yet, and the two ways out. */
const SoleOrganizer = ({ organizationName }) => (
  <Card>
    <Row
      icon="account-key"
      tone="warning"
      title={t('You are the only organizer of {name}', { name: organizationName })}
    />
    <Text variant="detail" tone="muted">
      {t(
        'Before you delete your account, make someone else an organizer. If the organization has stopped for good, ask whoever runs this server to close it.',
      )}
    </Text>
    <Button
      kind="secondary"
      icon="account-group"
      label={t('Open Team')}
      onPress={() => openInTab('Team', 'Team')}
    />
  </Card>
);

export default SoleOrganizer;
