import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import {
  enqueueRequest,
  useOutboxEntries,
  useOutboxResponseHandler,
} from '../../services/outbox/outbox';
import { fetchAllPages } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';

export type SavedSearch = Schema<'SavedSearch'>;
type SavedSearchChanges = Schema<'PatchedSavedSearchUpdateRequest'>;

export const SAVED_SEARCH_RESOURCE_PREFIX = 'saved-search:';
const SAVED_SEARCHES_KEY = ['saved-searches'] as const;

const getResourceKey = (search: SavedSearch) => `${SAVED_SEARCH_RESOURCE_PREFIX}${search.id}`;

/** A user has at most 25 searches, so the list loads every page. */
function fetchSavedSearches(signal: AbortSignal): Promise<SavedSearch[]> {
  return fetchAllPages((page) => api.get('/me/saved-searches', { query: { page }, signal }));
}

/** The user's searches, with the edits and deletions that are still in the outbox applied. */
export function useSavedSearches() {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: SAVED_SEARCHES_KEY,
    queryFn: ({ signal }) => fetchSavedSearches(signal),
    enabled: useIsSignedIn(),
    gcTime: Infinity,
    meta: { persist: true, liveTopic: 'saved-searches' },
  });

  // Without this, a switch would show its old value between the response and the refetch.
  useOutboxResponseHandler((entry, data) => {
    if (!entry.resourceKey.startsWith(SAVED_SEARCH_RESOURCE_PREFIX)) return;
    const replacement = entry.method === 'delete' ? [] : [data as SavedSearch];
    queryClient.setQueryData<SavedSearch[]>(SAVED_SEARCHES_KEY, (searches) =>
      searches?.flatMap((search) =>
        getResourceKey(search) === entry.resourceKey ? replacement : [search],
      ),
    );
  });

  const outboxEntries = useOutboxEntries();
  const searches = (query.data ?? []).flatMap((search) => {
    const entries = outboxEntries.filter((entry) => entry.resourceKey === getResourceKey(search));
    if (entries.some((entry) => entry.method === 'delete')) return [];
    const changes: SavedSearchChanges = Object.assign({}, ...entries.map((entry) => entry.body));
    return [{ ...search, ...changes, hasQueuedChanges: entries.length > 0 }];
  });

  return { query, searches };
}

export function useSavedSearch(searchId: string) {
  return useQuery({
    queryKey: [...SAVED_SEARCHES_KEY, searchId],
    queryFn: ({ signal }) =>
      api.get('/me/saved-searches/{search_id}', { path: { search_id: searchId }, signal }),
    // A cached copy would carry the match count of an earlier alert.
    gcTime: 0,
  });
}

export function useCreateSavedSearch() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'SavedSearchCreateRequest'>) =>
      api.post('/me/saved-searches', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY }),
  });
}

export function useMarkSavedSearchViewed() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (searchId: string) =>
      api.post('/me/saved-searches/{search_id}/mark-viewed', { path: { search_id: searchId } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY }),
  });
}

export function enqueueSavedSearchChange(search: SavedSearch, changes: SavedSearchChanges) {
  return enqueueRequest({
    resourceKey: getResourceKey(search),
    mergeKey: getResourceKey(search),
    method: 'patch',
    url: `/me/saved-searches/${search.id}`,
    body: changes,
    description: `Changes to ${search.name}`,
    isBlocking: false,
    invalidates: [SAVED_SEARCHES_KEY],
  });
}

export function enqueueSavedSearchDeletion(search: SavedSearch) {
  return enqueueRequest({
    resourceKey: getResourceKey(search),
    method: 'delete',
    url: `/me/saved-searches/${search.id}`,
    description: `Delete ${search.name}`,
    invalidates: [SAVED_SEARCHES_KEY],
  });
}
