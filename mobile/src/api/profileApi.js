import { api } from './api';

export const storeReplyAsProfile = async (_changes, { dispatch, getState, queryFulfilled }) => {
  // The caller shows a failure.
  const reply = await queryFulfilled.catch(() => null);
  // The person may have signed out while waiting.
  if (!reply || selectProfile(getState())?.id !== reply.data.id) return;

  // A fetch under way may have been read before this save, and its reply would undo it on screen.
  const { isLoading } = selectProfileQuery(getState());
  dispatch(storeProfile(reply.data, { ignoreEarlierFetches: true, keepRequestState: isLoading }));
  if (isLoading) dispatch(profileApi.util.invalidateTags(['Profile']));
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

export const storeProfile = (value, options) =>
  profileApi.util.upsertQueryEntries([{ endpointName: 'profile', arg: undefined, value }], options);

export const { useProfileQuery, useUpdateProfileMutation } = profileApi;

/** The profile as last fetched, without fetching it again. */
export const useProfile = () => profileApi.endpoints.profile.useQueryState().data;

const selectProfileQuery = profileApi.endpoints.profile.select();

export const selectProfile = (state) => selectProfileQuery(state).data;

export const membershipsAs = (profile, ...roles) =>
  profile?.memberships.filter(({ role }) => roles.includes(role)) ?? [];
