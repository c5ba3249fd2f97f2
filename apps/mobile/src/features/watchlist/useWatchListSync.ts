import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useWatchListQuery, watchListQueryOptions } from './queries';
import { syncStoredDetails } from './storedDetails';
import { WATCH_ACTION_NAME } from './WatchButton';
import { applyWatchEntry, enqueueWatch, isWatchEntry, type WatchItem } from './watchItems';
import { useToast } from '../../components/ui/Toast';
import { reportError } from '../../services/crashReports';
import { useOutboxResponseHandler } from '../../services/outbox/outbox';
import { usePendingAction } from '../../services/session/useSignInAction';

/** Keeps the watch list and its offline copies current on every screen. Mount it once. */
export function useWatchListSync(): void {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { data: items, dataUpdatedAt, isEnabled } = useWatchListQuery();

  // Handled here because after a restart the tapped card may no longer be rendered.
  usePendingAction<WatchItem>(WATCH_ACTION_NAME, (item) => {
    void enqueueWatch(item);
    showToast({ message: 'Added to your watch list' });
  });

  useOutboxResponseHandler((entry, data) => {
    if (!isWatchEntry(entry)) return;
    const { queryKey } = watchListQueryOptions;
    const state = queryClient.getQueryState(queryKey);
    queryClient.setQueryData(
      queryKey,
      applyWatchEntry(state?.data ?? [], entry, data as WatchItem),
    );
    // A failed fetch left the list incomplete, and a running one may predate this change.
    const isListCurrent = state?.status === 'success' && state.fetchStatus === 'idle';
    if (!isListCurrent) void queryClient.invalidateQueries({ queryKey });
  });

  // `dataUpdatedAt` makes each refetch retry the copies that failed.
  useEffect(() => {
    if (!items || !isEnabled) return;
    const controller = new AbortController();
    syncStoredDetails(items, controller.signal).catch(reportError);
    return () => controller.abort();
  }, [dataUpdatedAt, isEnabled, items]);
}
