import { t } from '@event-sales/core/language';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { object, string } from 'yup';

import { NO_ACCESS } from '../../../api/errors';
import {
  Button,
  FormScreen,
  Notice,
  SubmitButton,
  TextField,
  useSubmitForm,
} from '../../../components';
import { device } from '../../../services/device';
import { startSession } from '../../../store/sessionActions';
import {
  noticeChanged,
  selectKnownEmail,
  selectServerUrl,
  serverChosen,
} from '../../../store/sessionSlice';
import { space } from '../../../theme';
import { emailRule, passwordRule } from '../../../utils/rules';
import { InstallButton } from '../../install';
import DataWithoutAccess from '../components/DataWithoutAccess';
import PasteLinkSheet from '../components/PasteLinkSheet';
import Welcome from '../components/Welcome';
import { useForgetDeletedOwner } from '../deletedAccount';
import { hostOf, parsedBy, parseServerAddress } from '../serverAddress';

const schema = object({
  server: device.choosesServer ? parsedBy(parseServerAddress) : string(),
  email: emailRule(),
  password: passwordRule(),
});

const SignInScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const knownServer = useSelector(selectServerUrl);
  const notice = useSelector(({ session }) => session.notice);
  const knownEmail = useSelector(selectKnownEmail);
  const [pasting, setPasting] = useState(false);
  const [withoutAccess, setWithoutAccess] = useState(null);
  useForgetDeletedOwner();

  const urlOf = (typed) => (device.choosesServer ? parseServerAddress(typed).url : knownServer);
  const form = useSubmitForm({
    schema,
    defaultValues: { server: '', email: '', password: '' },
    onSubmit: async ({ server, ...credentials }) => {
      const serverUrl = urlOf(server);
      clearMessages();
      await dispatch(startSession('/auth/login', credentials, serverUrl)).catch((error) => {
        if (error.code !== NO_ACCESS) throw error;
        // The password is right, so it must not wait here for whoever holds the phone next.
        form.resetField('password');
        setWithoutAccess({ email: credentials.email, serverUrl, message: error.message });
      });
    },
  });
  const { control, setValue } = form;
  const typedEmail = useWatch({ control, name: 'email' });
  useEffect(() => {
    if (knownServer) setValue('server', hostOf(knownServer));
  }, [knownServer, setValue]);
  useEffect(() => {
    setValue('email', knownEmail ?? '');
  }, [knownEmail, setValue]);
  useEffect(() => setWithoutAccess(null), [typedEmail]);

  // The email stays, for Forgot password: a screen's params would put it in the address bar.
  const clearMessages = () => {
    dispatch(noticeChanged({ email: form.getValues('email') }));
    form.clearMessage();
    form.clearErrors();
    setWithoutAccess(null);
  };

  const forgotPassword = async () => {
    if (!(await form.trigger('server', { shouldFocus: true }))) return;
    clearMessages();
    dispatch(serverChosen(urlOf(form.getValues('server'))));
    navigation.navigate('ForgotPassword');
  };

  const pasteLink = () => {
    clearMessages();
    setPasting(true);
  };

  return (
    <FormScreen>
      <Welcome />
      {notice?.message && <Notice tone={notice.tone ?? 'warning'}>{notice.message}</Notice>}
      {device.choosesServer && (
        <TextField
          form={form}
          name="server"
          label={t('Server address')}
          kind="url"
          icon="server-network"
          placeholder={t('sales.example.com')}
          next="email"
        />
      )}
      <TextField
        form={form}
        name="email"
        label={t('Email')}
        kind="username"
        icon="email-outline"
        next="password"
      />
      <TextField
        form={form}
        name="password"
        label={t('Password')}
        kind="password"
        icon="lock-outline"
        last
      />
      <SubmitButton form={form} label={t('Sign in')} />
      {withoutAccess && <DataWithoutAccess {...withoutAccess} />}
      <View style={styles.others}>
        <Button compact kind="quiet" label={t('Forgot your password?')} onPress={forgotPassword} />
        <Button
          kind="secondary"
          icon="link-variant"
          label={t('I have a link')}
          onPress={pasteLink}
        />
      </View>
      <InstallButton />
      <PasteLinkSheet
        title={t('Use a link')}
        hint={t("An invitation, a password reset or a new server's set-up link")}
        visible={pasting}
        onClose={() => setPasting(false)}
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  others: { flexGrow: 1, justifyContent: 'space-between', gap: space.lg },
});

export default SignInScreen;
