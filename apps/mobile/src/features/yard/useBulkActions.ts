import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ListingSelection } from './useListingSelection';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useToast } from '../../components/ui/Toast';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { formatCount } from '../../formatting/numbers';
import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { invalidateTopic } from '../../services/live/useLiveUpdates';
import { OWN_LISTINGS_TOPIC } from '../myListings/queries';

type BulkAction = Schema<'BulkAction'>;
export type PriceAdjustment = Pick<Schema<'BulkRepriceRequest'>, 'amount' | 'percent'>;
export type BulkReport = { summary: string; failures: Schema<'BulkFailure'>[] };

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

/** Applies an action to the selection. `report` is set when some listings could not take it. */
export function useBulkActions(selection: ListingSelection) {
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [report, setReport] = useState<BulkReport | null>(null);

  const completeAction = async (
    { succeeded_count, failures }: Schema<'BulkResult'>,
    participle: string,
  ) => {
    // Refetched first, so that the summary never appears above the old prices and statuses.
    await invalidateTopic(queryClient, OWN_LISTINGS_TOPIC);
    const summary = `${formatCount(succeeded_count, 'listing')} ${participle}`;
    if (failures.length > 0) setReport({ summary, failures });
    else showToast({ message: summary });
    selection.end();
  };

  const mutation = useMutation({
    mutationFn: (action: BulkAction) =>
      api.post('/me/listings/bulk', {
        body: { action, listing_ids: selection.listings.map(({ id }) => id) },
      }),
    onSuccess: (result, action) => completeAction(result, ACTION_TEXTS[action].participle),
    onError: showError,
  });

  const confirmAndApply = async (action: BulkAction) => {
    const { verb, getQuestion, warning } = ACTION_TEXTS[action];
    const isConfirmed = await requestConfirmation({
      title: getQuestion(formatCount(selection.listings.length, 'listing')),
      message: warning,
      confirmLabel: verb,
      destructive: action === 'delete',
    });
    if (isConfirmed) mutation.mutate(action);
  };

  const reprice = async (adjustment: PriceAdjustment) => {
    const listings = selection.listings.map(({ id, price }) => ({ id, price }));
    await completeAction(
      await api.post('/me/listings/reprice', { body: { listings, ...adjustment } }),
      'repriced',
    );
  };

  return {
    confirmAndApply,
    reprice,
    pendingAction: mutation.isPending ? mutation.variables : null,
    report,
    dismissReport: () => setReport(null),
  };
}
