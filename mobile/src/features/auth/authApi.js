import { api } from '../../api/api';

export const { useLinkPreviewQuery, useSignInOptionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    signInOptions: build.query({
      query: (baseURL) => ({ url: '/auth/options', baseURL, anonymous: true }),
    }),
    linkPreview: build.query({
      query: ({ kind, token, serverUrl }) => ({
        method: 'POST',
        baseURL: serverUrl,
        anonymous: true,
        ...(kind === 'invitation'
          ? { url: '/auth/invitation-preview', data: { token } }
          : { url: '/auth/link-preview', data: { token, kind } }),
      }),
      // The link may have been used by the time that it is opened again.
      keepUnusedDataFor: 0,
    }),
  }),
});
