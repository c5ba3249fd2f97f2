/** A draft that is submitted during its uploads is published once they have all ended. */
import { useEffect } from 'react';

import { getOperation, getResourceKey } from './ownListing';
import { getOutboxEntries, updateOutboxEntry, useOutboxStore } from '../../services/outbox/outbox';
import { getUploads, useUploadStore } from '../media/queue/uploadStore';

function hasUnfinishedUploads(resourceKey: string): boolean {
  return getUploads().some(
    ({ listingId, stage, failure }) =>
      listingId && getResourceKey(listingId) === resourceKey && stage !== 'processed' && !failure,
  );
}

function releaseNextPublication(): void {
  if (!useUploadStore.persist.hasHydrated()) return;
  const readyEntry = getOutboxEntries().find(
    (entry) =>
      entry.isDeferred &&
      getOperation(entry)?.type === 'publish' &&
      !hasUnfinishedUploads(entry.resourceKey),
  );
  // The update notifies this function again, which releases the next one.
  if (readyEntry) void updateOutboxEntry(readyEntry.id, { isDeferred: false });
}

export function useDeferredPublications(): void {
  useEffect(() => {
    const unsubscribers = [
      useUploadStore.persist.onFinishHydration(releaseNextPublication),
      useUploadStore.subscribe(releaseNextPublication),
      useOutboxStore.subscribe(releaseNextPublication),
    ];
    releaseNextPublication();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, []);
}
