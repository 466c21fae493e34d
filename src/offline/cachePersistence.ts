import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './queryCache';
import { openUserStorage } from './userStorage';

/** A Korean character takes 3 bytes, and Android cannot read a stored value near 2 MB. */
export const MAX_CACHE_CHARACTERS = 500_000;
const MAX_PERSISTED_PAGE_COUNT = 2;
const WRITE_INTERVAL_MS = 500;

type StoredQuery = DehydratedState['queries'][number];

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages only, and stores the query as a stale success even if its last fetch failed. */
function compactQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const compactData = isPagedData(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: compactData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently loaded queries that fit in MAX_CACHE_CHARACTERS. */
export function serializeBoundedCache(client: PersistedClient) {
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  const queries = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacters) return false;
      remainingCharacters -= characterCount;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the user's cached queries and keeps storing them. Returns the function that stops it. */
export async function startCachePersistence(userId: string) {
  const storage = openUserStorage<string>(userId, 'local');
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: 'queries',
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeBoundedCache,
    storage: {
      getItem: storage.read,
      removeItem: storage.remove,
      // A throttled write can come due after sign-out.
      setItem: async (key, value) => (isStopped ? undefined : storage.write(key, value)),
    },
  });
  // An unreadable cache is discarded by the library, and the lists load from the server.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    () => undefined
  );
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted === true,
      shouldDehydrateMutation: () => false,
    },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
