import EventTeamScreen from './screens/EventTeamScreen';
import InviteScreen from './screens/InviteScreen';
import MemberScreen from './screens/MemberScreen';
import TeamScreen from './screens/TeamScreen';

export { default as CopiedTeam } from './components/CopiedTeam';

export default {
  screens: [
    {
      name: 'Team',
      tab: 'Team',
      path: 'team',
      component: TeamScreen,
      options: { beside: { name: 'OpenBalances' } },
    },
    { name: 'Invite', tab: 'Team', path: 'team/invite/:organizationId', component: InviteScreen },
    { name: 'Member', tab: 'Team', path: 'team/members/:membershipId', component: MemberScreen },
    { name: 'EventTeam', tab: 'Team', path: 'team/events/:eventId', component: EventTeamScreen },
    { name: 'EventTeam', tab: 'Events', path: 'events/:eventId/team', component: EventTeamScreen },
    {
      name: 'Invite',
      tab: 'Events',
      path: 'events/:eventId/invite/:organizationId',
      component: InviteScreen,
    },
  ],
  keptEndpoints: ['teamMembers', 'teamInvitations', 'teamMember', 'teamMemberEvents', 'eventTeam'],
};
