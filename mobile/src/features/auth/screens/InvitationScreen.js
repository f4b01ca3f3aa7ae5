import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import {
  Card,
  Notice,
  Pill,
  QueryView,
  Row,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSubmitForm,
} from '../../../components';
import { api } from '../../../api/api';
import { startSession } from '../../../store/sessionActions';
import { roleNames, roleRights } from '../../../utils/roles';
import {
  NEW_PASSWORD_HINT,
  newPasswordRule,
  passwordRule,
  requiredText,
} from '../../../utils/rules';
import { useInvitationPreviewQuery } from '../authApi';
import LinkScreen, { BrokenLink } from '../components/LinkScreen';
import { useGoHome } from '../useGoHome';

const EXISTING_ACCOUNT = {
  schema: object({ password: passwordRule() }),
  defaultValues: { password: '' },
};
const NEW_ACCOUNT = {
  schema: object({ displayName: requiredText('Enter your name'), password: newPasswordRule() }),
  defaultValues: { displayName: '', password: '' },
};

const JoinForm = ({ token, serverUrl, invitation }) => {
  const { organizationName, role, email, hasAccount } = invitation;
  const dispatch = useDispatch();
  const goHome = useGoHome();
  const current = useSelector(({ session }) => session.signedIn && session.owner);
  const isMine = current?.email === email && current.serverUrl === serverUrl;
  const form = useSubmitForm({
    ...(hasAccount ? EXISTING_ACCOUNT : NEW_ACCOUNT),
    onSubmit: async (values) => {
      await dispatch(startSession('/auth/accept-invitation', { ...values, token }, serverUrl));
      toast(`You have joined ${organizationName}`);
      // For anyone else the new session has closed this screen already.
      if (!isMine) return;
      goHome();
      // Every open screen now has another organization to show, so all fetch again.
      dispatch(api.internalActions.onFocus());
    },
  });
  return (
    <>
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
      {current && !isMine && (
        <Notice tone="warning">Joining signs {current.email} out here.</Notice>
      )}
      {!hasAccount && (
        <TextField
          form={form}
          name="displayName"
          label="Your name"
          kind="name"
          autoComplete="name"
          next="password"
        />
      )}
      <TextField
        form={form}
        name="password"
        label={hasAccount ? 'Your password' : 'Choose a password'}
        kind={hasAccount ? 'password' : 'newPassword'}
        hint={hasAccount ? 'This email has an account already' : NEW_PASSWORD_HINT}
        last
      />
      <SubmitButton form={form} label="Join" />
    </>
  );
};

const Invitation = (link) => {
  const preview = useInvitationPreviewQuery(link);
  if (preview.error?.status === 401) return <BrokenLink message={preview.error.message} />;
  return (
    <QueryView query={preview} skeleton={[140, 76, 52]}>
      {(invitation) => <JoinForm {...link} invitation={invitation} />}
    </QueryView>
  );
};

const InvitationScreen = () => (
  <LinkScreen title="Invitation">{(link) => <Invitation {...link} />}</LinkScreen>
);

export default InvitationScreen;
