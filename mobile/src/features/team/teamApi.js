import { api } from '../../api/api';
import { paged } from '../../api/paging';

const providesTags = ['Team'];
const invalidatesTags = (_result, error) => (error ? [] : ['Team']);

const assignmentUrl = ({ membershipId, eventId }) =>
  `/memberships/${membershipId}/assignments/${eventId}`;

const teamApi = api.enhanceEndpoints({ addTagTypes: ['Team'] }).injectEndpoints({
  endpoints: (build) => {
    const list = (request) => build.infiniteQuery({ ...paged(request), providesTags });
    const change = (query) => build.mutation({ query, invalidatesTags });
    return {
      teamMembers: list(({ organizationId, search }) => ({
        url: `/organizations/${organizationId}/members`,
        params: { search: search || undefined },
      })),
      teamInvitations: list((id) => ({ url: `/organizations/${id}/invitations` })),
      teamMember: build.query({ query: (id) => `/memberships/${id}`, providesTags }),
      teamMemberEvents: list((id) => ({ url: `/memberships/${id}/events` })),
      teamMemberTickets: list((id) => ({ url: `/memberships/${id}/tickets` })),
      assignableEvents: build.query({ query: (id) => `/organizations/${id}/assignable-events` }),

      inviteMember: change(({ organizationId, ...data }) => ({
        method: 'POST',
        url: `/organizations/${organizationId}/invitations`,
        data,
      })),
      revokeInvitation: change((id) => ({ method: 'DELETE', url: `/invitations/${id}` })),
      changeMember: change(({ id, ...data }) => ({
        method: 'PATCH',
        url: `/memberships/${id}`,
        data,
      })),
      assignMember: change(({ quota, ...ids }) => ({
        method: 'PUT',
        url: assignmentUrl(ids),
        data: { quota },
      })),
      unassignMember: change((ids) => ({ method: 'DELETE', url: assignmentUrl(ids) })),
    };
  },
});

export const {
  useAssignMemberMutation,
  useAssignableEventsQuery,
  useChangeMemberMutation,
  useInviteMemberMutation,
  useRevokeInvitationMutation,
  useTeamInvitationsInfiniteQuery,
  useTeamMemberEventsInfiniteQuery,
  useTeamMemberQuery,
  useTeamMemberTicketsInfiniteQuery,
  useTeamMembersInfiniteQuery,
  useUnassignMemberMutation,
} = teamApi;
