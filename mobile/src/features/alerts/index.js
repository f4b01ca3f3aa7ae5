import { notifications } from '../../services/notifications';
import AlertFeed from './AlertFeed';
import alerts from './alertsSlice';
import AlertsScreen from './screens/AlertsScreen';
import FollowingScreen from './screens/FollowingScreen';

export { default as FollowButton } from './components/FollowButton';
export { default as FollowingSection } from './components/FollowingSection';

export default {
  screens: [
    { name: 'Following', tab: 'Profile', path: 'profile/following', component: FollowingScreen },
    { name: 'Alerts', tab: 'Profile', path: 'profile/alerts', component: AlertsScreen },
  ],
  reducers: { alerts },
  keptSlices: ['alerts'],
  whileSignedIn: [AlertFeed],
  onSignOut: [notifications.clear],
};
