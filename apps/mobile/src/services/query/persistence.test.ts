import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import {
  createPersistOptions,
  MAX_CACHE_BYTES,
  MAX_RECENT_QUERY_COUNT,
  serializeCache,
} from './persistence';
import type { QueryMeta } from './queryClient';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function addQuery(
  client: QueryClient,
  key: string,
  meta: QueryMeta,
  data: unknown = key,
  updatedAt = 1,
) {
  client.getQueryCache().build(client, { queryKey: [key], meta });
  client.setQueryData([key], data, { updatedAt });
}

function storeAndRestore(client: QueryClient): QueryClient {
  const clientState = dehydrate(client, createPersistOptions().dehydrateOptions);
  const restoredClient = createClient();
  hydrate(
    restoredClient,
    JSON.parse(serializeCache({ buster: '', timestamp: 0, clientState })).clientState,
  );
  return restoredClient;
}

it('stores only the queries that ask for it', () => {
  const client = createClient();
  addQuery(client, 'watchlist', { persist: true });
  addQuery(client, 'enquiries', {});

  expect(storeAndRestore(client).getQueriesData({})).toEqual([[['watchlist'], 'watchlist']]);
});

it('drops the oldest recent query beyond the limit', () => {
  const client = createClient();
  for (let index = 0; index <= MAX_RECENT_QUERY_COUNT; index += 1) {
    addQuery(client, `search-${index}`, { persist: 'recent' }, index, index + 1);
  }

  const restoredClient = storeAndRestore(client);

  expect(restoredClient.getQueryData(['search-0'])).toBeUndefined();
  expect(restoredClient.getQueryData(['search-1'])).toBe(1);
});

it('drops recent queries before permanent ones to stay within the size limit', () => {
  const client = createClient();
  const largeData = 'x'.repeat(MAX_CACHE_BYTES * 0.6);
  addQuery(client, 'search', { persist: 'recent' }, largeData);
  addQuery(client, 'drafts', { persist: true }, largeData);
  addQuery(client, 'home', { persist: 'recent' });

  const restoredQueries = storeAndRestore(client).getQueriesData({});

  expect(restoredQueries.map(([queryKey]) => queryKey)).toEqual([['drafts'], ['home']]);
});

it('measures the size limit in UTF-8 bytes', () => {
  const client = createClient();
  addQuery(client, 'drafts', { persist: true }, 'ā'.repeat(MAX_CACHE_BYTES * 0.6));

  expect(storeAndRestore(client).getQueriesData({})).toEqual([]);
});

it('stores only the first page of a recent query', () => {
  const client = createClient();
  addQuery(client, 'search', { persist: 'recent' }, { pages: ['a', 'b'], pageParams: [1, 2] });

  expect(storeAndRestore(client).getQueryData(['search'])).toEqual({
    pages: ['a'],
    pageParams: [1],
  });
});

it('keeps the data of a query whose refresh failed', async () => {
  const client = createClient();
  addQuery(client, 'watchlist', { persist: true });
  await client.prefetchQuery({
    queryKey: ['watchlist'],
    queryFn: () => Promise.reject(new Error('unreachable')),
    meta: { persist: true },
  });

  expect(storeAndRestore(client).getQueryState(['watchlist'])).toMatchObject({
    data: 'watchlist',
    error: null,
  });
});

it.each([
  ['enquiries', 0],
  ['watchlist', 1],
])('after new data for %s, writes the cache %i times', async (key, expectedWriteCount) => {
  const queryClient = createClient();
  const options = { queryClient, ...createPersistOptions() };
  addQuery(queryClient, 'watchlist', { persist: true });
  addQuery(queryClient, 'enquiries', {});
  await persistQueryClientSave(options);
  jest.mocked(AsyncStorage.setItem).mockClear();

  queryClient.setQueryData([key], 'new data');
  await persistQueryClientSave(options);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(expectedWriteCount);
});
