import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { isAccessRevoked } from '../utils/queries';

export interface Page<Item> {
  results: Item[];
  next?: string | null;
}

export interface PagedQuery<Item> {
  items: Item[];
  /** False until the first page has arrived. */
  isLoaded: boolean;
  /** True while the request waits for a connection. */
  isPaused: boolean;
  isLoadingNextPage: boolean;
  hasNextPage: boolean;
  error: unknown;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
  /** Repeats the request that failed, be it the next page or a refetch. */
  retry: () => void;
}

export function getNextCursor({ next }: Page<unknown>): string | undefined {
  const cursor = next && /[?&]cursor=([^&]+)/.exec(next)?.[1];
  return cursor ? decodeURIComponent(cursor) : undefined;
}

/**
 * Pages through a generated list function. `queryKey` is its generated key:
 * `usePagedQuery(getListLeadsQueryKey(params), (cursor, signal) => listLeads({ ...params, cursor }, signal))`.
 * `firstPage` exposes what an endpoint sends beside `results`, such as counts. With `loadsAllPages`, each page is
 * followed by the next.
 */
export function usePagedQuery<ListPage extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ListPage>,
  {
    enabled = true,
    refetchInterval,
    loadsAllPages = false,
  }: { enabled?: boolean; loadsAllPages?: boolean; refetchInterval?: number | false } = {},
): PagedQuery<ListPage['results'][number]> & { firstPage: ListPage | undefined } {
  const query = useInfiniteQuery({
    // The suffix keeps paged data apart from the generated hook's single page under the same key.
    queryKey: [...queryKey, 'paged'],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: getNextCursor,
    enabled,
    refetchInterval,
  });
  const pages = isAccessRevoked(query.error) ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.results) ?? [], [pages]);
  const { fetchNextPage } = query;
  const isNextPageDue = loadsAllPages && query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;

  useEffect(() => {
    if (isNextPageDue) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [isNextPageDue, fetchNextPage, pages]);

  return {
    items,
    firstPage: pages?.[0],
    isLoaded: pages !== undefined,
    isPaused: query.isPaused,
    isLoadingNextPage: query.isFetchingNextPage,
    hasNextPage: query.hasNextPage,
    error: query.error,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetchNextPageError) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    refetch: query.refetch,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
