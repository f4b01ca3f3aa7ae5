import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import { api } from '../../../api/api';
import {
  Button,
  Notice,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSubmitForm,
} from '../../../components';
import { startSession } from '../../../store/sessionActions';
import {
  NEW_PASSWORD_HINT,
  newPasswordRule,
  passwordRule,
  requiredText,
} from '../../../utils/rules';
import InvitationCard from '../components/InvitationCard';
import LinkScreen from '../components/LinkScreen';
import ResetRequest from '../components/ResetRequest';
import { useGoHome } from '../useGoHome';

const EXISTING_ACCOUNT = {
  schema: object({ password: passwordRule() }),
  defaultValues: { password: '' },
};
const NEW_ACCOUNT = {
  schema: object({ displayName: requiredText('Enter your name'), password: newPasswordRule() }),
  defaultValues: { displayName: '', password: '' },
};

const ForgottenPassword = (account) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button compact kind="quiet" label="Forgot your password?" onPress={() => setAsking(true)} />
      <Sheet visible={asking} title="Reset your password" onClose={() => setAsking(false)}>
        <ResetRequest {...account} />
        <Text variant="detail" tone="muted" align="center">
          Once you have a new password, open this invitation again.
        </Text>
      </Sheet>
    </>
  );
};

const JoinForm = ({ token, serverUrl, preview: invitation, spend }) => {
  const { organizationName, email, hasAccount } = invitation;
  const dispatch = useDispatch();
  const goHome = useGoHome();
  const current = useSelector(({ session }) => session.signedIn && session.owner);
  const isMine = current?.email === email && current.serverUrl === serverUrl;
  const form = useSubmitForm({
    ...(hasAccount ? EXISTING_ACCOUNT : NEW_ACCOUNT),
    onSubmit: async (values) => {
      const credentials = { email, password: values.password };
      const { memberships } = await spend(
        credentials,
        () => dispatch(startSession('/auth/accept-invitation', { ...values, token }, serverUrl)),
        () => dispatch(startSession('/auth/login', credentials, serverUrl)),
      );
      if (memberships.some((membership) => membership.organizationName === organizationName)) {
        toast(`You have joined ${organizationName}`);
      } else {
        toast('This invitation is no longer valid. Ask for a new one.', 'error');
      }
      // For anyone else the new session has closed this screen already.
      if (!isMine) return;
      goHome();
      // Every open screen now has another organization to show, so all fetch again.
      dispatch(api.internalActions.onFocus());
    },
  });
  return (
    <>
      <InvitationCard invitation={invitation} />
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
      {hasAccount && <ForgottenPassword serverUrl={serverUrl} email={email} />}
    </>
  );
};

const InvitationScreen = () => (
  <LinkScreen kind="invitation" title="Invitation">
    {(link) => <JoinForm {...link} />}
  </LinkScreen>
);

export default InvitationScreen;
