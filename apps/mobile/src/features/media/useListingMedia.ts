import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useMediaEdits } from './mediaEdits';
import {
  findCover,
  isFailed,
  isStalled,
  isUploaded,
  type MediaItem,
  mergeMediaItems,
  toLocalItem,
} from './mediaItems';
import { useActivityStore } from './queue/activityStore';
import { useUploadStore } from './queue/uploadStore';
import type { Schema } from '../../services/api/types';

/** The queued uploads of a listing, or of the dealer logo when `listingId` is null. */
export function useLocalItems(listingId: string | null): MediaItem[] {
  const uploads = useUploadStore(
    useShallow((state) => state.uploads.filter((upload) => upload.listingId === listingId)),
  );
  const activities = useActivityStore(useShallow((state) => uploads.map(({ id }) => state[id])));
  return useMemo(
    () => uploads.map((upload, index) => toLocalItem(upload, activities[index])),
    [uploads, activities],
  );
}

/** A listing's photos and videos: the server's items, with this device's uploads and edits. */
export function useListingMedia(listingId: string, serverMedia: readonly Schema<'Media'>[]) {
  const localItems = useLocalItems(listingId);
  const items = mergeMediaItems(serverMedia, localItems, useMediaEdits(listingId));
  return {
    photos: items.filter(({ type }) => type === 'photo'),
    videos: items.filter(({ type }) => type === 'video'),
    coverUri: findCover(items)?.previewUri ?? null,
  };
}

/** The state of the listing's current batch of uploads, or null when it has none. */
export function useUploadProgress(listingId: string) {
  const items = useLocalItems(listingId);
  if (items.length === 0) return null;
  return {
    uploadedCount: items.filter(isUploaded).length,
    totalCount: items.length,
    failedCount: items.filter(isFailed).length,
    stalledIds: items.filter(isStalled).map(({ id }) => id),
    coverUri:
      findCover([...items].sort((left, right) => left.order - right.order))?.previewUri ?? null,
  };
}
