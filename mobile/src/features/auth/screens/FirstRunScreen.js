import { t } from '@event-sales/core/language';
import { deviceZone } from '@event-sales/core/time';
import { useDispatch } from 'react-redux';
import { object, string } from 'yup';

import {
  SectionHead,
  SubmitButton,
  TextField,
  TimeZoneField,
  useSubmitForm,
} from '../../../components';
import { startSession } from '../../../store/sessionActions';
import { emailRule, newPasswordHint, newPasswordRule, requiredText } from '../../../utils/rules';
import LinkScreen from '../components/LinkScreen';

const schema = object({
  organizationName: requiredText(() => t("Enter the organization's name")),
  currency: string()
    .trim()
    .uppercase()
    .matches(/^[A-Z]{3}$/, () => t('Enter a three-letter code, such as EUR')),
  timezone: string().required(() => t('Choose a time zone')),
  displayName: requiredText(() => t('Enter your name')),
  email: emailRule(),
  password: newPasswordRule(),
});

const FirstRunForm = ({ token, serverUrl, spend }) => {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    schema,
    defaultValues: {
      organizationName: '',
      currency: 'EUR',
      timezone: deviceZone(),
      displayName: '',
      email: '',
      password: '',
    },
    onSubmit: (values) => {
      const credentials = { email: values.email, password: values.password };
      return spend(
        credentials,
        () => dispatch(startSession('/auth/first-run', { ...values, token }, serverUrl)),
        () => dispatch(startSession('/auth/login', credentials, serverUrl)),
      );
    },
  });
  return (
    <>
      <SectionHead icon="domain" title={t('Your organization')} />
      <TextField
        form={form}
        name="organizationName"
        label={t('Organization name')}
        kind="name"
        next="currency"
      />
      <TextField
        form={form}
        name="currency"
        label={t('Currency')}
        hint={t('Such as EUR, USD or GBP. It cannot be changed later.')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TimeZoneField form={form} />
      <SectionHead icon="account" title={t('Your account')} />
      <TextField
        form={form}
        name="displayName"
        label={t('Your name')}
        kind="name"
        autoComplete="name"
        next="email"
      />
      <TextField form={form} name="email" label={t('Email')} kind="username" next="password" />
      <TextField
        form={form}
        name="password"
        label={t('Password')}
        kind="newPassword"
        hint={newPasswordHint()}
        last
      />
      <SubmitButton form={form} label={t('Create the organization')} />
    </>
  );
};

const FirstRunScreen = () => (
  <LinkScreen kind="first_run" title={t('Set up Event Sales')}>
    {(link) => <FirstRunForm {...link} />}
  </LinkScreen>
);

export default FirstRunScreen;
