import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { attempt, confirm, Row, RowGroup } from '../../../components';
import { device } from '../../../services/device';
import { signOut } from '../../../store/sessionActions';
import { InstallRow } from '../../install';
import { useDevicesQuery } from '../accountApi';
import LanguageRow from './LanguageRow';

const AccountRows = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { data: devices } = useDevicesQuery();
  const askToSignOut = async () => {
    const confirmed = await confirm({
      title: 'Sign out?',
      message: `Your figures and alerts are removed from this ${device.noun}. They stay safe on the server.`,
      action: 'Sign out',
      danger: true,
    });
    if (confirmed) await attempt(dispatch(signOut()));
  };
  return (
    <RowGroup title="Account">
      <LanguageRow />
      <Row
        icon="lock-reset"
        title="Change password"
        subtitle="Signs out your other devices"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Row
        icon="devices"
        title="Devices"
        subtitle={devices ? `${devices.items.length} signed in` : 'Where you are signed in'}
        onPress={() => navigation.navigate('Devices')}
      />
      <Row
        icon="shield-check"
        title="Your data"
        subtitle="What is stored, export, delete"
        onPress={() => navigation.navigate('YourData')}
      />
      <InstallRow />
      <Row
        icon="logout"
        tone="error"
        title="Sign out"
        subtitle={`Clears this ${device.noun}`}
        chevron={false}
        onPress={askToSignOut}
      />
    </RowGroup>
  );
};

export default AccountRows;
