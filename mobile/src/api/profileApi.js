import { api } from './api';

export const storeReplyAsProfile = async (_changes, { dispatch, getState, queryFulfilled }) => {
  // The caller shows a failure.
  const reply = await queryFulfilled.catch(() => null);
  if (!reply) return;
  // The person may have signed out while waiting.
  const store = () =>
    selectProfile(getState())?.id === reply.data.id && dispatch(storeProfile(reply.data));
  store();

  // A fetch under way may have been read before this save, and its reply would undo it on screen.
  const fetching = dispatch(profileApi.util.getRunningQueryThunk('profile'));
  if (!fetching) return;
  await fetching;
  store();
  dispatch(profileApi.util.invalidateTags(['Profile']));
};

/** The signed-in person and their roles, which navigation and most features read. */
export const profileApi = api.enhanceEndpoints({ addTagTypes: ['Profile'] }).injectEndpoints({
  endpoints: (build) => ({
    profile: build.query({ query: () => '/profile', providesTags: ['Profile'] }),
    updateProfile: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/profile', data }),
      onQueryStarted: storeReplyAsProfile,
    }),
  }),
});

export const storeProfile = (value) =>
  profileApi.util.upsertQueryEntries([{ endpointName: 'profile', arg: undefined, value }]);

export const { useProfileQuery, useUpdateProfileMutation } = profileApi;

/** The profile as last fetched, without fetching it again. */
export const useProfile = () => profileApi.endpoints.profile.useQueryState().data;

const selectProfileQuery = profileApi.endpoints.profile.select();

export const selectProfile = (state) => selectProfileQuery(state).data;

export const membershipsAs = (profile, ...roles) =>
  profile?.memberships.filter(({ role }) => roles.includes(role)) ?? [];
