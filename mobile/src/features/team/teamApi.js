import { api } from '../../api/api';
import { paged } from '../../api/paging';

const providesTags = ['Team'];
const invalidatesTags = (_result, error) => (error ? [] : ['Team']);

const assignmentUrl = ({ membershipId, eventId }) =>
  `/memberships/${membershipId}/assignments/${eventId}`;

const invitations =
  (action) =>
  ({ organizationId, ...data }) => ({
    method: 'POST',
    url: `/organizations/${organizationId}/invitations/${action}`,
    data,
  });

// Ticks follow one another faster than replies come.
const showAtOnce = ({ eventId, changes }, { dispatch, queryFulfilled }) => {
  const byMember = new Map(changes.map(({ membershipId, ...fields }) => [membershipId, fields]));
  const { undo } = dispatch(
    api.util.updateQueryData('eventTeam', eventId, ({ items }) => {
      for (const person of items) Object.assign(person, byMember.get(person.id));
    }),
  );
  queryFulfilled.catch(undo);
};

const teamApi = api.enhanceEndpoints({ addTagTypes: ['Team'] }).injectEndpoints({
  endpoints: (build) => {
    const list = (request) => build.infiniteQuery({ ...paged(request), providesTags });
    const change = (query) => build.mutation({ query, invalidatesTags });
    return {
      teamMembers: list(({ organizationId, search, ...filters }) => ({
        url: `/organizations/${organizationId}/members`,
        params: { search: search || undefined, ...filters },
      })),
      teamInvitations: list((id) => ({ url: `/organizations/${id}/invitations` })),
      teamMember: build.query({ query: (id) => `/memberships/${id}`, providesTags }),
      teamMemberEvents: list((id) => ({ url: `/memberships/${id}/events` })),
      teamMemberTickets: list((id) => ({ url: `/memberships/${id}/tickets` })),
      assignableEvents: build.query({ query: (id) => `/organizations/${id}/assignable-events` }),
      eventTeam: build.query({ query: (id) => `/events/${id}/team`, providesTags }),
      invitationOutcomes: build.query({ query: invitations('preview'), providesTags }),

      // The server knows a repeated invitation by its content, so this needs no key.
      invitePeople: change(invitations('batch')),
      addInvitationLink: build.mutation({
        query: (id) => ({ method: 'POST', url: `/invitations/${id}/links` }),
      }),
      changeEventTeam: build.mutation({
        query: ({ eventId, ...data }) => ({
          method: 'PATCH',
          url: `/events/${eventId}/team`,
          data,
        }),
        onQueryStarted: showAtOnce,
        invalidatesTags: (_reply, _error, { eventId: id }) => ['Team', { type: 'Event', id }],
      }),
      revokeInvitation: change((id) => ({ method: 'DELETE', url: `/invitations/${id}` })),
      changeMember: change(({ id, ...data }) => ({
        method: 'PATCH',
        url: `/memberships/${id}`,
        data,
      })),
      assignMember: change(({ membershipId, eventId, ...data }) => ({
        method: 'PUT',
        url: assignmentUrl({ membershipId, eventId }),
        data,
      })),
      unassignMember: change((ids) => ({ method: 'DELETE', url: assignmentUrl(ids) })),
    };
  },
});

export const {
  useAddInvitationLinkMutation,
  useAssignMemberMutation,
  useAssignableEventsQuery,
  useChangeEventTeamMutation,
  useChangeMemberMutation,
  useEventTeamQuery,
  useInvitationOutcomesQuery,
  useInvitePeopleMutation,
  useLazyEventTeamQuery,
  useLazyTeamMemberQuery,
  useRevokeInvitationMutation,
  useTeamInvitationsInfiniteQuery,
  useTeamMemberEventsInfiniteQuery,
  useTeamMemberQuery,
  useTeamMemberTicketsInfiniteQuery,
  useTeamMembersInfiniteQuery,
  useUnassignMemberMutation,
} = teamApi;
