import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { useOffline } from '../../sync';
import { space } from '../../theme';
import Button from '../Button';
import Notice from '../Notice';

export const offlineReason = () => t('You are offline. This needs a connection.');

/** Says why the buttons near it are disabled. */
export const OfflineNote = () =>
  useOffline() && (
    <Notice tone="warning" icon="cloud-off-outline">
      {offlineReason()}
    </Notice>
  );

const SubmitButton = ({ form, disabled, ...button }) => (
  <View style={styles.foot}>
    {!!form.message && <Notice tone="error">{form.message}</Notice>}
    {form.remedy && <Button kind="secondary" {...form.remedy} />}
    <OfflineNote />
    <Button
      busy={form.busy}
      disabled={disabled || form.offline}
      onPress={form.submit}
      {...button}
    />
  </View>
);

const styles = StyleSheet.create({
  foot: { gap: space.md, marginTop: space.xs },
});

export default SubmitButton;
