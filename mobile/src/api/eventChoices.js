import { api } from './api';

const FIRST_PAGE = { when: 'upcoming' };

const pageAfter = ({ next }, _pages, params) => {
  const { when } = params ?? FIRST_PAGE;
  if (next) return { when, cursor: next };
  return when === 'upcoming' ? { when: 'past' } : null;
};

/** Upcoming events, soonest first, and then past ones, latest first. */
export const { useEventChoicesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    eventChoices: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: pageAfter },
      query: ({ pageParam }) => ({ url: '/events', params: pageParam ?? FIRST_PAGE }),
    }),
  }),
});
