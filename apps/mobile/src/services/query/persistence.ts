import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { CACHE_KEYS } from '../storage';

export const MAX_RECENT_QUERY_COUNT = 30;
/** Android writes a larger AsyncStorage entry, but cannot read one of 2 MB back. */
export const MAX_CACHE_BYTES = 1_900_000;

/**
 * The stored format's version. A mismatch discards the offline watch list and drafts, so a release
 * that raises it must convert the earlier format in the persister's `deserialize`.
 */
const CACHE_VERSION = '1';

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  if (!isInfiniteData(data)) return query;
  const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data: firstPage } };
}

/** A failed refresh must not be restored as an error: the data from before it is still useful. */
function clearError(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps each query, in order, that still fits in MAX_CACHE_BYTES. */
function limitSize(queries: StoredQuery[]): StoredQuery[] {
  const encoder = new TextEncoder();
  let freeBytes = MAX_CACHE_BYTES;
  return queries.filter((query) => {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > freeBytes) return false;
    freeBytes -= byteCount;
    return true;
  });
}

export function serializeCache(client: PersistedClient): string {
  const { queries } = client.clientState;
  const permanentQueries = queries.filter((query) => query.meta?.persist === true);
  const recentQueries = queries
    .filter((query) => query.meta?.persist === 'recent')
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_RECENT_QUERY_COUNT)
    .map(keepFirstPage);
  const storedQueries = limitSize([...permanentQueries, ...recentQueries].map(clearError));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: storedQueries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: CACHE_KEYS.queries,
  serialize: serializeCache,
});

/** Changes when a stored query is added, removed or given new data. */
function getRevision({ clientState }: PersistedClient): string {
  return clientState.queries
    .map(({ queryHash, state }) => `${queryHash} ${state.dataUpdateCount} ${state.dataUpdatedAt}`)
    .join();
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  let storedRevision: string | undefined;

  // TanStack Query calls this on every event of every query, stored or not.
  function persistChangedClient(client: PersistedClient) {
    const revision = getRevision(client);
    if (revision === storedRevision) return;
    storedRevision = revision;
    return persister.persistClient(client);
  }

  return {
    persister: { ...persister, persistClient: persistChangedClient },
    maxAge: Infinity,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        Boolean(query.meta?.persist) && query.state.data !== undefined,
    },
  };
}

/** Drops all cached data, in memory and on the device. It starts no refetch. */
export async function clearCache(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => query.reset());
  // This also cancels the throttled writes that still hold the old data.
  await persister.removeClient();
}
