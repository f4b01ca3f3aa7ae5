import StatisticsScreen from './screens/StatisticsScreen';

export default {
  screens: [
    {
      name: 'Statistics',
      tab: 'Events',
      path: 'events/:eventId/statistics',
      component: StatisticsScreen,
    },
  ],
  keptEndpoints: ['statistics', 'eventChoices'],
};
