/** The core of an `infiniteQuery` over `{ items, next }`. `request` maps its argument to a call. */
export const paged = (request) => ({
  infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
  query: ({ queryArg, pageParam }) => {
    const { params, ...config } = request(queryArg);
    return { ...config, params: { ...params, cursor: pageParam ?? undefined } };
  },
});

export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];
