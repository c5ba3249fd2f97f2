import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useToast } from '../../../components/ui/Toast';
import { useErrorToast } from '../../../components/ui/useErrorToast';
import { api } from '../../../services/api/client';

const API_KEYS_QUERY_KEY = ['stockImports', 'apiKeys'];

/** A dealer has at most five keys, so the first page holds them all. */
export function useApiKeys() {
  return useQuery({
    queryKey: API_KEYS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/stock-import-keys', { signal }),
    select: (page) => page.results,
  });
}

export function useCreateApiKey() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (name: string) => api.post('/me/stock-import-keys', { body: { name } }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: API_KEYS_QUERY_KEY }),
    // The result holds the secret.
    gcTime: 0,
  });
}

export function useRevokeApiKey() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (keyId: string) =>
      api.delete('/me/stock-import-keys/{key_id}', { path: { key_id: keyId } }),
    onSuccess: () => showToast({ message: 'Key revoked' }),
    onError: showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: API_KEYS_QUERY_KEY }),
  });
}
