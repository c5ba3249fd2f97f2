import {
  focusManager,
  onlineManager,
  type QueryClient,
  useIsRestoring,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { findNextEntry, type OutboxEntry } from './entries';
import { discardOutboxEntry, getOutboxEntries, updateOutboxEntry, useOutboxStore } from './outbox';
import { getIsSignedIn, useSessionStore } from '../../store/session';
import { httpClient } from '../api/client';
import {
  ApiError,
  describeError,
  hasStatus,
  isNetworkError,
  isRetryableError,
  normalizeError,
} from '../api/errors';
import { calculateBackoffMs } from '../backoff';
import { reportError } from '../crashReports';

/** Resolves once the server has accepted or refused `entry`, and rejects when it should be retried. */
async function sendEntry(entry: OutboxEntry): Promise<void> {
  // On a device that cannot store the entry, sending it is the only way to keep it.
  await updateOutboxEntry(entry.id, { wasAttempted: true }).catch(reportError);
  const isStillQueued = () => getOutboxEntries().some(({ id }) => id === entry.id);
  if (!isStillQueued()) return;
  try {
    const { method, url, body } = entry;
    const { data } = await httpClient.request({ method, url, data: body });
    if (isStillQueued()) useOutboxStore.setState({ lastResponse: { entry, data } });
  } catch (cause) {
    const error = normalizeError(cause);
    if (!(error instanceof ApiError) || isRetryableError(error)) throw error;
    const isAlreadyDeleted = entry.method === 'delete' && hasStatus(error, 404);
    if (!isAlreadyDeleted) {
      const refusal = { message: describeError(error), fieldErrors: error.fieldErrors };
      return updateOutboxEntry(entry.id, { refusal });
    }
  }
  await discardOutboxEntry(entry.id);
}

function findSendableEntry(skippedResourceKeys: ReadonlySet<string>): OutboxEntry | undefined {
  if (!getIsSignedIn() || !onlineManager.isOnline()) return undefined;
  return findNextEntry(getOutboxEntries(), skippedResourceKeys);
}

/** Sends all that can be sent, one request at a time. Resolves to false if any must be retried. */
async function sendEntries(queryClient: QueryClient): Promise<boolean> {
  const failedResourceKeys = new Set<string>();
  let entry: OutboxEntry | undefined;
  while ((entry = findSendableEntry(failedResourceKeys))) {
    try {
      await sendEntry(entry);
      entry.invalidates?.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    } catch (error) {
      reportError(error);
      if (isNetworkError(error)) return false;
      failedResourceKeys.add(entry.resourceKey);
    }
  }
  return failedResourceKeys.size === 0;
}

function startOutboxSender(queryClient: QueryClient): () => void {
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushOutbox(): Promise<void> {
    if (isSending || isStopped) return;
    clearTimeout(retryTimer);
    isSending = true;
    // Lets the caller finish queueing, so that its requests can merge.
    await Promise.resolve();
    const isComplete = await sendEntries(queryClient);
    isSending = false;
    failureCount = isComplete ? 0 : failureCount + 1;
    if (isStopped) return;
    if (!isComplete) retryTimer = setTimeout(flushOutbox, calculateBackoffMs(failureCount));
    // An entry may have been queued between the last check in sendEntries and this line.
    else if (findSendableEntry(new Set())) void flushOutbox();
  }

  const unsubscribers = [useOutboxStore, useSessionStore, onlineManager, focusManager].map(
    (source) => source.subscribe(() => void flushOutbox()),
  );
  void flushOutbox();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** Replays the outbox whenever the user is signed in and online. Mount it once. */
export function useOutboxSender(): void {
  const queryClient = useQueryClient();
  // Response handlers update the cache, so it must be loaded first.
  const isCacheRestoring = useIsRestoring();

  useEffect(
    () => (isCacheRestoring ? undefined : startOutboxSender(queryClient)),
    [isCacheRestoring, queryClient],
  );
}
