import BillingScreen from './screens/BillingScreen';
import StatementScreen from './screens/StatementScreen';

export default {
  screens: [
    { name: 'Billing', tab: 'Billing', path: 'billing', component: BillingScreen },
    { name: 'Statement', tab: 'Billing', path: 'billing/:statementId', component: StatementScreen },
  ],
  keptEndpoints: ['statements', 'statement'],
};
