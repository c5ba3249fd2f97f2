import { useEffect } from 'react';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { reportError } from '../../services/crashReports';

/** Counts towards the seller's stats. The buyer is not told of a failure, and it is not retried. */
export function recordListingActivity(listingId: string, kind: Schema<'ActivityKind'>): void {
  api
    .post('/listings/{listing_id}/activity', { path: { listing_id: listingId }, body: { kind } })
    .catch(reportError);
}

/** Records one view, once `listingId` is defined. */
export function useListingView(listingId: string | undefined): void {
  useEffect(() => {
    if (listingId) recordListingActivity(listingId, 'view');
  }, [listingId]);
}
