import EventsScreen from './screens/EventsScreen';

export default {
  screens: [{ name: 'Events', tab: 'Events', path: 'events', component: EventsScreen }],
  keptEndpoints: ['eventList'],
};
