import { t } from '@event-sales/core/language';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import { SubmitButton, Text, TextField, toast, useSubmitForm } from '../../../components';
import { endSession, postAnonymously } from '../../../store/sessionActions';
import { serverChosen, sessionEnded } from '../../../store/sessionSlice';
import { newPasswordHint, newPasswordRule } from '../../../utils/rules';
import LinkScreen from '../components/LinkScreen';
import { useGoHome } from '../useGoHome';

const schema = object({ password: newPasswordRule() });

const ResetForm = ({ token, serverUrl, preview: { email }, spend }) => {
  const dispatch = useDispatch();
  const goHome = useGoHome();
  const { signedIn, owner } = useSelector((state) => state.session);
  const form = useSubmitForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      const at = { baseURL: serverUrl };
      await spend({ password }, () =>
        dispatch(postAnonymously('/auth/reset-password', { token, password }, at)),
      );
      goHome();
      if (signedIn && (owner.email !== email || owner.serverUrl !== serverUrl)) {
        toast(t('The password of {email} has been changed', { email }));
        return;
      }
      await dispatch(endSession({}));
      dispatch(serverChosen(serverUrl));
      dispatch(
        sessionEnded({ email, tone: 'good', message: t('Password changed. Sign in with it.') }),
      );
    },
  });
  return (
    <>
      <Text tone="muted">
        {t('Saving a new password signs {email} out on every device.', { email })}
      </Text>
      <TextField
        form={form}
        name="password"
        label={t('New password')}
        kind="newPassword"
        hint={newPasswordHint()}
        last
      />
      <SubmitButton form={form} label={t('Save the password')} />
    </>
  );
};

const ResetPasswordScreen = () => (
  <LinkScreen kind="reset_password" title={t('Choose a new password')}>
    {(link) => <ResetForm {...link} />}
  </LinkScreen>
);

export default ResetPasswordScreen;
