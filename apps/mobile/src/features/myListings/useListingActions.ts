import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { cacheNewDraft } from './listingCache';
import { enqueueDeletion, enqueueSale } from './listingRequests';
import type { LocalListing } from './ownListing';
import { ownListingKeys } from './queries';
import { shareListing } from '../../components/listing/shareListing';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useToast } from '../../components/ui/Toast';
import { api } from '../../services/api/client';
import { describeError } from '../../services/api/errors';
import { discardUnsavedValues } from '../listingEditor/form/unsavedValues';
import { discardListingUploads } from '../media/queue/uploadStore';

export function createNewListingParams() {
  return { listingId: randomUUID(), isNew: true };
}

/** What a seller can do to a whole listing. `onComplete` runs after a sale, deletion or copy. */
export function useListingActions(listing: LocalListing, onComplete: () => void) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  // One id for all attempts, so that a retry after a lost response creates no second copy.
  const [copyId] = useState(randomUUID);

  const copying = useMutation({
    mutationFn: () =>
      api.post('/me/listings/{listing_id}/copy', {
        path: { listing_id: listing.id },
        body: { id: copyId },
      }),
    onSuccess(draft) {
      cacheNewDraft(queryClient, draft);
      void queryClient.invalidateQueries({ queryKey: ownListingKeys.lists });
      void queryClient.invalidateQueries({ queryKey: ownListingKeys.counts });
      onComplete();
      navigation.navigate('ListingEditor', { listingId: draft.id });
      showToast({ message: 'New draft created, with the same photos' });
    },
  });

  async function markSold() {
    const isConfirmed = await requestConfirmation({
      title: 'Mark as sold?',
      message: `${listing.title} leaves the search results, and its watchers see that it sold. You can relist it later.`,
      confirmLabel: 'Yes, it’s sold',
    });
    if (!isConfirmed) return;
    onComplete();
    await enqueueSale(listing);
    discardUnsavedValues(listing.id);
    showToast({ message: 'Marked as sold' });
  }

  async function deleteListing() {
    const noun = listing.status === 'draft' ? 'draft' : 'listing';
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: `${listing.title} will be deleted. You can’t undo this.`,
      confirmLabel: `Delete ${noun}`,
      destructive: true,
    });
    if (!isConfirmed) return;
    onComplete();
    discardListingUploads(listing.id);
    await enqueueDeletion(listing);
    discardUnsavedValues(listing.id);
    showToast({ message: `Your ${noun} was deleted` });
  }

  return {
    markSold,
    deleteListing,
    copyListing: () => copying.mutate(),
    isCopying: copying.isPending,
    copyErrorMessage: copying.error && describeError(copying.error),
    viewListing: () => navigation.navigate('ListingDetail', { listingId: listing.id }),
    shareListing: () => shareListing(listing),
  };
}
