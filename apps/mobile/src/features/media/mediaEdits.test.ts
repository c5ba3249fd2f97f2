import { deleteMediaItem, isListingReadyForUploads, reorderPhotos } from './mediaEdits';
import { getOutboxEntries } from '../../services/outbox/outbox';
import { getOperation } from '../myListings/ownListing';

it('queues a reorder that is not taken for a change to the listing’s fields', async () => {
  await reorderPhotos('listing-1', ['photo-2', 'photo-1']);

  expect(getOutboxEntries().map(getOperation)).toEqual([undefined]);
});

it('holds back only its own listing’s uploads until a deletion has freed the slot', async () => {
  await deleteMediaItem('listing-1', { id: 'photo-1', type: 'photo' });

  expect(['listing-1', 'listing-2'].map(isListingReadyForUploads)).toEqual([false, true]);
});
