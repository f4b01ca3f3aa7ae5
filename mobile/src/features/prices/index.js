import PricesScreen from './screens/PricesScreen';

export { useTicketTypes } from './pricesApi';

export default {
  screens: [
    { name: 'Prices', tab: 'Events', path: 'events/:eventId/prices', component: PricesScreen },
  ],
  keptEndpoints: ['ticketTypes', 'priceChanges'],
};
