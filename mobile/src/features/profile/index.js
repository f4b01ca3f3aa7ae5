import ChangeEmailScreen from './screens/ChangeEmailScreen';
import ChangePasswordScreen from './screens/ChangePasswordScreen';
import DeleteAccountScreen from './screens/DeleteAccountScreen';
import DevicesScreen from './screens/DevicesScreen';
import EditProfileScreen from './screens/EditProfileScreen';
import OrganizationScreen from './screens/OrganizationScreen';
import ProfileScreen from './screens/ProfileScreen';
import YourDataScreen from './screens/YourDataScreen';

const screen = (name, path, component) => ({ name, tab: 'Profile', path, component });

export default {
  screens: [
    { ...screen('Profile', 'profile', ProfileScreen), options: { beside: { name: 'YourWork' } } },
    screen('EditProfile', 'profile/edit', EditProfileScreen),
    screen('ChangeEmail', 'profile/email', ChangeEmailScreen),
    screen('ChangePassword', 'profile/password', ChangePasswordScreen),
    screen('Organization', 'profile/organizations/:membershipId', OrganizationScreen),
    screen('Devices', 'profile/devices', DevicesScreen),
    screen('YourData', 'profile/data', YourDataScreen),
    screen('DeleteAccount', 'profile/delete', DeleteAccountScreen),
  ],
  keptEndpoints: ['devices', 'myEvents', 'shopKeys'],
};
