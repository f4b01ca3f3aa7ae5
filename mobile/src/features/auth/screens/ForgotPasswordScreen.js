import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import {
  EmptyState,
  FormScreen,
  QueryView,
  SubmitButton,
  Text,
  TextField,
  useSubmitForm,
} from '../../../components';
import { postAnonymously } from '../../../store/sessionActions';
import { selectServerUrl } from '../../../store/sessionSlice';
import { emailRule } from '../../../utils/rules';
import { useSignInOptionsQuery } from '../authApi';
import { useGoHome } from '../useGoHome';

const schema = object({ email: emailRule() });

const ResetRequest = () => {
  const dispatch = useDispatch();
  const [sentTo, setSentTo] = useState(null);
  const form = useSubmitForm({
    schema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await dispatch(postAnonymously('/auth/forgot-password', { email }));
      setSentTo(email);
    },
  });
  if (sentTo) {
    return (
      <EmptyState
        icon="email-fast-outline"
        title="Check your mail"
        message={`If ${sentTo} has an account, a link to choose a new password is on its way.`}
        action={{ label: 'Use another address', kind: 'secondary', onPress: () => setSentTo(null) }}
      />
    );
  }
  return (
    <>
      <Text tone="muted">Enter your email, and we will send a link to choose a new password.</Text>
      <TextField form={form} name="email" label="Your email" kind="username" last />
      <SubmitButton form={form} label="Send the link" />
    </>
  );
};

const ForgotPasswordScreen = () => {
  const options = useSignInOptionsQuery(useSelector(selectServerUrl));
  return (
    <FormScreen title="Reset your password" onBack={useGoHome()}>
      <QueryView query={options} skeleton={[44, 76, 52]}>
        {({ mail }) =>
          mail ? (
            <ResetRequest />
          ) : (
            <EmptyState
              icon="account-key"
              title="Ask for a reset link"
              message="This server does not send mail. Ask the operator, who runs it, for a link that resets your password."
            />
          )
        }
      </QueryView>
    </FormScreen>
  );
};

export default ForgotPasswordScreen;
