import { t } from '@event-sales/core/language';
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
        ? t('Password changed. The change of email is cancelled.')
        : t('Password changed');
    },
  });
  return (
    <FormScreen title={t('Change password')}>
      <CurrentPasswordField form={form} next="newPassword" />
      <TextField
        form={form}
        name="newPassword"
        label={t('New password')}
        kind="newPassword"
        hint={newPasswordHint()}
        last
      />
      <Notice>{t('You stay signed in here. Your other devices are signed out.')}</Notice>
      {!!pendingEmail && (
        <Notice tone="warning">
          {t('This also cancels the change of your email to {email}.', { email: pendingEmail })}
        </Notice>
      )}
      <SubmitButton form={form} label={t('Change password')} />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
