import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Increment when a response changes shape: a cache with another version is discarded. */
const CACHE_VERSION = '1';
/** Android cannot read an AsyncStorage value larger than 2 MB. */
export const MAX_CACHE_BYTES = 1_400_000;
const MAX_PAGES_PER_QUERY = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function trimPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGES_PER_QUERY),
    pageParams: data.pageParams.slice(0, MAX_PAGES_PER_QUERY),
  };
}

/** Keeps the data of a query whose last refresh failed, without the error. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const data = trimPages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_BYTES`. */
export function serializeCache(client: PersistedClient): string {
  const queriesByRecency = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of queriesByRecency) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/**
 * A query opts out with `meta: { isPersisted: false }`. Its age is checked here because each start
 * of the app resets `gcTime`, and each write renews the timestamp that `maxAge` reads.
 */
function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return state.data !== undefined && isRecent && meta?.isPersisted !== false;
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'komshu.queryCache',
    serialize: serializeCache,
  }),
  buster: CACHE_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
} satisfies Omit<PersistQueryClientOptions, 'queryClient'>;

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
