import { t } from '@event-sales/core/language';
import { object } from 'yup';

import { useProfile } from '../../../api/profileApi';
import { FormScreen, SubmitButton, TextField } from '../../../components';
import { emailRule, passwordRule } from '../../../utils/rules';
import { useChangeEmailMutation } from '../accountApi';
import CurrentPasswordField from '../components/CurrentPasswordField';
import { useSettingForm } from '../useSettingForm';

const schema = object({ email: emailRule(), currentPassword: passwordRule() });

const ChangeEmailScreen = () => {
  const [changeEmail] = useChangeEmailMutation();
  const form = useSettingForm({
    schema,
    defaultValues: { email: '', currentPassword: '' },
    save: async (values) => {
      const { pendingEmail } = await changeEmail(values).unwrap();
      return pendingEmail
        ? t('Open the link sent to {email}', { email: pendingEmail })
        : t('Email changed');
    },
  });
  return (
    <FormScreen title={t('Change email')} subtitle={useProfile()?.email}>
      <TextField
        form={form}
        name="email"
        label={t('New email')}
        kind="email"
        next="currentPassword"
      />
      <CurrentPasswordField form={form} last />
      <SubmitButton form={form} label={t('Change email')} />
    </FormScreen>
  );
};

export default ChangeEmailScreen;
