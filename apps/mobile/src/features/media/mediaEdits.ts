import { useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { MediaEdits, MediaItem } from './mediaItems';
import { removeUploads, setUploadOrder } from './queue/uploadStore';
import { invalidateTopic } from '../../services/live/useLiveUpdates';
import type { OutboxEntry } from '../../services/outbox/entries';
import {
  enqueueRequest,
  getOutboxEntries,
  useOutboxEntries,
  useOutboxResponseHandler,
} from '../../services/outbox/outbox';
import { getOperation, getResourceKey } from '../myListings/ownListing';
import { OWN_LISTINGS_TOPIC } from '../myListings/queries';

/** The `context` of this module's outbox entries. */
type EditContext = { mediaEdit?: Partial<MediaEdits> };

/** Accepted edits stay here until the listing is refetched, so that the old state never flashes. */
const useAcceptedEntries = create<OutboxEntry[]>()(() => []);

const getEdit = (entry: OutboxEntry) => (entry.context as EditContext | undefined)?.mediaEdit;

/** The server may have the item even if its upload seemed not to start; a 404 counts as done. */
export async function deleteMediaItem(
  listingId: string,
  { id, type }: Pick<MediaItem, 'id' | 'type'>,
): Promise<void> {
  removeUploads((upload) => upload.id === id);
  await enqueueRequest({
    resourceKey: getResourceKey(listingId),
    method: 'delete',
    url: `/media/${id}`,
    description: `Deleting a ${type}`,
    isBlocking: false,
    context: { mediaEdit: { deletedIds: [id] } } satisfies EditContext,
  });
}

export async function reorderPhotos(listingId: string, photoIds: string[]): Promise<void> {
  setUploadOrder(photoIds);
  await enqueueRequest({
    resourceKey: getResourceKey(listingId),
    method: 'put',
    url: `/me/listings/${listingId}/photo-order`,
    body: { photo_ids: photoIds },
    description: 'New photo order',
    isBlocking: false,
    context: { mediaEdit: { photoIds } } satisfies EditContext,
  });
}

export function useMediaEdits(listingId: string): MediaEdits {
  const resourceKey = getResourceKey(listingId);
  const edits = [...useAcceptedEntries(), ...useOutboxEntries(resourceKey)]
    .filter((entry) => entry.resourceKey === resourceKey && !entry.refusal)
    .map(getEdit);
  return {
    deletedIds: edits.flatMap((edit) => edit?.deletedIds ?? []),
    photoIds: edits.findLast((edit) => edit?.photoIds)?.photoIds ?? [],
  };
}

/** False while the outbox has yet to create the draft, or to free a slot by deleting an item. */
export function isListingReadyForUploads(listingId: string): boolean {
  return !getOutboxEntries().some(
    (entry) =>
      entry.resourceKey === getResourceKey(listingId) &&
      (getOperation(entry)?.type === 'create' || (getEdit(entry)?.deletedIds && !entry.refusal)),
  );
}

/** Refetches the listing after the server accepts an edit. Mount it once. */
export function useMediaEditSync(): void {
  const queryClient = useQueryClient();
  useOutboxResponseHandler(async (entry) => {
    if (!getEdit(entry)) return;
    useAcceptedEntries.setState((entries) => [...entries, entry], true);
    await invalidateTopic(queryClient, OWN_LISTINGS_TOPIC);
    useAcceptedEntries.setState((entries) => entries.filter((other) => other !== entry), true);
  });
}
