import ChannelScreen from './screens/ChannelScreen';
import DashboardScreen from './screens/DashboardScreen';
import RankingScreen from './screens/RankingScreen';
import SaleScreen from './screens/SaleScreen';
import SalesScreen from './screens/SalesScreen';
import TaggedLinkScreen from './screens/TaggedLinkScreen';
import WallScreen from './screens/WallScreen';

const ofEvent = (name, path, component) => ({
  name,
  tab: 'Events',
  path: `events/:eventId${path}`,
  component,
});

export default {
  screens: [
    ofEvent('Dashboard', '', DashboardScreen),
    ofEvent('Channel', '/channels/:channel', ChannelScreen),
    ofEvent('Ranking', '/ranking', RankingScreen),
    ofEvent('TaggedLink', '/tagged-link', TaggedLinkScreen),
    ofEvent('Sales', '/sales', SalesScreen),
    ofEvent('Sale', '/sales/:saleId', SaleScreen),
    { ...ofEvent('Wall', '/wall', WallScreen), options: { fullScreen: true, animation: 'none' } },
  ],
  keptEndpoints: [
    'comparison',
    'eventSales',
    'liveChannel',
    'liveRanking',
    'liveTimeline',
    'sale',
    'sources',
  ],
};
