import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';

/** Queries History page by page. `data` has the `items`, and the `filter` that they match, which lags while one loads. */
export function useHistoryItems(filter) {
  const { history } = useServices();

  return useInfiniteQuery({
    queryKey: ['history', 'items', filter],
    queryFn: async ({ pageParam }) => ({
      ...(await history.listItems(filter, pageParam)),
      filter,
    }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    // The cached result of another filter could show deleted items.
    gcTime: 0,
  });
}

function mergePages({ pages }) {
  return { items: pages.flatMap(page => page.items), filter: pages[0].filter };
}
