import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import { profileApi } from '../../../api/profileApi';
import { EmptyState, SubmitButton, useSubmitForm } from '../../../components';
import { postAnonymously } from '../../../store/sessionActions';
import LinkScreen from '../components/LinkScreen';
import { useGoHome } from '../useGoHome';

const schema = object();

// It waits for a tap, because mail scanners open links and would use this one up.
const Confirmation = ({ token, serverUrl, preview: { email }, spend }) => {
  const dispatch = useDispatch();
  const goHome = useGoHome();
  const [confirmed, setConfirmed] = useState(false);
  const form = useSubmitForm({
    schema,
    onSubmit: async () => {
      await spend({}, () =>
        dispatch(postAnonymously('/auth/confirm-email', { token }, { baseURL: serverUrl })),
      );
      setConfirmed(true);
      dispatch(profileApi.util.invalidateTags(['Profile']));
    },
  });
  return confirmed ? (
    <EmptyState
      icon="email-check-outline"
      tone="good"
      title={t('Email confirmed')}
      message={t('From now on, sign in with {email}.', { email })}
      action={{ label: t('Done'), onPress: goHome }}
    />
  ) : (
    <>
      <EmptyState
        icon="email-outline"
        title={t('Switch to this address?')}
        message={t('From then on, you sign in with {email}.', { email })}
      />
      <SubmitButton form={form} label={t('Confirm')} />
    </>
  );
};

const ConfirmEmailScreen = () => (
  <LinkScreen kind="confirm_email" title={t('Confirm your email')}>
    {(link) => <Confirmation {...link} />}
  </LinkScreen>
);

export default ConfirmEmailScreen;
