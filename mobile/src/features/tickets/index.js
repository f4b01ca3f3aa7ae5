import GenerateTicketScreen from './screens/GenerateTicketScreen';
import GuestListScreen from './screens/GuestListScreen';
import OrderScreen from './screens/OrderScreen';
import TicketsScreen from './screens/TicketsScreen';

export { whyNoMore } from './allowance';
export { default as OrderList } from './components/OrderList';
export { default as OrderState } from './components/OrderState';
export { default as TicketRow } from './components/TicketRow';
export { default as VoidButton } from './components/VoidButton';
export { useHasOrders, useOrder } from './ticketsApi';
export { describeCheckIn, describeTurnout, holderOf } from './wording';

const ofEvent = (name, path, component) => ({
  name,
  tab: 'Events',
  path: `events/:eventId/${path}`,
  component,
});

export default {
  screens: [
    ofEvent('GenerateTicket', 'generate', GenerateTicketScreen),
    ofEvent('GuestList', 'guests', GuestListScreen),
    ofEvent('Tickets', 'tickets', TicketsScreen),
    ofEvent('Order', 'orders/:orderId', OrderScreen),
  ],
};
