import GeneratedTicketsScreen from './screens/GeneratedTicketsScreen';
import GenerateTicketScreen from './screens/GenerateTicketScreen';

export { default as TicketRow } from './components/TicketRow';
export { default as VoidButton } from './components/VoidButton';

export default {
  screens: [
    {
      name: 'GenerateTicket',
      tab: 'Events',
      path: 'events/:eventId/generate',
      component: GenerateTicketScreen,
    },
    {
      name: 'GeneratedTickets',
      tab: 'Events',
      path: 'events/:eventId/tickets',
      component: GeneratedTicketsScreen,
    },
  ],
};
