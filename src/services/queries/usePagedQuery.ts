import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/services/apis/pagination';

export type PagedQueryResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

type PagedQueryOptions<PageData> = Omit<
  UseInfiniteQueryOptions<PageData, Error, InfiniteData<PageData>, QueryKey, number>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> & {
  /** `page` starts at 1. */
  fetchPage: (page: number, signal: AbortSignal) => Promise<PageData>;
};

/** An infinite query over a route that takes `page`. `getUniqueItems` flattens its data. */
export function usePagedQuery<PageData extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<PageData>): UseInfiniteQueryResult<InfiniteData<PageData>> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: (lastPage, _pages, lastPageNumber) =>
      lastPage.hasMore ? lastPageNumber + 1 : undefined,
  });
}
