import FinancialReportScreen from './screens/FinancialReportScreen';

export default {
  screens: [
    {
      name: 'FinancialReport',
      tab: 'Events',
      path: 'events/:eventId/report',
      component: FinancialReportScreen,
    },
  ],
  keptEndpoints: ['report'],
};
