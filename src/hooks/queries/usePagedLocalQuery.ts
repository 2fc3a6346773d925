import { hashKey, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useServices } from '@/contexts/services';
import type { PageRange } from '@/domain/pageRange';
import type { Services } from '@/services/createServices';
import { cacheKeys } from './cacheKeys';

const DEFAULT_PAGE_SIZE = 40;

/**
 * Reads a list from the database page by page, and again after each write. `data` holds the rows of
 * all loaded pages; after `key` changes it keeps the previous rows until the new ones arrive.
 */
export function usePagedLocalQuery<Item>(
  key: Parameters<typeof cacheKeys.local>,
  loadPage: (services: Services, range: PageRange) => Promise<Item[]>,
  pageSize = DEFAULT_PAGE_SIZE,
) {
  const services = useServices();
  const { data, error, refetch, isPlaceholderData, isRefetching, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: cacheKeys.local(...key),
      queryFn: async ({ pageParam }) => ({
        dataKey: hashKey(key),
        items: await loadPage(services, { offset: pageParam, limit: pageSize }),
      }),
      initialPageParam: 0,
      getNextPageParam: (page, _pages, offset) =>
        page.items.length < pageSize ? undefined : offset + pageSize,
      placeholderData: keepPreviousData,
    });

  // A list reports its end once, so a request that arrives during a refresh waits for it.
  const isNextPageQueuedRef = useRef(false);
  function loadNextPage() {
    isNextPageQueuedRef.current = hasNextPage && isRefetching;
    if (hasNextPage && !isRefetching) void fetchNextPage({ cancelRefetch: false });
  }
  useEffect(() => {
    if (isNextPageQueuedRef.current) loadNextPage();
  });

  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    /** Identifies the `key` that `data` belongs to. As a list's React key, it resets the scroll. */
    dataKey: data?.pages[0]?.dataKey ?? '',
    error,
    refetch,
    isPlaceholderData,
    hasNextPage,
    /** Pass it as a list's `onEndReached`. */
    loadNextPage,
  };
}
