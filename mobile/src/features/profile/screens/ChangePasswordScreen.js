import { object } from 'yup';

import { useProfileQuery } from '../../../api/profileApi';
import { FormScreen, Notice, SubmitButton, TextField } from '../../../components';
import { newPasswordHint, newPasswordRule, passwordRule } from '../../../utils/rules';
import { useChangePasswordMutation } from '../accountApi';
import CurrentPasswordField from '../components/CurrentPasswordField';
import { useSettingForm } from '../useSettingForm';

const schema = object({ currentPassword: passwordRule(), newPassword: newPasswordRule() });

const ChangePasswordScreen = () => {
  const [changePassword] = useChangePasswordMutation();
  const pendingEmail = useProfileQuery().data?.pendingEmail;
  const form = useSettingForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: async (values) => {
      await changePassword(values).unwrap();
      return pendingEmail
        ? 'Password changed. The change of email is cancelled.'
        : 'Password changed';
    },
  });
  return (
    <FormScreen title="Change password">
      <CurrentPasswordField form={form} next="newPassword" />
      <TextField
        form={form}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={newPasswordHint()}
        last
      />
      <Notice>You stay signed in here. Your other devices are signed out.</Notice>
      {!!pendingEmail && (
        <Notice tone="warning">{`This also cancels the change of your email to ${pendingEmail}.`}</Notice>
      )}
      <SubmitButton form={form} label="Change password" />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
