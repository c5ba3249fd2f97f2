import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { omitParams, type SearchPage, type SearchRequest } from './searchParams';
import { api } from '../../services/api/client';
import { pageNumberOptions } from '../../services/query/pagination';

export const MIN_SUGGESTION_QUERY_LENGTH = 2;

export type SearchEndpoint = '/listings' | '/parts';

const getResultsKey = (endpoint: SearchEndpoint) => ['search', 'results', endpoint];

/** Keeps the previous results on screen until those of a changed request arrive. */
export function useSearchResults(endpoint: SearchEndpoint, request: SearchRequest) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: [...getResultsKey(endpoint), request],
    queryFn: ({ pageParam, signal }) =>
      api.get(endpoint, { query: { ...request, page: pageParam }, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: 'recent' },
  });
}

export type SearchResultsQuery = ReturnType<typeof useSearchResults>;

/** The first page of the query's own request, never of the previous one. */
export function getCurrentPage(query: SearchResultsQuery): SearchPage | undefined {
  return query.isPlaceholderData ? undefined : query.data?.pages[0];
}

/** The state of the most recently fetched search that found something. */
export function findLastResults(queryClient: QueryClient, endpoint: SearchEndpoint) {
  return queryClient
    .getQueriesData<InfiniteData<SearchPage>>({ queryKey: getResultsKey(endpoint) })
    .filter(([, data]) => data?.pages[0]?.count)
    .flatMap(([queryKey]) => queryClient.getQueryState<InfiniteData<SearchPage>>(queryKey) ?? [])
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

/** The first page of a search, for a section of another screen. */
export function useListingPreview(request: SearchRequest) {
  return useQuery({
    queryKey: ['search', 'preview', request],
    queryFn: ({ signal }) => api.get('/listings', { query: request, signal }),
    // The device's position moves a little at most launches, which changes the request.
    placeholderData: keepPreviousData,
    meta: { persist: 'recent' },
  });
}

/** The listings behind one map pin. */
export function usePinListings(request: SearchRequest) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: ['search', 'pin-listings', request],
    queryFn: ({ pageParam, signal }) =>
      api.get('/listings', { query: { ...request, page: pageParam }, signal }),
  });
}

export function useFacets(request: SearchRequest, { enabled }: { enabled: boolean }) {
  const query = omitParams(request, ['sort']);
  return useQuery({
    queryKey: ['search', 'facets', query],
    queryFn: ({ signal }) => api.get('/listings/facets', { query, signal }),
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function usePins(request: SearchRequest) {
  const query = omitParams(request, ['sort']);
  return useQuery({
    queryKey: ['search', 'pins', query],
    queryFn: ({ signal }) => api.get('/listings/pins', { query, signal }),
    placeholderData: keepPreviousData,
  });
}

/** Each text has its own cache entry, so a slow earlier response never replaces a newer one. */
export function useSuggestions(text: string) {
  return useQuery({
    queryKey: ['search', 'suggestions', text],
    queryFn: ({ signal }) => api.get('/search/suggestions', { query: { q: text }, signal }),
    placeholderData: keepPreviousData,
    enabled: text.length >= MIN_SUGGESTION_QUERY_LENGTH,
  });
}
