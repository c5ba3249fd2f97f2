import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import { pageNumberOptions } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';
import { useLongListQuery } from '../yard/useLongListQuery';

const ROOT_KEY = 'enquiries';
const QUERY_META = { liveTopic: 'enquiries', persist: 'recent' } as const;

export function useEnquiryGroups() {
  return useLongListQuery({
    queryKey: [ROOT_KEY, 'groups'],
    fetchPage: (page, signal) => api.get('/me/enquiries/by-listing', { query: { page }, signal }),
    enabled: useIsSignedIn(),
    subscribed: useIsFocused(),
    meta: QUERY_META,
  });
}

export function useListingEnquiries(listingId: string) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: [ROOT_KEY, 'listing', listingId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/enquiries', { query: { listing_id: listingId, page: pageParam }, signal }),
    enabled: useIsSignedIn(),
    meta: QUERY_META,
  });
}

export function useUnreadEnquiryCount(): number {
  const { data } = useQuery({
    queryKey: [ROOT_KEY, 'unread-count'],
    queryFn: ({ signal }) => api.get('/me/enquiries/unread-count', { signal }),
    enabled: useIsSignedIn(),
    meta: QUERY_META,
  });
  return data?.count ?? 0;
}

export function useMarkEnquiriesRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) => api.post('/me/enquiries/mark-read', { body: { ids } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [ROOT_KEY] }),
  });
}
