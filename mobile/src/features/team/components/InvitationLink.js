import { t } from '@event-sales/core/language';

import { SharedLink, Text } from '../../../components';

const InvitationLink = ({ invitation: { email, invitationLink } }) => (
  <SharedLink link={invitationLink} codeLabel={t('QR code of the invitation link')}>
    <Text variant="detail" align="center">
      {t('It works once. Give it only to {email}.', { email })}
    </Text>
  </SharedLink>
);

export default InvitationLink;
