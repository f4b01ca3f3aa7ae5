import { t } from '@event-sales/core/language';

import { paged } from '../../api/paging';
import { profileApi, storeReplyAsProfile } from '../../api/profileApi';
import { repeatable } from '../../sync';

const call = (method, url) => (data) => ({ method, url, data });
const onSuccess = (tag) => (_result, error) => (error ? [] : [tag]);

export const {
  useChangeEmailMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
  useDevicesQuery,
  useExportPersonalDataMutation,
  useLeaveOrganizationMutation,
  useMyEventsInfiniteQuery,
  useResumeShopKeyMutation,
  useRevokeShopKeyMutation,
  useShopKeysQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
  useUpdateOrganizationMutation,
} = profileApi.enhanceEndpoints({ addTagTypes: ['Devices', 'ShopKeys'] }).injectEndpoints({
  endpoints: (build) => ({
    changeEmail: build.mutation({
      query: call('PUT', '/profile/email'),
      onQueryStarted: storeReplyAsProfile,
    }),
    changePassword: build.mutation({
      query: call('PUT', '/profile/password'),
      invalidatesTags: onSuccess('Devices'),
    }),
    deleteAccount: build.mutation({ query: call('POST', '/profile/delete') }),
    exportPersonalData: build.mutation({ query: call('GET', '/profile/export') }),

    devices: build.query({ query: () => '/profile/devices', providesTags: ['Devices'] }),
    signOutDevice: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/profile/devices/${id}` }),
      invalidatesTags: ['Devices'],
    }),
    signOutOtherDevices: build.mutation({
      query: call('DELETE', '/profile/devices'),
      invalidatesTags: ['Devices'],
    }),

    // A change of access also changes a seller's events, hence the tag.
    myEvents: build.infiniteQuery({
      ...paged((id) => ({ url: `/memberships/${id}/events` })),
      providesTags: ['Profile'],
    }),
    updateOrganization: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/organizations/${id}`, data }),
      invalidatesTags: onSuccess('Profile'),
    }),
    leaveOrganization: build.mutation({
      query: (id) => ({ method: 'POST', url: `/organizations/${id}/leave` }),
      invalidatesTags: onSuccess('Profile'),
    }),

    shopKeys: build.query({
      query: (id) => `/organizations/${id}/shop-keys`,
      providesTags: ['ShopKeys'],
    }),
    revokeShopKey: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/shop-keys/${id}` }),
      invalidatesTags: ['ShopKeys', 'Profile'],
    }),
    resumeShopKey: build.mutation({
      query: (id) => ({ method: 'POST', url: `/shop-keys/${id}/resume` }),
      invalidatesTags: ['ShopKeys', 'Profile'],
    }),
  }),
});

export const useCreateShopKey = repeatable('createShopKey', {
  query: ({ id, ...data }) => ({ url: `/organizations/${id}/shop-keys`, data }),
  invalidatesTags: ['ShopKeys'],
  describe: ({ name }) => t('Shop key {name}', { name }),
});
