import { SharedLink, Text } from '../../../components';

const InvitationLink = ({ invitation: { email, invitationLink } }) => (
  <SharedLink link={invitationLink} codeLabel="QR code of the invitation link">
    <Text variant="detail" align="center">
      {`It works once. Give it only to ${email}.`}
    </Text>
  </SharedLink>
);

export default InvitationLink;
