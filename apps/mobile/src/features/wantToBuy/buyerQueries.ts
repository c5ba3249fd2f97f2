import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { pageNumberOptions } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';

const OWN_REQUESTS_KEY = ['want-to-buy'] as const;
const LIST_KEY = [...OWN_REQUESTS_KEY, 'list'] as const;
const LIVE_TOPIC = 'want-to-buy';

const getDetailKey = (requestId: string) => [...OWN_REQUESTS_KEY, 'detail', requestId] as const;

export function useOwnRequests() {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/want-to-buy', { query: { page: pageParam }, signal }),
    enabled: useIsSignedIn(),
    meta: { persist: 'recent', liveTopic: LIVE_TOPIC },
  });
}

export function useOwnRequest(requestId: string) {
  return useQuery({
    queryKey: getDetailKey(requestId),
    queryFn: ({ signal }) =>
      api.get('/me/want-to-buy/{request_id}', { path: { request_id: requestId }, signal }),
    enabled: useIsSignedIn(),
    // A push about a response can arrive while the socket is closed.
    staleTime: 0,
    meta: { persist: 'recent', liveTopic: LIVE_TOPIC },
  });
}

function useCacheRequest() {
  const queryClient = useQueryClient();
  return (request: Schema<'WantToBuyDetail'>) => {
    queryClient.setQueryData(getDetailKey(request.id), request);
    void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  };
}

export function useCreateRequest() {
  return useMutation({
    mutationFn: (body: Schema<'WantToBuyCreateRequest'>) => api.post('/me/want-to-buy', { body }),
    onSuccess: useCacheRequest(),
  });
}

export function useCloseRequest(requestId: string) {
  return useMutation({
    mutationFn: () =>
      api.post('/me/want-to-buy/{request_id}/close', { path: { request_id: requestId } }),
    onSuccess: useCacheRequest(),
  });
}
