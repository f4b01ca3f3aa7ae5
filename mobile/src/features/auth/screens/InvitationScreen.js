import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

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
import { refetchOpenScreens } from '../../../sync';
import {
  emailRule,
  newPasswordHint,
  newPasswordRule,
  passwordRule,
  requiredText,
} from '../../../utils/rules';
import InvitationCard from '../components/InvitationCard';
import LinkScreen from '../components/LinkScreen';
import ResetRequest from '../components/ResetRequest';
import { useGoHome } from '../useGoHome';

const SCHEMAS = {
  new: object({
    displayName: requiredText(() => t('Enter your name')),
    password: newPasswordRule(),
  }),
  invited: object({ password: passwordRule() }),
  other: object({ accountEmail: emailRule(), password: passwordRule() }),
};
const PASSWORD_HINTS = worded({
  new: newPasswordHint,
  invited: () => t('This email has an account already'),
});

const ForgottenPassword = (account) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        kind="quiet"
        label={t('Forgot your password?')}
        onPress={() => setAsking(true)}
      />
      <Sheet visible={asking} title={t('Reset your password')} onClose={() => setAsking(false)}>
        <ResetRequest {...account} />
        <Text variant="detail" tone="muted" align="center">
          {t('Once you have a new password, open this invitation again.')}
        </Text>
      </Sheet>
    </>
  );
};

/** `account` is a key of SCHEMAS. */
const JoinForm = ({ token, serverUrl, preview: invitation, spend, account }) => {
  const { organizationName } = invitation;
  const hasAccount = account !== 'new';
  const dispatch = useDispatch();
  const goHome = useGoHome();
  const current = useSelector(({ session }) => session.signedIn && session.owner);
  const form = useSubmitForm({
    schema: SCHEMAS[account],
    defaultValues: {
      password: '',
      ...(account === 'new' && { displayName: invitation.name ?? '' }),
      ...(account === 'other' && { accountEmail: current?.email ?? '' }),
    },
    onSubmit: async (values) => {
      const credentials = { email, password: values.password };
      const { memberships } = await spend(
        credentials,
        () => dispatch(startSession('/auth/accept-invitation', { ...values, token }, serverUrl)),
        () => dispatch(startSession('/auth/login', credentials, serverUrl)),
      );
      const joined = memberships.find((one) => one.organizationName === organizationName);
      if (joined) {
        const keptRole = invitation.isMember || joined.role !== invitation.role;
        toast(
          keptRole
            ? t('Invitation accepted. Your role stays the same')
            : t('You have joined {name}', { name: organizationName }),
        );
      } else {
        toast(t('This invitation is no longer valid. Ask for a new one.'), 'error');
      }
      // For anyone else the new session has closed this screen already.
      if (!isMine) return;
      goHome();
      // Every open screen now has another organization to show, so all fetch again.
      dispatch(refetchOpenScreens());
    },
  });
  const typedEmail = useWatch({ control: form.control }).accountEmail;
  const email = typedEmail?.trim().toLowerCase() ?? invitation.email;
  const isMine = current?.email === email && current.serverUrl === serverUrl;
  return (
    <>
      <InvitationCard invitation={invitation} />
      {current && !isMine && (
        <Notice tone="warning">
          {t('Joining signs {email} out here.', { email: current.email })}
        </Notice>
      )}
      {account === 'other' && (
        <TextField
          form={form}
          name="accountEmail"
          label={t("Your account's email")}
          kind="username"
          next="password"
        />
      )}
      {!hasAccount && (
        <TextField
          form={form}
          name="displayName"
          label={t('Your name')}
          kind="name"
          autoComplete="name"
          next="password"
        />
      )}
      <TextField
        form={form}
        name="password"
        label={hasAccount ? t('Your password') : t('Choose a password')}
        kind={hasAccount ? 'password' : 'newPassword'}
        hint={PASSWORD_HINTS[account]}
        last
      />
      <SubmitButton form={form} label={t('Join')} />
      {hasAccount && <ForgottenPassword serverUrl={serverUrl} email={email} />}
    </>
  );
};

const Join = (link) => {
  const { hasAccount, emailChanged } = link.preview;
  const [usesOther, setUsesOther] = useState(emailChanged);
  const invited = hasAccount ? 'invited' : 'new';
  const account = usesOther ? 'other' : invited;
  return (
    <>
      <JoinForm key={account} account={account} {...link} />
      {!hasAccount && (
        <Button
          compact
          kind="quiet"
          label={
            usesOther
              ? t('Create a new account instead')
              : t('I have an account with another email')
          }
          onPress={() => setUsesOther(!usesOther)}
        />
      )}
    </>
  );
};

const InvitationScreen = () => (
  <LinkScreen kind="invitation" title={t('Invitation')}>
    {(link) => <Join {...link} />}
  </LinkScreen>
);

export default InvitationScreen;
