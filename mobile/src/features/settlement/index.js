import BalanceScreen from './screens/BalanceScreen';
import OpenBalancesScreen from './screens/OpenBalancesScreen';
import SettlementScreen from './screens/SettlementScreen';

export { default as OpenBalancesCard } from './components/OpenBalancesCard';
export { default as TermsRow } from './components/TermsRow';
export { useSettlement } from './settlementApi';
export { describeBalance, describeTerms } from './wording';

// Several tabs lead here, and Back returns to the one that the person came from.
const inTab = (tab, root) => [
  { name: 'Settlement', tab, path: `${root}/:eventId/settlement`, component: SettlementScreen },
  {
    name: 'Balance',
    tab,
    path: `${root}/:eventId/settlement/:membershipId`,
    component: BalanceScreen,
  },
];

export default {
  screens: [
    ...inTab('Events', 'events'),
    ...inTab('Team', 'team/events'),
    ...inTab('Profile', 'profile/work'),
    { name: 'OpenBalances', tab: 'Team', path: 'team/balances', component: OpenBalancesScreen },
  ],
  keptEndpoints: ['settlement', 'balanceHistory', 'openBalances'],
};
