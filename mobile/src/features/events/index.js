import EventsScreen from './screens/EventsScreen';

export { default as EventCover } from './components/EventCover';
export { useListedEarlier } from './eventsApi';
export { describePriceChange } from './wording';

export default {
  screens: [{ name: 'Events', tab: 'Events', path: 'events', component: EventsScreen }],
  keptEndpoints: ['eventList', 'totals'],
};
