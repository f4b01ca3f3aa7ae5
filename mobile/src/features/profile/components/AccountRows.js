import { t } from '@event-sales/core/language';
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
      title: t('Sign out?'),
      message: t(
        '{device, select, browser {Your figures and alerts are removed from this browser.} other {Your figures and alerts are removed from this phone.}} They stay safe on the server.',
        { device: device.noun },
      ),
      action: t('Sign out'),
      danger: true,
    });
    if (confirmed) await attempt(dispatch(signOut()));
  };
  return (
    <RowGroup title={t('Account')}>
      <LanguageRow />
      <Row
        icon="lock-reset"
        title={t('Change password')}
        subtitle={t('Signs out your other devices')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Row
        icon="devices"
        title={t('Devices')}
        subtitle={
          devices
            ? t('{count} signed in', { count: devices.items.length })
            : t('Where you are signed in')
        }
        onPress={() => navigation.navigate('Devices')}
      />
      <Row
        icon="shield-check"
        title={t('Your data')}
        subtitle={t('What is stored, export, delete')}
        onPress={() => navigation.navigate('YourData')}
      />
      <InstallRow />
      <Row
        icon="logout"
        tone="error"
        title={t('Sign out')}
        subtitle={t('{device, select, browser {Clears this browser} other {Clears this phone}}', {
          device: device.noun,
        })}
        chevron={false}
        onPress={askToSignOut}
      />
    </RowGroup>
  );
};

export default AccountRows;
