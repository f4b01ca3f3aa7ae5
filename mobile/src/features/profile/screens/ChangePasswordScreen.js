import { object } from 'yup';

import { FormScreen, Notice, SubmitButton, TextField } from '../../../components';
import { NEW_PASSWORD_HINT, newPasswordRule, passwordRule } from '../../../utils/rules';
import { useChangePasswordMutation } from '../accountApi';
import CurrentPasswordField from '../components/CurrentPasswordField';
import { useSettingForm } from '../useSettingForm';

const schema = object({ currentPassword: passwordRule(), newPassword: newPasswordRule() });

const ChangePasswordScreen = () => {
  const [changePassword] = useChangePasswordMutation();
  const form = useSettingForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: (values) =>
      changePassword(values)
        .unwrap()
        .then(() => 'Password changed'),
  });
  return (
    <FormScreen title="Change password">
      <CurrentPasswordField form={form} next="newPassword" />
      <TextField
        form={form}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={NEW_PASSWORD_HINT}
        last
      />
      <Notice>You stay signed in here. Your other devices are signed out.</Notice>
      <SubmitButton form={form} label="Change password" />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
