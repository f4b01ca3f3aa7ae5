import { catchUpReplies } from '../live/catchUpReplies';
import { LIST } from './eventsApi';
import EventsScreen from './screens/EventsScreen';

export default {
  screens: [{ name: 'Events', tab: 'Events', path: 'events', component: EventsScreen }],
  middleware: [catchUpReplies(LIST)],
  keptEndpoints: ['eventList'],
};
