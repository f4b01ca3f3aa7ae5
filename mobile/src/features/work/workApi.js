import { paged } from '../../api/paging';
import { profileApi } from '../../api/profileApi';
import { useRefetchOnChange } from '../../sync';

const { useWorkInfiniteQuery } = profileApi.injectEndpoints({
  endpoints: (build) => ({
    work: build.infiniteQuery({
      ...paged((membershipId) => ({ url: `/memberships/${membershipId}/work` })),
      // A change of access also changes which events are named.
      providesTags: ['Profile'],
    }),
  }),
});

/** The live query of one membership's months, and their `totals`. With no id it fetches nothing. */
export const useWork = (membershipId) => {
  const query = useWorkInfiniteQuery(membershipId, { skip: !membershipId });
  const { totals, liveEventIds = [] } = query.currentData?.pages[0] ?? {};
  useRefetchOnChange(query, liveEventIds, { everyMs: 2000 });
  return { query, totals };
};
