import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { restoreUploads } from './restoreUploads';
import { resetBackoff } from './retries';
import { runUploadQueue } from './runUploadQueue';
import { getUploads, removeUploads, type Upload, useUploadStore } from './uploadStore';
import { reportError } from '../../../services/crashReports';
import { useDeviceServices } from '../../../services/device/DeviceServices';
import { invalidateTopic } from '../../../services/live/useLiveUpdates';
import { useOutboxStore } from '../../../services/outbox/outbox';
import { useIsOnline } from '../../../services/query/useIsOnline';
import { getIsSignedIn, useSessionStore } from '../../../store/session';
import { OWN_LISTINGS_TOPIC } from '../../myListings/queries';
import { isListingReadyForUploads } from '../mediaEdits';

function canSend({ listingId }: Upload): boolean {
  const isDestinationReady = listingId === null || isListingReadyForUploads(listingId);
  return getIsSignedIn() && onlineManager.isOnline() && isDestinationReady;
}

function retryAllWhen(shouldRetry: boolean): void {
  if (shouldRetry) getUploads().forEach(({ id }) => resetBackoff(id));
}

/** Runs the upload queue for as long as the app does. Mount it once. */
export function useUploadQueue(): void {
  const services = useDeviceServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreUploads(services)
      .catch(reportError)
      .then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (!isRestored) return;
    const queue = runUploadQueue(services, canSend);
    const unsubscribers = [
      useOutboxStore.subscribe(queue.startReadySteps),
      useSessionStore.subscribe(queue.startReadySteps),
      onlineManager.subscribe(retryAllWhen),
      focusManager.subscribe(retryAllWhen),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queue.stop();
    };
  }, [isRestored, services]);

  useFinishedBatchRemoval();
}

/** A processed upload stays until its listing's other uploads end, to be counted in "7 of 12". */
function selectFinishedUploads({ uploads }: { uploads: Upload[] }): Upload[] {
  const busyListingIds = uploads
    .filter(({ stage, failure }) => stage !== 'processed' && !failure)
    .map(({ listingId }) => listingId);
  return uploads.filter(
    ({ stage, listingId }) => stage === 'processed' && !busyListingIds.includes(listingId),
  );
}

/** Removes finished uploads once a refetch has brought the server's copies to replace them. */
function useFinishedBatchRemoval(): void {
  const queryClient = useQueryClient();
  const finishedUploads = useUploadStore(useShallow(selectFinishedUploads));
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || finishedUploads.length === 0) return;
    const topics = new Set(
      finishedUploads.map(({ type }) => (type === 'logo' ? 'profile' : OWN_LISTINGS_TOPIC)),
    );
    void Promise.all([...topics].map((topic) => invalidateTopic(queryClient, topic))).then(() =>
      removeUploads((upload) => finishedUploads.includes(upload)),
    );
  }, [finishedUploads, isOnline, queryClient]);
}
