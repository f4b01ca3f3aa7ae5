import ProfileScreen from './screens/ProfileScreen';

export default {
  screens: [{ name: 'Profile', tab: 'Profile', path: 'profile', component: ProfileScreen }],
};
