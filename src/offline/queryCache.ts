import {
  QueryCache,
  QueryClient,
  type InfiniteData,
  type Query,
  type QueryFilters,
} from '@tanstack/react-query';

import type { TargetType } from '../services/alerts';
import { isRetryable, isUnavailable } from '../services/apiError';
import type { UpdateKind } from '../services/updates';

/** What a query's data depends on: records of a type, or the user's alerts. */
export type RefreshTopic = TargetType | 'alert';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { refreshOn: readonly RefreshTopic[]; isPersisted: boolean };
  }
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // A record that the user may no longer read must not stay on screen or on disk.
    onError: (error, query) => {
      if (isUnavailable(error)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      // The request itself finds out whether the server is reachable.
      networkMode: 'always',
      staleTime: 60_000,
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && isRetryable(error),
    },
    mutations: { networkMode: 'always' },
  },
});

const isNextPageFetch = (query: Query) => query.state.fetchMeta?.fetchMore !== undefined;

/**
 * TanStack's invalidation joins a first load, whose response can predate the change, and cancels the
 * load of a next page. So both finish first. A next page in turn cancels a reload, which is repeated.
 */
async function reloadQuery(query: Query) {
  if (query.promise && (query.state.data === undefined || isNextPageFetch(query))) {
    await query.promise.catch(() => undefined);
    if (query.state.data === undefined) return;
  }
  await queryClient.invalidateQueries({ predicate: (other) => other === query });
  if (query.isActive() && isNextPageFetch(query)) await reloadQuery(query);
}

/** Reloads the matching queries that are on screen, and marks the others stale. */
export async function reloadQueries(filters: QueryFilters = {}) {
  await Promise.all(queryClient.getQueryCache().findAll(filters).map(reloadQuery));
}

/** Reloads the queries that depend on any of `topics`. */
export function refreshTopics(topics: readonly RefreshTopic[]) {
  return reloadQueries({
    predicate: (query) => query.meta?.refreshOn.some((topic) => topics.includes(topic)) ?? false,
  });
}

/** After a change of access: drops what is off screen, and asks the server again for the rest. */
export function discardUnverifiedData() {
  queryClient.removeQueries({ type: 'inactive' });
  void reloadQueries();
}

export function readCachedItems<Item>(queryKey: readonly unknown[]): Item[] {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey });
  return lists.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
}

/** Puts the items that a cached list lacks at its start. The caller then reloads the list. */
export function prependCachedItems<Item extends { id: string }>(
  queryKey: readonly unknown[],
  items: Item[]
) {
  // A reload that began earlier would remove the items again.
  if (queryClient.getQueryData(queryKey)) void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<Page<Item>>>(queryKey, (list) => {
    const [firstPage, ...laterPages] = list?.pages ?? [];
    if (!list || !firstPage) return list;
    const cachedIds = new Set(list.pages.flatMap((page) => page.items.map(({ id }) => id)));
    const newItems = items.filter(({ id }) => !cachedIds.has(id));
    return {
      ...list,
      pages: [{ ...firstPage, items: [...newItems, ...firstPage.items] }, ...laterPages],
    };
  });
}

/** The keys of the queries that receive data from outside their screen. */
export const ALERT_LIST_KEY = ['alerts'] as const;
export const TODAY_KEY = ['today'] as const;
export const buildUpdateFeedKey = (kind: UpdateKind, studentId: string | undefined) =>
  ['updates', kind, studentId] as const;
export const buildCommentListKey = (targetId: string) => ['comments', targetId] as const;
