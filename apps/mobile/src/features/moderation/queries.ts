import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '../../components/ui/Toast';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { api } from '../../services/api/client';
import { pageNumberOptions } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';

export function useBlockedSellers() {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: ['blocked-sellers'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/blocked-sellers', { query: { page: pageParam }, signal }),
    enabled: useIsSignedIn(),
    meta: { liveTopic: 'blocks' },
  });
}

function useBlockMutation(sendRequest: (id: string) => Promise<unknown>, successMessage: string) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      showToast({ message: successMessage });
      // A block changes every list of listings, alerts and responses.
      void queryClient.invalidateQueries();
    },
    onError: showError,
  });
}

export function useBlockSeller() {
  return useBlockMutation(
    (sellerId) => api.post('/me/blocked-sellers', { body: { seller_id: sellerId } }),
    'Seller blocked',
  );
}

export function useUnblockSeller() {
  return useBlockMutation(
    (blockId) => api.delete('/me/blocked-sellers/{block_id}', { path: { block_id: blockId } }),
    'Seller unblocked',
  );
}
