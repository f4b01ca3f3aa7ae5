import InviteScreen from './screens/InviteScreen';
import MemberScreen from './screens/MemberScreen';
import TeamScreen from './screens/TeamScreen';

export default {
  screens: [
    { name: 'Team', tab: 'Team', path: 'team', component: TeamScreen },
    { name: 'Invite', tab: 'Team', path: 'team/invite/:organizationId', component: InviteScreen },
    { name: 'Member', tab: 'Team', path: 'team/members/:membershipId', component: MemberScreen },
  ],
  keptEndpoints: ['teamMembers', 'teamInvitations', 'teamMember', 'teamMemberEvents'],
};
