import { t } from '@event-sales/core/language';

import { Card, Pill, Row, Text } from '../../../components';
import { roleNames, roleRights } from '../../../utils/roles';

const InvitationCard = ({ invitation: { organizationName, role, email, isMember } }) => (
  <Card hero>
    <Row
      icon="domain"
      title={organizationName}
      subtitle={t('Invites {email}', { email })}
      right={<Pill label={roleNames[role]} />}
    />
    <Text variant="detail" tone="muted">
      {isMember
        ? t(
            'You are on this team already. This invitation can add events, and changes no role or quota that you have.',
          )
        : roleRights[role]}
    </Text>
  </Card>
);

export default InvitationCard;
