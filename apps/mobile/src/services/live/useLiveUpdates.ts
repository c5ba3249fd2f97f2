import { focusManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { openLiveConnection } from './liveConnection';
import { useIsSignedIn } from '../../store/session';
import { useIsOnline } from '../query/useIsOnline';
import { useSessionController } from '../session/SessionProvider';

const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);
const getIsFocused = () => focusManager.isFocused();

/** Invalidates the queries whose `meta.liveTopic` is `topic`. */
export function invalidateTopic(queryClient: QueryClient, topic: string): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.liveTopic === topic });
}

/** Refetches each query with a `meta.liveTopic` when the server announces it. Mount it once. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const { tokenManager } = useSessionController();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, getIsFocused);

  useEffect(() => {
    if (!isSignedIn || !isOnline || !isInForeground) return;
    return openLiveConnection({
      tokenManager,
      onReady: () =>
        void queryClient.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.liveTopic) }),
      onChange: (topic) => void invalidateTopic(queryClient, topic),
    });
  }, [isInForeground, isOnline, isSignedIn, queryClient, tokenManager]);
}
