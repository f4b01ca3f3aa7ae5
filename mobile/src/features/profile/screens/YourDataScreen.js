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
  {
    icon: 'account',
    title: 'Your account',
    subtitle:
      'Name, email, photo, the event you follow and your alert settings. Your password is kept only as a hash.',
  },
  {
    icon: 'ticket-confirmation',
    title: 'Your work',
    subtitle:
      'Your roles and quotas, the sales credited to you, the tickets you generate or void, and your commission and payments.',
  },
  {
    icon: 'devices',
    title: 'Your devices',
    subtitle: 'The name of each signed-in device, and when it signed in and was last used.',
  },
];

const YourDataScreen = ({ navigation }) => {
  const host = hostOf(useSelector(selectServerUrl));
  const [fetchExport] = useExportPersonalDataMutation();
  const exportData = () => fetchExport().unwrap().then(sharePersonalData);
  return (
    <Screen title="Your data">
      <Notice tone="good" icon="shield-check">
        No tracking, analytics or advertising. The app talks only to {host}.
      </Notice>
      <RowGroup title="On the server">
        {ON_THE_SERVER.map((row) => (
          <Row key={row.title} {...row} />
        ))}
      </RowGroup>
      <RowGroup title="On this device">
        <Row
          icon="cloud-off-outline"
          title="A copy for offline use"
          subtitle="The screens you last loaded, and your sign-in. Signing out removes them."
        />
      </RowGroup>
      <OfflineNote />
      <OnlineButton
        kind="secondary"
        icon="export-variant"
        label="Export my data"
        run={exportData}
      />
      <Button
        kind="danger"
        icon="delete-outline"
        label="Delete my account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
};

export default YourDataScreen;
