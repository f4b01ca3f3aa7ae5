import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import {
  EmptyState,
  QueryView,
  SubmitButton,
  Text,
  TextField,
  useSubmitForm,
} from '../../../components';
import { postAnonymously } from '../../../store/sessionActions';
import { emailRule } from '../../../utils/rules';
import { useSignInOptionsQuery } from '../authApi';

const schema = object({ email: emailRule() });

const MailForm = ({ serverUrl, email = '' }) => {
  const dispatch = useDispatch();
  const [sentTo, setSentTo] = useState(null);
  const form = useSubmitForm({
    schema,
    defaultValues: { email },
    onSubmit: async (values) => {
      await dispatch(postAnonymously('/auth/forgot-password', values, { baseURL: serverUrl }));
      setSentTo(values.email);
    },
  });
  if (sentTo) {
    return (
      <EmptyState
        icon="email-fast-outline"
        title={t('Check your mail')}
        message={t(
          'If {email} has an account, it is being sent a link to choose a new password. If nothing arrives in a few minutes, ask again, or ask whoever runs this server.',
          { email: sentTo },
        )}
        action={{ label: t('Ask again'), kind: 'secondary', onPress: () => setSentTo(null) }}
      />
    );
  }
  return (
    <>
      <Text tone="muted">
        {t('Enter your email, and we will send a link to choose a new password.')}
      </Text>
      <TextField form={form} name="email" label={t('Your email')} kind="username" last />
      <SubmitButton form={form} label={t('Send the link')} />
    </>
  );
};

/** The way to a reset link on this server: by mail, or from its operator. */
const ResetRequest = ({ serverUrl, email }) => (
  <QueryView query={useSignInOptionsQuery(serverUrl)} skeleton={[44, 76, 52]}>
    {({ mail }) =>
      mail ? (
        <MailForm serverUrl={serverUrl} email={email} />
      ) : (
        <EmptyState
          icon="account-key"
          title={t('Ask for a reset link')}
          message={t(
            'This server does not send mail. Ask the operator, who runs it, for a link that resets your password.',
          )}
        />
      )
    }
  </QueryView>
);

export default ResetRequest;
