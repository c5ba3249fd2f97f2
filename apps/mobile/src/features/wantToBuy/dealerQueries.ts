import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { pageNumberOptions } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';
import { useProfile } from '../account/queries';
import { OWN_LISTINGS_TOPIC } from '../myListings/queries';

const FEED_KEY = ['buyer-requests'] as const;
const LIVE_TOPIC = 'buyer-requests';

/** The categories that decide the feed, or undefined for a guest or a user who is not a dealer. */
function useDealerCategories() {
  const isSignedIn = useIsSignedIn();
  const { data: profile } = useProfile();
  return isSignedIn ? profile?.dealer?.categories : undefined;
}

export function useIsDealer(): boolean {
  return useDealerCategories() !== undefined;
}

export function useFeedRequests() {
  const categories = useDealerCategories();
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: [...FEED_KEY, 'list', categories],
    queryFn: ({ pageParam, signal }) =>
      api.get('/want-to-buy', { query: { page: pageParam }, signal }),
    meta: { liveTopic: LIVE_TOPIC },
  });
}

export function useUnansweredRequestCount(): number {
  const categories = useDealerCategories();
  const { data } = useQuery({
    queryKey: [...FEED_KEY, 'unanswered-count', categories],
    queryFn: ({ signal }) => api.get('/want-to-buy/unanswered-count', { signal }),
    enabled: categories !== undefined,
    meta: { liveTopic: LIVE_TOPIC },
  });
  return data?.unanswered_count ?? 0;
}

export function useFeedRequest(requestId: string) {
  return useQuery({
    queryKey: [...FEED_KEY, 'detail', requestId],
    queryFn: ({ signal }) =>
      api.get('/want-to-buy/{request_id}', { path: { request_id: requestId }, signal }),
    enabled: useIsSignedIn(),
  });
}

/** The dealer's active stock, with the best fit for the request first. */
export function useRankedListings(requestId: string, searchText = '') {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: [...FEED_KEY, 'listings', requestId, searchText],
    queryFn: ({ pageParam, signal }) =>
      api.get('/want-to-buy/{request_id}/listings', {
        path: { request_id: requestId },
        query: { q: searchText, page: pageParam },
        signal,
      }),
    placeholderData: keepPreviousData,
    meta: { liveTopic: OWN_LISTINGS_TOPIC },
  });
}

export function useSendResponse(requestId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'DealerResponseCreateRequest'>) =>
      api.post('/want-to-buy/{request_id}/responses', { path: { request_id: requestId }, body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: FEED_KEY }),
  });
}
