import ConnectShopScreen from './screens/ConnectShopScreen';

export { default as WaysIn } from './components/WaysIn';

export default {
  screens: [
    {
      name: 'ConnectShop',
      tab: 'Events',
      path: 'events/:eventId/shop',
      component: ConnectShopScreen,
    },
  ],
  keptEndpoints: ['shopConnection'],
};
