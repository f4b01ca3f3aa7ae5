import WorkScreen from './screens/WorkScreen';

export { default as WorkRow } from './components/WorkRow';
export { useWork } from './workApi';

export default {
  screens: [{ name: 'YourWork', tab: 'Profile', path: 'profile/work', component: WorkScreen }],
  keptEndpoints: ['work'],
};
