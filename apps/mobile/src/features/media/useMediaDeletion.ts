import { deleteMediaItem } from './mediaEdits';
import { isFailed, isUploaded, type MediaItem } from './mediaItems';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useToast } from '../../components/ui/Toast';

type DeletionContext = { listingId: string; photos: MediaItem[]; isListingActive: boolean };

/** Returns a function that deletes an item once the user has confirmed it. */
export function useMediaDeletion({ listingId, photos, isListingActive }: DeletionContext) {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async (item: MediaItem) => {
    const uploadedPhotos = photos.filter(isUploaded);
    if (isListingActive && uploadedPhotos.length === 1 && uploadedPhotos[0]?.id === item.id) {
      const message = 'A published listing needs at least one photo. Add another one first.';
      showToast({ tone: 'error', message });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${item.type}?`,
      message: isFailed(item) ? 'It hasn’t been uploaded.' : 'It will be taken off this listing.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await deleteMediaItem(listingId, item);
  };
}
