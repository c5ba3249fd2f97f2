import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '../../components/ui/Toast';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import type { OwnListing } from '../myListings/ownListing';
import { fetchNewestListings, type ListingFilter } from '../myListings/queries';

/** The most listings that the API changes in one request. */
const MAX_SELECTION_COUNT = 500;

export type ListingSelection = ReturnType<typeof useListingSelection>;

/** The listings chosen for a bulk action. They stay chosen when `filter` changes. */
export function useListingSelection(filter: ListingFilter) {
  const showToast = useToast();
  const showError = useErrorToast();
  // Null outside selection mode.
  const [selected, setSelected] = useState<OwnListing[] | null>(null);
  const isActive = selected !== null;
  const endSelection = () => setSelected(null);

  useHardwareBack(isActive ? endSelection : null);

  const listings = selected ?? [];
  const isSelected = (listingId: string) => listings.some(({ id }) => id === listingId);
  const showLimit = () =>
    showToast({
      tone: 'error',
      message: `You can change up to ${MAX_SELECTION_COUNT} listings at a time.`,
    });

  const toggleListing = (listing: OwnListing) => {
    if (isSelected(listing.id)) setSelected(listings.filter(({ id }) => id !== listing.id));
    else if (listings.length < MAX_SELECTION_COUNT) setSelected([...listings, listing]);
    else showLimit();
  };

  // The list's own pages can be stale or not loaded, so this fetches the matches again.
  const fullSelection = useMutation({
    mutationFn: () => fetchNewestListings(filter, MAX_SELECTION_COUNT),
    onSuccess(matches) {
      if (matches.length === MAX_SELECTION_COUNT) showLimit();
      setSelected((current) => current && matches);
    },
    onError: showError,
  });

  return {
    isActive,
    listings,
    isSelected,
    isSelectingAll: fullSelection.isPending,
    startSelection: () => setSelected([]),
    endSelection,
    toggleListing,
    selectAll: () => fullSelection.mutate(),
  };
}
