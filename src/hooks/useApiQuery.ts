import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryClient, type Page, type RefreshTopic } from '../offline/queryCache';

interface CommonOptions {
  queryKey: QueryKey;
  /** The socket events and mutations after which the query reloads. */
  refreshOn: readonly RefreshTopic[];
  enabled?: boolean;
  /** A search result is not stored offline, and stays on screen while the next one loads. */
  isSearch?: boolean;
}

const SEARCH_CACHE_TIME_MS = 60_000;

function buildQueryOptions({ queryKey, refreshOn, enabled, isSearch = false }: CommonOptions) {
  return {
    queryKey,
    enabled,
    meta: { refreshOn, isPersisted: !isSearch },
    ...(isSearch && { placeholderData: keepPreviousData, gcTime: SEARCH_CACHE_TIME_MS }),
  };
}

interface ApiQueryOptions<Data> extends CommonOptions {
  fetchData: () => Promise<Data>;
  /** Shown until the first response, such as the same record from a cached list. */
  findCachedData?: () => Data | undefined;
}

/** A cached, live query for one response. */
export function useApiQuery<Data>({
  fetchData,
  findCachedData,
  ...options
}: ApiQueryOptions<Data>) {
  return useQuery<Data>({
    ...buildQueryOptions(options),
    queryFn: fetchData,
    // Only for a new query: TanStack would also refill one that was emptied because of a 404.
    initialData: () =>
      queryClient.getQueryState(options.queryKey) ? undefined : findCachedData?.(),
    initialDataUpdatedAt: 0,
  });
}

interface PagedQueryOptions<PageData> extends CommonOptions {
  fetchPage: (cursor: string | undefined) => Promise<PageData>;
}

/** A cached, live query for a list that is paged by cursor. */
export function usePagedQuery<PageData extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<PageData>) {
  const query = useInfiniteQuery({
    ...buildQueryOptions(options),
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page: PageData) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => (pages ?? []).flatMap((page) => page.items) as PageData['items'],
    [pages]
  );
  return { query, items };
}
