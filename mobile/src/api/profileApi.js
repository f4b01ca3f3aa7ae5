import { api } from './api';

export const storeReplyAsProfile = (_changes, { dispatch, queryFulfilled }) =>
  queryFulfilled.then(
    ({ data }) => dispatch(storeProfile(data)),
    // The caller shows the failure.
    () => {},
  );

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

export const selectProfile = (state) => profileApi.endpoints.profile.select()(state).data;

export const membershipsAs = (profile, ...roles) =>
  profile?.memberships.filter(({ role }) => roles.includes(role)) ?? [];
