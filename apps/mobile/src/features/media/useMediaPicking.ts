import { useState } from 'react';

import { findVideoError, type ListingMediaType, MAX_COUNTS, MAX_VIDEO_SECONDS } from './limits';
import type { MediaItem } from './mediaItems';
import { addUploads, setPickDestination } from './queue/uploadStore';
import type { Action } from '../../components/ui/types';
import { reportError } from '../../services/crashReports';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { useHandOffs } from '../../services/device/handOffs';
import type { PickedFile, PickRequest } from '../../services/device/mediaPicker';

/** Sorts after the items that have not loaded, whose orders are unknown but far lower. */
const ORDER_AFTER_UNLOADED_ITEMS = 1000;

type PickError = { message: string; action?: Action };

export type PickTarget = {
  listingId: string;
  type: ListingMediaType;
  /** The listing's items of this type, in order. */
  items: MediaItem[];
  unloadedCount?: number;
};

/** Adds files of one type to a listing, within the limits. */
export function useMediaPicking({ listingId, type, items, unloadedCount = 0 }: PickTarget) {
  const { mediaPicker, fileStorage } = useDeviceServices();
  const { openSettings } = useHandOffs();
  const [activeSource, setActiveSource] = useState<PickRequest['source'] | null>(null);
  const [error, setError] = useState<PickError | null>(null);
  const freeCount = MAX_COUNTS[type] - items.length - unloadedCount;
  const minOrder = unloadedCount > 0 ? ORDER_AFTER_UNLOADED_ITEMS : 0;
  const destination = {
    listingId,
    type,
    order: Math.max(minOrder, ...items.map(({ order }) => order + 1)),
  };

  async function findFileError({ uri, durationSeconds }: PickedFile) {
    if (type !== 'video') return null;
    return findVideoError({ durationSeconds, sizeBytes: await fileStorage.getSize(uri) });
  }

  async function addFiles(files: PickedFile[]) {
    const fileErrors = await Promise.all(files.map(findFileError));
    const validFiles = files.filter((_file, index) => !fileErrors[index]);
    // Some Android pickers ignore the selection limit.
    addUploads(destination, validFiles.slice(0, freeCount));
    const message =
      validFiles.length > freeCount
        ? `A listing can have up to ${MAX_COUNTS[type]} ${type}s, so we added the first ${freeCount}.`
        : fileErrors.find(Boolean);
    if (message) setError({ message });
  }

  async function pickFiles(source: PickRequest['source']) {
    setError(null);
    setActiveSource(source);
    setPickDestination(destination);
    try {
      const result = await mediaPicker.pick({
        type,
        source,
        maxCount: freeCount,
        maxDurationSeconds: MAX_VIDEO_SECONDS,
      });
      if (result.status === 'picked') await addFiles(result.files);
      else {
        setError({
          message: 'Camera access is off. Turn it on in Settings, or choose from your library.',
          action: { label: 'Settings', onPress: openSettings },
        });
      }
    } catch (pickError) {
      reportError(pickError);
      setError({ message: `We couldn’t get that from your ${source}. Please try again.` });
    } finally {
      setPickDestination(null);
      setActiveSource(null);
    }
  }

  return { pickFiles, activeSource, error, isFull: freeCount <= 0 };
}
