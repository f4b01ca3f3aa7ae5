import EventsScreen from './screens/EventsScreen';

export { default as EventCover } from './components/EventCover';
export { useListedEarlier } from './eventsApi';

export default {
  screens: [{ name: 'Events', tab: 'Events', path: 'events', component: EventsScreen }],
  keptEndpoints: ['eventList', 'totals'],
};
