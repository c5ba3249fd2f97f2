import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ListingSelection } from './useListingSelection';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useToast } from '../../components/ui/Toast';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { formatCount } from '../../formatting/numbers';
import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { discardUnsavedValues } from '../listingEditor/form/unsavedValues';
import { isOpen, type OwnListing } from '../myListings/ownListing';
import { invalidateOwnListings } from '../myListings/queries';

type BulkAction = Schema<'BulkAction'>;
export type PriceAdjustment = Pick<Schema<'BulkRepriceRequest'>, 'amount' | 'percent'>;
export type BulkFailure = Schema<'BulkFailure'> & { stockNumber: string | undefined };
type OpenSheet = { type: 'reprice' } | { type: 'report'; summary: string; failures: BulkFailure[] };
export type BulkActions = ReturnType<typeof useBulkActions>;

const ACTION_TEXTS = {
  publish: {
    verb: 'Publish',
    getQuestion: (listings: string) => `Publish ${listings}?`,
    participle: 'published',
    warning: 'Buyers can find published stock straight away.',
  },
  mark_sold: {
    verb: 'Mark sold',
    getQuestion: (listings: string) => `Mark ${listings} sold?`,
    participle: 'marked sold',
    warning: 'Sold stock leaves search, and shows as sold on watch lists.',
  },
  delete: {
    verb: 'Delete',
    getQuestion: (listings: string) => `Delete ${listings}?`,
    participle: 'deleted',
    warning: 'This can’t be undone.',
  },
} satisfies Record<BulkAction, unknown>;

/** The selected listings that each action applies to. */
function groupTargets(listings: OwnListing[]) {
  return {
    publish: listings.filter(({ status }) => status === 'draft'),
    reprice: listings.filter(
      (listing) => isOpen(listing) && !listing.poa && listing.price !== null,
    ),
    mark_sold: listings.filter(({ status }) => status === 'active'),
    delete: listings,
  };
}

/** Applies an action to the selection. A report sheet lists the listings that the server refused. */
export function useBulkActions(selection: ListingSelection) {
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const targets = groupTargets(selection.listings);

  const completeAction = async (
    { succeeded_count, failures }: Schema<'BulkResult'>,
    participle: string,
  ) => {
    // Refetched first, so that the summary never appears above the old prices and statuses.
    await invalidateOwnListings(queryClient);
    const summary = `${formatCount(succeeded_count, 'listing')} ${participle}`;
    const reportedFailures = failures.map((failure) => ({
      ...failure,
      stockNumber: selection.listings.find(({ id }) => id === failure.listing_id)?.stock_number,
    }));
    setSheet(failures.length > 0 ? { type: 'report', summary, failures: reportedFailures } : null);
    if (failures.length === 0) showToast({ message: summary });
    selection.endSelection();
  };

  const mutation = useMutation({
    async mutationFn(action: BulkAction) {
      const listingIds = targets[action].map(({ id }) => id);
      const result = await api.post('/me/listings/bulk', {
        body: { action, listing_ids: listingIds },
      });
      if (action !== 'publish') {
        const failedIds = result.failures.map((failure) => failure.listing_id);
        listingIds
          .filter((id) => !failedIds.includes(id))
          .forEach((id) => discardUnsavedValues(id));
      }
      return result;
    },
    onSuccess: (result, action) => completeAction(result, ACTION_TEXTS[action].participle),
    onError: showError,
  });

  const confirmAndApply = async (action: BulkAction) => {
    const { verb, getQuestion, warning } = ACTION_TEXTS[action];
    const isConfirmed = await requestConfirmation({
      title: getQuestion(formatCount(targets[action].length, 'listing')),
      message: warning,
      confirmLabel: verb,
      destructive: action === 'delete',
    });
    if (isConfirmed) mutation.mutate(action);
  };

  const repriceListings = async (adjustment: PriceAdjustment) => {
    const listings = targets.reprice.map(({ id, price }) => ({ id, price }));
    await completeAction(
      await api.post('/me/listings/reprice', { body: { listings, ...adjustment } }),
      'repriced',
    );
  };

  return {
    targets,
    confirmAndApply,
    repriceListings,
    pendingAction: mutation.isPending ? mutation.variables : null,
    sheet,
    openRepriceSheet: () => setSheet({ type: 'reprice' }),
    closeSheet: () => setSheet(null),
  };
}
