import ChannelScreen from './screens/ChannelScreen';
import DashboardScreen from './screens/DashboardScreen';
import SalesScreen from './screens/SalesScreen';

export default {
  screens: [
    { name: 'Dashboard', tab: 'Events', path: 'events/:eventId', component: DashboardScreen },
    {
      name: 'Channel',
      tab: 'Events',
      path: 'events/:eventId/channels/:channel',
      component: ChannelScreen,
    },
    { name: 'Sales', tab: 'Events', path: 'events/:eventId/sales', component: SalesScreen },
  ],
  keptEndpoints: ['eventSales'],
};
