import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useErrorToast } from '../../components/ui/useErrorToast';
import { api } from '../../services/api/client';
import { isNetworkOrServerError } from '../../services/api/errors';
import type { Schema } from '../../services/api/types';
import { pageNumberOptions } from '../../services/query/pagination';

export type StockImport = Schema<'StockImport'>;
export type RowAction = Schema<'RowAction'>;
export type ImportChanges = Schema<'PatchedStockImportUpdateRequest'>;

const PROCESSING_POLL_INTERVAL_MS = 700;
const PHOTO_POLL_INTERVAL_MS = 3000;

export const stockImportKeys = {
  list: ['stockImports', 'list'],
  getDetail: (id: string) => ['stockImports', 'detail', id] as const,
  getRows: (id: string, action: RowAction) => ['stockImports', 'rows', id, action] as const,
} as const;

function getPollInterval(stockImport: StockImport | undefined): number | false {
  if (stockImport?.status === 'processing') return PROCESSING_POLL_INTERVAL_MS;
  return Boolean(stockImport?.photos.pending_count) && PHOTO_POLL_INTERVAL_MS;
}

export function useStockImports({ subscribed }: { subscribed: boolean }) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: stockImportKeys.list,
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/stock-imports', { query: { page: pageParam }, signal }),
    staleTime: 0,
    subscribed,
  });
}

export function useStockImport(id: string) {
  return useQuery({
    queryKey: stockImportKeys.getDetail(id),
    queryFn: ({ signal }) =>
      api.get('/me/stock-imports/{stock_import_id}', { path: { stock_import_id: id }, signal }),
    refetchInterval: ({ state }) =>
      (!state.error || isNetworkOrServerError(state.error)) && getPollInterval(state.data),
  });
}

export function useImportRows(id: string, action: RowAction) {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: stockImportKeys.getRows(id, action),
    queryFn: async ({ pageParam, signal }) => {
      const page = await api.get('/me/stock-imports/{stock_import_id}/rows', {
        path: { stock_import_id: id },
        query: { action, page: pageParam },
        signal,
      });
      return { ...page, results: page.results.map((row) => ({ ...row, id: `${row.position}` })) };
    },
    // Each correction rebuilds the rows.
    gcTime: 0,
  });
}

/** A request that answers with the import's new state. A failure is shown as a toast. */
function useImportMutation<Variables = void>(
  id: string,
  sendRequest: (variables: Variables) => Promise<StockImport>,
) {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const queryKey = stockImportKeys.getDetail(id);
  return useMutation({
    mutationFn: sendRequest,
    async onSuccess(stockImport) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, stockImport);
    },
    onError(error) {
      showError(error);
      // The request may have arrived, or the import may have expired.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useUpdateImport(id: string) {
  return useImportMutation(id, (body: ImportChanges) =>
    api.patch('/me/stock-imports/{stock_import_id}', { path: { stock_import_id: id }, body }),
  );
}

export function useCommitImport(id: string) {
  return useImportMutation(id, () =>
    api.post('/me/stock-imports/{stock_import_id}/commit', { path: { stock_import_id: id } }),
  );
}

export function useRetryPhotos(id: string) {
  return useImportMutation(id, () =>
    api.post('/me/stock-imports/{stock_import_id}/retry-photos', { path: { stock_import_id: id } }),
  );
}

export function useDiscardImport(id: string) {
  const showError = useErrorToast();
  return useMutation({
    mutationFn: () =>
      api.delete('/me/stock-imports/{stock_import_id}', { path: { stock_import_id: id } }),
    onError: showError,
  });
}
