import DoorScreen from './screens/DoorScreen';
import { forgetUnanswered } from './useAdmissions';

export { default as Arrivals } from './components/Arrivals';
export { default as DoorDuty } from './components/DoorDuty';

export default {
  screens: [
    {
      name: 'Door',
      tab: 'Events',
      path: 'events/:eventId/door',
      component: DoorScreen,
      options: { fullScreen: true },
    },
  ],
  keptEndpoints: ['arrivals'],
  onSignOut: [forgetUnanswered],
};
