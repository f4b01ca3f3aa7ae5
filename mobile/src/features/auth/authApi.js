import { api } from '../../api/api';

export const { useInvitationPreviewQuery, useSignInOptionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    signInOptions: build.query({
      query: (baseURL) => ({ url: '/auth/options', baseURL, anonymous: true }),
    }),
    invitationPreview: build.query({
      query: ({ token, serverUrl }) => ({
        method: 'POST',
        url: '/auth/invitation-preview',
        baseURL: serverUrl,
        data: { token },
        anonymous: true,
      }),
    }),
  }),
});
