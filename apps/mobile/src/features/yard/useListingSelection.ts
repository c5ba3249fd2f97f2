import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '../../components/ui/Toast';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { flattenPages, type Page } from '../../services/query/pagination';
import type { OwnListing } from '../myListings/ownListing';

/** The most listings that the API changes in one request. */
const MAX_SELECTION_COUNT = 500;

export type ListingSelection = ReturnType<typeof useListingSelection>;

/** The listings chosen for a bulk action. They stay chosen across tabs and searches. */
export function useListingSelection(query: UseInfiniteQueryResult<InfiniteData<Page<OwnListing>>>) {
  const showToast = useToast();
  const showError = useErrorToast();
  // Null outside selection mode.
  const [selected, setSelected] = useState<OwnListing[] | null>(null);
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const isActive = selected !== null;
  const end = () => setSelected(null);

  useHardwareBack(isActive ? end : null);

  const listings = selected ?? [];
  const isSelected = (listingId: string) => listings.some(({ id }) => id === listingId);
  const showLimit = () =>
    showToast({
      tone: 'error',
      message: `You can change up to ${MAX_SELECTION_COUNT} listings at a time.`,
    });

  const toggle = (listing: OwnListing) => {
    if (isSelected(listing.id)) setSelected(listings.filter(({ id }) => id !== listing.id));
    else if (listings.length < MAX_SELECTION_COUNT) setSelected([...listings, listing]);
    else showLimit();
  };

  /** Selects every listing of the current tab and search, loading the pages not yet shown. */
  const selectAll = async () => {
    setIsSelectingAll(true);
    let result = query;
    while (result.hasNextPage && flattenPages(result.data).length < MAX_SELECTION_COUNT) {
      result = await result.fetchNextPage();
      if (result.isError) break;
    }
    setIsSelectingAll(false);
    if (result.isError && result.hasNextPage) {
      showError(result.error);
      return;
    }
    if (result.hasNextPage) showLimit();
    const allListings = flattenPages(result.data).slice(0, MAX_SELECTION_COUNT);
    setSelected((current) => current && allListings);
  };

  return {
    isActive,
    listings,
    isSelected,
    isSelectingAll,
    start: () => setSelected([]),
    end,
    toggle,
    selectAll,
  };
}
