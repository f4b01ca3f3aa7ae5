import { api } from '../../api/api';

export const { useShopConnectionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    shopConnection: build.query({ query: (eventId) => `/events/${eventId}/shop-connection` }),
  }),
});
