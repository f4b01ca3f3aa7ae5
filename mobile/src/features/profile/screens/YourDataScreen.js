import { t, worded } from '@event-sales/core/language';
import { useSelector } from 'react-redux';

import {
  Button,
  Notice,
  OfflineNote,
  OnlineButton,
  Row,
  RowGroup,
  Screen,
} from '../../../components';
import { selectServerUrl } from '../../../store/sessionSlice';
import { hostOf, sharePersonalData } from '../../auth';
import { useExportPersonalDataMutation } from '../accountApi';

const ON_THE_SERVER = [
  worded({
    icon: 'account',
    title: () => t('Your account'),
    subtitle: () =>
      t(
        'Name, email, photo, the event you follow and your alert settings. Your password is kept only as a hash.',
      ),
  }),
  worded({
    icon: 'ticket-confirmation',
    title: () => t('Your work'),
    subtitle: () =>
      t(
        'Your roles and quotas, the sales credited to you, the tickets you generate or void, and your commission and payments.',
      ),
  }),
  worded({
    icon: 'devices',
    title: () => t('Your devices'),
    subtitle: () =>
      t('The name of each signed-in device, and when it signed in and was last used.'),
  }),
];

const YourDataScreen = ({ navigation }) => {
  const host = hostOf(useSelector(selectServerUrl));
  const [fetchExport] = useExportPersonalDataMutation();
  const exportData = () => fetchExport().unwrap().then(sharePersonalData);
  return (
    <Screen title={t('Your data')}>
      <Notice tone="good" icon="shield-check">
        {t('No tracking, analytics or advertising. The app talks only to {host}.', { host })}
      </Notice>
      <RowGroup title={t('On the server')}>
        {ON_THE_SERVER.map((row) => (
          <Row key={row.title} {...row} />
        ))}
      </RowGroup>
      <RowGroup title={t('On this device')}>
        <Row
          icon="cloud-off-outline"
          title={t('A copy for offline use')}
          subtitle={t('The screens you last loaded, and your sign-in. Signing out removes them.')}
        />
      </RowGroup>
      <OfflineNote />
      <OnlineButton
        kind="secondary"
        icon="export-variant"
        label={t('Export my data')}
        run={exportData}
      />
      <Button
        kind="danger"
        icon="delete-outline"
        label={t('Delete my account')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
};

export default YourDataScreen;
