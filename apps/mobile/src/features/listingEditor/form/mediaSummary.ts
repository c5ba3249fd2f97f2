import { isFailed, isPending, isStalled, type MediaItem } from '../../media/mediaItems';

/**
 * What publishing needs to know about a listing's media. A stalled upload normally counts as failed.
 * It counts as pending when the publication must wait anyway, for other uploads or a first photo.
 */
export function summarizeMedia(items: MediaItem[], unloadedPhotoCount: number) {
  const photos = items.filter(({ type }) => type === 'photo');
  const pendingElsewhereCount = items.filter(
    ({ status }) => status.kind === 'pendingElsewhere',
  ).length;
  const awaitsFirstPhoto =
    unloadedPhotoCount === 0 && photos.every(isFailed) && photos.some(isStalled);
  const isUploading = awaitsFirstPhoto || items.filter(isPending).length > pendingElsewhereCount;
  const isLeftOut = (item: MediaItem) => isFailed(item) && !(isUploading && isStalled(item));

  return {
    photoCount: unloadedPhotoCount + photos.filter((photo) => !isLeftOut(photo)).length,
    failedCount: items.filter(isLeftOut).length,
    pendingElsewhereCount,
    isUploading,
  };
}
