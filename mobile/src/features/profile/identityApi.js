import { profileApi, storeReplyAsProfile } from '../../api/profileApi';

export const { useCancelEmailChangeMutation, useRemovePhotoMutation, useSetPhotoMutation } =
  profileApi.injectEndpoints({
    endpoints: (build) => {
      const changeOfProfile = (method, url) =>
        build.mutation({
          query: (data) => ({ method, url, data }),
          onQueryStarted: storeReplyAsProfile,
        });
      return {
        cancelEmailChange: changeOfProfile('DELETE', '/profile/pending-email'),
        setPhoto: changeOfProfile('PUT', '/profile/photo'),
        removePhoto: changeOfProfile('DELETE', '/profile/photo'),
      };
    },
  });
