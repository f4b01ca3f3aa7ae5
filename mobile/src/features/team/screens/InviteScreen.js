import { useState } from 'react';
import { FormScreen } from '../../../components';
import InvitationLink from '../components/InvitationLink';
import InviteForm from '../components/InviteForm';
import { useManager } from '../members';

const InviteScreen = ({ navigation, route }) => {
  const { organizationId } = route.params;
  const [invitation, setInvitation] = useState(null);
  return (
    <FormScreen
      title={invitation ? 'Invitation ready' : 'Invite to the team'}
      subtitle={useManager(organizationId)?.organizationName}
    >
      {invitation ? (
        <InvitationLink invitation={invitation} onDone={() => navigation.popTo('Team')} />
      ) : (
        <InviteForm organizationId={organizationId} onInvited={setInvitation} />
      )}
    </FormScreen>
  );
};

export default InviteScreen;
